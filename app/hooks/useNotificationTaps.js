import { useEffect, useEffectEvent } from 'react';
import useClient from './useClient';
import useClientState from './useClientState';

/** Opens what a tapped notification is about: a summary's alerts, or else its machine. */
export default function useNotificationTaps(navigation) {
  const { gateway } = useClient().services;
  const session = useClientState((state) => state.session);
  const open = useEffectEvent(({ id, machineId, summaryId }) => {
    if (summaryId) {
      const alerts = { screen: 'Alerts', params: { summary: summaryId } };
      navigation.navigate('Main', alerts, { pop: true });
    } else if (machineId) {
      session.markRead(id);
      navigation.navigate('MachineDetail', { machineId });
    }
  });
  useEffect(() => (session ? gateway.onTap((tap) => open(tap)) : undefined), [gateway, session]);
}
