import { useEffect, useRef, useState } from 'react';

// Long enough for the tap to land, or for the next swipe to begin.
const RELEASE_AFTER_MS = 700;
// The end of a touch can go unreported, and that must not freeze a live view.
const LONGEST_HOLD_MS = 15_000;

/** `value` as it was when a finger came down, and the handlers for the view that is touched. */
export default function useHeldWhileTouched(value) {
  const [held, setHeld] = useState(null);
  const timer = useRef(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const releaseAfter = (ms) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), ms);
  };
  const hold = () => {
    setHeld((earlier) => earlier ?? value);
    releaseAfter(LONGEST_HOLD_MS);
  };
  const release = () => releaseAfter(RELEASE_AFTER_MS);
  const handlers = {
    onTouchStart: hold,
    onTouchEnd: release,
    onTouchCancel: release,
    onPointerDown: hold,
    onPointerUp: release,
    onPointerLeave: release,
  };
  return [held ?? value, handlers];
}
