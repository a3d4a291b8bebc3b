import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import useConnection from './useConnection';
import useServerQuery from './useServerQuery';

/**
 * Figures from the server, fetched only while their screen is in front. When `params` change, the
 * earlier reply stays as `isOutdated` until the new one is there, so the layout does not jump.
 */
export default function useFigures(path, params, isWanted = true) {
  const { isOffline } = useConnection();
  const isFocused = useIsFocused();
  const { data, dataUpdatedAt, error, isPlaceholderData, refetch } = useServerQuery(path, params, {
    enabled: isWanted && isFocused && !isOffline,
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
  return { data, dataUpdatedAt, isOutdated: isPlaceholderData, isOffline, error, retry: refetch };
}
