import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { formatDay } from '../../utils/format';
import Text from '../Text';

/** The dates over the columns of GridRow, whose cells each say their own aloud. */
export default function GridHead({ dates, today }) {
  return (
    <View aria-hidden style={styles.head}>
      {dates.map((date) => (
        <Text
          key={date}
          variant={date === today ? 'tag' : 'caption'}
          color={date === today ? 'primary' : 'muted'}
          maxFontSizeMultiplier={1.3}
          style={styles.date}
        >
          {date === today ? 'Today' : formatDay(date, 'weekday')}
          {'\n'}
          {Number(date.slice(8))}
        </Text>
      ))}
    </View>
  );
}

GridHead.propTypes = {
  dates: PropTypes.arrayOf(PropTypes.string).isRequired,
  today: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingHorizontal: space.lg + space.sm, paddingTop: space.md },
  date: { flex: 1, textAlign: 'center' },
});
