import { string } from 'yup';
import { PASSWORD_LENGTH } from '../../rules/access/credentials';
import { LONGEST_CLEANING_MIN } from '../../rules/teamwork/teamwork';

/** "Monitor.example.com/" → "https://monitor.example.com". */
export function toServerAddress(text) {
  const typed = text.trim().replace(/\/+$/, '');
  if (!typed.includes('://')) return `https://${typed}`;
  return typed.replace(/^\w+/, (scheme) => scheme.toLowerCase());
}

export const requiredText = (message) => string().trim().required(message);

export const serverRule = requiredText("Enter your server's address")
  .test(
    'address',
    'Enter an address such as monitor.example.com',
    (text) => !text || /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(toServerAddress(text)),
  )
  // Release builds refuse plain HTTP, which would only show as "No connection".
  .test(
    'secure',
    'The address must start with https://',
    (text) => __DEV__ || !toServerAddress(text ?? '').startsWith('http://'),
  );

export const emailRule = requiredText('Enter your e-mail address').matches(/^\S+@\S+$/, {
  message: 'Enter an address such as name@example.com',
  excludeEmptyString: true,
});

export const minutesRule = string().test(
  'minutes',
  `Enter whole minutes, up to ${LONGEST_CLEANING_MIN}`,
  (text = '') => /^\d*$/.test(text.trim()) && Number(text) <= LONGEST_CLEANING_MIN,
);

const PASSWORD_TOO_SHORT = `Use at least ${PASSWORD_LENGTH.min} characters`;

export const newPasswordRule = string()
  .required(PASSWORD_TOO_SHORT)
  .min(PASSWORD_LENGTH.min, PASSWORD_TOO_SHORT)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters`);
