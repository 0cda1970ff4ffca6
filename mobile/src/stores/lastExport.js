import AsyncStorage from '@react-native-async-storage/async-storage';
import { keptStore } from './kept';
import { resetAtSignOut } from './session';

/** The applicants whose codes an admin last exported to mail, and when. */
export const useLastExport = resetAtSignOut(
  keptStore('lastExport', { ids: [], madeAt: null }, AsyncStorage),
);

export const rememberExport = (ids) =>
  useLastExport.setState({ ids, madeAt: Date.now() });

export const forgetExport = () =>
  useLastExport.setState(useLastExport.getInitialState());

/** For those who are dealt with, or whose code is no longer the one in the file. */
export function dropFromExport(entries) {
  const dropped = new Set(entries.map(({ id }) => id));
  useLastExport.setState(({ ids }) => ({
    ids: ids.filter((id) => !dropped.has(id)),
  }));
}
