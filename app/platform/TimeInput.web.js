import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { fonts, radius, space, TOUCH_TARGET, useTheme } from '../theme';

export default function TimeInput({ label, value, onChange }) {
  const { colors, dark } = useTheme();
  const input = useRef(null);
  // Not a controlled input: writing the value back between two digits would restart the typing.
  useEffect(() => {
    if (input.current.value !== value) input.current.value = value;
  }, [value]);
  return (
    <input
      ref={input}
      type="time"
      required
      aria-label={label}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{
        minHeight: TOUCH_TARGET,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.card,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}

TimeInput.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
