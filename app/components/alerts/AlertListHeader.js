import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import Button from '../Button';

/** `markAllRead` and `clearRead` hold a Button's props. `children` are the notices under them. */
export default function AlertListHeader({ markAllRead, clearRead, children }) {
  const button = { variant: 'plain', style: styles.button };
  return (
    <View style={styles.header}>
      {markAllRead && (
        <View style={styles.actions}>
          <Button label="Mark all read" icon="check-circle" {...button} {...markAllRead} />
          {clearRead && <Button label="Clear read" icon="archive" {...button} {...clearRead} />}
        </View>
      )}
      {children}
    </View>
  );
}

AlertListHeader.propTypes = {
  markAllRead: PropTypes.object,
  clearRead: PropTypes.object,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  header: { gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
    marginBottom: -space.xs,
  },
  button: { minHeight: TOUCH_TARGET },
});
