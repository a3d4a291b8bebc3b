import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Button from '../Button';

/** Buttons of equal width, side by side as far as they fit. `buttons` are their props. */
export default function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} variant="secondary" style={styles.button} {...button} />
      ))}
    </View>
  );
}

ButtonRow.propTypes = { buttons: PropTypes.arrayOf(PropTypes.object).isRequired };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 200 },
});
