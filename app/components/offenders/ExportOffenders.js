import PropTypes from 'prop-types';
import { useEffect } from 'react';
import useConnection from '../../hooks/useConnection';
import useExport from '../../hooks/useExport';
import useToast from '../../hooks/useToast';
import { exportOffenders } from '../../utils/exportLog';
import Button from '../Button';

/** Saves the whole table as CSV. Other props go to the button. */
export default function ExportOffenders({ params, ...button }) {
  const { isOffline } = useConnection();
  const { show } = useToast();
  const { start, progress, error } = useExport();
  useEffect(() => {
    if (error) show(`Not exported. ${error}`);
  }, [error, show]);

  return (
    <Button
      icon="download"
      busy={progress !== null}
      disabled={isOffline}
      onPress={() => start((run) => exportOffenders(params, run))}
      {...button}
    />
  );
}

ExportOffenders.propTypes = { params: PropTypes.object.isRequired };
