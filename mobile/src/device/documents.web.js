import * as DocumentPicker from 'expo-document-picker';

/** A file of her choice, as `{ name, size, part }`, or nothing. */
export async function pickDocument() {
  const [asset] =
    (await DocumentPicker.getDocumentAsync({ base64: false })).assets ?? [];
  return asset && { name: asset.name, size: asset.size, part: asset.file };
}

export const textAsPart = (text) => new Blob([text]);

export async function saveFile(download, bytes) {
  const type = download.endsWith('.json') ? 'application/json' : 'text/csv';
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export function printPage(srcdoc) {
  document.getElementById('printing')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printing',
    hidden: true,
    srcdoc,
  });
  frame.onload = () => frame.contentWindow.print();
  document.body.append(frame);
}
