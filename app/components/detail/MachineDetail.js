import { useIsFocused, useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { MINUTE } from '../../../rules/time/units';
import useAlerts from '../../hooks/useAlerts';
import useConnection from '../../hooks/useConnection';
import useFleet from '../../hooks/useFleet';
import useMachineAccess from '../../hooks/useMachineAccess';
import useServerQuery from '../../hooks/useServerQuery';
import { space } from '../../theme';
import { storeParams } from '../../utils/machineList';
import { storeName } from '../../utils/machineStatus';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import Page from '../Page';
import Text from '../Text';
import AccessSection from './AccessSection';
import CleaningSection from './CleaningSection';
import ConnectivitySection from './ConnectivitySection';
import FlavorsSection from './FlavorsSection';
import RecentAlerts from './RecentAlerts';
import TodoCard from './TodoCard';

/** What the phone's copy lacks: the exact heartbeat, cleanings and outages. */
function useHistory(machineId, isKnown) {
  const { isOffline } = useConnection();
  const isFocused = useIsFocused();
  const enabled = isKnown && isFocused && !isOffline;
  // A heartbeat is not a change, so no event tells of it.
  const { data, isError } = useServerQuery(
    `/machines/${encodeURIComponent(machineId)}`,
    undefined,
    { enabled, refetchInterval: MINUTE },
  );
  const missing = isOffline || isError ? 'Shown when the server can be reached.' : 'Loading…';
  return { history: data, missing };
}

/** The body of Machine detail. Beside a list there is no header to name it, hence `hasTitle`. */
export default function MachineDetail({ machineId, hasTitle }) {
  const navigation = useNavigation();
  const { byId, now } = useFleet();
  const { setAccess } = useMachineAccess();
  const { alerts, isLoading } = useAlerts({ machineId });
  const assessment = byId.get(machineId);
  const { history, missing } = useHistory(machineId, assessment?.reported === true);

  if (!assessment) {
    return (
      <Page>
        <EmptyState
          icon="lock"
          title="Not one of your machines"
          message="It was removed, or its access code was changed. With the current code you can add it."
          action={{ label: 'Add machine', onPress: () => navigation.navigate('AddMachine') }}
        />
      </Page>
    );
  }

  const { machine, reported } = assessment;
  const shown = { assessment, now };
  return (
    <Page testID="machine-detail" contentContainerStyle={styles.page}>
      <View style={styles.identity}>
        {hasTitle && (
          <Text variant="title" level={2}>
            {machine.id}
          </Text>
        )}
        <Text variant="strong">{hasTitle ? storeName(machine) : machine.accountName}</Text>
        {Boolean(machine.siteName) && (
          <View style={styles.site}>
            <Icon name="map-pin" size={16} color="muted" />
            <Text variant="detail" color="muted" selectable style={styles.siteName}>
              {machine.siteName}
            </Text>
          </View>
        )}
      </View>
      <TodoCard {...shown} onRestock={() => navigation.navigate('Restock', storeParams(machine))} />
      {reported && (
        <>
          <ConnectivitySection {...shown} history={history} missing={missing} />
          <CleaningSection {...shown} history={history} missing={missing} />
          <FlavorsSection {...shown} />
          <RecentAlerts alerts={alerts} isLoading={isLoading} now={now} />
        </>
      )}
      <AccessSection machine={machine} onChange={(change) => setAccess(machineId, change)} />
    </Page>
  );
}

MachineDetail.propTypes = { machineId: PropTypes.string.isRequired, hasTitle: PropTypes.bool };

const styles = StyleSheet.create({
  page: { gap: space.xl },
  identity: { gap: 2, marginBottom: -space.md },
  site: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  siteName: { flex: 1 },
});
