import { useCallback } from 'react';
import useClient from './useClient';
import useClientState from './useClientState';

export default function useToast() {
  const { store } = useClient();
  return {
    message: useClientState(({ toast }) => toast?.text ?? null),
    show: useCallback((text) => store.setState({ toast: { text } }), [store]),
    dismiss: useCallback(() => store.setState({ toast: null }), [store]),
  };
}
