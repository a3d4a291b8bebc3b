import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export const EXPORT_ACTIONS = {
  pdf: { label: 'Share PDF', icon: 'file-text' },
  csv: { label: 'Share CSV', icon: 'grid' },
};

// Letter in landscape, in points. Only iOS reads the margins; Android takes the document's.
const PAGE = { width: 792, height: 612, margins: { top: 28, right: 28, bottom: 28, left: 28 } };

// The app that was shared with may read the file later, so it stays until the next export.
function newFile(name) {
  const folder = new Directory(Paths.cache, 'cleaning-log');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

const share = ({ uri }, mimeType, UTI) =>
  shareAsync(uri, { mimeType, UTI, dialogTitle: 'Cleaning log' });

/** A file that is written part by part, then handed to the system's share sheet. */
export function startCsv(name) {
  const file = newFile(name);
  file.create();
  return {
    append: (text) => file.write(text, { append: true }),
    deliver: () => share(file, 'text/csv', 'public.comma-separated-values-text'),
  };
}

export async function deliverPdf(name, html) {
  const { uri } = await printToFileAsync({ html, ...PAGE, textZoom: 100 });
  const file = newFile(name);
  await new File(uri).move(file);
  await share(file, 'application/pdf', 'com.adobe.pdf');
}
