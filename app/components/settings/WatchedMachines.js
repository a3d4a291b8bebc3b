import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { compare } from '../../../rules/machines/priority';
import { searchFieldsOf, searchMachines } from '../../../rules/machines/search';
import useClientState from '../../hooks/useClientState';
import useEdit from '../../hooks/useEdit';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import CheckRow from '../CheckRow';
import EmptyState from '../EmptyState';
import List from '../List';
import FleetGate from '../machines/FleetGate';
import SearchBox from '../SearchBox';
import Text from '../Text';

// Not by priority, so that no row moves while boxes are being ticked.
const byPlace = (a, b) =>
  compare(a.accountName, b.accountName) ||
  a.storeNumber.length - b.storeNumber.length ||
  compare(a.storeNumber, b.storeNumber) ||
  compare(a.id, b.id);

const placeOf = ({ storeNumber, accountName }) => `Store #${storeNumber} · ${accountName}`;

// Folding a machine's names for search costs far more than looking through them.
const fields = new WeakMap();
const fieldsOf = (machine) =>
  fields.get(machine) ?? fields.set(machine, searchFieldsOf(machine)).get(machine);

export default function WatchedMachines() {
  const assessments = useClientState((state) => state.assessments);
  const edit = useEdit();
  const [search, setSearch] = useState('');
  const all = useMemo(() => assessments.map(({ machine }) => machine).sort(byPlace), [assessments]);
  const listed = useMemo(() => searchMachines(all, search, fieldsOf), [all, search]);
  const watchedCount = listed.filter(({ watched }) => watched).length;
  const watchListed = (watched) => {
    const machineIds = listed.length === all.length ? undefined : listed.map(({ id }) => id);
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
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon="search" title="No machines match" />}
        renderItem={({ item: machine }) => (
          <CheckRow
            label={`Watch ${machine.id}, ${placeOf(machine)}`}
            checked={machine.watched}
            onChange={(watched) => edit('watch', { machineIds: [machine.id], watched })}
          >
            <Text variant="strong">{machine.id}</Text>
            <Text variant="detail" color="muted">
              {placeOf(machine)}
              {machine.muted && ' · Muted'}
            </Text>
          </CheckRow>
        )}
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
