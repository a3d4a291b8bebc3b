import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import useLayout from '../../hooks/useLayout';
import { sortTable } from '../../utils/compliance';
import ComplianceList from './ComplianceList';
import TableHead from './TableHead';
import TableRow from './TableRow';

const idOf = ({ machine }) => machine.id;

export default function MachineTable({ assessments, now, controls, empty, onOpen }) {
  const { isWide } = useLayout();
  const [order, setOrder] = useState({ column: 'due', isReversed: false });
  const rows = useMemo(() => sortTable(assessments, order), [assessments, order]);
  return (
    <ComplianceList
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item }) => (
        <TableRow assessment={item} now={now} hasStateColumn={isWide} onOpen={onOpen} />
      )}
      ItemSeparatorComponent={null}
      ListEmptyComponent={empty}
      controls={controls}
    >
      {rows.length > 0 && <TableHead order={order} onOrder={setOrder} hasStateColumn={isWide} />}
    </ComplianceList>
  );
}

MachineTable.propTypes = {
  assessments: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  controls: PropTypes.node,
  empty: PropTypes.element,
  onOpen: PropTypes.func.isRequired,
};
