import { isOpen } from '../../rules/alerts/alertSearch';
import { claimText } from '../utils/machineStatus';
import useClientState from './useClientState';
import useSession from './useSession';

/** While an alert is open: its machine's record, and tags for who has it and for a silent relay. */
export default function useAlertMachine(alert, now) {
  const { user } = useSession();
  const machine = useClientState(({ byId }) =>
    alert && isOpen(alert) ? byId.get(alert.machineId)?.machine : undefined,
  );
  const relay = alert?.type === 'offline' && machine?.status?.silentRelay;
  const claim = machine?.claim;
  return {
    machine,
    relayTag: relay && { icon: 'radio', label: `Relay ${relay} is silent`, tone: 'info' },
    claimTag: claim && { icon: 'user-check', label: claimText(claim, user?.id, now), tone: 'info' },
  };
}
