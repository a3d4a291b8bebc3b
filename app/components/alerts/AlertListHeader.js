import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { HOURLY_LIMIT } from '../../../rules/delivery/ledger';
import { space } from '../../theme';
import { plural } from '../../utils/format';
import Button from '../Button';
import Notice from '../Notice';
import PermissionBanner from './PermissionBanner';

/** `markAllRead` and `clearRead` hold a Button's props. Without them there is nothing to act on. */
export default function AlertListHeader({ heldBack, markAllRead, clearRead }) {
  return (
    <View style={styles.header}>
      <PermissionBanner />
      {heldBack > 0 && (
        <Notice
          icon="pause-circle"
          text={`The limit of ${HOURLY_LIMIT} an hour is holding back ${plural(heldBack, 'open alert')}. Critical ones ring later.`}
        />
      )}
      {markAllRead && (
        <View style={styles.actions}>
          <Button label="Mark all read" icon="check-circle" variant="plain" {...markAllRead} />
          <Button label="Clear read" icon="archive" variant="plain" {...clearRead} />
        </View>
      )}
    </View>
  );
}

AlertListHeader.propTypes = {
  heldBack: PropTypes.number.isRequired,
  markAllRead: PropTypes.object,
  clearRead: PropTypes.object,
};

const styles = StyleSheet.create({
  header: { gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
    marginTop: -space.xs,
  },
});
