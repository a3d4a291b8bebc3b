import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Box from '../platform/Box';
import { radius, space, TONES, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** Filled for a status, outlined for a priority, soft for a quiet note. */
function Pill({ label, tone = 'neutral', variant = 'filled', icon }) {
  const { fill, onFill, text, soft } = useTheme().tones[tone];
  const [backgroundColor, borderColor, color] = {
    filled: [fill, fill, onFill],
    outlined: ['transparent', fill, text],
    soft: [soft, soft, text],
  }[variant];
  return (
    <Box style={[styles.pill, { backgroundColor, borderColor }]}>
      {icon && <Icon name={icon} size={12} style={{ color }} />}
      <Text variant="tag" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Box>
  );
}

Pill.propTypes = {
  label: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(TONES),
  variant: PropTypes.oneOf(['filled', 'outlined', 'soft']),
  icon: PropTypes.string,
};

export default memo(Pill);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
