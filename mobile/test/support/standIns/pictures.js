// expo-image-picker, the decoding of expo-image, and expo-image-manipulator.
import { presented } from './Modal';

export const library = {
  reset: () =>
    Object.assign(library, {
      choice: null,
      pending: null,
      decodedSides: [],
      unreleased: 0,
    }),
};

const resultOf = (asset) => ({ canceled: !asset, assets: asset && [asset] });

export const picker = {
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  // Presented on a modal that is leaving, it never answers.
  launchImageLibraryAsync: async () =>
    presented.size > 0 ? new Promise(() => {}) : resultOf(library.choice),
  async getPendingResultAsync() {
    const { pending } = library;
    library.pending = null;
    return pending && resultOf(pending);
  },
};

function sharedObject(members) {
  library.unreleased += 1;
  return { ...members, release: () => (library.unreleased -= 1) };
}

export async function loadAsync(uri, { maxWidth = Infinity } = {}) {
  library.decodedSides.push(maxWidth);
  return sharedObject({ uri });
}

function manipulate(source) {
  if (typeof source === 'string') library.decodedSides.push(Infinity);
  const saveAsync = async () => ({ uri: source.uri ?? source });
  return sharedObject({
    resize() {},
    renderAsync: async () => sharedObject({ saveAsync }),
  });
}

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
};
