import { useMemo } from 'react';
import useClientState from '../../hooks/useClientState';
import { plural } from '../../utils/format';
import { silentRelaysOf } from '../../utils/machineStatus';
import Notice from '../Notice';
import PermissionBanner from './PermissionBanner';

/** What holds for the whole inbox. */
export default function AlertNotices() {
  const { assessments, heldBack } = useClientState((state) => ({
    assessments: state.assessments,
    heldBack: state.heldBack,
  }));
  const silentRelays = useMemo(() => silentRelaysOf(assessments), [assessments]);
  return (
    <>
      <PermissionBanner />
      {silentRelays.map(({ name, count }) => (
        <Notice
          key={name}
          icon="radio"
          tone="warning"
          text={`Relay ${name} is silent, so ${plural(count, 'machine')} cannot be heard. Check the relay before you drive out.`}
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
