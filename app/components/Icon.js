import Feather from '@expo/vector-icons/Feather';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { textColor, useTheme } from '../theme';

/** A Feather icon, always decoration: a word or a label beside it carries the meaning. */
function Icon({ name, size = 20, color = 'text', style }) {
  const theme = useTheme();
  return (
    <Feather name={name} size={size} color={textColor(theme, color)} style={style} aria-hidden />
  );
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
  style: PropTypes.any,
};

export default memo(Icon);
