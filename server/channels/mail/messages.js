import { ageInWords, alertFlavors, alertPlace } from '../../../rules/alerts/messages.js';
import { MINUTE } from '../../../rules/time/units.js';
import { CODE_LIFETIME } from '../../users/oneTimeCodes.js';
import { APP_ROOT, pathOf } from '../links.js';

// Messages are plain text, so nothing that a machine or a fleet file says can become markup.

const TIME_STYLE = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

function detailsOf(alert, now) {
  const flavors = alertFlavors(alert);
  const since = new Date(alert.since);
  const time = since.toLocaleString('en-US', { ...TIME_STYLE, timeZone: alert.timezone });
  return [
    `Where: ${alertPlace(alert)}`,
    ...(flavors ? [`Flavors: ${flavors}`] : []),
    ...(alert.silentRelay
      ? [`Relay: ${alert.silentRelay} is silent, so the fault may lie there`]
      : []),
    `Since: ${time} (${ageInWords(now - since)})`,
  ];
}

function listOf({ members, alertIds }, now) {
  const left = alertIds.length - members.length;
  return [
    ...members.flatMap((alert) => [alert.message, ...detailsOf(alert, now), '']),
    ...(left > 0 ? [`And ${left.toLocaleString('en-US')} more.`, ''] : []),
  ];
}

/** For an entry of `claimDeliveries`: one alert, or a summary. */
export function alertMail(notification, publicUrl, now) {
  const { message, summaryId } = notification;
  const path = pathOf(notification);
  const links = [publicUrl + path, '', `In the phone app: ${APP_ROOT}${path}`, ''];
  const body = summaryId
    ? ['Open these alerts:', ...links, ...listOf(notification, now)]
    : [...detailsOf(notification, now), '', 'Open the machine:', ...links];
  const lines = [
    message,
    '',
    ...body,
    'None of your devices had shown this. To stop these e-mails, go to Settings:',
    `${publicUrl}/settings`,
  ];
  return { subject: message, text: lines.join('\n') };
}

export const testMail = {
  subject: 'A test from Vending Machine Monitoring',
  text: 'E-mail works. Critical alerts that none of your devices has shown will come here.',
};

export const codeMail = (code) => ({
  subject: 'Your sign-in code for Vending Machine Monitoring',
  text: [
    `Your code: ${code}`,
    '',
    `Enter it in the app within ${CODE_LIFETIME / MINUTE} minutes. It works once.`,
    'If you did not ask for it, ignore this e-mail: nothing about your account has changed.',
  ].join('\n'),
});
