import { hostname } from 'node:os';
import { isEmailAddress } from '../../users/users.js';
import { invalidInput } from '../../errors.js';
import { isLoopback, parseUrl } from '../urls.js';

// The URL is never quoted back, since it may hold a password.
function readSmtpUrl(text) {
  const url = parseUrl(text, ['smtp:', 'smtps:']);
  if (url && url.pathname.length <= 1 && url.hash === '') return url;
  throw invalidInput(
    '--smtp-url (or VMM_SMTP_URL) must look like smtp://USER:PASSWORD@HOST:587 or smtps://…, ' +
      'with any / ? # in the user or password percent-encoded',
  );
}

function readPublicUrl(text) {
  const url = parseUrl(text, ['http:', 'https:']);
  if (url?.href === `${url?.origin}/`) return url;
  throw invalidInput(
    '--public-url (or VMM_PUBLIC_URL) must look like https://monitor.example.com, without a path',
  );
}

function readSender(text) {
  const [, name = 'Vending Machine Monitoring', address = text] =
    /^"?([^<>]+?)"?\s*<(.*)>$/.exec(text) ?? [];
  if (isEmailAddress(address)) return { name, address };
  throw invalidInput(
    '--mail-from (or VMM_MAIL_FROM) must look like alerts@example.com or Name <alerts@example.com>',
  );
}

/** Checks the operator's settings. Returns `{smtp, from, publicUrl}`, or null without SMTP. */
export function readMailSettings({ smtpUrl, mailFrom, publicUrl }) {
  if (!smtpUrl) return null;
  const server = readSmtpUrl(smtpUrl);
  const home = publicUrl ? readPublicUrl(publicUrl) : undefined;
  const crossesNetwork = server.password !== '' && !isLoopback(server);
  return {
    smtp: { url: smtpUrl, requireTLS: crossesNetwork && !server.searchParams.has('requireTLS') },
    from: readSender(mailFrom || `vmm@${home?.hostname ?? hostname()}`),
    publicUrl: home?.origin,
  };
}

/** What the operator should know about settings that were left out. */
export function mailNotices({ smtpUrl, mailFrom, publicUrl }) {
  if (!smtpUrl) {
    return [
      'There is no SMTP server (--smtp-url), so alerts and sign-in codes are not e-mailed. ' +
        '"vmm users issue-code" gives a code.',
    ];
  }
  return [
    !mailFrom &&
      'There is no --mail-from, so e-mail comes from vmm@ this host, and may be refused.',
    !publicUrl && 'There is no --public-url, so links in e-mail lead to the listening address.',
  ].filter(Boolean);
}
