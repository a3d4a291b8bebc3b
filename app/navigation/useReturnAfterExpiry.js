import { useEffect, useRef } from 'react';
import useSession from '../hooks/useSession';

/**
 * When a session ends by itself, the next sign-in returns to the screen that was open, which may
 * be a link that was just followed. Call what this returns whenever the navigation state changes.
 */
export default function useReturnAfterExpiry(navigation) {
  const { user, status, hasExpired } = useSession();
  const place = useRef(null);
  const mustReturn = useRef(null);

  useEffect(() => {
    if (status === 'signedOut') mustReturn.current = hasExpired ? place.current : null;
    if (!user || !mustReturn.current) return;
    // A link that was opened at the Sign-in screen is newer, and has been followed by now.
    const [first, ...others] = navigation.getRootState().routes;
    if (others.length === 0 && !first.state?.index) navigation.resetRoot(mustReturn.current);
    mustReturn.current = null;
  }, [user, status, hasExpired, navigation]);

  return function notePlace() {
    const state = navigation.getRootState();
    if (state.routes[0].name !== 'SignIn') place.current = state;
  };
}
