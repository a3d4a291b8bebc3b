import { useEffect, useRef, useState } from 'react';
import { errorText } from '../api/errors';
import useApi from './useApi';
import { DOUBLE_TAP_MS } from './useClosing';

/**
 * `start(work)` runs `work({api, signal, onProgress})`, one at a time, and resolves to whether its
 * file was handed over. Meanwhile `progress` is `{done, total}`. Leaving the screen stops it.
 */
export default function useExport() {
  const api = useApi();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const running = useRef(null);
  const startedAt = useRef(0);
  useEffect(() => () => running.current?.abort(), []);

  async function start(work) {
    // A small file is done before the second half of a double tap.
    if (running.current || Math.abs(Date.now() - startedAt.current) < DOUBLE_TAP_MS) return false;
    startedAt.current = Date.now();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (done, total) => setProgress({ done, total });
    setError(null);
    onProgress(0);
    try {
      await work({ api, signal, onProgress });
      return true;
    } catch (failure) {
      if (!signal.aborted) setError(errorText(failure));
      return false;
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return { start, cancel: () => running.current?.abort(), progress, error };
}
