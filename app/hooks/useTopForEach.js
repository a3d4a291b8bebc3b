import { useCallback, useEffect, useRef } from 'react';

/** Starts a list at its top for each new `resultKey`. The list takes the `listRef` and `onScroll`. */
export default function useTopForEach(resultKey) {
  const listRef = useRef(null);
  const isAtTop = useRef(true);
  // Scrolling makes a browser lay out the page, which a keystroke should not wait for in vain.
  const scrollToTop = useCallback(() => {
    if (!isAtTop.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  useEffect(scrollToTop, [resultKey, scrollToTop]);
  return {
    listRef,
    scrollToTop,
    onScroll({ nativeEvent }) {
      if (!isHidden(nativeEvent)) isAtTop.current = nativeEvent.contentOffset.y === 0;
    },
  };
}

/** A browser reports a list behind another screen as scrolled to the top. */
export const isHidden = ({ layoutMeasurement }) => layoutMeasurement.height === 0;
