import { useMemo, useState } from 'react';
import useTopForEach, { isHidden } from './useTopForEach';

const TOP_ZONE = 48;

const placesOf = (rows) => new Map(rows.map(({ machine }, place) => [machine.id, place]));

/** The live rows in their held places, with newcomers at the end. */
function inHeldOrder(live, places) {
  const rows = new Array(places.size).fill(null);
  for (const row of live) rows[places.get(row.machine.id) ?? rows.length] = row;
  return rows.filter(Boolean);
}

/**
 * Keeps a scrolled list from reshuffling under its reader. Away from the top, rows keep their
 * order until `showLatest` or a new `queryKey`. Who is listed, and what a row says, stays live.
 */
export default function useSteadyOrder(live, queryKey) {
  const { listRef, scrollToTop, onScroll } = useTopForEach(queryKey);
  const [pin, setPin] = useState(null);
  if (pin && pin.queryKey !== queryKey) setPin(null);

  const pinned = pin?.queryKey === queryKey ? pin.places : null;
  const listed = useMemo(() => (pinned ? inHeldOrder(live, pinned) : live), [pinned, live]);

  return {
    listRef,
    listed,
    isBehind: listed !== live && listed.some((row, index) => row !== live[index]),
    onScroll(event) {
      onScroll(event);
      if (isHidden(event.nativeEvent)) return;
      if (event.nativeEvent.contentOffset.y < TOP_ZONE) setPin(null);
      else if (!pinned) setPin({ queryKey, places: placesOf(live) });
    },
    showLatest() {
      setPin(null);
      scrollToTop();
    },
  };
}
