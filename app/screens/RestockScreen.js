import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import List from '../components/List';
import FleetGate from '../components/machines/FleetGate';
import StoreHeading from '../components/machines/StoreHeading';
import BringCard from '../components/restock/BringCard';
import RestockRow from '../components/restock/RestockRow';
import Screen from '../components/Screen';
import useFleet from '../hooks/useFleet';
import useHeldWhileTouched from '../hooks/useHeldWhileTouched';
import useRestockTicks from '../hooks/useRestockTicks';
import useToast from '../hooks/useToast';
import shareText from '../platform/shareText';
import { plural } from '../utils/format';
import {
  FILTER_LABELS,
  parseFilters,
  selectMachines,
  SORTS,
  storeRowKey,
  withStoreHeadings,
} from '../utils/machineList';
import { restockItemsOf, restockText, totalsByFlavor } from '../utils/restock';

const keyOf = (row) => (row.store ? storeRowKey(row) : row.key);
const typeOf = (row) => (row.store ? 'store' : 'item');

/** The machines of one store, or those of the Machines list's search and filters. */
function useScope(assessments) {
  const { account, store, filter, search = '' } = useRoute().params ?? {};
  return useMemo(() => {
    if (store) {
      const isInStore = ({ machine }) =>
        machine.accountId === account && machine.storeNumber === store;
      return { machines: assessments.filter(isInStore), name: `Store #${store}` };
    }
    const query = { search: String(search), filters: parseFilters(filter) };
    const names = [search && `“${search}”`, ...query.filters.map((name) => FILTER_LABELS[name])];
    return {
      machines: selectMachines(assessments, query),
      name: names.filter(Boolean).join(' · ') || 'All machines',
    };
  }, [assessments, account, store, filter, search]);
}

export default function RestockScreen() {
  const [{ assessments, now, refresh }, touchHandlers] = useHeldWhileTouched(useFleet());
  const { machines, name } = useScope(assessments);
  const { isDone, setDone } = useRestockTicks();
  const { show } = useToast();

  // In store order, not by priority, which would reshuffle the list with each refill.
  const items = useMemo(() => {
    const withIssues = machines.filter(({ score }) => score > 0);
    return SORTS.store.apply(withIssues).flatMap((each) => restockItemsOf(each, now));
  }, [machines, now]);
  const rows = useMemo(() => withStoreHeadings(items), [items]);
  const totals = useMemo(() => totalsByFlavor(items, isDone), [items, isDone]);

  const share = async () => {
    try {
      const outcome = await shareText('Restock list', restockText(items, isDone, now));
      if (outcome === 'copied') show('The list is copied. Paste it into a message.');
    } catch (error) {
      show(`The list could not be shared. ${error.message}`);
    }
  };
  const renderItem = ({ item: row }) =>
    row.store ? (
      <StoreHeading machine={row.store[0].machine} note={plural(row.store.length, 'slot')} />
    ) : (
      <RestockRow item={row} isDone={isDone(row)} onChange={setDone} />
    );

  return (
    <Screen
      title="Restock list"
      subtitle={name}
      actions={items.length > 0 ? [{ icon: 'share', label: 'Share as text', onPress: share }] : []}
      onRefresh={refresh}
    >
      <FleetGate>
        <View style={styles.body} {...touchHandlers}>
          <List
            data={rows}
            renderItem={renderItem}
            keyExtractor={keyOf}
            getItemType={typeOf}
            ListHeaderComponent={items.length > 0 ? <BringCard totals={totals} /> : null}
            ListEmptyComponent={
              <EmptyState
                icon="check-circle"
                tone="ok"
                title="Nothing to bring"
                message="No slot in these machines needs refilling or replacing."
              />
            }
          />
        </View>
      </FleetGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
