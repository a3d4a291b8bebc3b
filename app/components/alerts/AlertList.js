import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE } from '../../../rules/time/units';
import useClientState from '../../hooks/useClientState';
import useHeldWhileTouched from '../../hooks/useHeldWhileTouched';
import useTopForEach from '../../hooks/useTopForEach';
import { space } from '../../theme';
import { toAlertRows } from '../../utils/alertRows';
import { formatDayHeading } from '../../utils/format';
import List from '../List';
import Text from '../Text';
import AlertListFooter from './AlertListFooter';
import AlertRow from './AlertRow';
import EventMembers from './EventMembers';
import EventRow from './EventRow';

const Gap = () => <View style={styles.gap} />;

/** The rows of `list`, which `useAlerts` gave. With `isFolded`, each event is one row that opens. */
export default function AlertList(props) {
  const { list, question, chips, isFolded, header, empty } = props;
  const { onOpen, onShowEvent, onReadEvent } = props;
  // Rows tell time in minutes, so they need not be drawn again on every sync.
  const { now, events } = useClientState((state) => ({
    now: Math.floor(state.now / MINUTE) * MINUTE,
    events: isFolded ? state.alertEvents : undefined,
  }));
  const [opened, setOpened] = useState({});
  const live = useMemo(() => toAlertRows(list.alerts, events), [list.alerts, events]);
  const [held, touchHandlers] = useHeldWhileTouched({ question, rows: live });
  const isHeld = held.question === question && held.rows.length > 0 && live.length > 0;
  const { listRef, onScroll } = useTopForEach(question);
  const extraData = useMemo(() => [now, opened], [now, opened]);

  const renderers = {
    day: ({ at }) => (
      <Text variant="label" color="muted" level={2} style={styles.day}>
        {formatDayHeading(at, undefined, now)}
      </Text>
    ),
    alert: ({ alert }) => <AlertRow alert={alert} now={now} onPress={onOpen} />,
    event: ({ event, members }) => (
      <EventRow
        event={event}
        members={members}
        now={now}
        onPress={() => setOpened({ ...opened, [event.id]: !opened[event.id] })}
      >
        {opened[event.id] && (
          <EventMembers
            event={event}
            filters={chips}
            now={now}
            onOpen={onOpen}
            onShowAll={() => onShowEvent(event.id)}
            onMarkRead={() => onReadEvent(event.id)}
          />
        )}
      </EventRow>
    ),
  };

  return (
    <View style={styles.list} {...touchHandlers}>
      <List
        ref={listRef}
        data={isHeld ? held.rows : live}
        resultKey={question}
        rowSizes={{ top: 230, height: 80 }}
        onScroll={onScroll}
        extraData={extraData}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderers[item.kind](item)}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={styles.content}
        onEndReached={() => list.hasMore && list.loadMore()}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: space.xxl }}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={live.length > 0 ? <AlertListFooter list={list} /> : null}
      />
    </View>
  );
}

AlertList.propTypes = {
  list: PropTypes.object.isRequired,
  /** Changes with each search, filter or scope. */
  question: PropTypes.string.isRequired,
  chips: PropTypes.object.isRequired,
  isFolded: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
  onShowEvent: PropTypes.func.isRequired,
  onReadEvent: PropTypes.func.isRequired,
  header: PropTypes.element.isRequired,
  empty: PropTypes.element.isRequired,
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: 0 },
  gap: { height: space.sm },
  day: { marginTop: space.xs, marginBottom: -space.xs },
});
