import PropTypes from 'prop-types';
import useSession from '../../hooks/useSession';
import { claimText } from '../../utils/machineStatus';
import Pill from '../Pill';

/** Who has the machine, and since when. Draws nothing while nobody has. */
export default function ClaimLine({ machine: { claim }, now }) {
  const { user } = useSession();
  if (!claim) return null;
  return (
    <Pill variant="soft" tone="info" icon="user-check" label={claimText(claim, user?.id, now)} />
  );
}

ClaimLine.propTypes = {
  machine: PropTypes.shape({ claim: PropTypes.object }).isRequired,
  now: PropTypes.number.isRequired,
};
