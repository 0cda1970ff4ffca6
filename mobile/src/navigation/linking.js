import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { APP_URL, SERVER_URL } from '../device/address';
import { ADDRESSES } from './addresses';

const ROOT = Platform.select({ web: 'app' });

const configOf = (names) => ({
  path: ROOT,
  screens: Object.fromEntries(names.map((name) => [name, ADDRESSES[name]])),
});

// Welcome shares its address with Home, and one table cannot hold it twice.
const EVERY_SCREEN = configOf(
  Object.keys(ADDRESSES).filter((name) => name !== 'Welcome'),
);

/** Without `/app`, or the punctuation of a sentence that it ended. */
const pathIn = (address) =>
  address
    .replace(/^\/?(app\b\/?)?/, '')
    .replace(/^([^?]*?)[.,;:!)]+$/, '$1')
    .replace(/^waitlist\/?(\?[^#]*)?(#|%(25)*23)/, 'waitlist?ticket=');

const match = (path, config) =>
  getStateFromPath(ROOT ? `/${ROOT}/${path}` : `/${path}`, config);

/** False if it names no screen, or has only the beginning of an id or a reset token. */
function isWhole(path) {
  const route = match(path, EVERY_SCREEN)?.routes[0];
  if (!route) return false;
  const { id = '', resetToken = '' } = route.params ?? {};
  return !/^[\da-f-]{1,35}$/.test(id) && !/^.{1,42}$/.test(resetToken);
}

/** An admin's address that a member has opened. Her stored role may be out of date. */
let withheld = null;

export function linkingFor(routes) {
  const names = Object.keys(routes);
  const [first] = names;
  const isMember = Boolean(routes.Tabs);
  const isAdmin = Boolean(routes.Members);
  const config = {
    ...configOf(names),
    // A visitor's Back button finds Welcome by itself, so her link opens without it.
    initialRouteName: isMember ? first : undefined,
  };
  const stateAt = (...above) => ({ routes: [{ name: first }, ...above] });

  function stateFor(address) {
    const path = pathIn(address);
    if (!isWhole(path)) return stateAt({ name: 'BrokenLink', path: address });
    withheld = isMember && !isAdmin && /^admin\b/.test(path) ? address : null;
    const state = match(path, config);
    if (state) return state;
    // An address that a visitor cannot open is kept for when she has signed in.
    return isMember
      ? stateAt()
      : stateAt({ name: 'SignIn', params: { next: path } });
  }

  /** Where she goes on from `place`, now that she has signed in, signed out or been put out. */
  function stateAfter({ name, next, address }, wasPutOut) {
    if (isMember) return next ? stateFor(next) : stateAt();
    return routes[name] || wasPutOut ? stateFor(address) : stateAt();
  }

  function placeIn(state) {
    const { name, params } = state.routes[state.index];
    return {
      name,
      next: params?.next,
      address: getPathFromState(state, config),
    };
  }

  return {
    prefixes: [`${SERVER_URL}/app`, 'peerpeer://app', 'peerpeer://', APP_URL],
    config,
    getStateFromPath: stateFor,
    placeIn,
    stateAfter,
    stateOnPromotion: () => isAdmin && withheld && stateFor(withheld),
  };
}
