import { useEffect, useEffectEvent } from 'react';
import useClient from './useClient';
import useClientState from './useClientState';

/** Calls `onMachineId` once for each tapped notification, and marks its alert read. */
export default function useNotificationTaps(onMachineId) {
  const { gateway } = useClient().services;
  const session = useClientState((state) => state.session);
  const open = useEffectEvent(({ alertId, machineId }) => {
    session.markRead(alertId);
    onMachineId(machineId);
  });
  useEffect(() => (session ? gateway.onTap((tap) => open(tap)) : undefined), [gateway, session]);
}
