import * as Picker from 'expo-image-picker';
import { launchLibrary, openFile, openPhoto } from '../device/files';
import { UploadForm } from '../generated/forms';
import { ask, showToast } from '../stores/overlays';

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

function withinLimit({ part, size }) {
  if (size > UploadForm.file.maxLength)
    throw new Error('That file is over 10 MB. Choose a smaller one.');
  return part;
}

export async function preparePhoto(asset) {
  // The server would take it from an admin, as a story's video.
  if (asset.mimeType?.startsWith('video/'))
    throw new Error('That file is a video. Choose a photo.');
  if (asset.width * asset.height > MOST_PIXELS)
    throw new Error('That picture is too large. Choose a smaller one.');
  const damaged = () =>
    Promise.reject(
      new Error("That file is damaged or isn't a photo. Choose another."),
    );
  return withinLimit(await openPhoto(asset).catch(damaged));
}

export async function prepareVideo({ uri, mimeType = 'video/mp4' }) {
  if (!mimeType.startsWith('video/'))
    throw new Error("That file isn't a video. Choose an MP4, MOV or WebM.");
  return withinLimit(await openFile(uri, mimeType));
}
