import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from './secretStorage';

const SIGNED_OUT = { token: null, user: null };

export const useSession = create(
  persist(() => SIGNED_OUT, {
    name: 'session',
    skipHydration: true,
    storage: createJSONStorage(() => secretStorage),
  }),
);

export const beginSession = ({ token, user }) =>
  useSession.setState({ token, user });

export const forgetSession = () => useSession.setState(SIGNED_OUT);

export const refreshUser = (user) =>
  useSession.setState((session) =>
    session.user?.id === user.id ? { user } : session,
  );

const NOBODY = {};

/** Screens render once more as she signs out, so this is never null. */
export const useMe = () => useSession(({ user }) => user ?? NOBODY);

export const onSignOut = (listener) =>
  useSession.subscribe(({ user }, previous) => {
    if (previous.user && user?.id !== previous.user.id) listener();
  });

/** Empties `store` whenever its member leaves, and gives it back. */
export function resetAtSignOut(store) {
  onSignOut(() => store.setState(store.getInitialState(), true));
  return store;
}
