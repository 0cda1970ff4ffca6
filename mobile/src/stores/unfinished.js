import { tabStorage } from '../device/tabStorage';
import { keptStore } from './kept';
import { resetAtSignOut } from './session';

/** A store of what she is in the middle of. It survives a reload, and ends with her sign-in. */
export const unfinishedStore = (name, initial) =>
  resetAtSignOut(keptStore(name, initial, tabStorage, { readsItself: true }));

/** What she has changed in a form but not saved, by the form's name. */
export const useFormDrafts = unfinishedStore('formDrafts', {});
