import { alertFlavors, alertPlace } from '../../../rules/alerts/messages.js';
import { MINUTE } from '../../../rules/time/units.js';
import { CODE_LIFETIME } from '../../users/oneTimeCodes.js';

// Messages are plain text, so nothing that a machine or a fleet file says can become markup.

const TIME_STYLE = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

/** For an Alert record. */
export function alertMail(alert, publicUrl) {
  const flavors = alertFlavors(alert);
  const since = new Date(alert.createdAt).toLocaleString('en-US', {
    ...TIME_STYLE,
    timeZone: alert.timezone,
  });
  const lines = [
    alert.message,
    '',
    `Where: ${alertPlace(alert)}`,
    ...(flavors ? [`Flavors: ${flavors}`] : []),
    `Since: ${since}`,
    '',
    'Open the machine:',
    `${publicUrl}/machines/${encodeURIComponent(alert.machineId)}`,
    '',
    'None of your devices had shown this critical alert. To stop these e-mails, go to Settings:',
    `${publicUrl}/settings`,
  ];
  return { subject: alert.message, text: lines.join('\n') };
}

export const codeMail = (code) => ({
  subject: 'Your sign-in code for Vending Machine Monitoring',
  text: [
    `Your code: ${code}`,
    '',
    `Enter it in the app within ${CODE_LIFETIME / MINUTE} minutes. It works once.`,
    'If you did not ask for it, ignore this e-mail: nothing about your account has changed.',
  ].join('\n'),
});
