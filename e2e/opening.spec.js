import { addToBag, listPiece } from '../backend/test/support/market.js';
import { expect, test } from './support/fixtures.js';

const RULES = 'House rules and privacy';

test('a founder in London opens her club, and everyone can read its rules', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ country: 'GB' });
  const her = await visit('', founder);
  await her.sees('GBP and America/Los Angeles?');
  await her.sees('No listings yet');
  await her.audit('home-opening');
  await her.press('Confirm');
  await her.sees('Confirmed: GBP');
  await her.press('Share the link');
  await expect.poll(her.clipboard).toBe(`${server.url}/waitlist`);
  await her.press('Read the rules');
  await her.sees('The club holds no deposit');
  await her.audit('rules-sheet');
  await her.press('Done');

  const guest = await visit(`${server.url}/rules`);
  await guest.sees('a 10% fee');
  await guest.audit('rules');

  const member = await founder.invite();
  const lender = await visit('list', member);
  await lender.fill({ '7-day price': '50' });
  await lender.sees('£50');

  await her.openTab('Admin');
  await her.press(/Currency, time zone/);
  await her.sees('No backup is on record');
  await her.audit('club');
  await her.fill({ Currency: 'eur', 'Time zone': 'london' });
  await her.press('Save');
  await expect(her.field('Time zone')).toHaveValue('Europe/London');
  await lender.sees('€50');
  await her.fill({ 'House rules': 'Care\nReturn it <b>clean</b>.' });
  await her.press('Save rules');
  await her.sees('House rules saved');
  await her.press('Back');
  await her.openTab('Home');
  await her.sees('No listings yet');
  await her.doesNotSee('Open your club');

  async function readsRules(person, field) {
    if (field) await person.fill({ [field]: 'Half typed' });
    await person.press(RULES);
    await person.sees('Return it <b>clean</b>.');
    await person.press('Close');
    if (field) await expect(person.field(field)).toHaveValue('Half typed');
  }

  await guest.page.goto('waitlist');
  await readsRules(guest, 'Name');
  await guest.page.goto('invite');
  await guest.sees('By joining, you accept the house rules.');
  await readsRules(guest, 'Display name');
  await guest.audit('sign-up-with-rules');

  await addToBag(member, await listPiece(founder)).expect(201);
  const borrower = await visit('settings', member);
  await readsRules(borrower);
  await borrower.page.goto('bag');
  await borrower.press(/^Check out/);
  await readsRules(borrower);
  await expect(borrower.button('Pay €55')).toBeVisible();
  await borrower.audit('payment-with-rules');
});
