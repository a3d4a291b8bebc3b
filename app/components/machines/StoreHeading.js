import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { dotted, storeName } from '../../utils/machineStatus';
import Text from '../Text';

/** Heads a store's rows. `machine` is any of its machines; `leading` and `children` sit at its ends. */
export default function StoreHeading({ machine, note, leading, children }) {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.words}>
        <Text variant="heading" level={2}>
          {storeName(machine)}
        </Text>
        <Text variant="detail" color="muted">
          {dotted(machine.siteName, note)}
        </Text>
      </View>
      {children}
    </View>
  );
}

StoreHeading.propTypes = {
  machine: PropTypes.object.isRequired,
  note: PropTypes.string,
  leading: PropTypes.node,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  words: { flex: 1 },
});
