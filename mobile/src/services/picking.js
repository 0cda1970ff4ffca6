import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import {
  isForServerToRead,
  launchLibrary,
  loadPicture,
  openFile,
} from '../device/files';
import { UploadForm } from '../generated/forms';
import { ask, showToast } from '../stores/overlays';

const LONG_SIDE = 1600;
/** Above any phone's camera. */
const MOST_PIXELS = 210_000_000;

async function assetsFrom(launching) {
  try {
    return (await launching).assets ?? [];
  } catch {
    showToast("That file isn't a photo or video that we can use.", 'bad');
    return [];
  }
}

export const pickFromLibrary = (limit, mediaTypes = 'images') =>
  assetsFrom(launchLibrary(limit, mediaTypes));

export async function takePhoto(limit) {
  const { granted } = await Picker.requestCameraPermissionsAsync();
  if (granted) return assetsFrom(Picker.launchCameraAsync());
  const wantsLibrary = await ask({
    title: 'Camera access is off',
    detail:
      "You can allow it in your phone's settings, or choose a photo that you already have.",
    yes: 'Choose from library',
  });
  return wantsLibrary ? pickFromLibrary(limit) : [];
}

/** What she picked just as Android ended the app to free memory. */
export const pickedBeforeRestart = async () =>
  (await Picker.getPendingResultAsync())?.assets;

async function compress(asset) {
  if (await isForServerToRead(asset)) return openFile(asset.uri);
  const { uri, width, height } = asset;
  // JPEG has no transparency, and would turn a cut-out's background black.
  const format = /jpe?g|hei[cf]/.test(asset.mimeType ?? 'jpeg')
    ? SaveFormat.JPEG
    : SaveFormat.PNG;
  let picture, editing, edited;
  try {
    picture = await loadPicture(uri, LONG_SIDE);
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

function withinLimit({ part, size }) {
  if (size > UploadForm.file.maxLength)
    throw new Error('That file is over 10 MB. Choose a smaller one.');
  return part;
}

export async function preparePhoto(asset) {
  if (asset.width * asset.height > MOST_PIXELS)
    throw new Error('That picture is too large. Choose a smaller one.');
  const damaged = () =>
    Promise.reject(
      new Error("That file is damaged or isn't a photo. Choose another."),
    );
  return withinLimit(await compress(asset).catch(damaged));
}

export async function prepareVideo({ uri, mimeType = 'video/mp4' }) {
  if (!mimeType.startsWith('video/'))
    throw new Error("That file isn't a video. Choose an MP4, MOV or WebM.");
  return withinLimit(await openFile(uri, mimeType));
}
