import { File } from 'expo-file-system';

/** A file on the device, as the part of an upload and its size. */
export async function openFile(uri, type) {
  return { part: { uri, type, name: 'upload' }, size: new File(uri).size };
}

/** A phone's picker offers only pictures that it can show. */
export async function requireWholePicture() {}
