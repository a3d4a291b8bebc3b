/** The URL, or null unless it has one of `protocols` and a host. */
export function parseUrl(text, protocols) {
  const url = URL.parse(text);
  return url && protocols.includes(url.protocol) && url.hostname !== '' ? url : null;
}

export const isLoopback = ({ hostname }) => ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
