import PropTypes from 'prop-types';
import { Text as NativeText } from 'react-native';
import { textColor, typography, useTheme } from '../theme';

/** `color` is a theme colour or a tone. `level` makes it a heading for screen readers. */
export default function Text({ variant = 'body', color = 'text', level, style, ...rest }) {
  const theme = useTheme();
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <NativeText
      style={[typography[variant], { color: textColor(theme, color) }, style]}
      {...heading}
      {...rest}
    />
  );
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.string,
  level: PropTypes.number,
  style: PropTypes.any,
};
