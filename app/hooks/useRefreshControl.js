import { createContext, useContext } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../theme';

/** `{refreshing, refresh}` from the enclosing Screen, or null when it has no `onRefresh`. */
export const RefreshContext = createContext(null);

/** Pull to refresh for a scrolling view. On the web, the header's Refresh button does the job. */
export default function useRefreshControl() {
  const state = useContext(RefreshContext);
  const { colors } = useTheme();
  if (!state || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={state.refreshing}
      onRefresh={state.refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
