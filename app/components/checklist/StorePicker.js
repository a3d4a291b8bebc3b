import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useConnection from '../../hooks/useConnection';
import useSession from '../../hooks/useSession';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { formatCount, plural } from '../../utils/format';
import {
  CHIP_LABELS,
  groupByStore,
  searchOf,
  selectMachines,
  storeIdOf,
} from '../../utils/machineList';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import List from '../List';
import SearchBox from '../SearchBox';
import StoreChoice from './StoreChoice';

const FILTERS = ['mine', 'unclaimed'];

const idOf = (store) => storeIdOf(store[0].machine);

/** The stores of which any machine matches, each with all its machines. */
function useMatchingStores(assessments, search, filter, userId) {
  const stores = useMemo(() => groupByStore(assessments), [assessments]);
  const storeOf = useMemo(() => {
    const byMember = new Map();
    for (const store of stores) for (const each of store) byMember.set(each, store);
    return byMember;
  }, [stores]);
  return useMemo(() => {
    const filters = filter ? [filter] : [];
    const matches = selectMachines(assessments, { search, filters, userId });
    if (matches === assessments) return stores;
    return [...new Set(matches.map((each) => storeOf.get(each)))];
  }, [assessments, stores, storeOf, search, filter, userId]);
}

/** Chooses the stores of the round from the fleet's, most urgent first. */
export default function StorePicker({ assessments, now, storeIds, count, onChange, onDone }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const userId = useSession().user?.id;
  const { isLive } = useConnection();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(null);
  const stores = useMatchingStores(assessments, search, filter, userId);
  const isNarrowed = search !== '' || filter !== null;

  const renderItem = ({ item }) => (
    <StoreChoice
      store={item}
      now={now}
      isLive={isLive}
      userId={userId}
      isChosen={storeIds.has(idOf(item))}
      onChange={onChange}
    />
  );

  return (
    <>
      <SearchBox
        label="Search stores"
        placeholder="Store, town or territory"
        value={search}
        onChange={setSearch}
        onFocus={() => searchOf(assessments)}
        style={styles.search}
      />
      <ChipRow>
        {FILTERS.map((name) => (
          <Chip
            key={name}
            label={CHIP_LABELS[name]}
            selected={filter === name}
            onPress={() => setFilter(filter === name ? null : name)}
          />
        ))}
        {isNarrowed && stores.length > 0 && (
          <Button
            variant="plain"
            label={`Choose all ${formatCount(stores.length)}`}
            onPress={() => onChange(stores.map(idOf), true)}
            style={styles.all}
          />
        )}
      </ChipRow>
      <List
        data={stores}
        resultKey={`${filter} ${search}`}
        rowSizes={{ top: 220, height: 100 }}
        renderItem={renderItem}
        keyExtractor={idOf}
        ListEmptyComponent={<EmptyState icon="search" title="No stores match" />}
      />
      <View style={[styles.foot, { paddingBottom: bottom + space.md }]}>
        <Button
          label={count > 0 ? `Show checklist for ${plural(count, 'store')}` : 'Choose a store'}
          disabled={count === 0}
          onPress={onDone}
        />
      </View>
    </>
  );
}

StorePicker.propTypes = {
  assessments: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  storeIds: PropTypes.instanceOf(Set).isRequired,
  count: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
  onDone: PropTypes.func.isRequired,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    search: { marginHorizontal: space.lg, marginTop: space.md, marginBottom: space.xs },
    all: { minHeight: TOUCH_TARGET, marginLeft: 'auto' },
    foot: {
      paddingHorizontal: space.lg,
      paddingTop: space.md,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
  }),
);
