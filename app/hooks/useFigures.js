import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { MINUTE } from '../../rules/time/units';
import useConnection from './useConnection';
import useServerQuery from './useServerQuery';

/**
 * Figures from the server, fetched only while their screen is in front. When `params` change, the
 * earlier reply stays as `isOutdated` until the new one is there, so the layout does not jump.
 */
export default function useFigures(path, params) {
  const { isOffline } = useConnection();
  const isFocused = useIsFocused();
  const { data, isError, isPlaceholderData, refetch } = useServerQuery(path, params, {
    enabled: isFocused && !isOffline,
    placeholderData: isOffline ? undefined : keepPreviousData,
    // Uptime and the date move on without any change that a sync would find.
    refetchInterval: 5 * MINUTE,
  });
  return { data, isOutdated: isPlaceholderData, isOffline, isError, retry: refetch };
}
