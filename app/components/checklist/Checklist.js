import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import { space } from '../../theme';
import { nothingLeftText, totalsByFlavor } from '../../utils/checklist';
import List from '../List';
import AddressButtons from '../machines/AddressButtons';
import StoreHeading from '../machines/StoreHeading';
import Notice from '../Notice';
import LoadCard from './LoadCard';
import VisitCard from './VisitCard';

const rowsOf = (stop) => [
  { type: 'stop', key: `stop\n${stop.id}`, stop },
  ...stop.visits.map((visit) => ({ type: 'visit', key: visit.assessment.machine.id, visit })),
];
const keyOf = ({ key }) => key;
const typeOf = ({ type }) => type;

/** What to load, then each stop. `header` goes between them, and other props go to the List. */
export default function Checklist({ stops, now, ticks: { isDone, setDone }, header, ...rest }) {
  const { isLive } = useConnection();
  const rows = useMemo(() => stops.flatMap(rowsOf), [stops]);
  const totals = useMemo(() => totalsByFlavor(stops, isDone), [stops, isDone]);

  const renderItem = ({ item: { stop, visit } }) =>
    visit ? (
      <VisitCard visit={visit} now={now} isDone={isDone} onTick={setDone} />
    ) : (
      <View style={styles.stop}>
        <StoreHeading machine={stop.machine}>
          <AddressButtons machine={stop.machine} />
        </StoreHeading>
        {stop.visits.length === 0 && (
          <Notice
            tone={isLive ? 'ok' : 'neutral'}
            icon={isLive ? 'check-circle' : 'clock'}
            text={nothingLeftText(isLive)}
          />
        )}
      </View>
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
  header: PropTypes.node,
};

const styles = StyleSheet.create({
  header: { gap: space.md, paddingVertical: space.sm },
  stop: { gap: space.sm },
});
