import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { storeName } from '../../utils/machineStatus';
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
          {[machine.siteName, note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  );
}

StoreHeading.propTypes = {
  machine: PropTypes.object.isRequired,
  note: PropTypes.string.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  words: { flex: 1 },
});
