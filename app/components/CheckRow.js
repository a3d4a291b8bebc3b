import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Box from '../platform/Box';
import { space, themedStyles } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A checkbox whose whole row is the target. `label` is its name; `children` are what is seen. */
export default function CheckRow({ label, checked, onChange, style, children, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...rest}
    >
      <Box style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={18} color="onSelected" />}
      </Box>
      <Box style={styles.content}>{children}</Box>
    </Touchable>
  );
}

CheckRow.propTypes = {
  label: PropTypes.string.isRequired,
  checked: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  style: PropTypes.any,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 52,
      paddingVertical: space.sm,
    },
    box: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    checked: { backgroundColor: colors.selected, borderColor: colors.selected },
    content: { flex: 1 },
  }),
);
