import useClientState from './useClientState';

/** The signed-in user's axios instance. A 401 from it ends the session. */
export default function useApi() {
  return useClientState(({ session }) => session?.api);
}
