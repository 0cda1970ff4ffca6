// Each dead end at the door, and its way out.
import jsQR from 'jsqr';
import sharp from 'sharp';
import { listPiece } from '../backend/test/support/market.js';
import {
  joinWith,
  PASSWORD,
  Visitor,
} from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const ANA = { Email: 'ana@example.com', Name: 'Ana Lee' };

async function decideAll(admin, verdict) {
  const ids = (await admin.readAll('/admin/waitlist')).map(({ id }) => id);
  return (await admin.send(`/admin/waitlist/${verdict}`, { ids })).items;
}

test('her place follows her to another browser, after a lost reply and a reload', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const builtIn = await visit('/waitlist');
  await builtIn.fill({
    ...ANA,
    'A line about you (optional)': 'I collect hats',
  });
  await builtIn.loseNextReply('/waitlist');
  await builtIn.press('Join the waitlist');
  await builtIn.sees("We couldn't reach the club");
  // Its cookie is lost with it.
  await builtIn.page.context().clearCookies();
  await builtIn.page.reload();
  await builtIn.press('Join the waitlist');
  await builtIn.sees("Ana Lee, you're on the waitlist");
  await expect(builtIn.page).toHaveURL(/\/app\/waitlist#[\w-]{43}$/);
  const link = builtIn.page.url();
  expect(await builtIn.mailFrom('Mail it to myself')).toMatchObject({
    to: ANA.Email,
    link,
  });
  await builtIn.press('Share a plain link with friends');
  await expect.poll(builtIn.clipboard).toBe(`${server.url}/app/waitlist`);

  const friend = await visit(link);
  await friend.press('Not you?');
  await friend.sees('No invite yet?');
  await expect(friend.page).toHaveURL(/waitlist$/);

  await decideAll(founder, 'approve');
  const safari = await visit(link);
  await safari.sees('Founder invited you');
  await safari.audit('invitation');
  await safari.press('Create my account');
  await expect(safari.field('Display name')).toHaveValue('Ana Lee');
  await safari.audit('sign-up-invited');
  await safari.fill({ Email: ANA.Email, Password: PASSWORD });
  await safari.press('Join the club');
  await safari.sees('No listings yet');
  await expect(safari.page).toHaveURL(/\/app\/?$/);
});

test('with a lost link she is told nothing untrue, writes to the club, and is mailed her invitation', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  await founder.send('/waitlist', { email: ANA.Email, name: ANA.Name });
  await decideAll(founder, 'approve');
  const admin = await visit('admin/enquiries', founder);
  await admin.sees('No one has written');

  const ana = await visit('waitlist');
  await ana.fill(ANA);
  await ana.press('Join the waitlist');
  await ana.sees('The club has answered');
  await ana.audit('waitlist-answered');
  await ana.press('Write to the club');
  await ana.audit('enquiry');
  await ana.press('Send');
  await ana.sees('Your message is with the club');

  await admin.sees('Unproven');
  await admin.sees('and no one else');
  await admin.audit('enquiries');
  const mail = await admin.mailFrom('Mail');
  expect(mail).toMatchObject({
    to: ANA.Email,
    text: expect.stringMatching(/^Dear Ana Lee,.*last day/s),
  });
  await ana.page.goto(mail.link);
  await ana.sees('Ana Lee');
  await admin.press('Close');
  await admin.press('Close enquiry');
  await admin.sees('No one has written');
});

test('she leaves the waitlist, and her old link says so', async ({
  server,
  visit,
}) => {
  const { link } = await new Visitor(server.url).send('/waitlist', {
    email: ANA.Email,
    name: ANA.Name,
  });
  const ana = await visit('waitlist');
  await ana.press(/Open your private link/);
  await ana.fill({ 'Private link': `Mine: ${link}` });
  await ana.press('Open');
  await ana.press('Leave the waitlist');
  await ana.press('Yes, leave');
  await ana.sees('No invite yet?');

  const later = await visit(link);
  await later.sees('This link no longer works');
  await later.audit('waitlist-gone');
  await later.press('Apply again');
  await later.sees('No invite yet?');
});

test('a forgotten password is reset by mail, and her other tab stays signed in', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const member = await founder.invite();
  const { email } = member.user;
  const phone = await visit('sign-in');
  await phone.fill({ Email: email });
  await phone.press('Forgot your password?');
  await phone.press('Send');
  await phone.sees(email);

  const admin = await visit('admin/enquiries', founder);
  await admin.press('Reset link');
  const { to, link } = await admin.mailFrom('Mail');
  expect(to).toBe(email);

  const elsewhere = await visit(
    'closet',
    await new Visitor(server.url).send('/auth/signin', {
      email,
      password: PASSWORD,
    }),
  );
  const oldTab = await visit('closet', member);
  await oldTab.sees('Your pieces');
  const newTab = await oldTab.newTab(link);
  await newTab.fill({ 'New password': 'another secret' });
  await newTab.press('Save and sign in');
  await newTab.sees('No listings yet');
  await elsewhere.sees('Your password was changed');
  await oldTab.press('Settings');
  await oldTab.press('Change email');
  await oldTab.fill({
    'New email': 'mended@example.com',
    'Your password': 'another secret',
  });
  await oldTab.press('Save email');
  await oldTab.sees('mended@example.com');
  await newTab.page.reload();
  await newTab.sees('No listings yet');

  await phone.page.goto(link);
  await phone.sees('no longer valid');
  await phone.audit('reset-stale');
  await phone.press('Ask for a new link');
  await phone.sees('mail a reset link');
});

test('a suspended sign-in and an expired code lead to the club', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const member = await founder.invite();
  const { code } = await member.send('/invites');
  await founder.send(`/admin/members/${member.id}/suspend`);

  const browser = await visit('sign-in');
  await browser.fill({ Email: member.user.email, Password: PASSWORD });
  await browser.press('Sign in');
  await browser.press('Write to the club');
  await expect(browser.field('Message')).toHaveValue(/suspended/);
  await browser.page.goto(`/invite/${code}`);
  await browser.press('Write to the club');
  await expect(browser.field('Message')).toHaveValue(/no longer works/);
});

test('a code is corrected in place, and a pasted one is what is sent', async ({
  server,
  visit,
}) => {
  const guest = await visit('invite');
  const field = guest.field('Invite code');
  const { keyboard } = guest.page;
  const code = server.founderCode;
  await field.pressSequentially(`${code[0]}11${code.slice(3)}`);
  for (let n = 0; n < 6; n += 1) await keyboard.press('ArrowLeft');
  await keyboard.press('Backspace');
  await keyboard.press('Backspace');
  await keyboard.type(code.slice(1, 3));
  await expect(field).toHaveValue(code);

  await field.clear();
  await guest.fill({
    'Invite code': `Code: ${code.replace('-', ' ')}`,
    Email: '\u200ekim@example.com',
    Password: PASSWORD,
    'Display name': 'Kim',
  });
  await guest.press('Join the club');
  await guest.sees('No listings yet');
});

test("a member's page opens after she signs in, and an invite explains itself once she has", async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const { id } = await listPiece(founder);
  const browser = await visit(`pieces/${id}`);
  await browser.sees('That page is for members');
  await browser.page.reload();
  await browser.fill({ Email: founder.user.email, Password: PASSWORD });
  await browser.press('Sign in');
  await browser.sees('Silk slip dress');

  await browser.page.goto((await founder.send('/invites')).link);
  await browser.sees('You are signed in as Founder');
  await browser.audit('already-in');
  await browser.press('Sign out and open it');
  await browser.sees('Founder invited you');
});

test("an invite's QR code reads as its link, and its preview names no one", async ({
  server,
  visit,
}) => {
  const member = await (await server.found()).invite({ displayName: 'Cleo' });
  const browser = await visit('invites', member);
  await browser.fill({ 'Who is it for? (optional)': 'Bea from work' });
  await browser.press('Create an invite');
  await browser.press('QR code');
  await browser.audit('invite-qr');
  const { data, info } = await sharp(
    await browser.find('img', /QR code/).screenshot(),
  )
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [{ code, link, label }] = await member.readAll('/invites');
  expect([jsQR(data, info.width, info.height).data, label]).toEqual([
    link,
    'Bea from work',
  ]);

  const page = await (await fetch(link)).text();
  expect(page).not.toMatch(new RegExp(`${code}|Cleo|Bea`));
  const picture = await fetch(/og:image"\s+content="(.+?)"/.exec(page)[1]);
  expect(picture.headers.get('content-type')).toBe('image/jpeg');
  await joinWith(server.url, code, { displayName: 'Bea' });
  await browser.sees('Bea is in');
});
