import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLayout from '../hooks/useLayout';
import { space } from '../theme';

/** Chips that scroll sideways on a phone, and wrap where there is room. It has side margins. */
export default function ChipRow({ children }) {
  const { isWide } = useLayout();
  if (isWide) return <View style={[styles.content, styles.wrapped]}>{children}</View>;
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
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  content: { columnGap: 6, paddingHorizontal: space.lg, alignItems: 'center' },
});
