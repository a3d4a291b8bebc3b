import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import TimeInput from '../../platform/TimeInput';
import { space } from '../../theme';
import Text from '../Text';
import ToggleRow from '../ToggleRow';

const OFF = { quietStart: null, quietEnd: null };
const ENDS = { quietStart: 'Start', quietEnd: 'End' };

export default function QuietHours({ preferences, onChange }) {
  const { quietStart, quietEnd, timezone, lastQuietHours } = preferences;
  const lastTimes = { quietStart: lastQuietHours.start, quietEnd: lastQuietHours.end };
  // The times are meant as this device's clock shows them.
  const save = (times) =>
    onChange({ ...times, timezone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  return (
    <View style={styles.quiet}>
      <ToggleRow
        label="Quiet hours"
        description="Nothing rings. Critical alerts that are still open ring afterwards, as one."
        value={quietStart !== null}
        onChange={(isOn) => (isOn ? save(lastTimes) : onChange(OFF))}
      />
      {quietStart !== null && (
        <>
          {Object.entries(ENDS).map(([name, label]) => (
            <View key={name} style={styles.row}>
              <Text>{label}</Text>
              <TimeInput
                label={`${label} of quiet hours`}
                value={preferences[name]}
                onChange={(time) => save({ [name]: time })}
              />
            </View>
          ))}
          <Text variant="detail" color={quietStart === quietEnd ? 'warning' : 'muted'}>
            {quietStart === quietEnd
              ? 'The start and the end are the same, so no time is quiet.'
              : `Time zone: ${timezone.replaceAll('_', ' ')}`}
          </Text>
        </>
      )}
    </View>
  );
}

QuietHours.propTypes = {
  preferences: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  quiet: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
