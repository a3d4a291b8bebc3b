/** A sync cursor: everything up to this version of this database has been sent. */
export const toCursor = ({ epoch, version }) => `${epoch}.${version}`;

/** The cursor's version, or null when the client must start afresh. */
export function versionSince(cursor, service) {
  const [, epoch, version] = /^(\w+)\.(\d{1,15})$/.exec(cursor) ?? [];
  return epoch === service.epoch && Number(version) <= service.version ? Number(version) : null;
}
