import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

function IconButton({ icon, label, color = 'primary', style, ...rest }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  color: PropTypes.string,
  style: PropTypes.any,
};

export default memo(IconButton);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
