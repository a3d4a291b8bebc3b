import { StyleSheet } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';

/** The head and the rows of a table, which share their columns and read as one card. */
export default themedStyles(({ colors, tones }) => {
  const columns = { flexDirection: 'row', gap: 6, paddingLeft: space.sm };
  return StyleSheet.create({
    head: {
      ...columns,
      borderLeftWidth: 6,
      borderLeftColor: tones.info.soft,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: tones.info.soft,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET },
    rule: {
      flexDirection: 'row',
      alignItems: 'center',
      borderLeftWidth: 6,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
      backgroundColor: colors.card,
    },
    row: { ...columns, flex: 1, paddingVertical: 10 },
    besideButton: { paddingRight: TOUCH_TARGET },
    machine: { flex: 11 },
    cleaned: { flex: 10 },
    due: { flex: 11 },
    state: { width: 104 },
    offender: {
      gap: space.xs,
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
      backgroundColor: colors.card,
    },
    measures: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 0,
      paddingLeft: 0,
      borderLeftWidth: 0,
    },
    measure: { flex: 1, paddingHorizontal: 6, justifyContent: 'center' },
    ranked: { borderRadius: radius.card, backgroundColor: colors.selected },
    name: { width: '36%', paddingLeft: space.md },
    nameAbove: { paddingHorizontal: space.md },
    centred: { flexShrink: 1, textAlign: 'center' },
    outdated: { opacity: 0.4 },
    shrinks: { flexShrink: 1 },
    note: { marginTop: 2 },
    pill: { marginTop: space.xs },
  });
});
