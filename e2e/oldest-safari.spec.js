// Safari 15.0 gets in, and an older browser is told to update.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listPiece } from '../backend/test/support/market.js';
import { PASSWORD } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';
import {
  LATER_BUILT_INS,
  laterInScript,
  laterInStyles,
} from './support/oldest-safari.js';

/** By mobile/src/device/builtIns.web.js. */
const SUPPLIED = ['at', 'findLast', 'findLastIndex', 'Object.hasOwn'];

/** Whoever uses these looks for them first, or loses only a print margin. */
const HANDLED = [
  'Notification',
  'Notification.requestPermission',
  'window.Notification',
  'navigation',
  '@page',
];

/** Libraries look for these first, or hold them in code that the app never reaches. Its own may not name them. */
const OPTIONAL = `
  reportError setImmediate clearImmediate crossOriginIsolated WebTransport
  requestIdleCallback window.requestIdleCallback
  cancelIdleCallback window.cancelIdleCallback
  Error.captureStackTrace window.cookieStore crypto.randomUUID
  navigator.permissions navigator.connection navigator.userActivation
  overscrollBehavior scrollbarWidth maskMode maskComposite
`.match(/\S+/g);

function filesIn(folder, extension) {
  const root = path.join(import.meta.dirname, '../mobile', folder);
  return readdirSync(root, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(root, name), 'utf8'));
}

test('the built app needs nothing that Safari 15.0 lacks', () => {
  const found = filesIn('dist', '.js').flatMap(laterInScript);
  expect(found).toContain('findLast');
  const allowed = [...SUPPLIED, ...HANDLED, ...OPTIONAL];
  expect(found.filter((name) => !allowed.includes(name))).toEqual([]);
  expect(filesIn('dist', '.html').flatMap(laterInStyles)).toEqual([]);

  const own = filesIn('src', '.js').join();
  expect(OPTIONAL.filter((name) => own.includes(name))).toEqual([]);
});

test('the check notices each kind of later feature', () => {
  const samples = {
    'text.split(/(?<=,)/)': 'lookbehind',
    'new RegExp(`(?<!a)${b}`)': 'lookbehind',
    'class A { static {} }': 'static block',
    '/[a--b]/v': expect.stringContaining('Parsing error'),
    'list.toSorted()': 'toSorted',
    'form.requestSubmit()': 'requestSubmit',
    'Object.groupBy(list, by)': 'Object.groupBy',
    'AbortSignal.timeout(1)': 'AbortSignal.timeout',
    'crypto.randomUUID()': 'crypto.randomUUID',
    'structuredClone(value)': 'structuredClone',
    'style = { height: "100dvh" }': 'dvh',
    'style = { accentColor: "red" }': 'accentColor',
    'rule = "a:has(b) {}"': ':has',
  };
  for (const [source, name] of Object.entries(samples))
    expect.soft(laterInScript(source), source).toEqual([name]);
  expect(laterInScript('a ??= b?.replaceAll(/(?<c>d)/g, "")')).toEqual([]);
});

test('she joins and looks around without the built-ins that came later', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  await listPiece(founder, { title: 'Silk slip dress' });
  const { code } = await founder.send('/invites', {});
  const ana = await visit('');
  await ana.page.addInitScript(
    (paths) => {
      for (const [owner, name] of paths.map((dotted) => dotted.split('.'))) {
        delete window[owner]?.[name];
        delete window[owner]?.prototype?.[name];
      }
    },
    [...LATER_BUILT_INS, 'window.requestIdleCallback', 'window.Notification'],
  );
  await ana.page.goto(`invite/${code}`);
  await ana.sees('Founder invited you');
  await expect(ana.button('Country: United Kingdom')).toBeVisible();
  await ana.fill({
    Email: 'ana@example.com',
    Password: PASSWORD,
    'Display name': 'Ana',
  });
  await ana.press('Join the club');
  await ana.openTab('Search');
  await ana.press(/Silk slip dress/);
  await ana.press('Back');
  await expect(ana.page).toHaveURL(/search$/);

  const answers = await ana.page.evaluate(() => {
    const isOdd = (number) => number % 2;
    return {
      isNative: String([].at).includes('native code'),
      at: [[1, 2].at(0), [1, 2].at(-1), [1].at(-2), 'ab'.at(-1)],
      last: [[1, 3, 4].findLast(isOdd), [2].findLast(isOdd)],
      lastIndex: [[1, 3, 4].findLastIndex(isOdd), [].findLastIndex(isOdd)],
      own: [Object.hasOwn({ a: 0 }, 'a'), Object.hasOwn({}, 'toString')],
    };
  });
  expect(answers).toEqual({
    isNative: false,
    at: [1, 2, undefined, 'b'],
    last: [3, undefined],
    lastIndex: [1, -1],
    own: [true, false],
  });
});

test('an older browser is told to update', async ({ visit }) => {
  const ana = await visit('');
  await ana.sees('I have an invite');
  await ana.doesNotSee('Please update your browser');

  // To Safari 14, the property is as unknown as this one is here.
  await ana.page.route('**/app/', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('aspect-ratio', 'unknown');
    await route.fulfill({ response, body });
  });
  await ana.page.goto('');
  await ana.sees('Please update your browser');
  await ana.doesNotSee('I have an invite');
  await ana.audit('outdated-browser');
});
