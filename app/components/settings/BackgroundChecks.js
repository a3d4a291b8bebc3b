import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { DAY, MINUTE } from '../../../rules/time/units';
import useClientState from '../../hooks/useClientState';
import { hasBackgroundSync } from '../../platform/backgroundTask';
import { LAST_BACKGROUND_SYNC } from '../../sync/syncInBackground';
import { formatDateTime } from '../../utils/format';
import Notice from '../Notice';
import Text from '../Text';

const IN_A_BROWSER =
  'While this tab is open, alerts ring at once, even behind other windows. Once it is closed, or the device sleeps, nothing rings here.';
const ON_A_PHONE =
  'While the app is open, alerts ring at once. In the background, the phone lets it check every 15 minutes at best, and an iPhone often only overnight. Once you force it to quit, it cannot check at all.';
const REMEDY = Platform.select({
  ios: 'allow Background App Refresh, and switch Low Power Mode off',
  default: "set this app's battery use to Unrestricted",
});

function LastCheck() {
  const { session, now } = useClientState(({ session, now }) => ({ session, now }));
  const { data: at, isPending } = useQuery({
    // Under `server`, so that it is read again when a sync finds changes.
    queryKey: ['server', LAST_BACKGROUND_SYNC],
    queryFn: () => session.storage.read(LAST_BACKGROUND_SYNC),
    enabled: Boolean(session),
    refetchInterval: MINUTE,
  });
  if (isPending) return null;
  return (
    <>
      <Text variant="detail" color="muted">
        {`Last background check: ${at ? formatDateTime(at) : 'none yet'}`}
      </Text>
      {(!at || now - at > DAY) && (
        <Notice
          icon="alert-triangle"
          tone={at ? 'warning' : 'info'}
          text={`${at ? 'None has run for over a day.' : 'The first should run within a day.'} If checks do not run, ${REMEDY}.`}
        />
      )}
    </>
  );
}

/** What this device can do while the app is closed, and whether it does. */
export default function BackgroundChecks() {
  return (
    <>
      <Text>{hasBackgroundSync ? ON_A_PHONE : IN_A_BROWSER}</Text>
      {hasBackgroundSync && <LastCheck />}
    </>
  );
}
