import { checklistText } from '../utils/checklist';
import useConnection from './useConnection';
import useShare from './useShare';

/** The header action that shares a checklist. `list` is `{title, scope, stops, isDone, now}`. */
export default function useChecklistShare(list) {
  const { share } = useShare('list');
  const { isLive } = useConnection();
  return {
    icon: 'share',
    label: 'Share as text',
    onPress: () => share(list.title, checklistText({ ...list, isLive })),
  };
}
