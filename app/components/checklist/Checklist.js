import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { totalsByFlavor } from '../../utils/checklist';
import List from '../List';
import LoadCard from './LoadCard';
import StopHeading from './StopHeading';
import VisitCard from './VisitCard';

const rowsOf = (stop, index) => [
  { type: 'stop', key: `stop\n${stop.id}`, stop, number: index + 1 },
  ...stop.visits.map((visit) => ({ type: 'visit', key: visit.assessment.machine.id, visit })),
];
const keyOf = ({ key }) => key;
const typeOf = ({ type }) => type;

/** What to load, then each stop. `header` goes between them, and other props go to the List. */
export default function Checklist({
  stops,
  now,
  ticks: { isDone, setDone },
  isNumbered,
  header,
  ...rest
}) {
  const rows = useMemo(() => stops.flatMap(rowsOf), [stops]);
  const totals = useMemo(() => totalsByFlavor(stops, isDone), [stops, isDone]);

  const renderItem = ({ item: { stop, number, visit } }) =>
    visit ? (
      <VisitCard visit={visit} now={now} isDone={isDone} onTick={setDone} />
    ) : (
      <StopHeading stop={stop} number={isNumbered ? number : undefined} isDone={isDone} />
    );

  return (
    <List
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={
        <View style={styles.header}>
          {totals.length > 0 && <LoadCard totals={totals} />}
          {header}
        </View>
      }
      {...rest}
    />
  );
}

Checklist.propTypes = {
  stops: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  ticks: PropTypes.shape({ isDone: PropTypes.func, setDone: PropTypes.func }).isRequired,
  isNumbered: PropTypes.bool,
  header: PropTypes.node,
};

const styles = StyleSheet.create({
  header: { gap: space.md, paddingVertical: space.sm },
});
