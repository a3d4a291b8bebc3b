import { create } from 'axios';
import { SECOND } from '../../rules/time/units.js';

export const apiUrl = (server) => `${server}/api/v1`;
export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

export default function createApi({ server, token, adapter, signal }) {
  return create({
    baseURL: apiUrl(server),
    headers: token ? bearer(token) : {},
    timeout: 15 * SECOND,
    // A Wi-Fi portal answers 200 with a web page, which must not pass for data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    adapter,
    signal,
  });
}
