import { useEffect, useRef, useState } from 'react';
import { errorText } from '../api/errors';
import { EXPORTS } from '../utils/exportLog';
import useApi from './useApi';
import useSession from './useSession';

// What a file or print error says is for the user too; only the server's need rewording.
const describe = (error) => (error.isAxiosError ? errorText(error) : error.message);

/**
 * `start(format, job)` exports a log, and resolves to whether it was handed over. While it runs,
 * `progress` is `{format, done}`, in machines. Leaving the screen stops it.
 */
export default function useLogExport() {
  const api = useApi();
  const { user } = useSession();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(format, job) {
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (done) => setProgress({ format, done });
    setError(null);
    onProgress(0);
    try {
      await EXPORTS[format]({ ...job, producedBy: user.email }, { api, signal, onProgress });
      return true;
    } catch (failure) {
      if (!signal.aborted) setError(describe(failure));
      return false;
    } finally {
      setProgress(null);
    }
  }

  return { start, cancel: () => running.current.abort(), progress, error };
}
