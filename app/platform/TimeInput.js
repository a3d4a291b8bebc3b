import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { Platform } from 'react-native';
import Button from '../components/Button';
import { formatTime } from '../utils/format';

/** The system's time picker. `value` and what `onChange` gets are `HH:mm`. */
export default function TimeInput({ label, value, onChange }) {
  // Any day without a clock change will do.
  const date = new Date(2001, 0, 15, ...value.split(':').map(Number));
  const picker = {
    mode: 'time',
    value: date,
    onValueChange: (event, picked) => onChange(format(picked, 'HH:mm')),
  };
  if (Platform.OS === 'ios') return <DateTimePicker accessibilityLabel={label} {...picker} />;
  return (
    <Button
      label={formatTime(date)}
      aria-label={`${label}, ${formatTime(date)}`}
      variant="secondary"
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}

TimeInput.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
