import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Button from '../Button';
import LoadingState from '../LoadingState';
import Text from '../Text';

/** Says why the list ends where it does. */
export default function AlertListFooter({ list }) {
  if (list.hasMore) return <LoadingState label="Loading older alerts" />;
  const hasFailed = !list.isComplete && !list.isOffline;
  let text = 'These are the alerts saved on this device. Connect to see any others.';
  if (hasFailed) text = 'Older alerts could not be loaded.';
  if (list.isComplete) text = 'No older alerts';
  return (
    <View style={styles.footer}>
      <Text variant="detail" color="muted" style={styles.text}>
        {text}
      </Text>
      {hasFailed && <Button label="Try again" variant="plain" onPress={list.loadMore} />}
    </View>
  );
}

AlertListFooter.propTypes = { list: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: space.xl, paddingHorizontal: space.lg },
  text: { textAlign: 'center' },
});
