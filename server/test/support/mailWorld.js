import { readMailSettings } from '../../channels/mail/settings.js';
import { startSmtp } from './smtp.js';
import { startWorld } from './world.js';

/** A world whose server sends through `world.smtp`. Other options go to `startWorld`. */
export async function startMailWorld(t, options) {
  const smtp = await startSmtp(t);
  const settings = readMailSettings({
    smtpUrl: smtp.url,
    mailFrom: 'Monitoring <alerts@example.com>',
    publicUrl: 'https://monitor.example.com/',
  });
  const world = await startWorld(t, { ...options, mail: settings });
  return Object.assign(world, { smtp });
}
