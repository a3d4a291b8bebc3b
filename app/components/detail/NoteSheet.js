import PropTypes from 'prop-types';
import { useState } from 'react';
import { LONGEST_NOTE, noteFault } from '../../../rules/teamwork/teamwork';
import useClosing from '../../hooks/useClosing';
import useEdit from '../../hooks/useEdit';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import FormField from '../FormField';
import Sheet from '../Sheet';

const faultOf = (text) =>
  noteFault(text) ??
  (text.trim().length > LONGEST_NOTE && `Use at most ${formatCount(LONGEST_NOTE)} characters`);

export default function NoteSheet({ machineId, onClose }) {
  const edit = useEdit();
  const [isClosing, close] = useClosing(onClose);
  const [text, setText] = useState('');
  const [isChecked, setIsChecked] = useState(false);
  const fault = faultOf(text);

  function save() {
    if (fault) return setIsChecked(true);
    close();
    edit('note', { machineId, text: text.trim() });
  }

  return (
    <Sheet
      title={`Note on ${machineId}`}
      hasTypedText={text.trim() !== '' && !isClosing}
      onClose={onClose}
    >
      <FormField
        label="Note"
        hint="Everyone who has this machine sees it, with your name."
        multiline
        numberOfLines={4}
        autoFocus
        value={text}
        error={isChecked && fault}
        onChangeText={setText}
      />
      <Button label="Save note" busy={isClosing} onPress={save} />
    </Sheet>
  );
}

NoteSheet.propTypes = {
  machineId: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
};
