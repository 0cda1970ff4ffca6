import { expect, test } from './support/fixtures.js';

test('a double tap spends one of her invites', async ({ server, visit }) => {
  const member = await (await server.found()).invite();
  const browser = await visit('invites', member);
  await browser.doubleTap('Create an invite', 180);
  await browser.sees('2 of 3 invites left');
  await browser.page.waitForLoadState('networkidle');
  expect(await member.readAll('/invites')).toHaveLength(1);
});

test('a lost reply makes one listing, and she is told when her edit came too late', async ({
  server,
  visit,
}) => {
  const member = await server.found();
  const browser = await visit('list', member);
  await browser.fill({ Title: 'Cape' });
  await browser.loseNextReply('/listings');
  await browser.press('Save as draft');
  await browser.press('Try again');
  await browser.sees('Saved to your closet');

  await browser.page.goto('list');
  await browser.fill({ Title: 'Gown' });
  await browser.loseNextReply('/listings');
  await browser.press('Save as draft');
  await browser.sees("We couldn't reach the club");
  await browser.fill({ Title: 'Silk gown' });
  await browser.press('Try again');
  await browser.sees('Your first try went through');

  expect(await member.readAll('/closet')).toMatchObject([
    { title: 'Gown' },
    { title: 'Cape' },
  ]);
});
