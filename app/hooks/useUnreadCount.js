import useClientState from './useClientState';

export default function useUnreadCount() {
  return useClientState(({ unread }) => unread);
}
