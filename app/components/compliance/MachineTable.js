import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import useConnection from '../../hooks/useConnection';
import useLayout from '../../hooks/useLayout';
import EmptyState from '../EmptyState';
import CleaningSheet from './CleaningSheet';
import ComplianceList from './ComplianceList';
import StateFilter from './StateFilter';
import TableHead from './TableHead';
import TableRow from './TableRow';

const idOf = ({ machine }) => machine.id;

function emptyLook(assessments, state, isLive) {
  const isGoodNews = assessments.length > 0 && (state === 'due' || state === 'overdue');
  if (!isGoodNews) return { icon: 'search', title: 'No machines match' };
  if (!isLive)
    return { icon: 'clock', tone: 'neutral', title: `None was ${state} when last updated` };
  return { icon: 'check-circle', tone: 'ok', title: `No machine is ${state}` };
}

/** `listing` is `{state, column, isReversed}`: which assessments are listed, and the order that they come in. */
export default function MachineTable(props) {
  const { assessments, search, listing, onListing, today, now, controls, showAll, onOpen } = props;
  const { isWide } = useLayout();
  const { isLive } = useConnection();
  const [toRecord, setToRecord] = useState(null);
  const { state } = listing;
  const rows = useMemo(
    () => (state ? assessments.filter(({ cleaning }) => cleaning === state) : assessments),
    [assessments, state],
  );
  const change = (fields) => onListing({ ...listing, ...fields });
  return (
    <>
      <ComplianceList
        data={rows}
        resultKey={search}
        rowSizes={{ top: 330, height: isWide ? 60 : 90 }}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <TableRow
            assessment={item}
            now={now}
            hasStateColumn={isWide}
            onOpen={onOpen}
            onRecord={setToRecord}
          />
        )}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState {...emptyLook(assessments, state, isLive)} action={showAll} />
        }
        controls={controls}
      >
        <StateFilter
          assessments={assessments}
          chosen={state}
          onChoose={(next) => change({ state: next })}
          today={today}
        />
        {rows.length > 0 && <TableHead order={listing} onOrder={change} hasStateColumn={isWide} />}
      </ComplianceList>
      {toRecord && <CleaningSheet machine={toRecord} onClose={() => setToRecord(null)} />}
    </>
  );
}

MachineTable.propTypes = {
  assessments: PropTypes.array.isRequired,
  search: PropTypes.string.isRequired,
  listing: PropTypes.object.isRequired,
  onListing: PropTypes.func.isRequired,
  today: PropTypes.object,
  now: PropTypes.number.isRequired,
  controls: PropTypes.node,
  /** A Button's props. */
  showAll: PropTypes.object.isRequired,
  onOpen: PropTypes.func.isRequired,
};
