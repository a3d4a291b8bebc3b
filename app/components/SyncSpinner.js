import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import useFleet from '../hooks/useFleet';
import { useTheme } from '../theme';

// Live syncs come every second or so, and would make it flicker.
const SLOW_AFTER_MS = 800;

/** Turns while a slow sync runs behind cached data, or at once when the user asked for it. */
export default function SyncSpinner({ requested }) {
  const { colors } = useTheme();
  const { isSyncing } = useFleet();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSyncing) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);
  if (!isSlow && !requested) return null;
  return <ActivityIndicator color={colors.onHeader} aria-label="Updating" />;
}

SyncSpinner.propTypes = { requested: PropTypes.bool };
