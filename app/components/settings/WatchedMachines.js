import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useClientState from '../../hooks/useClientState';
import useEdit from '../../hooks/useEdit';
import useSorted from '../../hooks/useSorted';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { compareByStore, countByFilter, searchOf, selectMachines } from '../../utils/machineList';
import Button from '../Button';
import EmptyState from '../EmptyState';
import List from '../List';
import FleetGate from '../machines/FleetGate';
import SearchBox from '../SearchBox';
import Text from '../Text';
import WatchRow from './WatchRow';

const idOf = ({ machine }) => machine.id;

export default function WatchedMachines() {
  const assessments = useClientState((state) => state.assessments);
  const edit = useEdit();
  const [search, setSearch] = useState('');
  // Not by priority, so that no row moves while boxes are being ticked.
  const all = useSorted(assessments, compareByStore);
  const listed = useMemo(() => selectMachines(all, { search }), [all, search]);
  const watchedCount = useMemo(() => countByFilter(listed, ['watched']).watched, [listed]);
  const watchListed = (watched) => {
    const machineIds = listed.length === all.length ? undefined : listed.map(idOf);
    edit('watch', { machineIds, watched });
  };

  return (
    <FleetGate>
      <View style={styles.tools}>
        <SearchBox
          label="Search watched machines"
          placeholder="ID, store, account or town"
          value={search}
          onChange={setSearch}
          onFocus={() => searchOf(all)}
        />
        <View style={styles.bulk}>
          <Text variant="detail" color="muted" style={styles.count}>
            {`Watching ${formatCount(watchedCount)} of ${formatCount(listed.length)}`}
          </Text>
          <Button
            label="All"
            aria-label="Watch all listed machines"
            variant="plain"
            disabled={watchedCount === listed.length}
            onPress={() => watchListed(true)}
            style={styles.button}
          />
          <Button
            label="None"
            aria-label="Watch none of the listed machines"
            variant="plain"
            disabled={watchedCount === 0}
            onPress={() => watchListed(false)}
            style={styles.button}
          />
        </View>
      </View>
      <List
        data={listed}
        resultKey={search}
        rowSizes={{ top: 270, height: 58 }}
        keyExtractor={idOf}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon="search" title="No machines match" />}
        renderItem={({ item }) => <WatchRow machine={item.machine} />}
      />
    </FleetGate>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingTop: space.lg },
  bulk: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs },
  count: { flex: 1 },
  button: { minWidth: 56 },
});
