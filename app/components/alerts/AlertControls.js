import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const CHIPS = { unread: 'Unread', open: 'Still open', critical: 'Critical' };

/** The filter chips, led by the `scope` that a link set. `children` share their line. */
export default function AlertControls({ chips, onChange, scope, onLeaveScope, children }) {
  return (
    <View style={[styles.controls, children && styles.oneLine]}>
      {children}
      <ChipRow>
        {scope && <Chip label={scope} selected removable onPress={onLeaveScope} />}
        {Object.entries(CHIPS).map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            selected={Boolean(chips[name])}
            onPress={() => onChange({ ...chips, [name]: !chips[name] })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

AlertControls.propTypes = {
  chips: PropTypes.objectOf(PropTypes.bool).isRequired,
  onChange: PropTypes.func.isRequired,
  scope: PropTypes.string,
  onLeaveScope: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  controls: { paddingTop: space.xs },
  oneLine: { flexDirection: 'row', alignItems: 'center' },
});
