import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import FormField from '../components/FormField';
import FormError from '../components/forms/FormError';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Screen from '../components/Screen';
import Text from '../components/Text';
import useApi from '../hooks/useApi';
import useConnection from '../hooks/useConnection';
import useForm from '../hooks/useForm';
import useRefresh from '../hooks/useRefresh';
import useToast from '../hooks/useToast';
import { space } from '../theme';
import { requiredText } from '../utils/formRules';

const NOT_RECOGNISED = 'Machine ID or code not recognised';

export default function AddMachineScreen() {
  const navigation = useNavigation();
  const api = useApi();
  const refresh = useRefresh();
  const toast = useToast();
  const { isOffline } = useConnection();
  const codeInput = useRef(null);

  const form = useForm({
    initialValues: { machineId: '', code: '' },
    rules: {
      machineId: requiredText('Enter the machine ID'),
      code: requiredText('Enter the access code'),
    },
    refusals: { 400: NOT_RECOGNISED, 403: NOT_RECOGNISED, 404: NOT_RECOGNISED },
    async onSubmit({ machineId, code }) {
      const { data } = await api.post('/machine-access', { machineId: machineId.trim(), code });
      await refresh();
      toast.show(`Machine ${data.machineId} added`);
      navigation.popTo('Main', {
        screen: 'Machines',
        params: { search: '', filter: undefined, added: data.machineId },
      });
    },
  });

  return (
    <Screen title="Add machine">
      <Page>
        <Card style={styles.form}>
          <Text color="muted">
            Enter the ID and the access code that your administrator gave you. You will then get
            this machine’s alerts.
          </Text>
          <FormField
            label="Machine ID"
            enterKeyHint="next"
            {...form.field('machineId')}
            onSubmitEditing={() => codeInput.current.focus()}
          />
          <FormField
            ref={codeInput}
            label="Access code"
            hint="Capitals, spaces and dashes do not matter."
            autoComplete="off"
            enterKeyHint="go"
            {...form.field('code')}
            autoCapitalize="characters"
            onSubmitEditing={() => isOffline || form.submit()}
          />
          {isOffline ? (
            <Notice tone="warning" icon="cloud-off" text="Adding a machine needs a connection." />
          ) : (
            <FormError text={form.status} />
          )}
          <Button
            label="Add machine"
            icon="plus"
            busy={form.isSubmitting}
            disabled={isOffline}
            onPress={form.submit}
          />
        </Card>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: space.lg },
});
