import PropTypes from 'prop-types';
import useLayout from '../../hooks/useLayout';
import ComplianceList from './ComplianceList';
import TableHead from './TableHead';
import TableRow from './TableRow';

const idOf = ({ machine }) => machine.id;

export default function MachineTable({ rows, order, onOrder, now, controls, empty, onOpen }) {
  const { isWide } = useLayout();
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
      {rows.length > 0 && <TableHead order={order} onOrder={onOrder} hasStateColumn={isWide} />}
    </ComplianceList>
  );
}

MachineTable.propTypes = {
  rows: PropTypes.array.isRequired,
  order: PropTypes.object.isRequired,
  onOrder: PropTypes.func.isRequired,
  now: PropTypes.number.isRequired,
  controls: PropTypes.node,
  empty: PropTypes.element,
  onOpen: PropTypes.func.isRequired,
};
