import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { HOURLY_LIMIT } from '../../../rules/delivery/ledger';
import { MINUTE } from '../../../rules/time/units';
import useClient from '../../hooks/useClient';
import useClientState from '../../hooks/useClientState';
import usePreferences from '../../hooks/usePreferences';
import useServerQuery from '../../hooks/useServerQuery';
import useToast from '../../hooks/useToast';
import { hasBackgroundSync } from '../../platform/backgroundTask';
import { LAST_BACKGROUND_SYNC } from '../../sync/syncInBackground';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/format';
import PermissionBanner from '../alerts/PermissionBanner';
import Button from '../Button';
import Card from '../Card';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import Page from '../Page';
import Section from '../Section';
import Text from '../Text';
import ToggleRow from '../ToggleRow';
import AlertTypeToggles from './AlertTypeToggles';
import QuietHours from './QuietHours';

const WHEN_CLOSED = hasBackgroundSync
  ? 'While the app is open, alerts ring at once. In the background, the phone lets it check every 15 minutes at best, and an iPhone often only overnight. Once you force it to quit, it cannot check at all.'
  : 'While this tab is open, alerts ring at once, even behind other windows. Once it is closed, or the device sleeps, nothing rings here.';
const SOUNDS = { critical: 'Play critical tone', routine: 'Play routine tone' };

function useLastBackgroundSync() {
  const session = useClientState((state) => state.session);
  const { data } = useQuery({
    // Under `server`, so that it is read again when a sync finds changes.
    queryKey: ['server', session?.credentials.user.id, LAST_BACKGROUND_SYNC],
    queryFn: () => session.storage.read(LAST_BACKGROUND_SYNC),
    enabled: hasBackgroundSync && Boolean(session),
    refetchInterval: MINUTE,
  });
  return data;
}

export default function NotificationSettings() {
  const { gateway } = useClient().services;
  const { preferences, error, refetch, update } = usePreferences();
  const { data: current } = useServerQuery('/sessions/current');
  const lastBackgroundSync = useLastBackgroundSync();
  const toast = useToast();
  const play = (sound) =>
    gateway.playTone(sound).catch(() => toast.show('This device could not play the tone'));

  return (
    <Page>
      <PermissionBanner />
      {!preferences && !error && <LoadingState label="Loading your settings" />}
      {!preferences && error && (
        <ErrorState title="Your settings could not be loaded" onRetry={refetch} />
      )}
      {preferences && (
        <Section title="What rings">
          <Card style={styles.card}>
            <AlertTypeToggles typesEnabled={preferences.typesEnabled} onChange={update} />
            <Text variant="detail" color="muted">
              At most {HOURLY_LIMIT} an hour, plus overdue cleaning. Everything still shows in
              Alerts.
            </Text>
          </Card>
          <Card style={styles.card}>
            <QuietHours preferences={preferences} onChange={update} />
          </Card>
        </Section>
      )}
      <Section title="Sound test">
        <View style={styles.sounds}>
          {Object.entries(SOUNDS).map(([sound, label]) => (
            <Button
              key={sound}
              label={label}
              icon="volume-2"
              variant="secondary"
              onPress={() => play(sound)}
              style={styles.sound}
            />
          ))}
        </View>
      </Section>
      <Section title="When the app is closed">
        <Card style={styles.card}>
          <Text>{WHEN_CLOSED}</Text>
          {hasBackgroundSync && (
            <Text variant="detail" color="muted">
              {`Last background check: ${lastBackgroundSync ? formatDateTime(lastBackgroundSync) : 'none yet'}`}
            </Text>
          )}
          {preferences && current && (
            <ToggleRow
              label="E-mail critical alerts"
              description={
                current.emailAvailable
                  ? 'Sent when no device of yours has shown one within 2 minutes'
                  : 'Your administrator has not set up e-mail on this server'
              }
              value={preferences.emailCritical}
              disabled={!current.emailAvailable && !preferences.emailCritical}
              onChange={(emailCritical) => update({ emailCritical })}
            />
          )}
        </Card>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  sounds: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  sound: { flexGrow: 1, flexBasis: 200 },
});
