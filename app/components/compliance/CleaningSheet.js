import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LONGEST_NOTE } from '../../../rules/teamwork/teamwork';
import { toIso } from '../../../rules/time/units';
import useClosing from '../../hooks/useClosing';
import useEdit from '../../hooks/useEdit';
import useForm from '../../hooks/useForm';
import useServerNow from '../../hooks/useServerNow';
import useToast from '../../hooks/useToast';
import TimeInput from '../../platform/TimeInput';
import { space } from '../../theme';
import { clockAt, lastTimeAt } from '../../utils/clockTime';
import { formatDateTime } from '../../utils/format';
import { minutesRule } from '../../utils/formRules';
import { storeName } from '../../utils/machineStatus';
import Button from '../Button';
import FormField from '../FormField';
import SegmentedTabs from '../SegmentedTabs';
import Sheet from '../Sheet';
import Text from '../Text';

const WHEN = [
  { value: false, label: 'Just now' },
  { value: true, label: 'Earlier' },
];

/** Records a cleaning that the machine did not report. It works without a connection. */
export default function CleaningSheet({ machine, onClose }) {
  const { id: machineId, timezone } = machine;
  const edit = useEdit();
  const toast = useToast();
  const serverNow = useServerNow();
  const [isClosing, close] = useClosing(onClose);
  // The store's clock time, or null for just now.
  const [clock, setClock] = useState(null);
  const cleanedAt = () => (clock ? lastTimeAt(clock, timezone, serverNow()) : serverNow());

  const form = useForm({
    initialValues: { minutes: '', note: '' },
    rules: { minutes: minutesRule },
    onSubmit({ minutes, note }) {
      if (isClosing) return;
      close();
      edit('cleaning', {
        machineId,
        cleanedAt: toIso(cleanedAt()),
        durationMin: minutes.trim() ? Number(minutes) : undefined,
        note: note.trim() || undefined,
      });
      toast.show(`Cleaning of ${machineId} recorded`);
    },
  });

  return (
    <Sheet
      title="Record a cleaning"
      hasTypedText={form.values.note.trim() !== ''}
      onClose={onClose}
    >
      <View style={styles.form}>
        <View>
          <Text variant="strong">{`Machine ${machineId}`}</Text>
          <Text variant="detail" color="muted">
            {storeName(machine)}
          </Text>
        </View>
        <SegmentedTabs
          label="When it was cleaned"
          options={WHEN}
          value={clock !== null}
          onChange={(isEarlier) => setClock(isEarlier ? clockAt(serverNow(), timezone) : null)}
        />
        {clock !== null && (
          <View style={styles.time}>
            <TimeInput label="Time at the store" value={clock} onChange={setClock} />
            <View aria-live="polite" style={styles.words}>
              <Text variant="label">{formatDateTime(cleanedAt(), timezone, serverNow())}</Text>
              <Text variant="caption" color="muted">
                The store’s time, in the last 24 hours
              </Text>
            </View>
          </View>
        )}
        <FormField
          label="Minutes it took (optional)"
          inputMode="numeric"
          {...form.field('minutes')}
        />
        <FormField label="Note (optional)" maxLength={LONGEST_NOTE} {...form.prose('note')} />
        <Text variant="detail" color="muted">
          The cleaning log will show that you recorded it by hand.
        </Text>
        <Button label="Record cleaning" icon="check" disabled={isClosing} onPress={form.submit} />
      </View>
    </Sheet>
  );
}

CleaningSheet.propTypes = {
  machine: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  form: { gap: space.md },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexBasis: 150 },
});
