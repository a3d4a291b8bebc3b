import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOpen, isUnread } from '../../../rules/alerts/alertSearch';
import { alertFlavors } from '../../../rules/alerts/messages';
import useAlertMachine from '../../hooks/useAlertMachine';
import { deliveryTags, problemTag } from '../../utils/alertTags';
import { formatTime } from '../../utils/format';
import Card from '../Card';
import ClaimButton from '../machines/ClaimButton';
import RowFace, { toneOf } from './RowFace';

// The machine is named once: in the message, or else here.
const placeOf = ({ message, accountName, siteName, machineId }) =>
  [siteName, accountName, !message.includes(`machine ${machineId} `) && machineId].filter(Boolean);

/** One alert, as a card or as a member in its event's card. An open one can be claimed. */
function AlertRow({ alert, now, isMember, onPress }) {
  const { machine, relayTag, claimTag } = useAlertMachine(alert, now);
  const Frame = isMember ? View : Card;
  return (
    <Frame tone={isMember ? undefined : toneOf(alert.severity, isOpen(alert))} style={styles.row}>
      <RowFace
        severity={alert.severity}
        isOpen={isOpen(alert)}
        isUnread={isUnread(alert)}
        title={alert.message}
        time={formatTime(alert.createdAt)}
        details={[alertFlavors(alert), ...placeOf(alert)]}
        tags={[problemTag(alert, now), ...deliveryTags(alert), relayTag, claimTag]}
        onPress={() => onPress(alert)}
      />
      {machine && <ClaimButton machine={machine} compact />}
    </Frame>
  );
}

AlertRow.propTypes = {
  alert: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  isMember: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default memo(AlertRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0 },
});
