import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// Android passes shared text through a 1 MB buffer, and fails when it does not fit.
const LONGEST_MESSAGE = 50_000;

/** Opens the system's share sheet: with a message, or with a file when the text is very long. */
export default async function shareText(title, text) {
  if (text.length <= LONGEST_MESSAGE) {
    await Share.share({ title, message: text }, { subject: title });
  } else {
    const file = new File(Paths.cache, `${title}.txt`);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  }
}
