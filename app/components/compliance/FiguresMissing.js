import PropTypes from 'prop-types';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';

/** Says why `useFigures` has no data. */
export default function FiguresMissing({ figures: { isOffline, error, retry } }) {
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="These figures need a connection"
        message="They appear as soon as the server can be reached."
      />
    );
  }
  if (error)
    return <ErrorState title="The figures could not be loaded" error={error} onRetry={retry} />;
  return <LoadingState label="Loading the figures" />;
}

FiguresMissing.propTypes = {
  figures: PropTypes.shape({
    isOffline: PropTypes.bool,
    error: PropTypes.object,
    retry: PropTypes.func,
  }).isRequired,
};
