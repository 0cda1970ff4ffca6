import { fillSampleClub } from '../backend/demo/sample-club.js';
import { listPiece } from '../backend/test/support/market.js';
import { expect, test } from './support/fixtures.js';

test('a new member is welcomed to an empty club, until she dismisses the card', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const member = await founder.invite({ displayName: 'Ana' });
  const ana = await visit('', member);
  await expect(ana.find('heading', /^Peer Peer$/i)).toBeVisible();
  await ana.sees('Founder invited you. You have 3 invites');
  await ana.sees('No listings yet — be the first to lend.');
  await ana.doesNotSee(/Featured members|Categories|Latest pieces/);
  await ana.audit('arrival-empty');

  await ana.press('List your first piece');
  await expect(ana.page).toHaveURL(/list$/);
  await listPiece(member);
  await member.send('/invites');
  await ana.press('Close');
  await ana.sees('You have 2 invites');
  await ana.doesNotSee('List your first piece');
  await ana.press('Invite a friend');
  await expect(ana.page).toHaveURL(/invites$/);
  await ana.press('Back');

  // "See all" moves up to where the cross was.
  await ana.doubleTap('Dismiss the welcome', 150);
  await ana.doesNotSee('Welcome, Ana');
  await ana.page.reload();
  await ana.sees('Latest pieces');
  await ana.doesNotSee('Welcome, Ana');
});

test('Home leads to a story with its picture, and to each category', async ({
  server,
  visit,
}) => {
  const her = await visit('', (await fillSampleClub(server, 300)).borrower);
  const story = her.button(/A sample story/);
  await story.scrollIntoViewIfNeeded();
  await expect(story.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await her.audit('arrival-categories');
  await story.click();
  await expect(her.page).toHaveURL(/stories\/./);
  await her.press('Back');

  await her.press('Shoes');
  await expect(her.button('Filters, 1')).toBeVisible();
  await her.sees('Satin pumps');
  await her.doesNotSee('Day bag');
  await her.fill({ 'Search pieces': 'satin' });
  await her.page.reload();
  await her.openTab('Home');
  await her.press('Handbag');
  await expect(her.field('Search pieces')).toHaveValue('');
  await her.sees('Day bag');
  await her.doesNotSee('Satin pumps');
});

test('on a desktop the tabs stand beside the page, and cover nothing', async ({
  server,
  visit,
}) => {
  const her = await visit('admin', (await fillSampleClub(server, 300)).admin);
  const edges = async (locator) => {
    const { x, width } = await locator.boundingBox();
    return { left: x, right: x + width };
  };
  await her.page.setViewportSize({ width: 1000, height: 700 });
  const tabs = her.page.getByRole('tablist');
  await expect(tabs).toHaveAttribute('aria-orientation', 'vertical');
  const { right: tabsEnd } = await edges(tabs);
  expect((await edges(her.button(/^Collections/))).left).toBeGreaterThan(
    tabsEnd,
  );

  await her.openTab('Search');
  const cards = her.button(/Sample House/);
  await expect(cards).toHaveCount(8);
  for (const card of await cards.all()) {
    const { left, right } = await edges(card);
    expect(left).toBeGreaterThan(tabsEnd);
    expect(right).toBeLessThan(1000);
  }
});

test('a price waits for its currency, which is asked for until it comes', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  await listPiece(founder, { price7Cents: 8000 });
  const her = await visit('manifest.json', founder);
  await her.page.route(`${server.url}/club`, (route) =>
    route.fulfill({ status: 500, json: {} }),
  );
  await her.page.goto('');
  await her.sees('… / week');
  await her.doesNotSee(/80/);
  await her.page.unrouteAll();
  await her.sees('US$80 / week');
});
