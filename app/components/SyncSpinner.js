import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import useFleet from '../hooks/useFleet';
import { useTheme } from '../theme';

/** Turns while a slow sync runs behind cached data, or at once when the user asked for it. */
export default function SyncSpinner({ requested }) {
  const { colors } = useTheme();
  const { isSyncing } = useFleet();
  if (!isSyncing && !requested) return null;
  return <ActivityIndicator color={colors.onHeader} accessibilityLabel="Updating" />;
}

SyncSpinner.propTypes = { requested: PropTypes.bool };
