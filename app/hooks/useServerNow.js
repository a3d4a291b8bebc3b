import useClientState from './useClientState';

/** A function that gives the server's time at this moment, offline too. */
export default function useServerNow() {
  return useClientState(({ session }) => session?.serverNow ?? Date.now);
}
