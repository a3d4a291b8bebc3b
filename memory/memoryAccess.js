import { coverage } from '../rules/access/grants.js';

const encloses = ({ startedAt, endedAt }, time) =>
  time >= startedAt && time < (endedAt ?? Infinity);

/** Standing grants, and each machine entry's `access` that follows from them. */
export class MemoryAccess {
  /** By scope: the IDs of the users who have that grant. */
  #grants = new Map();

  constructor(inboxes) {
    this.inboxes = inboxes;
  }

  add(userId, scope) {
    this.#grants.set(scope, (this.#grants.get(scope) ?? new Set()).add(userId));
  }

  end(userId, scope) {
    this.#grants.get(scope)?.delete(userId);
  }

  endEveryones(scope) {
    this.#grants.delete(scope);
  }

  visiblePlacements(userId, entry) {
    const own = this.#coverage(entry).filter(({ grant }) => grant.userId === userId);
    return [...new Set(own.map(({ placement }) => placement))];
  }

  /** Takes the machine, or the alerts of its former places, from those who may no longer see them. */
  applyLosses(entry) {
    for (const userId of entry.access.keys()) {
      const visible = this.visiblePlacements(userId, entry);
      const kept = visible.at(-1)?.endedAt === null ? visible : [];
      if (kept.length === entry.placements.length) continue;
      if (kept.length === 0) entry.access.delete(userId);
      const isLost = ({ createdAt }) => !kept.some((placement) => encloses(placement, createdAt));
      this.inboxes.forgetMachine(userId, entry.machine.id, isLost);
    }
  }

  applyGains(entry, now) {
    for (const { placement, grant } of this.#coverage(entry)) {
      const [{ userId }, { machineId }] = [grant, placement];
      if (placement.endedAt !== null || entry.access.has(userId)) continue;
      const access = { userId, machineId, watched: true, muted: false, addedAt: now };
      entry.access.set(userId, access);
      this.inboxes.alertNewcomer(entry, access);
    }
  }

  #coverage({ placements }) {
    const grantsIn = (scope) =>
      [...(this.#grants.get(scope) ?? [])].map((userId) => ({ userId, scope }));
    return [...coverage(placements, grantsIn)];
  }
}
