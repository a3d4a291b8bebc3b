import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, TOUCH_TARGET } from '../theme';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

export default function Toast({ message, action, onDismiss }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View style={[styles.anchor, { bottom: bottom + space.lg }]}>
      <View style={styles.toast}>
        <Text role="alert" variant="label" color="onInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="strong" color="onInverse" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
        <IconButton icon="x" label="Dismiss" color="onInverse" onPress={() => onDismiss()} />
      </View>
    </View>
  );
}

Toast.propTypes = {
  message: PropTypes.string,
  action: PropTypes.object,
  onDismiss: PropTypes.func.isRequired,
};

const useStyles = themedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: space.lg,
      right: space.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: 480,
      padding: space.xs,
      paddingLeft: space.lg,
      borderRadius: radius.card,
      backgroundColor: colors.inverse,
      boxShadow: shadows.raised,
    },
    action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.md },
    actionLabel: { textDecorationLine: 'underline' },
    message: { flex: 1, paddingVertical: space.sm },
  }),
);
