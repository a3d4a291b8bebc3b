import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { alertFlavors, alertPlace } from '../../../rules/alerts/messages';
import { space, themedStyles } from '../../theme';
import { deliveryTag, problemLabel } from '../../utils/alertText';
import { formatDateTime, formatTime } from '../../utils/format';
import Card from '../Card';
import IconBadge from '../IconBadge';
import Pill from '../Pill';
import Text from '../Text';

const SEVERITIES = {
  critical: { label: 'Critical', tone: 'critical', icon: 'alert-octagon' },
  warning: { label: 'Warning', tone: 'warning', icon: 'alert-triangle' },
  info: { label: 'Notice', tone: 'info', icon: 'info' },
};

/** `ofMachine` is for a machine's own page: no place, and the date and time of its store. */
function AlertRow({ alert, now, ofMachine, onPress }) {
  const styles = useStyles();
  const severity = SEVERITIES[alert.severity];
  const isOpen = alert.resolvedAt === null;
  const tone = isOpen ? severity.tone : 'neutral';
  const time = ofMachine
    ? formatDateTime(alert.createdAt, alert.timezone, now)
    : formatTime(alert.createdAt);
  const flavors = alertFlavors(alert);
  const place = ofMachine ? '' : alertPlace(alert);
  const problem = problemLabel(alert, now);
  const delivery = deliveryTag(alert);
  const spoken = [severity.label, time, alert.message, flavors, place, problem, delivery.label];
  const button = onPress && {
    onPress: () => onPress(alert),
    'aria-label': [!alert.read && 'Unread', ...spoken].filter(Boolean).join('. '),
  };

  return (
    <Card tone={tone} style={styles.card} {...button}>
      <View style={styles.top}>
        <IconBadge icon={severity.icon} tone={tone} size={28} />
        <Text variant="label" color={tone} style={styles.severity}>
          {severity.label}
        </Text>
        <Text variant={alert.read ? 'detail' : 'label'} color={alert.read ? 'muted' : 'primary'}>
          {time}
        </Text>
        {!alert.read && <View style={styles.unread} />}
      </View>
      <Text variant={alert.read ? 'body' : 'strong'}>{alert.message}</Text>
      {flavors !== '' && <Text variant="detail">{flavors}</Text>}
      {place !== '' && (
        <Text variant="detail" color="muted">
          {place}
        </Text>
      )}
      <View style={styles.tags}>
        <Pill
          label={problem}
          variant="soft"
          tone={isOpen ? tone : 'ok'}
          icon={isOpen ? undefined : 'check'}
        />
        <Pill variant="soft" {...delivery} />
      </View>
    </Card>
  );
}

AlertRow.propTypes = {
  alert: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
  ofMachine: PropTypes.bool,
  onPress: PropTypes.func,
};

export default memo(AlertRow);

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: 2, paddingVertical: space.md },
    top: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      marginBottom: space.xs,
    },
    severity: { flexGrow: 1 },
    unread: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.primary },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.sm },
  }),
);
