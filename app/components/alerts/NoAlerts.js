import PropTypes from 'prop-types';
import useClientState from '../../hooks/useClientState';
import useConnection from '../../hooks/useConnection';
import { plural } from '../../utils/format';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';

const WHAT_SHOWS =
  'When a machine goes offline, needs cleaning or has a flavor problem, it shows here.';

/** Says why the list is empty. It is an all-clear only when nothing is open and that is known. */
export default function NoAlerts({ list, isFiltered, isSummary, onShowAll, onShowOpen }) {
  const { isLive } = useConnection();
  const openAlerts = useClientState((state) => state.openAlerts);
  const showAll = { label: 'Show all alerts', onPress: onShowAll };

  if (list.hasMore) return <LoadingState label={isFiltered ? 'Searching' : 'Loading alerts'} />;
  if (list.error && !list.isOffline) {
    return (
      <ErrorState title="Alerts could not be loaded" error={list.error} onRetry={list.loadMore} />
    );
  }
  if (isSummary) {
    const words = list.isComplete
      ? { title: 'No alerts of this notification', message: 'They are listed for 7 days.' }
      : { title: 'Connect to see this notification’s alerts' };
    return <EmptyState icon="bell" action={showAll} {...words} />;
  }
  if (isFiltered) {
    const message = list.isComplete
      ? undefined
      : 'Only the alerts saved on this device were searched.';
    return <EmptyState icon="search" title="No alerts match" message={message} action={showAll} />;
  }
  if (openAlerts > 0) {
    return (
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title={`${plural(openAlerts, 'alert')} still open`}
        message="Clearing an alert does not fix its problem."
        action={{ label: 'Show open alerts', onPress: onShowOpen }}
      />
    );
  }
  if (isLive) return <EmptyState icon="bell" tone="ok" title="No alerts" message={WHAT_SHOWS} />;
  return (
    <EmptyState
      icon="clock"
      tone="neutral"
      title="No alerts saved on this device"
      message="There may be new ones. They show once the server answers."
    />
  );
}

NoAlerts.propTypes = {
  /** What `useAlerts` gave. */
  list: PropTypes.object.isRequired,
  isFiltered: PropTypes.bool.isRequired,
  isSummary: PropTypes.bool.isRequired,
  onShowAll: PropTypes.func.isRequired,
  onShowOpen: PropTypes.func.isRequired,
};
