import { randomUUID } from 'node:crypto';

export const newEpoch = () => randomUUID().slice(0, 8);

// A copy may be restored more than once, so it takes yet another epoch when a server starts on it.
export const epochForCopy = () => `copy_${newEpoch()}`;
export const isCopy = ({ epoch }) => epoch.startsWith('copy');

/** A sync cursor: everything up to this version of this database has been sent. */
export const toCursor = ({ epoch, version }) => `${epoch}.${version}`;

/** The cursor's version, or null when the client must start afresh. */
export function versionSince(cursor, service) {
  const [, epoch, version] = /^(\w+)\.(\d{1,15})$/.exec(cursor) ?? [];
  return epoch === service.epoch && Number(version) <= service.version ? Number(version) : null;
}
