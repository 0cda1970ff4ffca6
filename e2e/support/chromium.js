import { execSync } from 'node:child_process';

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  args: ['--disable-quic'],
};

/** A browser's storage as it is after `member` has signed in at `origin`. */
export function signedInStorage(origin, { token, user }) {
  const value = JSON.stringify({ state: { token, user }, version: 0 });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'session', value }] }],
  };
}
