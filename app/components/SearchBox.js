import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, radius, space, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchBox({ label, placeholder = label, value, onChange, onFocus, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const clear = useCallback(() => onChange(''), [onChange]);
  return (
    <View style={[styles.box, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <Icon name="search" size={18} color="muted" style={styles.icon} />
      {value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          color="muted"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

SearchBox.propTypes = {
  label: PropTypes.string.isRequired,
  placeholder: PropTypes.string,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  onFocus: PropTypes.func,
  style: PropTypes.any,
};

const useStyles = themedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    box: { justifyContent: 'center' },
    input: {
      minHeight: 48,
      paddingHorizontal: TOUCH_TARGET,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
    icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 2 },
  }),
);
