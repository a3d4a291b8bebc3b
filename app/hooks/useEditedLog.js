import { layOver } from '../sync/edits/kinds';
import useEditsSince from './useEditsSince';

/** A machine's `{id, timezone, days, rows}` from a query, with what the user has added since. */
export default function useEditedLog(log, query) {
  return layOver(
    'log',
    log,
    useEditsSince(query, ({ machineId }) => machineId === log.id),
  );
}
