import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import useClientState from '../hooks/useClientState';
import useSettled from '../hooks/useSettled';
import { useTheme } from '../theme';

/** Turns while a slow sync runs behind cached data, or at once when the user asked for it. */
export default function SyncSpinner({ requested }) {
  const { colors } = useTheme();
  const isSyncing = useClientState((state) => state.isSyncing);
  const isSlow = useSettled(isSyncing) && isSyncing;
  if (!isSlow && !requested) return null;
  return <ActivityIndicator color={colors.onHeader} accessibilityLabel="Updating" />;
}

SyncSpinner.propTypes = { requested: PropTypes.bool };
