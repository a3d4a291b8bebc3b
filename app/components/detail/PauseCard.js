import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import useEdit from '../../hooks/useEdit';
import { space } from '../../theme';
import { pausedUntilText, pauseReasonText } from '../../utils/machineStatus';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

/** Stands in for what to do while a machine is paused. `pausedInStore` counts this one too. */
export default function PauseCard({ machine, pausedInStore, now }) {
  const edit = useEdit();
  const resume = (wholeStore) => edit('resume', { machineId: machine.id, wholeStore });
  return (
    <Card tone="info" testID="pause" style={styles.card}>
      <Text variant="heading" level={2}>
        {pausedUntilText(machine, now)}
      </Text>
      <Text>{pauseReasonText(machine.pause)}</Text>
      <Text variant="detail" color="muted">
        It raises no alerts and counts in no rate. What is still wrong at the end alerts once.
      </Text>
      <View style={styles.buttons}>
        <Button
          icon="play"
          label="Resume now"
          onPress={() => resume(false)}
          style={styles.button}
        />
        {pausedInStore > 1 && (
          <Button
            variant="secondary"
            label={`Resume all ${pausedInStore} in the store`}
            onPress={() => resume(true)}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

PauseCard.propTypes = {
  machine: PropTypes.object.isRequired,
  pausedInStore: PropTypes.number.isRequired,
  now: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  card: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1 },
});
