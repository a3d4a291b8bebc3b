import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession';
import { space, TOUCH_TARGET } from '../../theme';
import { CHIP_LABELS, countByFilter, FILTER_LABELS } from '../../utils/machineList';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import RoundButton from './RoundButton';
import SilentRelays from './SilentRelays';
import SortButton from './SortButton';

const CHIPS = Object.keys(CHIP_LABELS);

/** A chip's count is the length that the list has, or would have, with it on. */
const Controls = memo(function Controls({ assessments, matches, query }) {
  const navigation = useNavigation();
  const userId = useSession().user?.id;
  const { search, filters, toggleFilter } = query;
  const counts = useMemo(() => countByFilter(matches, CHIPS, userId), [matches, userId]);
  const chip = (name, props) => (
    <Chip key={name} label={FILTER_LABELS[name]} onPress={() => toggleFilter(name)} {...props} />
  );
  const finer = filters.filter((name) => !CHIPS.includes(name));
  const scope = { filter: filters.join(',') || undefined, search: search || undefined };
  return (
    <View style={styles.header}>
      <ChipRow style={styles.chips}>
        {finer.map((name) => chip(name, { removable: true, count: matches.length }))}
        {CHIPS.map((name) => chip(name, { selected: filters.includes(name), count: counts[name] }))}
        <SortButton order={query.order} onOrder={query.setOrder} />
      </ChipRow>
      <View style={styles.lists}>
        <RoundButton style={styles.list} />
        <Button
          variant="secondary"
          icon="package"
          label="Restock list"
          onPress={() => navigation.navigate('Restock', scope)}
          style={styles.list}
        />
      </View>
      <SilentRelays assessments={assessments} style={styles.notice} />
    </View>
  );
});

Controls.propTypes = {
  assessments: PropTypes.array.isRequired,
  matches: PropTypes.array.isRequired,
  query: PropTypes.object.isRequired,
};

/** Above the cards. It follows a keystroke once they have been drawn. */
export default function ListHeader(props) {
  return <Controls {...useDeferredValue(props)} />;
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.md },
  chips: { paddingHorizontal: 0 },
  lists: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  list: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  notice: { marginTop: space.sm },
});
