import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from '../Button';
import CleaningSheet from './CleaningSheet';

/** A button, and the sheet that it opens. Other props go to the button. */
export default function RecordCleaning({ machine, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="check-circle"
        label="Record a cleaning"
        onPress={() => setIsOpen(true)}
        {...button}
      />
      {isOpen && <CleaningSheet machine={machine} onClose={() => setIsOpen(false)} />}
    </>
  );
}

RecordCleaning.propTypes = { machine: PropTypes.object.isRequired };
