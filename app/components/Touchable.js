import PropTypes from 'prop-types';
import { Platform, Pressable, StyleSheet } from 'react-native';

// The browser gives Space to buttons only, yet these are used with it too.
const PRESSED_WITH_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be tapped. It shows the press, and answers to Enter and Space. */
export default function Touchable({ role = 'button', onPress, disabled, style, ...rest }) {
  const onKeyDown = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={onPress}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && PRESSED_WITH_SPACE.includes(role) && { onKeyDown })}
      {...rest}
    />
  );
}

Touchable.propTypes = {
  role: PropTypes.string,
  onPress: PropTypes.func,
  disabled: PropTypes.bool,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  // The second click on a button that the first has disabled would select its label.
  disabled: { opacity: 0.45, userSelect: 'none' },
});
