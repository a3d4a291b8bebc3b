import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { compare } from '../../../rules/machines/priority';
import { foldForSearch, machineSearchText } from '../../../rules/machines/search';
import useFleet from '../../hooks/useFleet';
import useMachineAccess from '../../hooks/useMachineAccess';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import CheckRow from '../CheckRow';
import EmptyState from '../EmptyState';
import List from '../List';
import LoadingState from '../LoadingState';
import SearchBox from '../SearchBox';
import Text from '../Text';

// Not by priority, so that no row moves while boxes are being ticked.
const byPlace = (a, b) =>
  compare(a.accountName, b.accountName) ||
  a.storeNumber.length - b.storeNumber.length ||
  compare(a.storeNumber, b.storeNumber) ||
  compare(a.id, b.id);

const placeOf = ({ storeNumber, accountName }) => `Store #${storeNumber} · ${accountName}`;

export default function WatchedMachines() {
  const navigation = useNavigation();
  const { assessments, isLoading } = useFleet();
  const { setAccess, setWatched } = useMachineAccess();
  const [search, setSearch] = useState('');
  const query = foldForSearch(search);
  const all = useMemo(() => assessments.map(({ machine }) => machine).sort(byPlace), [assessments]);
  const listed = useMemo(
    () => (query ? all.filter((machine) => machineSearchText(machine).includes(query)) : all),
    [all, query],
  );
  const watchedCount = listed.filter(({ watched }) => watched).length;
  const watchListed = (watched) =>
    setWatched(listed.length === all.length ? undefined : listed.map(({ id }) => id), watched);

  if (isLoading) return <LoadingState label="Loading machines" />;
  if (all.length === 0) {
    const action = { label: 'Add machine', onPress: () => navigation.navigate('AddMachine') };
    return <EmptyState icon="plus-circle" title="No machines yet" action={action} />;
  }
  return (
    <>
      <View style={styles.tools}>
        <SearchBox
          label="Search watched machines"
          placeholder="ID, store or account"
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
            onChange={(watched) => setAccess(machine.id, { watched })}
          >
            <Text variant="strong">{machine.id}</Text>
            <Text variant="detail" color="muted">
              {placeOf(machine)}
              {machine.muted && ' · Muted'}
            </Text>
          </CheckRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingTop: space.lg },
  bulk: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs },
  count: { flex: 1 },
  button: { minWidth: 56 },
});
