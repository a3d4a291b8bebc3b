import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Text from '../Text';

/** A label with its value at the end of the line, or under it when there is no room. */
export default function Fact({ label, value, note, color = 'text' }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="label" color={color} style={styles.value}>
          {value}
        </Text>
        {note && (
          <Text variant="caption" color="muted" style={styles.value}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

Fact.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  note: PropTypes.string,
  color: PropTypes.string,
};

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  values: { flexGrow: 1, flexShrink: 1 },
  value: { textAlign: 'right' },
});
