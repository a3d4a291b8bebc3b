import PropTypes from 'prop-types';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, radius, space, themedStyles, useTheme } from '../theme';
import Text from './Text';

/** A labelled input with its hint or error beneath. Other props, `ref` too, go to the input. */
export default function FormField({ label, hint, error, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={[styles.input, inputProps.multiline && styles.lines, error && styles.invalid]}
        {...inputProps}
      />
      {error ? (
        <Text variant="detail" color="critical" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

FormField.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  error: PropTypes.oneOfType([PropTypes.string, PropTypes.bool]),
};

const useStyles = themedStyles(({ colors, tones }) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      minHeight: 56,
      paddingHorizontal: space.lg,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
    lines: { minHeight: 80, paddingVertical: space.md, textAlignVertical: 'top' },
    invalid: { borderWidth: 2, borderColor: tones.critical.text },
  }),
);
