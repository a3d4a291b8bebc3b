import { StyleSheet } from 'react-native';
import { HOURLY_LIMIT } from '../../../rules/delivery/ledger';
import usePreferences from '../../hooks/usePreferences';
import { space } from '../../theme';
import PermissionBanner from '../alerts/PermissionBanner';
import Card from '../Card';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import Page from '../Page';
import Section from '../Section';
import Text from '../Text';
import AlertTypeToggles from './AlertTypeToggles';
import BackgroundChecks from './BackgroundChecks';
import Channels from './Channels';
import Obstacles from './Obstacles';
import QuietHours from './QuietHours';
import SoundTest from './SoundTest';

export default function NotificationSettings() {
  const { preferences, error, refetch, update } = usePreferences();
  return (
    <Page>
      <PermissionBanner />
      <Obstacles />
      {!preferences && !error && <LoadingState label="Loading your settings" />}
      {!preferences && error && (
        <ErrorState title="Your settings could not be loaded" onRetry={refetch} />
      )}
      {preferences && (
        <Section title="What rings">
          <Card style={styles.card}>
            <AlertTypeToggles typesEnabled={preferences.typesEnabled} onChange={update} />
            <Text variant="detail" color="muted">
              At most {HOURLY_LIMIT} an hour, plus overdue cleaning. Critical alerts that come
              together ring as one. Everything still shows in Alerts.
            </Text>
          </Card>
          <Card style={styles.card}>
            <QuietHours preferences={preferences} onChange={update} />
          </Card>
        </Section>
      )}
      <Section title="Sound test">
        <SoundTest />
      </Section>
      <Section title="When the app is closed">
        <Card style={styles.card}>
          <BackgroundChecks />
        </Card>
        {preferences && <Channels preferences={preferences} onChange={update} />}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
