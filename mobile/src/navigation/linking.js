import { getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { APP_URL, SERVER_URL } from '../device/address';

const ROOT = Platform.select({ web: 'app' });

export function linkingFor(routes) {
  const screens = Object.entries(routes).map(([name, { path, screens }]) => [
    name,
    { path, screens },
  ]);
  const [[first]] = screens;
  const config = {
    path: ROOT,
    // A visitor's Back button finds Welcome by itself, so her link opens without it.
    initialRouteName: routes.Tabs && first,
    screens: Object.fromEntries(screens),
  };
  const stateAt = (route) => ({
    routes: [{ name: first }, ...(route ? [route] : [])],
  });

  function stateFor(address) {
    const path = address
      .replace(/^\/?(app\b\/?)?/, '')
      .replace(/^waitlist\/?(\?[^#]*)?#/, 'waitlist?ticket=');
    const state = getStateFromPath(
      ROOT ? `/${ROOT}/${path}` : `/${path}`,
      config,
    );
    // An address that a visitor cannot open is kept for when she has signed in.
    return (
      state ??
      stateAt(routes.SignIn && { name: 'SignIn', params: { next: path } })
    );
  }

  return {
    prefixes: [`${SERVER_URL}/app`, 'peerpeer://app', 'peerpeer://', APP_URL],
    config,
    getStateFromPath: stateFor,
    stateForDestination: ({ path, route }) =>
      path ? stateFor(path) : stateAt(route),
  };
}
