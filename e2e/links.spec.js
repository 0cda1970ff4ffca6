// Links that are opened at an awkward moment, or did not arrive whole.
import { listPiece } from '../backend/test/support/market.js';
import { PASSWORD } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const resetLinkOf = async ({ id }, admin) =>
  (await admin.send(`/admin/members/${id}/reset-link`)).link;

test('each link opens its page on a device whose session has ended', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const member = await founder.invite({ displayName: 'Ana' });
  const { id } = await listPiece(founder);
  const application = await founder.send('/waitlist', {
    email: 'bea@example.com',
    name: 'Bea',
  });
  await member.send('/auth/signout');

  const browser = await visit(`/pieces/${id}`, member);
  await browser.sees('You have been signed out');
  await browser.audit('sign-in-again');
  await browser.fill({ Email: member.user.email, Password: PASSWORD });
  await browser.press('Sign in');
  await expect(browser.page).toHaveURL(`${server.url}/app/pieces/${id}`);
  await browser.sees('Silk slip dress');

  for (const [link, text] of [
    [await resetLinkOf(member, founder), 'Choose a new password for Ana'],
    [(await founder.send('/invites')).link, 'Founder invited you'],
    [application.link, 'No. 1'],
  ]) {
    const device = await visit(link, member);
    await device.page.waitForFunction(
      () => !JSON.parse(localStorage.session).state.token,
    );
    await device.sees(text);
  }
});

test("signed in, her used invite says so, and another's reset link asks first", async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const ana = await founder.invite({ displayName: 'Ana' });
  const browser = await visit(`invite/${server.founderCode}`, founder);
  await browser.sees('has been used');
  await browser.doesNotSee('has not used it');
  await browser.audit('already-in-used');

  await browser.page.goto(await resetLinkOf(ana, founder));
  await browser.sees('resets the password of Ana');
  await expect(browser.field('New password')).toHaveCount(0);
  await browser.audit('reset-of-another');
  await browser.press('Sign out and open it');
  await browser.fill({ 'New password': 'another secret' });
  await browser.press('Save and sign in');
  await browser.sees('No listings yet');
  await founder.get('/me').expect(401);
});

test('after a lost reply and a reload, her spent code leads to Sign in', async ({
  server,
  visit,
}) => {
  const link = `${server.url}/app/invite/${server.founderCode}`;
  const guest = await visit(link);
  await guest.fill({
    Email: 'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    Password: PASSWORD,
    'Display name': 'Ana',
  });
  await guest.loseNextReply('/auth/signup');
  await guest.press('Join the club');
  await guest.sees("We couldn't reach the club");

  await guest.page.reload();
  await guest.sees('Invite code no longer valid');
  await guest.fill({ Email: 'ana@example.com' });
  await guest.audit('sign-up-spent');
  await guest.press('Already joined? Sign in');
  await guest.sees('Welcome back');
  await guest.fill({ Password: PASSWORD });
  await guest.press('Sign in');
  await guest.sees('No listings yet');
});

test('a cut-off link says so, and a wrapped or shortened one works', async ({
  server,
  visit,
}) => {
  const guest = await visit('/sign-in');
  await guest.sees('Welcome back');
  for (const path of ['reset/', 'reset/Zm9v', 'pieces/01a2e092-4f', 'invi']) {
    await guest.page.goto(path);
    await guest.sees('That link is incomplete');
  }
  await expect(guest.page).toHaveURL(`${server.url}/app/invi`);
  await guest.audit('link-incomplete');

  await guest.page.goto('invite/K7MP');
  await guest.sees('That link is incomplete');
  await guest.audit('sign-up-incomplete');
  const link = `${server.url}/app/invite/${server.founderCode}`;
  await guest.fill({
    'Invite code': `https://safe.example/?url=${encodeURIComponent(link)}&reserved=0`,
  });
  await expect(guest.field('Invite code')).toHaveValue(server.founderCode);
  await guest.sees("You will be the club's first admin");
});

test('a private link pasted for a code opens her application', async ({
  server,
  visit,
}) => {
  const { link } = await (
    await server.found()
  ).send('/waitlist', { email: 'bea@example.com', name: 'Bea' });
  const guest = await visit('invite');
  await guest.fill({ 'Invite code': link });
  await guest.sees('No. 1');
  await expect(guest.page).toHaveURL(link);
});

test('an open Invites screen follows her other device', async ({
  server,
  visit,
}) => {
  const member = await (await server.found()).invite();
  const browser = await visit('/invites', member);
  await browser.sees('3 of 3 invites left');
  const { code } = await member.send('/invites');
  await browser.sees(/^active$/i);
  await member.send(`/invites/${code}/revoke`);
  await browser.sees('Revoked on');
  await browser.doesNotSee(/^active$/i);
});
