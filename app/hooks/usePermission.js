import useClient from './useClient';
import useClientState from './useClientState';

/** `permission` is `granted`, `denied`, `undetermined`, or null until the first sync has looked. */
export default function usePermission() {
  const { state, services } = useClient();
  return {
    permission: useClientState((state) => state.permission),
    openSettings: services.gateway.openSettings,
    async request() {
      state.setState({ permission: await services.gateway.requestPermission() });
      await state.getState().session?.sync();
    },
  };
}
