// What a message or a tap costs in requests.
import { ADDRESS, inDays, listPiece } from '../backend/test/support/market.js';
import { expect, test } from './support/fixtures.js';

const QUIET_MS = 700;

/** Gives a function that waits for her app to fall quiet, and gives its calls since the last time. */
function recorder({ page }) {
  const calls = [];
  page.on('request', (request) => {
    const path = new URL(request.url()).pathname.replace(/[\da-f-]{36}/, 'ID');
    if (request.resourceType() === 'xhr' && !path.startsWith('/media'))
      calls.push(`${request.method()} ${path}`);
  });
  return async () => {
    let count;
    do {
      count = calls.length;
      await page.waitForTimeout(QUIET_MS);
    } while (calls.length > count);
    return calls.splice(0).sort();
  };
}

/** On a busy machine an echo can trail its reply so far that it counts as news. */
const letEchoesLead = ({ page }) =>
  page.route(/\/(checkout|accept|invites)$/, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    const response = await route.fetch();
    await page.waitForTimeout(300);
    await route.fulfill({ response });
  });

async function market(server) {
  const admin = await server.found();
  const lender = await admin.invite({ displayName: 'Lena' });
  const borrower = await admin.invite({ displayName: 'Bea' });
  return { admin, lender, borrower, piece: await listPiece(lender) };
}

for (const other of ['lender', 'admin']) {
  test(`messages between her open thread and the ${other}'s make no request`, async ({
    server,
    visit,
  }) => {
    const club = await market(server);
    const { id } = await (other === 'admin'
      ? club.borrower.send('/conversations/support')
      : club.borrower.send('/conversations', { listingId: club.piece.id }));
    const asker = await visit(`messages/${id}`, club.borrower);
    const host = await visit(`messages/${id}`, club[other]);
    const secondDevice = await visit('messages', club.borrower);
    const recorders = [asker, host].map(recorder);
    const calls = async () =>
      (await Promise.all(recorders.map((take) => take()))).flat();
    await asker.fill({ Message: 'Is it lined?' });
    await host.fill({ Message: 'In silk.' });
    await expect(asker.button('Send')).toBeEnabled();
    await expect(host.button('Send')).toBeEnabled();
    await calls();

    for (const [from, to, text] of [
      [asker, host, 'Is it lined?'],
      [host, asker, 'In silk.'],
    ]) {
      await from.press('Send');
      await from.sees(/ · Read$/);
      expect.soft(await calls()).toEqual([]);
      await expect(from.text(text)).toHaveCount(1);
      await expect(to.text(text)).toHaveCount(1);
    }

    await asker.press('Back');
    await asker.openTab('Messages');
    for (const device of [asker, secondDevice]) {
      await device.sees('In silk.');
      await expect(device.find('tab', 'Messages')).toBeVisible();
    }
    await host.fill({ Message: 'Anything else?' });
    await host.press('Send');
    for (const device of [asker, secondDevice]) {
      await device.sees('Anything else?');
      await expect(device.find('tab', 'Messages, 1 new')).toBeVisible();
    }
  });
}

test('a tap reads again only what it changed, and once', async ({
  server,
  visit,
}) => {
  const { lender, borrower, piece } = await market(server);
  async function opens(path, member) {
    const person = await visit(path, member);
    const calls = recorder(person);
    await letEchoesLead(person);
    async function costOf(button, outcome) {
      await expect(person.button(button).last()).toBeEnabled();
      await calls();
      await person.press(button);
      await expect(outcome.first()).toBeVisible();
      return calls();
    }
    return Object.assign(person, { costOf });
  }

  const bea = await opens(`pieces/${piece.id}?from=${inDays(10)}`, borrower);
  expect
    .soft(await bea.costOf('Save', bea.button('Remove from saved')))
    .toEqual(['GET /listings/ID', 'PUT /saved/ID']);
  expect
    .soft(await bea.costOf('Add to bag', bea.button('Check out')))
    .toEqual(['GET /bag', 'POST /bag']);
  await bea.press('Check out');
  await bea.fill({ 'Shipping address': ADDRESS });
  expect
    .soft(await bea.costOf('Pay US$55', bea.button('See my orders')))
    .toEqual(['GET /bag', 'GET /me', 'POST /checkout']);
  await bea.press('See my orders');
  await bea.sees('Requested');

  const [{ id }] = (await lender.read('/rentals?role=lender')).items;
  const lena = await opens(`orders/${id}`, lender);
  const beasCalls = recorder(bea);
  expect
    .soft(await lena.costOf('Accept', lena.text('Example Street')))
    .toEqual(['GET /rentals/ID', 'POST /rentals/ID/accept']);
  expect.soft(await beasCalls()).toEqual(['GET /badges', 'GET /rentals']);

  await lena.page.goto('invites');
  expect
    .soft(
      await lena.costOf('Create an invite', lena.text('2 of 3 invites left')),
    )
    .toEqual(['GET /invites', 'POST /invites']);
});
