import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import useClientState from '../../hooks/useClientState';
import usePermission from '../../hooks/usePermission';
import Button from '../Button';
import Notice from '../Notice';

const DENIED = 'Notifications are off, so alerts show only in the app.';
const IN_BROWSER = "Allow them in your browser's settings for this site, which must use HTTPS.";

/** Asks for permission once there are machines to be told about, and says when it is denied. */
export default function PermissionBanner({ style }) {
  const { permission, request, openSettings } = usePermission();
  const hasMachines = useClientState(({ assessments }) => assessments.length > 0);
  const button = { variant: 'secondary', style: styles.button };

  if (permission === 'undetermined' && hasMachines) {
    return (
      <Notice
        icon="bell"
        text="Hear at once when a machine goes offline, needs cleaning or runs out of a flavor."
        style={style}
      >
        <Button label="Turn on notifications" onPress={request} {...button} />
      </Notice>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      icon="bell-off"
      tone="warning"
      text={openSettings ? DENIED : `${DENIED} ${IN_BROWSER}`}
      style={style}
    >
      {openSettings && (
        <Button label="Open system settings" onPress={() => openSettings()} {...button} />
      )}
    </Notice>
  );
}

PermissionBanner.propTypes = { style: PropTypes.any };

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
