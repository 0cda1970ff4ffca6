import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { launchOptions } from '../support/chromium.js';
import { listenerOn } from './programs.js';

const freePort = () => findFreePort('127.0.0.1');
const outputOf = (command) => execSync(command, { encoding: 'utf8' }).trim();

async function openSession(programs, [driver, ...args], capabilities) {
  const port = await freePort();
  await programs.start(driver, [`--port=${port}`, ...args]);
  await listenerOn(port);
  const client = new HttpClient(`http://127.0.0.1:${port}`);
  const session = WebDriver.createSession(new Executor(client), capabilities);
  await session.getSession();
  return session;
}

/** Each starts its browser among `programs`, and gives a WebDriver session. */
export const ENGINES = {
  async webkit(programs) {
    // It has no headless mode. Xvfb prints the number of a free display.
    const screen = await programs.start(
      'Xvfb',
      '-displayfd 1 -screen 0 1280x1000x24 -nolisten tcp'.split(' '),
    );
    const [display] = await once(screen.stdout, 'data');
    const port = await freePort();
    const inspector = `127.0.0.1:${port}`;
    await programs.start(
      outputOf('find /usr/lib -name MiniBrowser -print -quit'),
      ['--automation'],
      { DISPLAY: `:${parseInt(display)}`, WEBKIT_INSPECTOR_SERVER: inspector },
    );
    await listenerOn(port);
    return openSession(
      programs,
      ['WebKitWebDriver', `--target=${inspector}`],
      {},
    );
  },

  firefox: (programs) =>
    openSession(programs, ['geckodriver', '--websocket-port=0'], {
      'moz:firefoxOptions': {
        binary: outputOf('command -v firefox-esr'),
        args: ['-headless'],
        // Its strictest setting, under which a canvas cannot be read back.
        prefs: { 'privacy.resistFingerprinting': true },
      },
    }),

  chromium: (programs) =>
    openSession(programs, ['chromedriver'], {
      'goog:chromeOptions': {
        binary: launchOptions.executablePath,
        args: [
          ...launchOptions.args,
          '--headless',
          '--no-sandbox',
          '--disable-dev-shm-usage',
        ],
      },
    }),
};
