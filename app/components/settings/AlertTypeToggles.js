import PropTypes from 'prop-types';
import { TYPE_TOGGLES } from '../../../rules/alertTypes';
import ToggleRow from '../ToggleRow';

const WORDS = {
  offline: { label: 'Offline', description: 'Silent for more than 10 minutes' },
  cleaning: { label: 'Cleaning', description: 'Due or overdue' },
  flavor_expired: { label: 'Flavor expired', description: 'Expired, or will within 48 hours' },
  flavor_low: { label: 'Flavor low', description: 'Running low or empty' },
};

export default function AlertTypeToggles({ typesEnabled, onChange }) {
  return Object.entries(TYPE_TOGGLES).map(([name, types]) => (
    <ToggleRow
      key={name}
      {...WORDS[name]}
      value={types.some((type) => typesEnabled[type])}
      onChange={(isOn) =>
        onChange({ typesEnabled: Object.fromEntries(types.map((type) => [type, isOn])) })
      }
    />
  ));
}

AlertTypeToggles.propTypes = {
  typesEnabled: PropTypes.objectOf(PropTypes.bool).isRequired,
  onChange: PropTypes.func.isRequired,
};
