import { CLAIM_LASTS } from '../../../rules/teamwork/teamwork.js';
import { toIso } from '../../../rules/time/units.js';
import { machinePath } from '../../api/createApi.js';

const isSameStore = (a, b) => a.accountId === b.accountId && a.storeNumber === b.storeNumber;

/** With `wholeStore`, the edit shows on the store's other machines too. */
function withStoreMachines(fields, { byId }) {
  const machine = byId.get(fields.machineId)?.machine;
  if (!fields.wholeStore || !machine) return fields;
  const neighbours = [...byId.values()].filter((other) => isSameStore(other.machine, machine));
  return { ...fields, machineIds: neighbours.map((other) => other.machine.id) };
}

export default {
  /** `{machineId}`. It takes over only the claim that the user could see, which is `seen`. */
  claim: {
    name: ({ machineId }) => `Your “I’m on it” for ${machineId}`,
    prepare({ machineId }, { byId, session }) {
      const claim = byId.get(machineId)?.machine.claim;
      if (claim?.userId === session.credentials.user.id) return null;
      return { machineId, seen: claim?.at ?? 'none' };
    },
    tooLate: ({ at }, now) => (now - at >= CLAIM_LASTS ? 'It was made too long ago.' : null),
    send: (api, { machineId, seen }) =>
      api.put(machinePath(machineId, '/claim'), undefined, { params: { seen } }),
    machine: (machine, { seen, user, at }) =>
      machine.claim && machine.claim.at !== seen
        ? machine
        : { ...machine, claim: { userId: user.id, name: user.name, at: toIso(at) } },
    timelineEntry: () => ({ kind: 'claim' }),
  },

  /** `{machineId}` */
  release: {
    name: ({ machineId }) => `Releasing ${machineId}`,
    send: (api, { machineId }) => api.delete(machinePath(machineId, '/claim')),
    machine: (machine, { user }) =>
      machine.claim?.userId === user.id ? { ...machine, claim: null } : machine,
  },

  /** `{machineId, text}` */
  note: {
    name: ({ machineId }) => `Your note on ${machineId}`,
    typedText: ({ text }) => text,
    send: (api, { machineId, id, text, at }) =>
      api.post(machinePath(machineId, '/notes'), { id, text, at: toIso(at) }),
    timelineEntry: ({ text }) => ({ kind: 'note', text }),
  },

  /** `{machineId, until, reason, wholeStore?}` */
  pause: {
    name: ({ machineId, wholeStore }) => `Pausing ${wholeStore ? 'the store of ' : ''}${machineId}`,
    prepare: withStoreMachines,
    typedText: ({ reason }) => reason,
    tooLate: ({ until }, now) =>
      Date.parse(until) <= now ? 'Its end had passed before it could be sent.' : null,
    send: (api, { machineId, until, reason, wholeStore }) =>
      api.put(machinePath(machineId, '/pause'), { until, reason, wholeStore }),
    machine: (machine, { until, reason, user }) => ({
      ...machine,
      problems: [],
      claim: null,
      pause: { until, reason, name: user.name },
    }),
    timelineEntry: ({ until, reason }) => ({ kind: 'pause', endedAt: until, text: reason }),
  },

  /** `{machineId, wholeStore?}`. It ends no colleague's pause that is newer than the user's data. */
  resume: {
    name: ({ machineId }) => `Ending the pause of ${machineId}`,
    prepare: (fields, state) => ({ ...withStoreMachines(fields, state), seenAt: toIso(state.now) }),
    send: (api, { machineId, wholeStore, seenAt }) =>
      api.delete(machinePath(machineId, '/pause'), { params: { wholeStore, seenAt } }),
    machine: (machine) => (machine.pause ? { ...machine, pause: null } : machine),
  },
};
