import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';

/** One line of chips that scrolls sideways. It brings its own side margins. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

ChipRow.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
});
