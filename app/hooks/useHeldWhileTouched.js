import { useEffect, useRef, useState } from 'react';

// Long enough for the tap to land, or for the next swipe to begin.
const RELEASE_AFTER_MS = 700;

/** `value` as it was when a finger came down, and the handlers for the view that is touched. */
export default function useHeldWhileTouched(value) {
  const [held, setHeld] = useState(null);
  const timer = useRef(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const hold = () => {
    clearTimeout(timer.current);
    setHeld((earlier) => earlier ?? value);
  };
  const release = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), RELEASE_AFTER_MS);
  };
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
