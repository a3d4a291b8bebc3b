import { invalidInput } from '../../errors.js';
import { isLoopback, parseUrl } from '../urls.js';

/** Checks the operator's settings. Returns `{url, token}`, or null without ntfy. */
export function readNtfySettings({ ntfyUrl, ntfyToken }) {
  if (!ntfyUrl) return null;
  const url = parseUrl(ntfyUrl, ['http:', 'https:']);
  // Users are shown this address, so it must hold no secret. A path is most likely a topic.
  if (url?.href !== `${url?.origin}/`) {
    throw invalidInput(
      '--ntfy-url (or VMM_NTFY_URL) must look like https://ntfy.example.com, without a topic ' +
        'or a login. An access token goes in VMM_NTFY_TOKEN.',
    );
  }
  const token = ntfyToken?.trim();
  if (token && !/^[\x21-\x7e]+$/.test(token)) {
    throw invalidInput('--ntfy-token (or VMM_NTFY_TOKEN) must be one word, such as tk_…');
  }
  return { url: url.origin, token };
}

/** What the operator should know about the address. */
export function ntfyNotices({ ntfyUrl }) {
  const url = ntfyUrl && new URL(ntfyUrl);
  if (!url) return [];
  if (isLoopback(url))
    return ['--ntfy-url is a loopback address, at which no phone can subscribe.'];
  return url.protocol === 'http:' ? ['--ntfy-url is not HTTPS, so alerts travel unencrypted.'] : [];
}
