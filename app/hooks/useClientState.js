import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import useClient from './useClient';

/** Part of the client's state. The selector may gather several fields into a new object. */
export default function useClientState(selector) {
  return useStore(useClient().state, useShallow(selector));
}
