import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { fonts, radius, space, TOUCH_TARGET, useTheme } from '../theme';

export default function TimeInput({ mode = 'time', label, value, min, max, onChange }) {
  const { colors, dark } = useTheme();
  const input = useRef(null);
  // Not a controlled input: writing the value back between two digits would restart the typing.
  useEffect(() => {
    if (input.current.value !== value) input.current.value = value;
  }, [value]);
  return (
    <input
      ref={input}
      type={mode}
      min={min}
      max={max}
      required
      aria-label={label}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{
        minHeight: TOUCH_TARGET,
        minWidth: 112,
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
  mode: PropTypes.oneOf(['time', 'date']),
  min: PropTypes.string,
  max: PropTypes.string,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
