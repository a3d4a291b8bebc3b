import { Client } from './client.js';

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** How many of the awaited replies have each status. */
export async function countStatuses(replies) {
  const counts = {};
  for (const { status } of await Promise.all(replies)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

class ProxiedClient extends Client {
  get headers() {
    return { ...super.headers, 'x-forwarded-for': this.address };
  }
}

/** Someone who is not signed in, as a proxy would pass them on from `address`. */
export const visitorAt = (world, address) =>
  Object.assign(new ProxiedClient(() => world.service.url), { address });
