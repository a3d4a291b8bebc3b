import { useCallback } from 'react';
import useClient from './useClient';
import useClientState from './useClientState';

export default function useToast() {
  const { state } = useClient();
  const toast = useClientState((fields) => fields.toast);
  return {
    message: toast?.text ?? null,
    action: toast?.action,
    /** `action` is an optional `{label, onPress}`, such as Undo. */
    show: useCallback((text, action) => state.setState({ toast: { text, action } }), [state]),
    dismiss: useCallback(() => state.setState({ toast: null }), [state]),
  };
}
