import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import useClient from '../hooks/useClient';
import { ScreenStateContext } from '../hooks/useClientState';

/**
 * A screen that was opened stays mounted, and a large fleet changes every second. So a screen follows
 * the client's state only while it is in front, and catches up before it is seen again.
 */
function ScreenState({ children }) {
  const { state } = useClient();
  const isFocused = useIsFocused();
  const [shown] = useState(() => createStore(state.getState));
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const follow = () => shown.setState(state.getState(), true);
    follow();
    return state.subscribe(follow);
  }, [isFocused, state, shown]);
  return <ScreenStateContext value={shown}>{children}</ScreenStateContext>;
}

ScreenState.propTypes = { children: PropTypes.node };

/** For a navigator's `screenLayout`. */
export const withScreenState = ({ children }) => <ScreenState>{children}</ScreenState>;
