import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession';
import { space, themedStyles } from '../../theme';
import { timelineWords } from '../../utils/timelineText';
import IconBadge from '../IconBadge';
import Text from '../Text';

/** `hasNext` draws the line down to the entry below. `lines` cuts a long note short. */
export default function TimelineEntry({ entry, zone, now, hasNext, lines }) {
  const styles = useStyles();
  const userId = useSession().user?.id;
  const words = timelineWords(entry, { userId, now, zone });
  return (
    <View accessible style={styles.entry}>
      <View style={styles.rail}>
        <IconBadge icon={words.icon} tone={words.tone} size={32} />
        {hasNext && <View style={styles.line} />}
      </View>
      <View style={[styles.words, hasNext && styles.spaced]}>
        <Text variant="label" style={words.isStruck && styles.struck}>
          {words.title}
        </Text>
        {Boolean(entry.text) && (
          <Text selectable numberOfLines={lines} style={words.isStruck && styles.struck}>
            {entry.text}
          </Text>
        )}
        {Boolean(words.outcome) && (
          <Text variant="detail" color={words.tone}>
            {words.outcome}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {words.when}
        </Text>
      </View>
    </View>
  );
}

TimelineEntry.propTypes = {
  entry: PropTypes.object.isRequired,
  zone: PropTypes.string.isRequired,
  now: PropTypes.number.isRequired,
  hasNext: PropTypes.bool,
  lines: PropTypes.number,
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    entry: { flexDirection: 'row', gap: space.md },
    rail: { alignItems: 'center' },
    line: { flex: 1, width: 2, backgroundColor: colors.hairline },
    words: { flex: 1 },
    spaced: { paddingBottom: space.lg },
    struck: { textDecorationLine: 'line-through' },
  }),
);
