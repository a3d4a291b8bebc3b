import { useRoute } from '@react-navigation/native';
import MachineDetail from '../components/detail/MachineDetail';
import FleetGate from '../components/machines/FleetGate';
import Screen from '../components/Screen';
import useFleet from '../hooks/useFleet';

export default function MachineDetailScreen() {
  const { machineId } = useRoute().params;
  const { byId, refresh } = useFleet();
  const machine = byId.get(machineId)?.machine;
  return (
    <Screen
      title={machineId}
      subtitle={machine && `Store #${machine.storeNumber}`}
      onRefresh={refresh}
    >
      <FleetGate>
        <MachineDetail key={machineId} machineId={machineId} />
      </FleetGate>
    </Screen>
  );
}
