import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Picker from 'expo-image-picker';

/** A file on the device, as the part of an upload and its size. */
export async function openFile(uri, type) {
  return { part: { uri, type, name: 'upload' }, size: new File(uri).size };
}

export const launchLibrary = (limit, mediaTypes) =>
  Picker.launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

/** A phone's picker offers only pictures that it can show. */
export const isForServerToRead = async () => false;

/** Decodes it no larger than `longSide`. At full size, one photo can take 800 MB. */
export const loadPicture = (uri, longSide) =>
  Image.loadAsync(uri, { maxWidth: longSide, maxHeight: longSide });
