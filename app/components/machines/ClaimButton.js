import PropTypes from 'prop-types';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import useEdit from '../../hooks/useEdit';
import useSession from '../../hooks/useSession';
import { space, TOUCH_TARGET } from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

// The button turns into its opposite at once, so the second half of a double tap would undo it.
const DOUBLE_TAP_MS = 600;

function actionFor(claim, userId) {
  if (!claim) return { kind: 'claim', label: 'I’m on it', icon: 'user-check' };
  if (claim.userId === userId) return { kind: 'release', label: 'Release', icon: 'user-minus' };
  return { kind: 'claim', label: 'Take over', icon: 'users' };
}

/** Puts the user's name on a machine, or takes it off. A `compact` one fits the end of a row. */
export default function ClaimButton({ machine, variant = 'secondary', compact, style }) {
  const edit = useEdit();
  const { user } = useSession();
  const lastTapAt = useRef(-Infinity);
  const { kind, label, icon } = actionFor(machine.claim, user?.id);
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
      variant={variant}
      style={[styles.button, style]}
    />
  );
}

ClaimButton.propTypes = {
  machine: PropTypes.shape({ id: PropTypes.string, claim: PropTypes.object }).isRequired,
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
