import PropTypes from 'prop-types';
import { errorText, isUnreachable } from '../api/errors';
import useClientState from '../hooks/useClientState';
import EmptyState from './EmptyState';

const CHECK_CONNECTION = 'Check your connection, then try again.';

/** Says why, from `error` or else from the last sync. */
export default function ErrorState({ title = 'This could not be loaded', error, onRetry }) {
  const cause = useClientState((state) => error ?? state.error);
  return (
    <EmptyState
      icon="cloud-off"
      tone="critical"
      title={title}
      message={!cause || isUnreachable(cause) ? CHECK_CONNECTION : errorText(cause)}
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: () => onRetry() }}
    />
  );
}

ErrorState.propTypes = {
  title: PropTypes.string,
  error: PropTypes.object,
  onRetry: PropTypes.func.isRequired,
};
