import PropTypes from 'prop-types';
import { memo } from 'react';
import useEdit from '../../hooks/useEdit';
import { dotted, storeName } from '../../utils/machineStatus';
import CheckRow from '../CheckRow';
import Text from '../Text';

function WatchRow({ machine }) {
  const edit = useEdit();
  return (
    <CheckRow
      label={`Watch ${machine.id}, ${storeName(machine)}`}
      checked={machine.watched}
      onChange={(watched) => edit('watch', { machineIds: [machine.id], watched })}
    >
      <Text variant="strong">{machine.id}</Text>
      <Text variant="detail" color="muted">
        {dotted(storeName(machine), machine.muted && 'Muted')}
      </Text>
    </CheckRow>
  );
}

WatchRow.propTypes = { machine: PropTypes.object.isRequired };

export default memo(WatchRow);
