import { useEffect, useState } from 'react';

const TYPING_PAUSE = 300;

/** `value` once it has stayed the same for a while, so that typing makes one request. */
export default function useSettled(value, pause = TYPING_PAUSE) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pause);
    return () => clearTimeout(timer);
  }, [value, pause]);
  return settled;
}
