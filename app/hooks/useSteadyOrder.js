import { useEffect, useMemo, useRef, useState } from 'react';

const TOP_ZONE = 48;

const isSameOrder = (a, b) =>
  a.length === b.length && a.every((assessment, index) => assessment === b[index]);

/**
 * Keeps a scrolled list from reshuffling under its reader. Away from the top, rows keep their
 * places and only their content changes, until `showLatest` or a new `queryKey`.
 */
export default function useSteadyOrder(live, byId, queryKey) {
  const listRef = useRef(null);
  const [pin, setPin] = useState(null);
  if (pin && pin.queryKey !== queryKey) setPin(null);

  const pinned = pin?.queryKey === queryKey ? pin.assessments : null;
  const listed = useMemo(
    () => pinned?.map(({ machine }) => byId.get(machine.id)).filter(Boolean) ?? live,
    [pinned, byId, live],
  );

  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(() => {
    scrollToTop();
  }, [queryKey]);

  return {
    listRef,
    listed,
    isBehind: listed !== live && !isSameOrder(listed, live),
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // A browser reports a list behind another screen as scrolled to the top.
      if (layoutMeasurement.height === 0) return;
      if (contentOffset.y < TOP_ZONE) setPin(null);
      else if (!pinned) setPin({ queryKey, assessments: live });
    },
    showLatest() {
      setPin(null);
      scrollToTop();
    },
  };
}
