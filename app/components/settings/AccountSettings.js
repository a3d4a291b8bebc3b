import { StyleSheet } from 'react-native';
import useApi from '../../hooks/useApi';
import useServerQuery from '../../hooks/useServerQuery';
import useSession from '../../hooks/useSession';
import useToast from '../../hooks/useToast';
import { space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import NewPasswordForm from '../forms/NewPasswordForm';
import Page from '../Page';
import Section from '../Section';
import Text from '../Text';

export default function AccountSettings() {
  const { user, server, signOut } = useSession();
  const { data: current, refetch } = useServerQuery('/sessions/current');
  const api = useApi();
  const toast = useToast();
  if (!user) return null;

  async function savePassword(body) {
    // The time to set one without the current password may have run out, or be used up now.
    await api.put('/password', body).finally(refetch);
    toast.show('Password changed');
  }

  return (
    <Page>
      <Section title="Signed in">
        <Card style={styles.card}>
          <Text variant="strong">{user.email}</Text>
          <Text variant="detail" color="muted">
            {`As ${user.role}, on ${server}`}
          </Text>
          <Button
            label="Sign out"
            icon="log-out"
            variant="danger"
            onPress={signOut}
            style={styles.signOut}
          />
          <Text variant="detail" color="muted">
            This stops alerts on this device, and removes your data from it.
          </Text>
        </Card>
      </Section>
      <Section title="Change password">
        <Card>
          <NewPasswordForm needsCurrent={!current?.mayResetPassword} onSave={savePassword} />
        </Card>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  signOut: { marginTop: space.md, marginBottom: space.xs },
});
