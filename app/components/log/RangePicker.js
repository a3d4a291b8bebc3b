import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../rules/time/days';
import TimeInput from '../../platform/TimeInput';
import { space } from '../../theme';
import SegmentedTabs from '../SegmentedTabs';
import Text from '../Text';

// Typing a year passes through years such as 0020, which are not meant.
const EARLIEST = '1970-01-01';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

function presetsUntil(to) {
  const endOfLastMonth = addDays(firstOfMonth(to), -1);
  return {
    '7 days': { from: addDays(to, -6), to },
    '30 days': { from: addDays(to, -29), to },
    'Last month': { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
  };
}

export default function RangePicker({ range, latest, onChange }) {
  const presets = presetsUntil(latest);
  const names = Object.keys(presets);
  const field = (key, label) => (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TimeInput
        mode="date"
        label={label}
        value={range[key]}
        min={EARLIEST}
        max={latest}
        onChange={(date) => onChange({ ...range, [key]: date })}
      />
    </View>
  );
  return (
    <>
      <SegmentedTabs
        label="Range"
        options={names.map((name) => ({ value: name, label: name }))}
        value={names.find(
          (name) => presets[name].from === range.from && presets[name].to === range.to,
        )}
        onChange={(name) => onChange(presets[name])}
      />
      <View style={styles.fields}>
        {field('from', 'From')}
        {field('to', 'To')}
      </View>
    </>
  );
}

RangePicker.propTypes = {
  range: PropTypes.shape({ from: PropTypes.string, to: PropTypes.string }).isRequired,
  latest: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexBasis: 140, gap: space.xs },
});
