import useClient from './useClient';
import useClientState from './useClientState';

/** `permission` is `granted`, `denied`, `undetermined`, or null until the first sync has looked. */
export default function usePermission() {
  const { store, services } = useClient();
  return {
    permission: useClientState((state) => state.permission),
    openSettings: services.gateway.openSettings,
    async request() {
      store.setState({ permission: await services.gateway.requestPermission() });
      await store.getState().session?.sync();
    },
  };
}
