import PropTypes from 'prop-types';
import useClosing from '../../hooks/useClosing';
import useEdit from '../../hooks/useEdit';
import { formatDateTime } from '../../utils/format';
import Button from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';

/** Takes back the cleaning in `row`, which the user recorded by hand. */
export default function WithdrawSheet({ log, row, onClose }) {
  const edit = useEdit();
  const [isClosing, close] = useClosing(onClose);

  function withdraw() {
    const { cleaningId, at: cleanedAt } = row;
    const others = log.rows.filter(
      (each) => each.result === 'complete' && each.cleaningId !== cleaningId,
    );
    const cleanedBefore = others
      .map(({ at }) => at)
      .sort()
      .at(-1);
    edit('withdrawal', { machineId: log.id, cleaningId, cleanedAt, cleanedBefore });
    close();
  }

  return (
    <Sheet title="Withdraw this cleaning?" onClose={onClose}>
      <Text variant="strong">{`Machine ${log.id} · ${formatDateTime(row.at, log.timezone)}`}</Text>
      <Text color="muted">It stays in the log, struck out, and no longer counts.</Text>
      <Button label="Withdraw cleaning" variant="danger" disabled={isClosing} onPress={withdraw} />
    </Sheet>
  );
}

WithdrawSheet.propTypes = {
  log: PropTypes.object.isRequired,
  row: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
