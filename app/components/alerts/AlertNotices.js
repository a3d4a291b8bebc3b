import { useMemo } from 'react';
import useClientState from '../../hooks/useClientState';
import { plural } from '../../utils/format';
import Notice from '../Notice';
import PermissionBanner from './PermissionBanner';

/** By relay: how many of the user's machines are offline because it is silent. */
function silentRelaysOf(assessments) {
  const counts = new Map();
  for (const { machine } of assessments) {
    const relay = machine.status?.silentRelay;
    if (relay) counts.set(relay, (counts.get(relay) ?? 0) + 1);
  }
  return counts;
}

/** What holds for the whole inbox. */
export default function AlertNotices() {
  const { assessments, heldBack } = useClientState((state) => ({
    assessments: state.assessments,
    heldBack: state.heldBack,
  }));
  const silentRelays = useMemo(() => [...silentRelaysOf(assessments)], [assessments]);
  return (
    <>
      <PermissionBanner />
      {silentRelays.map(([relay, count]) => (
        <Notice
          key={relay}
          icon="radio"
          tone="warning"
          text={`Relay ${relay} is silent, so ${plural(count, 'machine')} cannot be heard. Check the relay before you drive out.`}
        />
      ))}
      {heldBack > 0 && (
        <Notice
          icon="pause-circle"
          text={`The hourly limit is holding back ${plural(heldBack, 'open alert')}`}
        />
      )}
    </>
  );
}
