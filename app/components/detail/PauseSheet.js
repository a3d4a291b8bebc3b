import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LONGEST_PAUSE_DAYS, LONGEST_REASON, pauseFault } from '../../../rules/teamwork/teamwork';
import { addDays, startOfDay, toDay } from '../../../rules/time/days';
import { DAY, HOUR, toIso } from '../../../rules/time/units';
import useClosing from '../../hooks/useClosing';
import useEdit from '../../hooks/useEdit';
import useServerNow from '../../hooks/useServerNow';
import TimeInput from '../../platform/TimeInput';
import { dayOf, formatDateTime, plural } from '../../utils/format';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import Sheet from '../Sheet';
import Text from '../Text';
import ToggleRow from '../ToggleRow';

const REASONS = ['Repair', 'Remodel', 'Off season'];
const LENGTHS = { '4 hours': 4 * HOUR, '1 day': DAY, '1 week': 7 * DAY, '30 days': 30 * DAY };
const BY_DATE = 'Until a date';

/** Takes a machine, or the `storeSize` machines of its store, out of service. */
export default function PauseSheet({ machine, storeSize, onClose }) {
  const edit = useEdit();
  const serverNow = useServerNow();
  const [isClosing, close] = useClosing(onClose);
  const [now] = useState(serverNow);
  const today = dayOf(now, machine.timezone);
  const [reason, setReason] = useState(machine.pause?.reason ?? '');
  const [length, setLength] = useState('1 day');
  const [date, setDate] = useState(addDays(today, 14));
  const [wholeStore, setWholeStore] = useState(false);
  const [isChecked, setIsChecked] = useState(false);

  const until =
    length === BY_DATE ? startOfDay(toDay(date), machine.timezone) : now + LENGTHS[length];
  const fault = pauseFault({ until, reason }, now);
  const isTyped = !['', machine.pause?.reason, ...REASONS].includes(reason.trim());
  function submit() {
    if (fault) return setIsChecked(true);
    close();
    const pause = { until: toIso(until), reason: reason.trim(), wholeStore };
    edit('pause', { machineId: machine.id, ...pause });
  }

  return (
    <Sheet title={`Pause ${machine.id}`} hasTypedText={isTyped && !isClosing} onClose={onClose}>
      <Text variant="detail" color="muted">
        For everyone: no alerts, and it counts in no rate.
      </Text>
      <FormField
        label="Reason"
        maxLength={LONGEST_REASON}
        value={reason}
        error={isChecked && fault}
        onChangeText={setReason}
      />
      <ChipRow style={styles.chips}>
        {REASONS.map((each) => (
          <Chip
            key={each}
            label={each}
            selected={reason === each}
            onPress={() => setReason(each)}
          />
        ))}
      </ChipRow>
      <Text variant="label">For how long</Text>
      <ChipRow style={styles.chips}>
        {[...Object.keys(LENGTHS), BY_DATE].map((each) => (
          <Chip
            key={each}
            label={each}
            selected={length === each}
            onPress={() => setLength(each)}
          />
        ))}
      </ChipRow>
      {length === BY_DATE && (
        <TimeInput
          mode="date"
          label="Back in service on"
          value={date}
          min={addDays(today, 1)}
          max={addDays(today, LONGEST_PAUSE_DAYS - 1)}
          onChange={setDate}
        />
      )}
      <Text variant="detail">Back in service {formatDateTime(until, machine.timezone, now)}</Text>
      {storeSize > 1 && (
        <ToggleRow
          label={`All of store #${machine.storeNumber}`}
          description={plural(storeSize, 'machine')}
          value={wholeStore}
          onChange={setWholeStore}
        />
      )}
      <Button
        label={wholeStore ? 'Pause store' : 'Pause machine'}
        busy={isClosing}
        onPress={submit}
      />
    </Sheet>
  );
}

PauseSheet.propTypes = {
  machine: PropTypes.object.isRequired,
  storeSize: PropTypes.number.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ chips: { paddingHorizontal: 0 } });
