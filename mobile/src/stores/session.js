import { secretStorage } from '../device/secretStorage';
import { keptStore } from './kept';

const SIGNED_OUT = { token: null, user: null, whySignedOut: null };

export const useSession = keptStore('session', SIGNED_OUT, secretStorage);

export const beginSession = ({ token, user }) =>
  useSession.setState({ token, user, whySignedOut: null });

export const forgetSession = () => useSession.setState(SIGNED_OUT);

let renewal;

/** For a `request` that ends her token and answers with the next. Until it does, no refusal signs her out. */
export function renewingSession(request) {
  renewal = {
    token: useSession.getState().token,
    nextSession: request.catch(() => null),
  };
  return request;
}

/** Signs her out, unless a late reply or an older tab is speaking of an earlier token. */
export async function sessionRefused(token, whySignedOut) {
  if (renewal?.token === token && (await renewal.nextSession)) return;
  await useSession.persist.rehydrate();
  if (useSession.getState().token === token)
    useSession.setState({ ...SIGNED_OUT, whySignedOut });
}

export function refreshUser(user) {
  const known = useSession.getState().user;
  const isNews =
    known?.id === user.id && JSON.stringify(known) !== JSON.stringify(user);
  if (isNews) useSession.setState({ user });
}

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
