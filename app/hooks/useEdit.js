import useClientState from './useClientState';

/** `edit(kind, fields)` shows at once, offline too, and is sent once. See sync/edits/. */
export default function useEdit() {
  return useClientState(({ session }) => session?.edit);
}
