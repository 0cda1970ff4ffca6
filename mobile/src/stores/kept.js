import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Where storage is blocked or full, a store lasts for as long as the app is open. */
const forgiving = (storage) => ({
  ...storage,
  setItem: (key, value) =>
    Promise.resolve(storage.setItem(key, value)).catch(() => {}),
});

/** A store that is kept in `storage`. Unless it `readsItself`, `restored.js` reads it back. */
export const keptStore = (name, initial, storage, { readsItself } = {}) =>
  create(
    persist(() => initial, {
      name,
      skipHydration: !readsItself,
      storage: createJSONStorage(() => forgiving(storage)),
    }),
  );
