import { useEffect, useMemo, useRef, useState } from 'react';

const TOP_ZONE = 48;

/** The live rows in their held places, with newcomers at the end. */
function inHeldOrder(live, held) {
  const places = new Map(held.map(({ machine }, index) => [machine.id, index]));
  const placeOf = ({ machine }) => places.get(machine.id) ?? held.length;
  return [...live].sort((a, b) => placeOf(a) - placeOf(b));
}

/**
 * Keeps a scrolled list from reshuffling under its reader. Away from the top, rows keep their
 * order until `showLatest` or a new `queryKey`. Who is listed, and what a row says, stays live.
 */
export default function useSteadyOrder(live, queryKey) {
  const listRef = useRef(null);
  const [pin, setPin] = useState(null);
  if (pin && pin.queryKey !== queryKey) setPin(null);

  const pinned = pin?.queryKey === queryKey ? pin.assessments : null;
  const listed = useMemo(() => (pinned ? inHeldOrder(live, pinned) : live), [pinned, live]);

  // Scrolling makes a browser lay out the page, which a keystroke should not wait for in vain.
  const offset = useRef(0);
  const scrollToTop = () =>
    offset.current !== 0 && listRef.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(() => {
    scrollToTop();
  }, [queryKey]);

  return {
    listRef,
    listed,
    isBehind: listed !== live && listed.some((row, index) => row !== live[index]),
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // A browser reports a list behind another screen as scrolled to the top.
      if (layoutMeasurement.height === 0) return;
      offset.current = contentOffset.y;
      if (contentOffset.y < TOP_ZONE) setPin(null);
      else if (!pinned) setPin({ queryKey, assessments: live });
    },
    showLatest() {
      setPin(null);
      scrollToTop();
    },
  };
}
