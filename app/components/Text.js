import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { textColor, themedStyles, typography } from '../theme';

/** `color` is a theme colour or a tone. `level` makes it a heading for screen readers. */
function Text({ variant = 'body', color = 'text', level, style, ...rest }) {
  const inks = useInks();
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <NativeText style={[styles.text, faces[variant], inks[color], style]} {...heading} {...rest} />
  );
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.string,
  level: PropTypes.number,
  style: PropTypes.any,
};

export default memo(Text);

// In a browser, a long word would otherwise push its neighbours out of the row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
const faces = StyleSheet.create(typography);

const useInks = themedStyles((theme) => {
  const names = Object.keys({ ...theme.colors, ...theme.tones });
  return StyleSheet.create(
    Object.fromEntries(names.map((name) => [name, { color: textColor(theme, name) }])),
  );
});
