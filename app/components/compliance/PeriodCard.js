import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { periodRange, rangeText } from '../../utils/compliance';
import Card from '../Card';
import Text from '../Text';
import DateStepper from './DateStepper';

/** The day or week that ends on `date`, with `lines` of figures under it. */
export default function PeriodCard({ lines, raised, ...stepper }) {
  const { period, date } = stepper;
  return (
    <Card raised={raised} style={styles.card}>
      <DateStepper {...stepper}>
        <Text variant="strong" level={2} style={styles.text}>
          {rangeText(periodRange(period, date))}
        </Text>
        <Text variant="detail" color="muted" style={styles.text}>
          {lines.join('\n')}
        </Text>
      </DateStepper>
    </Card>
  );
}

PeriodCard.propTypes = {
  lines: PropTypes.arrayOf(PropTypes.string).isRequired,
  raised: PropTypes.bool,
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xs, paddingVertical: space.xs },
  text: { textAlign: 'center' },
});
