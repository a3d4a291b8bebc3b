import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOG_LIMITS } from '../../../rules/compliance/cleaningLog';
import { addDays } from '../../../rules/time/days';
import { daysIn, rangeFault } from '../../../rules/compliance/figureRequests';
import useConnection from '../../hooks/useConnection';
import useLogExport from '../../hooks/useLogExport';
import { EXPORT_ACTIONS } from '../../platform/logFiles';
import { space } from '../../theme';
import { currentDates } from '../../utils/compliance';
import { MOST_PDF_LINES, TOO_LONG_FOR_PDF } from '../../utils/exportLog';
import { formatCount, plural } from '../../utils/format';
import { SORTS } from '../../utils/machineList';
import Button from '../Button';
import FormError from '../forms/FormError';
import LevelBar from '../LevelBar';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import RangePicker from './RangePicker';

function Progress({ done, total, onCancel }) {
  const text = `${formatCount(done)} of ${plural(total, 'machine')}`;
  const value = { 'aria-valuemin': 0, 'aria-valuemax': total, 'aria-valuenow': done };
  return (
    <View style={styles.form}>
      <View accessible role="progressbar" aria-label="Exporting" {...value}>
        <Text variant="detail">{done < total ? `Reading ${text}…` : 'Making the file…'}</Text>
        <LevelBar percent={(100 * done) / total} tone="info" />
      </View>
      <Button variant="secondary" label="Cancel" disabled={done === total} onPress={onCancel} />
    </View>
  );
}

Progress.propTypes = {
  done: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  onCancel: PropTypes.func.isRequired,
};

/**
 * Exports the cleaning log of the `assessments`' machines as they were when it opened. `subject`
 * names them. The range starts as the 30 days until today, or as `initialRange`.
 */
export default function ExportSheet({ assessments, now, subject, initialRange, onClose }) {
  const { isOffline } = useConnection();
  const { start, cancel, progress, error } = useLogExport();
  const [machineIds] = useState(() => SORTS.store.apply(assessments).map((a) => a.machine.id));
  const [{ latest }] = useState(() => currentDates(assessments, now));
  const [range, setRange] = useState(initialRange ?? { from: addDays(latest, -29), to: latest });

  const fault = rangeFault(range, LOG_LIMITS.days);
  const isTooLong = !fault && machineIds.length * daysIn(range) > MOST_PDF_LINES;
  const action = (format, props) => (
    <Button
      {...EXPORT_ACTIONS[format]}
      disabled={isOffline || Boolean(fault) || (isTooLong && format === 'pdf')}
      onPress={async () => (await start(format, { machineIds, subject, ...range })) && onClose()}
      {...props}
    />
  );
  return (
    <Sheet title="Cleaning log" onClose={onClose}>
      <View>
        <Text variant="strong">{subject}</Text>
        <Text variant="detail" color="muted">
          {plural(machineIds.length, 'machine')}
          {!fault && ` · ${plural(daysIn(range), 'day')}`} · local times
        </Text>
      </View>
      {progress ? (
        <Progress done={progress.done} total={machineIds.length} onCancel={cancel} />
      ) : (
        <View style={styles.form}>
          <RangePicker range={range} latest={latest} onChange={setRange} />
          <FormError text={fault ?? error ?? undefined} />
          {isOffline && <Notice icon="cloud-off" text="The log needs a connection." />}
          {isTooLong && <Notice text={TOO_LONG_FOR_PDF} />}
          {action('pdf')}
          {action('csv', { variant: 'secondary' })}
        </View>
      )}
    </Sheet>
  );
}

ExportSheet.propTypes = {
  assessments: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  subject: PropTypes.string.isRequired,
  initialRange: PropTypes.shape({ from: PropTypes.string, to: PropTypes.string }),
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ form: { gap: space.md, marginTop: space.xs } });
