import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { formatCount, plural } from '../../utils/format';
import Button from '../Button';
import Text from '../Text';

/** How many machines the filters let through, and the way to their log. */
export default function ExportRow({ listed, total, onExport }) {
  return (
    <View style={styles.row}>
      <Text variant="detail" color="muted" aria-live="polite" style={styles.count}>
        {listed < total && `${formatCount(listed)} of `}
        {plural(total, 'machine')}
      </Text>
      <Button
        variant="plain"
        icon="file-text"
        label="Cleaning log"
        disabled={listed === 0}
        onPress={onExport}
        style={styles.button}
      />
    </View>
  );
}

ExportRow.propTypes = {
  listed: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  onExport: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginVertical: -10 },
  count: { flexGrow: 1, paddingLeft: space.xs },
  button: { minHeight: TOUCH_TARGET },
});
