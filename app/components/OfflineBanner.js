import { StyleSheet, View } from 'react-native';
import useConnection from '../hooks/useConnection';
import { radius, space, themedStyles } from '../theme';
import { dayOf, formatDateTime, formatTime } from '../utils/format';
import Icon from './Icon';
import Text from './Text';

function bannerText(syncedAt) {
  if (!syncedAt) return 'No connection';
  const isToday = dayOf(syncedAt) === dayOf(Date.now());
  return `Showing data from ${isToday ? formatTime(syncedAt) : formatDateTime(syncedAt)}`;
}

export default function OfflineBanner() {
  const styles = useStyles();
  const { isOffline, syncedAt } = useConnection();
  if (!isOffline) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="onInverse" />
      <Text variant="label" color="onInverse" style={styles.text}>
        {bannerText(syncedAt)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      marginHorizontal: space.lg,
      marginTop: space.sm,
      padding: space.sm,
      borderRadius: radius.control,
      backgroundColor: colors.inverse,
    },
    text: { flexShrink: 1 },
  }),
);
