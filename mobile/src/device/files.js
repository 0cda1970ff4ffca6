import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';

const LONG_SIDE = 1600;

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

/** A picked photo, shrunk to what the server would keep of it. */
export async function openPhoto({ uri, width, height, mimeType }) {
  // JPEG has no transparency, and would turn a cut-out's background black.
  const format = /jpe?g|hei[cf]/.test(mimeType ?? 'jpeg')
    ? SaveFormat.JPEG
    : SaveFormat.PNG;
  let picture, editing, edited;
  try {
    // Decoded at full size, one photo can take 800 MB.
    picture = await Image.loadAsync(uri, {
      maxWidth: LONG_SIDE,
      maxHeight: LONG_SIDE,
    });
    editing = ImageManipulator.manipulate(picture);
    if (Math.max(width, height) > LONG_SIDE)
      editing.resize({ [width > height ? 'width' : 'height']: LONG_SIDE });
    edited = await editing.renderAsync();
    const saved = await edited.saveAsync({ format, compress: 0.85 });
    return await openFile(saved.uri, `image/${format}`);
  } finally {
    // The garbage collector cannot see how much native memory these hold.
    for (const held of [edited, editing, picture]) held?.release?.();
  }
}
