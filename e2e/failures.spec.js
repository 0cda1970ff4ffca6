// Whatever fails, the page is never blank and has a way on.
import { listPiece } from '../backend/test/support/market.js';
import { PASSWORD } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const ANA = {
  Email: 'ana@example.com',
  Password: PASSWORD,
  'Display name': 'Ana',
};
const FAILED = "We couldn't show this page";

async function invitationTo(server) {
  const founder = await server.found({ displayName: 'Founder' });
  return `invite/${(await founder.send('/invites', {})).code}`;
}

/** Reloads with an empty object as what is kept of `path`, which the server does not correct at once. */
async function reloadWithMisfit({ page }, path, release) {
  await page.waitForFunction(
    (wanted) => localStorage.browsed?.includes(`"${wanted}"`),
    path,
  );
  const cache = JSON.parse(await page.evaluate(() => localStorage.browsed));
  cache.clientState.queries.find(
    ({ queryKey }) => queryKey[0] === path,
  ).state.data = {};
  if (release) cache.buster = cache.buster.replace(/^\S+/, release);
  await page.addInitScript(
    (kept) => (localStorage.browsed = kept),
    JSON.stringify(cache),
  );
  await page.route(`**${path}`, (route) => route.abort());
  await page.reload();
}

test('a screen that fails keeps Back, and trying again drops what no longer fits', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const { id, title } = await listPiece(founder);
  const her = await visit(`pieces/${id}`, founder);
  await reloadWithMisfit(her, `/listings/${id}`);
  await her.sees(FAILED);
  await her.audit('failed-screen');
  await her.page.unrouteAll();
  await her.press('Try again');
  await her.sees(title);

  await reloadWithMisfit(her, `/listings/${id}`);
  await her.sees(FAILED);
  await her.press('Back');
  await expect(her.find('tab', 'Closet')).toBeVisible();
});

test('what an earlier release kept is not shown', async ({ server, visit }) => {
  const founder = await server.found();
  const { id } = await listPiece(founder);
  const her = await visit(`pieces/${id}`, founder);
  await reloadWithMisfit(her, `/listings/${id}`, '1.0.0');
  await her.sees("That didn't load");
});

test('a tab that keeps failing leaves the others, and offers to sign out', async ({
  server,
  visit,
}) => {
  const her = await visit('', await server.found());
  await her.page.route(
    ({ pathname }) => pathname === '/conversations',
    (route) => route.fulfill({ json: { items: [null] } }),
  );
  await her.openTab('Messages');
  await her.sees(FAILED);
  await her.openTab('Home');
  await her.sees('No listings yet');
  await her.openTab('Messages');
  await her.press('Try again');
  await her.sees('Still stuck?');
  await her.audit('failed-tab');
  await her.press('Sign out');
  await her.sees('I have an invite');
});

test('a first script that does not arrive can be tried again', async ({
  server,
  visit,
}) => {
  const ana = await visit('');
  await ana.page.route('**/index-*.js', (route) => route.abort());
  await ana.page.goto(await invitationTo(server));
  await ana.sees("This page hasn't loaded");
  await ana.audit('stalled');
  await ana.page.unrouteAll();
  await ana.press('Try again');
  await ana.sees('Founder invited you');
});

test('she joins from a page whose second script an upgrade has removed', async ({
  server,
  visit,
}) => {
  const ana = await visit(await invitationTo(server));
  await ana.page.route('**/routes-*.js', (route) =>
    route.fulfill({ status: 404 }),
  );
  await ana.fill(ANA);
  await ana.press('Join the club');
  await ana.sees('the club has just been updated');

  await ana.page.route('**/health', (route) => route.abort());
  await ana.press('Try again');
  await ana.sees("We couldn't reach the club");

  await ana.page.unrouteAll();
  await ana.button('Try again').press('Enter');
  await ana.sees(/signed in as Ana|No listings yet/i);
});

test('the second script loads by itself when the connection returns', async ({
  server,
  visit,
}) => {
  const { page, sees } = await visit('', await server.found());
  await page.route('**/routes-*.js', (route) => route.abort());
  await page.reload();
  await sees("That didn't load");
  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await sees('No listings yet');
});

test('she joins, and signs out, in a browser that blocks storage', async ({
  server,
  visit,
}) => {
  const ana = await visit('');
  await ana.page.addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage']) {
      Object.defineProperty(window, name, {
        get() {
          throw new DOMException('The operation is insecure.', 'SecurityError');
        },
      });
    }
  });
  await ana.page.goto(await invitationTo(server));
  await ana.fill(ANA);
  await ana.press('Join the club');
  await ana.sees('No listings yet');
  await ana.openTab('Closet');
  await ana.press('Sign out');
  await ana.sees('I have an invite');
});
