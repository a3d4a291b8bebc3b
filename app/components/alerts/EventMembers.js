import PropTypes from 'prop-types';
import { Fragment, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOpen } from '../../../rules/alerts/alertSearch';
import useAlerts from '../../hooks/useAlerts';
import { PER_EVENT } from '../../sync/inboxCopy';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import Divider from '../Divider';
import AlertRow from './AlertRow';

const NONE = [];

/** The first members of an opened event. Those still open come first, however old they are. */
export default function EventMembers({ event, filters, now, onOpen, onShowAll, onMarkRead }) {
  const ofEvent = { ...filters, eventId: event.id };
  // Deferred, because drawing ten rows at once would freeze a slow phone.
  const open = useDeferredValue(useAlerts({ ...ofEvent, open: true }).alerts, NONE);
  const all = useDeferredValue(useAlerts(ofEvent).alerts, NONE);
  const ended = all.filter((alert) => !isOpen(alert));
  const shown = [...open, ...ended].slice(0, PER_EVENT);
  const hasMore = shown.length < event.alerts;
  return (
    <>
      {shown.map((alert) => (
        <Fragment key={alert.id}>
          <Divider />
          <AlertRow alert={alert} now={now} isMember onPress={onOpen} />
        </Fragment>
      ))}
      {(hasMore || event.unread > 0) && <Divider />}
      <View style={styles.actions}>
        {hasMore && (
          <Button
            label={`Show all ${formatCount(event.alerts)}`}
            variant="plain"
            onPress={onShowAll}
          />
        )}
        {event.unread > 0 && (
          <Button label="Mark these read" variant="plain" onPress={onMarkRead} />
        )}
      </View>
    </>
  );
}

EventMembers.propTypes = {
  event: PropTypes.object.isRequired,
  filters: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  onOpen: PropTypes.func.isRequired,
  onShowAll: PropTypes.func.isRequired,
  onMarkRead: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
});
