import { compare } from '../../rules/machines/priority.js';
import { MINUTE } from '../../rules/time/units.js';
import { errorText, isRefusal, SERVER_FAULT, statusOf } from '../api/errors.js';
import KINDS from './edits/kinds.js';
import randomId from './randomId.js';
import takeTurns from './takeTurns.js';

// An edit on which the server keeps failing is set aside, so that those behind it get through.
const LONGEST_FAILING = 30 * MINUTE;
// A screen's own queries can be older than the synced copies, and still need these laid over them.
const SETTLED_KEPT = 50;
const GONE = { not_found: 'The machine is no longer one of yours.' };

/**
 * Something the user did. It also has the fields of its kind.
 * @typedef {object} Edit
 * @property {string} id Sorts in the order of making, and makes a second sending harmless.
 * @property {string} kind A key of edits/kinds.js.
 * @property {number} at The server's time when it was made.
 * @property {{id: string, name: string}} user
 * @property {'waiting'|'accepted'|'settled'|'refused'} status Settled once the device's copy has it.
 * @property {number} [acceptedAt] On the device's clock.
 * @property {string} [refusal] Why, in words for the user.
 */

export const isLaidOver = ({ status }) => status === 'waiting' || status === 'accepted';

/**
 * The one queue for every edit. Each is a row of its own, so that browser tabs can add to it
 * without a lock. The rows are the truth, except for those that could not be written.
 * `now()` is the server's time.
 */
export default function createOutbox({ storage, api, now, onChange, onDiskFull = () => {} }) {
  const inTurn = takeTurns();
  const unwritten = new Set();
  let edits = [];
  let failing = null;

  function show(next) {
    edits = next.sort((a, b) => compare(a.id, b.id));
    onChange?.();
  }

  function keep(edit) {
    unwritten.add(edit);
    show([...edits.filter(({ id }) => id !== edit.id), edit]);
    return inTurn(() => storage.write(edit.id, edit)).then(
      () => unwritten.delete(edit),
      onDiskFull,
    );
  }

  const accepted = (edit) => ({ ...edit, status: 'accepted', acceptedAt: Date.now() });
  const refused = (edit, refusal) => ({ ...edit, status: 'refused', refusal });

  /** Takes up what an earlier run or another tab has added, sent or discarded. */
  const load = () =>
    inTurn(async () => {
      const rows = await Promise.all((await storage.list()).map(storage.read));
      const stored = new Map(rows.filter((row) => KINDS[row?.kind]).map((row) => [row.id, row]));
      const known = edits.flatMap((edit) => {
        const row = stored.get(edit.id);
        stored.delete(edit.id);
        if (unwritten.has(edit) || edit.status === 'settled') return edit;
        if (row) return row.status === edit.status ? edit : row;
        return { waiting: accepted(edit), accepted: edit, refused: [] }[edit.status];
      });
      const next = [...known, ...stored.values()];
      if (next.length !== edits.length || next.some((edit, i) => edit !== edits[i])) show(next);
    });

  function add(kind, fields, user) {
    // Later than every other, even if the device's clock was set back.
    const order = Math.max(Date.now(), parseInt(edits.at(-1)?.id ?? '0', 36) + 1);
    const id = `${order.toString(36)}-${randomId()}`;
    return keep({ at: now(), ...fields, id, kind, user, status: 'waiting' });
  }

  async function send(edit) {
    const kind = KINDS[edit.kind];
    const tooLate = kind.tooLate?.(edit, now());
    if (tooLate) return refused(edit, tooLate);
    try {
      await kind.send(api, edit);
      return accepted(edit);
    } catch (error) {
      if (isRefusal(error)) return refused(edit, errorText(error, GONE));
      if (statusOf(error) !== 500) throw error;
      if (failing?.id !== edit.id) failing = { id: edit.id, since: now() };
      if (now() - failing.since < LONGEST_FAILING) throw error;
      return refused(edit, SERVER_FAULT);
    }
  }

  async function nextToSend() {
    await load();
    return edits.find(({ status }) => status === 'waiting');
  }

  /** Sends what waits, oldest first, and rejects at the first that must be tried again. */
  async function flush() {
    for (let next; (next = await nextToSend());) await keep(await send(next));
  }

  async function removeRows(list) {
    await inTurn(() => storage.remove(list.map(({ id }) => id)));
    const settled = edits.filter(({ status }) => status === 'settled');
    const forgotten = new Set(settled.slice(0, -SETTLED_KEPT));
    if (forgotten.size > 0) show(edits.filter((edit) => !forgotten.has(edit)));
  }

  return {
    load,
    add,
    nextToSend,
    flush,
    removeRows,
    edits: () => edits,

    /** Stops laying these over the copies. Their rows stay until the copies have been saved. */
    settle(list) {
      const ids = new Set(list.map(({ id }) => id));
      show(edits.map((edit) => (ids.has(edit.id) ? { ...edit, status: 'settled' } : edit)));
    },

    discard(edit) {
      const removed = removeRows([edit]);
      show(edits.filter(({ id }) => id !== edit.id));
      return removed;
    },
  };
}
