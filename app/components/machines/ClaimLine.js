import PropTypes from 'prop-types';
import useClaim from '../../hooks/useClaim';
import Pill from '../Pill';

/** Who has the machine, if anyone. It goes below the button, which would move if it came above. */
export default function ClaimLine({ machine }) {
  const { text } = useClaim(machine.id);
  return text && <Pill variant="soft" tone="info" icon="user-check" label={text} />;
}

ClaimLine.propTypes = { machine: PropTypes.shape({ id: PropTypes.string }).isRequired };
