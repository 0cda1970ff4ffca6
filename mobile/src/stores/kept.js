import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that is kept in `storage`. Unless it `readsItself`, `restored.js` reads it back. */
export const keptStore = (name, initial, storage, { readsItself } = {}) =>
  create(
    persist(() => initial, {
      name,
      skipHydration: !readsItself,
      storage: createJSONStorage(() => storage),
    }),
  );
