import { Share } from 'react-native';

/** Opens the system's share sheet. */
export default async function shareText(title, text) {
  await Share.share({ title, message: text }, { subject: title });
  return 'shared';
}
