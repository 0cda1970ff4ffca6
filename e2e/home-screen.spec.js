// From a home screen the web app fills the display, with no browser's Back button.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from './support/fixtures.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Those of every screen but Welcome and the tabs. */
function screenAddresses() {
  const table = readFileSync(
    new URL('../mobile/src/navigation/addresses.js', import.meta.url),
    'utf8',
  );
  return [...table.matchAll(/^ {2}\w+: '(.+)'/gm)].map(([, path]) =>
    path.replace(/:\w+\??/, UNKNOWN_ID),
  );
}

test('it has a manifest and icons, and no service worker', async ({
  server,
  visit,
}) => {
  const { page, sees } = await visit('', await server.found());
  await sees('No listings yet');
  const devtools = await page.context().newCDPSession(page);
  const { data, errors } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, scope, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  // Outside its scope, the browser's bars would come back.
  expect(page.url()).toContain(server.url + scope);

  const src = await page.locator('[rel=apple-touch-icon]').getAttribute('href');
  for (const icon of [...icons, { src, sizes: '180x180' }]) {
    const reply = await page.request.get(icon.src);
    const { width, height } = await sharp(await reply.body()).metadata();
    expect(`${width}x${height}`).toBe(icon.sizes);
  }
  expect(
    await page.evaluate(() => navigator.serviceWorker.getRegistrations()),
  ).toEqual([]);
});

test('screens keep clear of the notch and the home bar', async ({
  server,
  visit,
}) => {
  const her = await visit('', await server.found());
  const devtools = await her.page.context().newCDPSession(her.page);
  const insets = { top: 47, left: 47, right: 47, bottom: 34 };
  await her.page.setViewportSize({ width: 700, height: 390 });
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await her.page.goto('saved');
  const back = await her.button('Back').boundingBox();
  expect(back.x).toBeGreaterThan(insets.left);
  expect(back.y).toBeGreaterThan(insets.top);
  await her.press('Back');
  const tab = await her.find('tab', 'Closet').boundingBox();
  expect(tab.y + tab.height).toBeLessThanOrEqual(390 - insets.bottom);
});

test('every screen has a way back, also when opened first with nothing to show', async ({
  server,
  visit,
}) => {
  test.slow();
  const admin = await visit('', await server.found());
  expect(screenAddresses().length).toBeGreaterThan(30);
  for (const address of screenAddresses()) {
    // It takes a member straight to Home.
    if (address === 'sign-in') continue;
    await test.step(address, async () => {
      await admin.page.goto(address);
      await admin.press(/^(Back|Close)$/);
      await admin.sees('No listings yet');
    });
  }

  const visitor = await visit('sign-in');
  await visitor.press('Back');
  await visitor.sees('I have an invite');
});
