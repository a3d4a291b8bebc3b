import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from '../Button';
import NoteSheet from './NoteSheet';

/** A button, and the sheet that it opens. Other props go to the button. */
export default function AddNote({ machineId, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="message-square" label="Add note" onPress={() => setIsOpen(true)} {...button} />
      {isOpen && <NoteSheet machineId={machineId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

AddNote.propTypes = { machineId: PropTypes.string.isRequired };
