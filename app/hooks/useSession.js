import useClient from './useClient';
import useClientState from './useClientState';

export default function useSession() {
  const { signOut } = useClient();
  const state = useClientState(({ status, session, justSignedIn, hasExpired }) => ({
    status,
    user: session?.credentials.user ?? null,
    server: session?.credentials.server ?? null,
    justSignedIn,
    hasExpired,
  }));
  return { ...state, signOut };
}
