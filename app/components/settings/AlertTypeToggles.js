import PropTypes from 'prop-types';
import { TYPES } from '../../../rules/alertTypes';
import ToggleRow from '../ToggleRow';

const MEANINGS = {
  offline: 'silent for more than 10 minutes',
  cleaning_overdue: '4 hours past due',
  cleaning_due: 'its interval has passed',
  flavor_empty: 'a slot has run out',
  flavor_expired: 'past its expiry',
  flavor_expiring: 'within 48 hours',
  flavor_low: 'at or below its par level',
};
const SEVERITIES = { critical: 'Critical', warning: 'Warning' };

export default function AlertTypeToggles({ typesEnabled, onChange }) {
  return Object.entries(TYPES).map(([type, { label, severity }]) => (
    <ToggleRow
      key={type}
      label={label}
      description={[SEVERITIES[severity], MEANINGS[type]].filter(Boolean).join(': ')}
      value={typesEnabled[type] !== false}
      onChange={(isOn) => onChange({ typesEnabled: { [type]: isOn } })}
    />
  ));
}

AlertTypeToggles.propTypes = {
  typesEnabled: PropTypes.objectOf(PropTypes.bool).isRequired,
  onChange: PropTypes.func.isRequired,
};
