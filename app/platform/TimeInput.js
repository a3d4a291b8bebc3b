import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { Platform } from 'react-native';
import Button from '../components/Button';
import { formatTime } from '../utils/format';

// Noon is on its day whatever the clocks do, and 15 January 2001 had no clock change.
const atNoon = (day) => day && new Date(`${day}T12:00`);
const MODES = {
  time: { pattern: 'HH:mm', parse: (time) => new Date(`2001-01-15T${time}`), show: formatTime },
  date: { pattern: 'yyyy-MM-dd', parse: atNoon, show: (date) => format(date, 'PP') },
};

/**
 * The system's picker. `value` and what `onChange` gets are `HH:mm`, or in the mode `date`
 * `YYYY-MM-DD`, from `min` to `max`.
 */
export default function TimeInput({ mode = 'time', label, value, min, max, onChange }) {
  const { pattern, parse, show } = MODES[mode];
  const date = parse(value);
  const picker = {
    mode,
    value: date,
    minimumDate: atNoon(min),
    maximumDate: atNoon(max),
    onValueChange: (event, picked) => onChange(format(picked, pattern)),
  };
  if (Platform.OS === 'ios') return <DateTimePicker accessibilityLabel={label} {...picker} />;
  return (
    <Button
      label={show(date)}
      aria-label={`${label}, ${show(date)}`}
      variant="secondary"
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}

TimeInput.propTypes = {
  mode: PropTypes.oneOf(['time', 'date']),
  min: PropTypes.string,
  max: PropTypes.string,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
