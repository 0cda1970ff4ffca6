import { inDays, listPiece, rentalAt } from '../backend/test/support/market.js';
import { dayInWords } from '../backend/src/ground/time/days.js';
import { expect, test } from './support/fixtures.js';

const NODE_OPTIONS = `--import=${new URL('../backend/test/support/shifted-clock.js', import.meta.url)}`;
test.use({ settings: { NODE_OPTIONS, CLOCK_STEP_DAYS: '10' } });

/** A day of next month, so that one page of the calendar holds them all. */
function nextMonth(number) {
  const day = new Date();
  day.setUTCMonth(day.getUTCMonth() + 1, number);
  return day.toISOString().slice(0, 10);
}
const named = (number) => dayInWords(nextMonth(number));

test('the calendar shows days off, searched dates and an overdue piece as they are', async ({
  server,
  visit,
}) => {
  const admin = await server.found();
  const lender = await admin.invite({ displayName: 'Lena' });
  const borrower = await admin.invite({ displayName: 'Bea' });
  const listing = await listPiece(lender);
  const coat = await listPiece(lender, { title: 'Opera coat' });
  await rentalAt('requested', {
    lender,
    borrower,
    listing: coat,
    startDate: nextMonth(24),
  });
  const piece = `pieces/${listing.id}`;

  const lena = await visit('closet', lender);
  await lena.press(/Days off/);
  await lena.press('Next month');
  await lena.press(named(26));
  await lena.press(named(28));
  await lena.press('Take these days off');
  await lena.sees('Bea has asked for it');
  await lena.text('Bea has asked for it').scrollIntoViewIfNeeded();
  await lena.audit('days-off');

  await lena.page.goto(piece);
  await lena.press('Next month');
  await expect(lena.button(`${named(27)}, day off`)).toBeVisible();
  await lena.press(named(10));
  await lena.press('Take this day off');
  await lena.text('Off · Silk slip dress').scrollIntoViewIfNeeded();
  await lena.audit('piece-days-off');

  const bea = await visit(`${piece}?from=${nextMonth(12)}`, borrower);
  const startsOn = (number) =>
    expect(bea.button(/, chosen$/).first()).toHaveText(String(number));
  await expect(bea.button(`${named(10)}, booked`)).toBeDisabled();
  await startsOn(12);
  await lena.press(/^Remove days off: Silk slip dress/);
  await lena.doesNotSee('Off · Silk slip dress');
  await bea.page.reload();
  await startsOn(10);
  await bea.sees('so that the parcel has time');
  await bea.choose('Local handover');
  await startsOn(12);

  await bea.page.goto(`${piece}?from=${nextMonth(12)}&to=${nextMonth(17)}`);
  await startsOn(12);
  await bea.page.goto(`${piece}?from=${nextMonth(27)}`);
  await bea.sees('The dates you wanted are not available');

  await bea.page.goto('search');
  await bea.press('Filters');
  await bea.press('Next month');
  await bea.press(named(5));
  await bea.press(named(24));
  await bea.sees('14 days is the most');
  await bea.press('Show results');
  await bea.press(/Silk slip dress/);
  await bea.sees('You searched for 20 days, but 14 days is the most');
  await bea.audit('piece-long-search');

  await rentalAt('received', {
    lender,
    borrower: admin,
    listing,
    startDate: inDays(1),
    delivery: 'local',
  });
  server.child.kill('SIGUSR2');
  await expect.poll(() => server.output).toContain('clock moved');
  await bea.page.reload();
  await bea.sees('cannot be booked until it is back');
  await expect(bea.button('Add to bag')).toBeDisabled();
  await bea.audit('piece-overdue');
});
