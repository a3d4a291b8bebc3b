import PropTypes from 'prop-types';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import useClaim from '../../hooks/useClaim';
import useEdit from '../../hooks/useEdit';
import { space, TOUCH_TARGET } from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

// The button turns into its opposite at once, so the second half of a double tap would undo it.
const DOUBLE_TAP_MS = 600;

const CLAIM = { kind: 'claim', label: 'I’m on it', icon: 'user-check' };
const TAKE_OVER = { kind: 'claim', label: 'Take over', icon: 'users' };
const RELEASE = { kind: 'release', label: 'Release', icon: 'user-minus' };

/** Puts the user's name on a machine, or takes it off. A `compact` one fits the end of a row. */
export default function ClaimButton({ machine, variant = 'secondary', compact, style }) {
  const edit = useEdit();
  const { claim, isMine } = useClaim(machine.id);
  const lastTapAt = useRef(-Infinity);
  const { kind, label, icon } = claim ? (isMine ? RELEASE : TAKE_OVER) : CLAIM;
  const onPress = () => {
    if (Math.abs(Date.now() - lastTapAt.current) < DOUBLE_TAP_MS) return;
    lastTapAt.current = Date.now();
    edit(kind, { machineId: machine.id });
  };
  const action = { 'aria-label': `${label}: ${machine.id}`, onPress };
  if (compact) {
    return (
      <Touchable {...action} style={[styles.compact, style]}>
        <Icon name={icon} size={18} color="primary" />
        <Text variant="tag" color="primary">
          {label}
        </Text>
      </Touchable>
    );
  }
  return (
    <Button
      {...action}
      label={label}
      icon={icon}
      variant={claim && variant === 'primary' ? 'secondary' : variant}
      style={[styles.button, style]}
    />
  );
}

ClaimButton.propTypes = {
  machine: PropTypes.shape({ id: PropTypes.string }).isRequired,
  variant: PropTypes.string,
  compact: PropTypes.bool,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, paddingVertical: space.xs },
  compact: {
    minWidth: 60,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
