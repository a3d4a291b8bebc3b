import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import Button from '../Button';
import Text from '../Text';
import AlertNotices from './AlertNotices';

/** `markAllRead` and `clearRead` hold a Button's props. `onUndo` is there after a clearing. */
export default function AlertListHeader({ markAllRead, clearRead, onUndo }) {
  const styles = useStyles();
  const button = { variant: 'plain', style: styles.button };
  return (
    <View style={styles.header}>
      {markAllRead && (
        <View style={styles.actions}>
          <Button label="Mark all read" icon="check-circle" {...button} {...markAllRead} />
          {clearRead && <Button label="Clear read" icon="archive" {...button} {...clearRead} />}
        </View>
      )}
      {onUndo && (
        <View role="status" style={styles.undo}>
          <Text variant="detail" style={styles.undoText}>
            Read and fixed alerts cleared.
          </Text>
          <Button label="Undo" icon="rotate-ccw" {...button} onPress={onUndo} />
        </View>
      )}
      <AlertNotices />
    </View>
  );
}

AlertListHeader.propTypes = {
  markAllRead: PropTypes.object,
  clearRead: PropTypes.object,
  onUndo: PropTypes.func,
};

const useStyles = themedStyles(({ tones }) =>
  StyleSheet.create({
    header: { gap: space.sm },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginHorizontal: -space.sm,
      marginBottom: -space.xs,
    },
    button: { minHeight: TOUCH_TARGET },
    undo: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.md,
      paddingRight: space.xs,
      borderRadius: radius.card,
      backgroundColor: tones.info.soft,
    },
    undoText: { flex: 1 },
  }),
);
