import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * For a pane that follows a long list. In a browser, `jump()` takes the keyboard's focus to the
 * view that has `paneProps`, and Escape brings it back, so that nobody tabs through every row.
 */
export default function useFocusJump() {
  const pane = useRef(null);
  const origin = useRef(null);
  const jump = useCallback(() => {
    if (Platform.OS !== 'web') return;
    origin.current = document.activeElement;
    pane.current?.focus();
  }, []);
  const onKeyDown = ({ key }) => key === 'Escape' && origin.current?.focus();
  return [jump, { ref: pane, tabIndex: -1, onKeyDown }];
}
