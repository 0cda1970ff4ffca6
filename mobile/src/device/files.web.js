import { getDocumentAsync } from 'expo-document-picker';

const HEIC = /\.hei[cf]$/i;
const ACCEPTED = { images: ['image/*', '.heic', '.heif'], videos: ['video/*'] };

export async function openFile(uri) {
  const part = await (await fetch(uri)).blob();
  return { part, size: part.size };
}

async function measured({ uri, name, mimeType, file }) {
  const image = Object.assign(new window.Image(), { src: uri });
  await new Promise((resolve) =>
    Object.assign(image, { onload: resolve, onerror: resolve }),
  );
  return {
    uri,
    file,
    mimeType,
    fileName: name,
    width: image.naturalWidth,
    height: image.naturalHeight,
  };
}

/** Not the image picker, which refuses a HEIC file wherever the system has no type for it. */
export async function launchLibrary(limit, mediaTypes) {
  const { assets } = await getDocumentAsync({
    type: ACCEPTED[mediaTypes],
    multiple: limit > 1,
    base64: false,
  });
  return { assets: await Promise.all((assets ?? []).map(measured)) };
}

/** Most browsers cannot read HEIC. It rejects a damaged file, of which an <img> would show half. */
export const isForServerToRead = ({ file }) =>
  createImageBitmap(file).then(
    (bitmap) => Boolean(bitmap.close()),
    (error) =>
      HEIC.test(file.name) ||
      /hei[cf]/.test(file.type) ||
      Promise.reject(error),
  );

export const loadPicture = async (uri) => uri;
