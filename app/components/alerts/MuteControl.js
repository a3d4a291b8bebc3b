import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { isMuted } from '../../../rules/access/mute';
import { DAY, HOUR, toIso, toMs } from '../../../rules/time/units';
import useEdit from '../../hooks/useEdit';
import useServerNow from '../../hooks/useServerNow';
import { formatDate, formatTime } from '../../utils/format';
import Button from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';

// Not midnight, or the mute would end by waking its user.
const MORNING_HOUR = 6;
const tomorrowMorning = (now) => setHours(startOfDay(addDays(now, 1)), MORNING_HOUR).getTime();

const CHOICES = [
  { label: () => 'For 1 hour', endFrom: (now) => now + HOUR },
  {
    label: (now) => `Until tomorrow, ${formatTime(tomorrowMorning(now))}`,
    endFrom: tomorrowMorning,
  },
  { label: () => 'Until I unmute', endFrom: () => null },
];

function mutedLabel(end, now) {
  if (end === null) return 'Muted';
  return `Muted until ${end - now < DAY ? formatTime(end) : formatDate(end)}`;
}

/** Mutes a machine for this user, for a time that they choose, and says when that ends. */
export default function MuteControl({ machine: { id, muted, mutedUntil }, style }) {
  const edit = useEdit();
  const serverNow = useServerNow();
  const [isChoosing, setIsChoosing] = useState(false);
  const now = serverNow();
  const end = toMs(mutedUntil ?? null);
  const isOn = isMuted({ muted, mutedUntil: end }, now);

  function choose(fields) {
    setIsChoosing(false);
    edit('mute', { machineId: id, ...fields });
  }

  return (
    <>
      <Button
        label={isOn ? mutedLabel(end, now) : 'Mute'}
        icon="bell-off"
        variant="secondary"
        onPress={() => setIsChoosing(true)}
        style={style}
      />
      {isChoosing && (
        <Sheet title={`Mute ${id}`} onClose={() => setIsChoosing(false)}>
          <Text variant="detail" color="muted">
            Its alerts are listed, but do not ring for you. Your colleagues still hear them.
          </Text>
          {isOn && <Button label="Unmute" icon="bell" onPress={() => choose({ muted: false })} />}
          {CHOICES.map(({ label, endFrom }) => (
            <Button
              key={label(now)}
              label={label(now)}
              variant="secondary"
              onPress={() => choose({ muted: true, mutedUntil: toIso(endFrom(serverNow())) })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

MuteControl.propTypes = {
  machine: PropTypes.shape({
    id: PropTypes.string,
    muted: PropTypes.bool,
    mutedUntil: PropTypes.string,
  }).isRequired,
  style: PropTypes.any,
};
