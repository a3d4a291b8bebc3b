import { StyleSheet } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';

/** The head and the rows of a table, which share their columns and read as one card. */
export default themedStyles(({ colors, tones }) => {
  const line = {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: 10,
    paddingRight: space.sm,
    borderLeftWidth: 6,
  };
  return StyleSheet.create({
    head: {
      ...line,
      borderLeftColor: tones.info.soft,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: tones.info.soft,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET },
    row: { ...line, paddingVertical: 10, marginBottom: 1, backgroundColor: colors.card },
    rule: { backgroundColor: colors.hairline },
    machine: { flex: 11 },
    cleaned: { flex: 10 },
    due: { flex: 11 },
    state: { width: 104 },
    shrinks: { flexShrink: 1 },
    note: { marginTop: 2 },
    pill: { marginTop: space.xs },
  });
});
