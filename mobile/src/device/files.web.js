import { getDocumentAsync } from 'expo-document-picker';

const ACCEPTED = { images: ['image/*', '.heic', '.heif'], videos: ['video/*'] };

export async function openFile(uri) {
  const part = await (await fetch(uri)).blob();
  return { part, size: part.size };
}

const asAsset = ({ uri, name, mimeType }) => ({
  uri,
  mimeType,
  fileName: name,
});

/** Not the image picker, which refuses a HEIC file wherever the system has no type for it. */
export async function launchLibrary(limit, mediaTypes) {
  const { assets } = await getDocumentAsync({
    type: ACCEPTED[mediaTypes],
    multiple: limit > 1,
    base64: false,
  });
  return { assets: assets?.map(asAsset) };
}

/**
 * It goes as it is, for the server to shrink. A canvas silently gives a blank
 * picture past iOS's size limit, and in browsers that resist fingerprinting.
 */
export const openPhoto = ({ uri }) => openFile(uri);
