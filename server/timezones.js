import { LRUCache } from 'lru-cache';

function resolve(name) {
  // Abbreviations such as EST are accepted by Intl, but mean a fixed offset or another country.
  if (!name.includes('/') && !/^(UTC|GMT)$/i.test(name)) return '';
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Intl answers with the older of two aliases; only the case is taken from it.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return '';
  }
}

const resolved = new LRUCache({ max: 1000, memoMethod: resolve });

/** The IANA name in its proper case, or an empty string when there is no such zone. */
export const canonicalTimezone = (name) => resolved.memo(name);
