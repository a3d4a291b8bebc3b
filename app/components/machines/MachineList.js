import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useSteadyOrder from '../../hooks/useSteadyOrder';
import { space, themedStyles } from '../../theme';
import { plural } from '../../utils/format';
import { storeRowKey, withStoreHeadings } from '../../utils/machineList';
import Button from '../Button';
import List from '../List';
import MachineCard from './MachineCard';
import StoreButtons from './StoreButtons';
import StoreHeading from './StoreHeading';

// Left on, the list would keep its first row in view and hide a new worst machine above it.
const NO_ANCHOR = { disabled: true };

const keyOf = (row) => (row.store ? storeRowKey(row) : row.machine.id);
const typeOf = (row) => (row.store ? 'store' : 'machine');

export default function MachineList({
  matches,
  now,
  queryKey,
  byStore,
  selectedId,
  onOpen,
  header,
  empty,
  touchHandlers,
}) {
  const styles = useStyles();
  const { listRef, listed, isBehind, onScroll, showLatest } = useSteadyOrder(matches, queryKey);
  const rows = useMemo(() => (byStore ? withStoreHeadings(listed) : listed), [listed, byStore]);

  const renderItem = ({ item }) =>
    item.store ? (
      <StoreHeading machine={item.store[0].machine} note={plural(item.store.length, 'machine')}>
        <StoreButtons machine={item.store[0].machine} />
      </StoreHeading>
    ) : (
      <MachineCard
        assessment={item}
        now={now}
        isSelected={item.machine.id === selectedId}
        isUnderStore={byStore}
        onOpen={onOpen}
      />
    );

  return (
    <View testID="machine-list-frame" style={styles.frame} {...touchHandlers}>
      <List
        ref={listRef}
        testID="machine-list"
        data={rows}
        resultKey={queryKey}
        rowSizes={{ top: 380, height: byStore ? 115 : 160 }}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onScroll={onScroll}
        scrollEventThrottle={50}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
      />
      {isBehind && (
        <Button icon="arrow-up" label="Show new order" onPress={showLatest} style={styles.update} />
      )}
    </View>
  );
}

MachineList.propTypes = {
  matches: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  queryKey: PropTypes.string.isRequired,
  byStore: PropTypes.bool.isRequired,
  selectedId: PropTypes.string,
  onOpen: PropTypes.func.isRequired,
  header: PropTypes.element,
  empty: PropTypes.element,
  touchHandlers: PropTypes.object,
};

const useStyles = themedStyles(({ shadows }) =>
  StyleSheet.create({
    frame: { flex: 1 },
    content: { paddingTop: 0 },
    update: {
      position: 'absolute',
      top: space.sm,
      alignSelf: 'center',
      borderRadius: 24,
      boxShadow: shadows.raised,
    },
  }),
);
