import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import useRound from '../../hooks/useRound';
import { storeIdOf, storeParams } from '../../utils/machineList';
import IconButton from '../IconButton';

/** What a store's heading in the Machines list offers. */
export default function StoreButtons({ machine }) {
  const navigation = useNavigation();
  const { storeIds, setChosen } = useRound();
  const id = storeIdOf(machine);
  const isChosen = storeIds.has(id);
  return (
    <>
      <IconButton
        icon="package"
        label={`Restock list for store #${machine.storeNumber}`}
        onPress={() => navigation.navigate('Restock', storeParams(machine))}
      />
      <IconButton
        role="checkbox"
        aria-checked={isChosen}
        icon={isChosen ? 'check-circle' : 'plus-circle'}
        color={isChosen ? 'ok' : 'primary'}
        label={`Store #${machine.storeNumber} is on today’s round`}
        onPress={() => setChosen([id], !isChosen)}
      />
    </>
  );
}

StoreButtons.propTypes = { machine: PropTypes.object.isRequired };
