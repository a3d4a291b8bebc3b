import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import useFleet from '../hooks/useFleet';
import useNotificationTaps from '../hooks/useNotificationTaps';
import { useTickCleanup } from '../hooks/useRestockTicks';
import useSession from '../hooks/useSession';
import { prepareFormats } from '../utils/format';

const FIRST_SCREEN_SETTLES_MS = 500;

/** What runs for a signed-in user whichever screen is open. It draws nothing. */
export default function SignedInEffects({ navigation }) {
  const { justSignedIn } = useSession();
  const { assessments, now } = useFleet();
  const hasSeenFleet = useRef(false);

  useEffect(() => {
    if (now === null || hasSeenFleet.current) return;
    hasSeenFleet.current = true;
    if (justSignedIn && assessments.length === 0) navigation.navigate('AddMachine');
  }, [now, justSignedIn, assessments, navigation]);

  useEffect(() => {
    const timer = setTimeout(prepareFormats, FIRST_SCREEN_SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);

  useNotificationTaps(navigation);
  useTickCleanup();
  return null;
}

SignedInEffects.propTypes = { navigation: PropTypes.object.isRequired };
