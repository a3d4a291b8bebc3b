import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** Chips that wrap, so that none is out of sight. It has side margins, unless `style` says not. */
export default function ChipRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

ChipRow.propTypes = { style: PropTypes.any, children: PropTypes.node };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: space.lg,
  },
});
