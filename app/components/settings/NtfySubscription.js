import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { errorText } from '../../api/errors';
import useApi from '../../hooks/useApi';
import useRefresh from '../../hooks/useRefresh';
import useToast from '../../hooks/useToast';
import { space } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import Text from '../Text';

const isAndroid = Platform.OS === 'android' || /Android/.test(globalThis.navigator?.userAgent);

// ntfy's Android app subscribes when it opens such a link.
function subscribeLink(url, topic) {
  const [scheme, host] = url.split('://');
  return `ntfy://${host}/${topic}?display=Machine+alerts${scheme === 'http' ? '&secure=false' : ''}`;
}

function Copyable({ name, value }) {
  const toast = useToast();
  const copy = async () =>
    toast.show((await Clipboard.setStringAsync(value)) ? `${name} copied` : 'Could not copy');
  return (
    <View style={styles.copyable}>
      <View style={styles.value}>
        <Text variant="detail" color="muted">
          {name}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </View>
      <IconButton icon="copy" label={`Copy the ${name.toLowerCase()}`} onPress={copy} />
    </View>
  );
}

Copyable.propTypes = { name: PropTypes.string.isRequired, value: PropTypes.string.isRequired };

function ReplaceTopic() {
  const [api, refresh, toast] = [useApi(), useRefresh(), useToast()];
  const [isAsking, setIsAsking] = useState(false);
  const replace = useMutation({
    mutationFn: () => api.post('/preferences/ntfy-topic').then(() => refresh()),
    onSuccess: () => toast.show('Topic replaced. Subscribe to the new one.'),
    onError: (error) => toast.show(`Not replaced. ${errorText(error)}`),
    onSettled: () => setIsAsking(false),
  });
  return (
    <>
      <Button label="Replace topic" variant="plain" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet title="Replace your topic?" onClose={() => setIsAsking(false)}>
          <Text>
            Do this if someone else has seen it, or you lost a phone. Nothing rings through ntfy
            until you subscribe to the new one.
          </Text>
          <Button
            label="Replace"
            variant="danger"
            busy={replace.isPending}
            onPress={() => replace.mutate()}
          />
        </Sheet>
      )}
    </>
  );
}

/** How to subscribe to the user's secret topic. */
export default function NtfySubscription({ url, topic }) {
  const toast = useToast();
  const subscribe = () =>
    Linking.openURL(subscribeLink(url, topic)).catch(() => toast.show('Install ntfy first'));
  return (
    <>
      <Text>
        Install ntfy from Google Play or F-Droid. Subscribe to this topic with “Use another server”,
        and let ntfy run in the background. If you stop using it, switch this off: the Android app
        does not ring again for what was sent there.
      </Text>
      <Copyable name="Server" value={url} />
      <Copyable name="Topic" value={topic} />
      <View style={styles.copyable}>
        <Text variant="detail" color="muted" style={styles.value}>
          Whoever knows the topic can read your alerts.
        </Text>
        <ReplaceTopic />
      </View>
      {isAndroid && <Button label="Subscribe in ntfy" icon="external-link" onPress={subscribe} />}
    </>
  );
}

NtfySubscription.propTypes = {
  url: PropTypes.string.isRequired,
  topic: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
  copyable: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
