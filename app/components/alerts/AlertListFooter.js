import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Button from '../Button';
import LoadingState from '../LoadingState';
import Text from '../Text';

/** Says why the list ends where it does. */
export default function AlertListFooter({ hasMore, hasFailed, isOffline, onRetry }) {
  if (hasMore) return <LoadingState label="Loading older alerts" />;
  let text = 'No older alerts';
  if (hasFailed) text = 'Older alerts could not be loaded.';
  if (isOffline) text = 'These are the alerts saved on this device. Connect to see any others.';
  return (
    <View style={styles.footer}>
      <Text variant="detail" color="muted" style={styles.text}>
        {text}
      </Text>
      {hasFailed && !isOffline && <Button label="Try again" variant="plain" onPress={onRetry} />}
    </View>
  );
}

AlertListFooter.propTypes = {
  hasMore: PropTypes.bool.isRequired,
  hasFailed: PropTypes.bool.isRequired,
  isOffline: PropTypes.bool.isRequired,
  onRetry: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: space.xl, paddingHorizontal: space.lg },
  text: { textAlign: 'center' },
});
