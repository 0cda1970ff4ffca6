import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

const asPart = ({ uri }) => ({ uri, name: 'list.csv', type: 'text/csv' });

/** A file of her choice, as `{ name, size, part }`, or nothing. */
export async function pickDocument() {
  const [asset] = (await DocumentPicker.getDocumentAsync()).assets ?? [];
  return asset && { name: asset.name, size: asset.size, part: asPart(asset) };
}

export const textAsPart = (text) => asPart(cachedFile('pasted.csv', text));

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const saveFile = (name, bytes) =>
  Sharing.shareAsync(
    cachedFile(name, new Uint8Array(bytes)).uri,
    TYPES[name.split('.').pop()],
  );

// On iOS it also rejects when she closes the dialog.
export const printPage = (html) => Print.printAsync({ html }).catch(() => {});
