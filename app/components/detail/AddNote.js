import PropTypes from 'prop-types';
import { useState } from 'react';
import { LONGEST_NOTE, noteFault } from '../../../rules/teamwork/teamwork';
import useEdit from '../../hooks/useEdit';
import useUserStorage from '../../hooks/useUserStorage';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import FormField from '../FormField';
import Sheet from '../Sheet';

const NO_DRAFTS = {};

const faultOf = (text) =>
  noteFault(text) ??
  (text.length > LONGEST_NOTE && `Use at most ${formatCount(LONGEST_NOTE)} characters`);

/** A button with its sheet. Text that is not saved waits on the device for the next time. */
export default function AddNote({ machineId, ...buttonProps }) {
  const edit = useEdit();
  const [drafts, setDrafts] = useUserStorage('noteDrafts', NO_DRAFTS);
  const [form, setForm] = useState(null);
  const draft = Object.hasOwn(drafts, machineId) ? drafts[machineId] : '';

  function close(unsaved) {
    setForm(null);
    setDrafts(({ [machineId]: replaced, ...others }) =>
      unsaved.trim() === '' ? others : { ...others, [machineId]: unsaved },
    );
  }
  function save() {
    const text = form.text.trim();
    const error = faultOf(text);
    if (error) return setForm({ ...form, error });
    close('');
    edit('note', { machineId, text });
  }

  return (
    <>
      <Button
        icon="message-square"
        label={draft ? 'Finish note' : 'Add note'}
        onPress={() => setForm({ text: draft })}
        {...buttonProps}
      />
      {form && (
        <Sheet title={`Note on ${machineId}`} onClose={() => close(form.text)}>
          <FormField
            label="Note"
            hint="Everyone who has this machine sees it, with your name."
            multiline
            numberOfLines={4}
            autoFocus
            value={form.text}
            error={form.error}
            onChangeText={(text) => setForm({ text })}
          />
          <Button label="Save note" onPress={save} />
        </Sheet>
      )}
    </>
  );
}

AddNote.propTypes = { machineId: PropTypes.string.isRequired };
