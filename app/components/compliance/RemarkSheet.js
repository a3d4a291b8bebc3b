import PropTypes from 'prop-types';
import { useState } from 'react';
import { MOST_REMARK_LENGTH } from '../../../rules/compliance/figureRequests';
import useClosing from '../../hooks/useClosing';
import useEdit from '../../hooks/useEdit';
import useForm from '../../hooks/useForm';
import { dateText } from '../../utils/cleaningDays';
import { requiredText } from '../../utils/formRules';
import Button from '../Button';
import FormField from '../FormField';
import Sheet from '../Sheet';
import Text from '../Text';

export default function RemarkSheet({ log, day, onClose }) {
  const edit = useEdit();
  const [isClosing, close] = useClosing(onClose);
  // The day on view can move on at midnight, and a list can hand its row to another machine.
  const [{ id: machineId, accountId, storeNumber, date }] = useState({ ...log, date: day.date });
  const form = useForm({
    initialValues: { text: '' },
    rules: { text: requiredText('Say what happened') },
    onSubmit({ text }) {
      if (isClosing) return;
      close();
      edit('remark', { machineId, accountId, storeNumber, date, text: text.trim() });
    },
  });
  return (
    <Sheet title="Add a remark" hasTypedText={form.values.text.trim() !== ''} onClose={onClose}>
      <Text variant="strong">{`Machine ${machineId} · ${dateText(date)}`}</Text>
      <FormField
        label="Remark"
        hint="It goes into the cleaning log under your name, and changes no figure."
        maxLength={MOST_REMARK_LENGTH}
        {...form.prose('text')}
      />
      <Button label="Save remark" disabled={isClosing} onPress={form.submit} />
    </Sheet>
  );
}

RemarkSheet.propTypes = {
  log: PropTypes.object.isRequired,
  day: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
