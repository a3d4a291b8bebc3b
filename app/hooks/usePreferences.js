import useClientState from './useClientState';
import useEdit from './useEdit';
import useRefresh from './useRefresh';

/** `preferences` is null until first synced. `update(fields)` saves those that differ. */
export default function usePreferences() {
  const edit = useEdit();
  return {
    ...useClientState(({ preferences, error }) => ({ preferences, error })),
    refetch: useRefresh(),
    update: (fields) => edit('preferences', { fields }),
  };
}
