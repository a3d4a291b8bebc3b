import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOG_LIMITS } from '../../../rules/compliance/cleaningLog';
import { daysIn, rangeFault } from '../../../rules/compliance/figureRequests';
import { addDays } from '../../../rules/time/days';
import useClosing from '../../hooks/useClosing';
import useConnection from '../../hooks/useConnection';
import useExport from '../../hooks/useExport';
import useFleet from '../../hooks/useFleet';
import useSession from '../../hooks/useSession';
import { EXPORT_ACTIONS } from '../../platform/logFiles';
import { space, TOUCH_TARGET } from '../../theme';
import { currentDates } from '../../utils/compliance';
import { EXPORTS } from '../../utils/exportLog';
import { formatCount, plural } from '../../utils/format';
import Button from '../Button';
import FormError from '../forms/FormError';
import LevelBar from '../LevelBar';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import RangePicker from './RangePicker';

function Progress({ done, total, onCancel }) {
  const count = total ? `${formatCount(done)} of ${plural(total, 'machine')}` : 'the log';
  const value = { 'aria-valuemin': 0, 'aria-valuemax': total ?? 1, 'aria-valuenow': done };
  return (
    <>
      <View accessible role="progressbar" aria-label="Exporting" style={styles.words} {...value}>
        <Text variant="detail">{done === total ? 'Making the file…' : `Reading ${count}…`}</Text>
        <LevelBar percent={total ? (100 * done) / total : 0} tone="info" />
      </View>
      <Button variant="plain" label="Cancel" disabled={done === total} onPress={onCancel} />
    </>
  );
}

Progress.propTypes = {
  done: PropTypes.number.isRequired,
  total: PropTypes.number,
  onCancel: PropTypes.func.isRequired,
};

/**
 * Exports the cleaning log of a `scope`, `{accountId?, storeNumber?, machineId?, search?}`, which
 * `subject` names. The range starts as `initialRange`, or else as the 30 days until today.
 */
export default function ExportSheet({ scope, subject, initialRange, onClose }) {
  const { assessments, now } = useFleet();
  const { user } = useSession();
  const { isOffline } = useConnection();
  const { start, cancel, progress, error } = useExport();
  const [isClosing, close] = useClosing(onClose);
  const [{ latest }] = useState(() => currentDates(assessments, now));
  const [range, setRange] = useState(initialRange ?? { from: addDays(latest, -29), to: latest });

  const fault = rangeFault(range, LOG_LIMITS.days);
  const job = { scope, subject, ...range, producedBy: user.email };
  // The buttons stay where they are, so that a second tap cannot land on Cancel.
  const action = (format, props) => (
    <Button
      {...EXPORT_ACTIONS[format]}
      disabled={isOffline || isClosing || Boolean(fault || progress)}
      onPress={async () => (await start((run) => EXPORTS[format](job, run))) && close()}
      {...props}
    />
  );
  return (
    <Sheet title="Cleaning log" onClose={onClose}>
      <View style={styles.status}>
        {progress ? (
          <Progress {...progress} onCancel={cancel} />
        ) : (
          <View style={styles.words}>
            <Text variant="strong">{subject}</Text>
            <Text variant="detail" color="muted">
              {fault ? 'Local times' : `${plural(daysIn(range), 'day')} · local times`}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.form}>
        <RangePicker range={range} latest={latest} onChange={setRange} />
        <FormError text={fault ?? error ?? undefined} />
        {isOffline && <Notice icon="cloud-off" text="The log needs a connection." />}
        {action('pdf')}
        {action('csv', { variant: 'secondary' })}
      </View>
    </Sheet>
  );
}

ExportSheet.propTypes = {
  scope: PropTypes.object.isRequired,
  subject: PropTypes.string.isRequired,
  initialRange: PropTypes.shape({ from: PropTypes.string, to: PropTypes.string }),
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.xs,
  },
  words: { flex: 1 },
  form: { gap: space.md },
});
