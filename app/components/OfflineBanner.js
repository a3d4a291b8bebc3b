import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useClientState from '../hooks/useClientState';
import useConnection from '../hooks/useConnection';
import useServerNow from '../hooks/useServerNow';
import { radius, space, themedStyles } from '../theme';
import { dayOf, formatDateTime, formatTime, plural } from '../utils/format';
import Icon from './Icon';
import Text from './Text';

function dataText({ isOffline }, syncedAt, now) {
  if (!syncedAt) return isOffline ? 'No connection' : 'Waiting for the server';
  const isToday = dayOf(syncedAt) === dayOf(now);
  return `Showing data from ${isToday ? formatTime(syncedAt) : formatDateTime(syncedAt)}`;
}

/** Up for as long as what is shown may be old, or the user's changes cannot be sent. */
function OfflineBanner() {
  const styles = useStyles();
  const connection = useConnection();
  const serverNow = useServerNow();
  const { waiting, hasFailed, syncedAt } = useClientState(({ edits, error, now }) => ({
    waiting: edits.filter(({ status }) => status === 'waiting').length,
    hasFailed: error !== null,
    syncedAt: now,
  }));
  if (!connection.isStale && !(hasFailed && waiting > 0)) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="onInverse" />
      <View style={styles.lines}>
        {connection.isStale && (
          <Text variant="label" color="onInverse">
            {dataText(connection, syncedAt, serverNow())}
          </Text>
        )}
        {waiting > 0 && (
          <Text variant="detail" color="onInverse">
            {`${plural(waiting, 'change')} waiting to be sent`}
          </Text>
        )}
      </View>
    </View>
  );
}

export default memo(OfflineBanner);

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      marginHorizontal: space.lg,
      marginTop: space.sm,
      paddingVertical: space.sm,
      paddingHorizontal: space.md,
      borderRadius: radius.control,
      backgroundColor: colors.inverse,
    },
    lines: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  }),
);
