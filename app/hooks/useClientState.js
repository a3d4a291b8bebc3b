import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import useClient from './useClient';

/** The client's state as the enclosing screen shows it. See navigation/ScreenState.js. */
export const ScreenStateContext = createContext(null);

/** Part of the client's state. The selector may gather several fields into a new object. */
export default function useClientState(selector) {
  const { state } = useClient();
  return useStore(useContext(ScreenStateContext) ?? state, useShallow(selector));
}
