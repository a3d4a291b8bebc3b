import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

export default function Toast({ message, onDismiss }) {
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
        <IconButton icon="x" label="Dismiss" color="onInverse" onPress={() => onDismiss()} />
      </View>
    </View>
  );
}

Toast.propTypes = { message: PropTypes.string, onDismiss: PropTypes.func.isRequired };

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
    message: { flex: 1, paddingVertical: space.sm },
  }),
);
