import PropTypes from 'prop-types';
import EmptyState from './EmptyState';

export default function ErrorState({
  title = 'This could not be loaded',
  message = 'Check your connection, then try again.',
  onRetry,
}) {
  return (
    <EmptyState
      icon="cloud-off"
      tone="critical"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: () => onRetry() }}
    />
  );
}

ErrorState.propTypes = {
  title: PropTypes.string,
  message: PropTypes.string,
  onRetry: PropTypes.func.isRequired,
};
