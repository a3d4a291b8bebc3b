import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, textColor, themedStyles, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'critical',
};

export default function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles();
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={textColor(theme, color)} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  variant: PropTypes.oneOf(Object.keys(LABEL_COLORS)),
  icon: PropTypes.string,
  busy: PropTypes.bool,
  disabled: PropTypes.bool,
  style: PropTypes.any,
};

const useStyles = themedStyles(({ colors, tones }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      minHeight: 48,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.control,
    },
    primary: { backgroundColor: colors.primary },
    secondary: { borderWidth: 1.5, borderColor: colors.primary },
    danger: { borderWidth: 1.5, borderColor: tones.critical.text },
    plain: { paddingHorizontal: space.sm },
    label: { flexShrink: 1, textAlign: 'center' },
  }),
);
