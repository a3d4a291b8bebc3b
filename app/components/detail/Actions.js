import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useRound from '../../hooks/useRound';
import { space } from '../../theme';
import { storeIdOf } from '../../utils/machineList';
import MuteControl from '../alerts/MuteControl';
import Button from '../Button';
import AddNote from './AddNote';
import PauseSheet from './PauseSheet';

/** What a person can do about a machine, besides the work itself. */
export default function Actions({ assessment: { machine, paused }, storeSize }) {
  const { storeIds, setChosen } = useRound();
  const [isPausing, setIsPausing] = useState(false);
  const storeId = storeIdOf(machine);
  const isOnRound = storeIds.has(storeId);
  const look = { variant: 'secondary', style: [styles.cell, styles.button] };
  return (
    <View style={styles.actions}>
      <AddNote machineId={machine.id} {...look} />
      <Button
        icon={isOnRound ? 'check' : 'truck'}
        label={isOnRound ? 'Take off round' : 'Add to round'}
        onPress={() => setChosen([storeId], !isOnRound)}
        {...look}
      />
      <Button
        icon="pause-circle"
        label={paused ? 'Change pause' : 'Pause'}
        onPress={() => setIsPausing(true)}
        {...look}
      />
      <MuteControl machine={machine} style={styles.cell} />
      {isPausing && (
        <PauseSheet machine={machine} storeSize={storeSize} onClose={() => setIsPausing(false)} />
      )}
    </View>
  );
}

Actions.propTypes = {
  assessment: PropTypes.object.isRequired,
  storeSize: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  cell: { width: '48.5%' },
  button: { paddingHorizontal: space.sm },
});
