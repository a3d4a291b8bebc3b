import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import useConnection from '../../hooks/useConnection';
import useFleet from '../../hooks/useFleet';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import Page from '../Page';

/** Shows its children once there are machines, and until then why there are none. */
export default function FleetGate({ children }) {
  const navigation = useNavigation();
  const { assessments, now, isLoading, refresh } = useFleet();
  const { isOffline } = useConnection();
  if (assessments.length > 0) return children;
  if (isLoading && !isOffline) return <LoadingState label="Loading your machines" />;
  return (
    <Page>
      {now === null ? (
        <ErrorState title="Your machines could not be loaded" onRetry={refresh} />
      ) : (
        <EmptyState
          icon="server"
          title="No machines yet"
          message="Add one with its ID and access code, and you will hear when it needs you."
          action={{
            label: 'Add machine',
            icon: 'plus',
            disabled: isOffline,
            onPress: () => navigation.navigate('AddMachine'),
          }}
        />
      )}
    </Page>
  );
}

FleetGate.propTypes = { children: PropTypes.node };
