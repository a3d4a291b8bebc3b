import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { dotted, storeName } from '../../utils/machineStatus';
import Text from '../Text';

/** Heads a store's rows. `machine` is any of its machines; `children` sit at the end. */
export default function StoreHeading({ machine, note, children }) {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="strong" level={2}>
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
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  words: { flex: 1 },
});
