import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { isOpen } from '../../../rules/alerts/alertSearch';
import useAlertMachine from '../../hooks/useAlertMachine';
import { eventDeliveryTags, problemTag } from '../../utils/alertTags';
import { eventStores, eventTitle } from '../../utils/eventText';
import { formatTime } from '../../utils/format';
import Card from '../Card';
import Icon from '../Icon';
import RowFace, { toneOf } from './RowFace';

/** Alerts that came together, or one machine's repeats. `children` are its members, once opened. */
export default function EventRow({ event, members, now, onPress, children }) {
  const [newest] = members;
  const { relayTag, claimTag } = useAlertMachine(members.find(isOpen), now);
  const delivery = eventDeliveryTags(event, members);
  const look = event.repeats
    ? {
        details: [newest.siteName, newest.accountName],
        tags: [problemTag(newest, now), ...delivery, relayTag, claimTag],
      }
    : {
        details: [eventStores(event, members)],
        tags: [...delivery, relayTag],
      };
  return (
    <Card tone={toneOf(event.severity, event.open > 0)} style={styles.card}>
      <RowFace
        severity={event.severity}
        isOpen={event.open > 0}
        isUnread={event.unread > 0}
        title={eventTitle(event, members)}
        time={formatTime(newest.createdAt)}
        aria-expanded={Boolean(children)}
        onPress={onPress}
        {...look}
      >
        <Icon
          name={children ? 'chevron-up' : 'chevron-down'}
          color="primary"
          style={styles.arrow}
        />
      </RowFace>
      {children}
    </Card>
  );
}

EventRow.propTypes = {
  event: PropTypes.object.isRequired,
  members: PropTypes.array.isRequired,
  now: PropTypes.number.isRequired,
  onPress: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ card: { padding: 0 }, arrow: { alignSelf: 'center' } });
