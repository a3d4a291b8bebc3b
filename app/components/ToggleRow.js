import PropTypes from 'prop-types';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { space, useTheme } from '../theme';
import Text from './Text';

export default function ToggleRow({ label, description, value, onChange, disabled }) {
  const { colors } = useTheme();
  const thumb = colors.knob;
  return (
    <View style={styles.row}>
      {/* The words widen the thumb's target. Keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {description && (
          <Text variant="detail" color="muted">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.selected }}
        thumbColor={thumb}
        {...(Platform.OS === 'web' && { activeThumbColor: thumb, style: styles.webSwitch })}
      />
    </View>
  );
}

ToggleRow.propTypes = {
  label: PropTypes.string.isRequired,
  description: PropTypes.string,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  disabled: PropTypes.bool,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minHeight: 52, justifyContent: 'center', paddingVertical: space.sm },
  webSwitch: { height: 26, width: 48 },
});
