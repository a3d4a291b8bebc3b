import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { dotted, storeName } from '../../utils/machineStatus';
import AddressButtons from '../machines/AddressButtons';
import Text from '../Text';

/** Where a machine stands. Beside a list there is no header to name it, hence `hasTitle`. */
export default function Place({ machine, hasTitle }) {
  const { territory, openHours } = machine;
  const facts = dotted(territory && `Territory: ${territory}`, openHours && `Open ${openHours}`);
  return (
    <View style={styles.place}>
      <View style={styles.words}>
        {hasTitle && (
          <Text variant="title" level={2}>
            {machine.id}
          </Text>
        )}
        <Text variant="strong">{hasTitle ? storeName(machine) : machine.accountName}</Text>
        {Boolean(machine.siteName) && <Text selectable>{machine.siteName}</Text>}
        {facts !== '' && (
          <Text variant="detail" color="muted">
            {facts}
          </Text>
        )}
      </View>
      <AddressButtons machine={machine} />
    </View>
  );
}

Place.propTypes = { machine: PropTypes.object.isRequired, hasTitle: PropTypes.bool };

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
