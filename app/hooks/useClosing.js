import { useEffect, useEffectEvent, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/**
 * For a sheet whose work is done: `[isClosing, close]`. It stays a moment longer, so that the
 * second half of a double tap does not land on whatever lies beneath it.
 */
export default function useClosing(onClose) {
  const [isClosing, setIsClosing] = useState(false);
  const finish = useEffectEvent(onClose);
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => finish(), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);
  return [isClosing, () => setIsClosing(true)];
}
