import axios, { AxiosError, create, getAdapter } from 'axios';
import { MINUTE, SECOND } from '../../rules/time/units.js';

// A reply that keeps arriving is a weak signal and not a dead one, so it gets far longer.
const LONGEST_SILENCE = 10 * SECOND;
const LONGEST_REPLY = 5 * MINUTE;

export const apiUrl = (server) => `${server}/api/v1`;
export const bearer = (token) => ({ Authorization: `Bearer ${token}` });
export const machinePath = (id, rest = '') => `/machines/${encodeURIComponent(id)}${rest}`;

/**
 * An axios instance on which `timeout` is how long the line may stay silent.
 * `abandonRequests()` times out at once whatever is under way.
 */
export default function createApi({ server, token, adapter, signal }) {
  const send = getAdapter(adapter ?? axios.defaults.adapter);
  const underWay = new Set();

  async function sendUntilSilent(config) {
    const request = new AbortController();
    const abandon = () => request.abort();
    let timer;
    function expectData() {
      clearTimeout(timer);
      if (underWay.has(abandon)) timer = setTimeout(abandon, config.timeout);
    }
    underWay.add(abandon);
    config.signal?.addEventListener('abort', abandon);
    expectData();
    try {
      const watch = { signal: request.signal, onDownloadProgress: expectData };
      return await send({ ...config, ...watch, timeout: LONGEST_REPLY });
    } catch (error) {
      if (!request.signal.aborted || config.signal?.aborted) throw error;
      throw new AxiosError('No answer', AxiosError.ECONNABORTED, config);
    } finally {
      clearTimeout(timer);
      underWay.delete(abandon);
      config.signal?.removeEventListener('abort', abandon);
    }
  }

  const api = create({
    baseURL: apiUrl(server),
    headers: token ? bearer(token) : {},
    timeout: LONGEST_SILENCE,
    // A Wi-Fi portal answers 200 with a web page, which must not pass for data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    // The API uses no cookies, and a browser is slow to hand them over.
    withXSRFToken: false,
    adapter: sendUntilSilent,
    signal,
  });
  api.abandonRequests = () => underWay.forEach((abandon) => abandon());
  return api;
}
