// An admin's day with those who cannot get in.
import { range } from 'es-toolkit/math';
import { joinWith } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const ANA = { email: 'ana@example.com', name: 'Ana Lee' };

const write = (visitor, email, message) =>
  visitor.send('/enquiries', { email, message });

async function decidedOn(founder, verdict) {
  await founder.send('/waitlist', ANA);
  const [{ id }] = await founder.readAll('/admin/waitlist');
  return (await founder.send(`/admin/waitlist/${verdict}`, { ids: [id] }))
    .items[0];
}

test('one who joined under another email comes before the junk, and gets one reset link', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const { code } = await decidedOn(founder, 'approve');
  const { user } = await joinWith(server.url, code, {
    displayName: 'Ana',
    email: 'ana.lee@work.example',
  });
  for (const n of range(6))
    await write(
      founder,
      `offers${n}@junk.example`,
      n < 2 ? 'Cheap watches' : 'More visitors for your site',
    );
  await write(founder, ANA.email, 'I forgot my password');

  const admin = await visit('admin/enquiries', founder);
  await expect(admin.page.getByRole('checkbox').first()).toContainText(
    `signs in as ${user.email}`,
  );
  await admin.fill({ 'Search email or message': 'watches' });
  await admin.doesNotSee('I forgot my password');
  await admin.press('Select all');
  await admin.sees('2 selected');
  await admin.fill({ 'Search email or message': '' });
  await admin.sees('I forgot my password');
  await admin.press('Select strangers');
  await admin.sees('6 selected');
  await admin.audit('enquiries-selected');
  await admin.press('Close 6');
  await admin.press('Close enquiries');
  await admin.sees('6 enquiries closed');
  await admin.doesNotSee('Invite her');

  await admin.press('Reset link');
  const { to, link } = await admin.mailFrom('Mail');
  expect(to).toBe(user.email);
  const check = () =>
    founder.post('/auth/reset/check', { resetToken: link.split('/').at(-1) });

  const laptop = await visit('admin/enquiries', founder);
  await laptop.sees('sent a reset link');
  await laptop.press('Reset link');
  await laptop.sees("Replace Ana's reset link?");
  await laptop.press('Not now');
  await laptop.audit('enquiries-answered');
  await check().expect(200);
  await laptop.press('Reset link');
  await laptop.press('Make a new link');
  await laptop.sees('and no one else');
  await check().expect(422);
});

test('a rejected applicant is approved only after a question, and copying her invitation tells her', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  await decidedOn(founder, 'reject');
  await write(founder, ANA.email, 'Please think again');

  const admin = await visit('admin/enquiries', founder);
  await admin.press('Invite her');
  await admin.sees('Approve Ana Lee after all?');
  expect((await founder.read('/admin/waitlist')).counts.rejected).toBe(1);
  await admin.press('Approve her');
  await admin.press('Copy');
  await admin.sees('sent an invitation');

  const [told] = await founder.readAll('/admin/waitlist', { stage: 'told' });
  expect(await admin.clipboard()).toContain(told.link);
});

test("a stranger's invitation is still there after a reload", async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  await write(founder, 'bea@example.com', 'My code ran out');

  const admin = await visit('admin/enquiries', founder);
  await admin.press('Invite her');
  const first = await admin.mailFrom('Mail');
  await admin.sees('sent an invitation');
  await admin.page.reload();
  await admin.sees('sent an invitation');
  expect(await admin.mailFrom('Mail')).toEqual(first);
  await admin.doesNotSee('Invite her');
});

test('what she has seen on one device leaves the badge on another', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  await founder.send('/waitlist', ANA);
  await write(founder, ANA.email, 'I lost my link');
  await write(founder, 'offers@junk.example', 'Cheap watches');

  const phone = await visit('admin', founder);
  const badgeReads = (name) => expect(phone.find('tab', name)).toBeVisible();
  await badgeReads('Admin, 3 new');
  await phone.audit('admin-badges');

  const laptop = await visit('admin/waitlist', founder);
  await badgeReads('Admin, 2 new');
  await phone.sees('1 waiting');
  await laptop.page.goto('admin/enquiries');
  await badgeReads('Admin, 1 new');
  await laptop.press('New private link');
  await laptop.press('Make a new link');
  await laptop.mailFrom('Mail');
  await badgeReads('Admin');
});
