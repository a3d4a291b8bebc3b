import { useMutation } from '@tanstack/react-query';
import { errorText } from '../api/errors';
import { plural } from '../utils/format';
import useClientState from './useClientState';
import useToast from './useToast';

function useAction(path, describe) {
  const session = useClientState((state) => state.session);
  const { show } = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // What was read offline must reach the server first.
      await session.sync();
      const { data } = await session.api.post(path, {});
      await session.sync();
      return data.updated;
    },
    onSuccess: (count) => show(describe(count)),
    onError: (error) => show(errorText(error)),
  });
  return { onPress: () => mutate(), busy: isPending };
}

/** The two actions on the whole history, each as a Button's `{onPress, busy}`. */
export default function useAlertActions() {
  return {
    markAllRead: useAction('/alerts/read-all', (count) => `${plural(count, 'alert')} marked read`),
    clearRead: useAction('/alerts/clear-read', (count) =>
      count === 0 ? 'No read alerts to clear' : `${plural(count, 'read alert')} cleared`,
    ),
  };
}
