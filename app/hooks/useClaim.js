import { claimText } from '../utils/machineStatus';
import useClientState from './useClientState';

/**
 * Who has a machine: `{claim, isMine, text}`. It is read live, so that a tap shows at once also in a
 * list that holds still under the finger.
 */
export default function useClaim(machineId) {
  return useClientState(({ byId, now, session }) => {
    const claim = byId.get(machineId)?.machine.claim ?? null;
    const userId = session?.credentials.user.id;
    return {
      claim,
      isMine: claim?.userId === userId,
      text: claim && claimText(claim, userId, now),
    };
  });
}
