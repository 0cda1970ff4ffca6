import { readFileSync } from 'node:fs';
import { atOnce, joinWith } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const shown = (code) => code.replace(/..../, '$&-');

/** Presses a print button. Gives the codes on the cards, and the pages on each paper. */
async function print({ page, press }, button) {
  await press(button);
  const paper = await page.context().newPage();
  await paper.setContent(
    await page.locator('#printing').getAttribute('srcdoc'),
  );
  const pages = [];
  for (const format of ['A4', 'Letter']) {
    const { SCREENSHOTS } = process.env;
    const path = SCREENSHOTS && `${SCREENSHOTS}/cards.${format}.pdf`;
    const pdf = await paper.pdf({ format, path });
    pages.push(pdf.toString('latin1').match(/\/Type \/Page\b/g).length);
  }
  const codes = await paper.locator('section b').allTextContents();
  await paper.close();
  return { codes, pages };
}

test("a second admin tops up a party's cards, prints only the new ones and sees who came", async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const second = await founder.invite({ displayName: 'Cleo' });
  await founder.send(`/admin/members/${second.id}/promote`);
  const label = 'Silk & 100% wool #2/3';

  const first = await visit('invites', founder);
  await first.audit('invites-as-admin');
  await first.press('Open Club codes');
  await first.press('New codes');
  await first.fill({ 'Label (optional)': label, 'How many': '12' });
  await first.audit('codes-new');
  await first.loseNextReply('/admin/invites');
  await first.press('Create');
  await first.press('Try again');
  const givenOut = await print(first, 'Print 12 cards');
  await joinWith(server.url, givenOut.codes[0], { displayName: 'Bea' });
  await first.sees('Bea joined');

  const admin = await visit('', second);
  await admin.openTab('Admin');
  await admin.press(/^Club codes/);
  await admin.sees('12 codes · 1 joined');
  await admin.audit('codes');
  await admin.fill({ 'Search label or code': givenOut.codes[5] });
  await admin.doesNotSee('No label');
  await admin.press(/^Silk/);
  await admin.press('Add more');
  await admin.fill({ 'How many': '9' });
  await admin.press('Create');
  await admin.sees('9 made by Cleo');
  await admin.page.reload();
  const topUp = await print(admin, 'Print 9 cards');
  expect(new Set([...givenOut.codes, ...topUp.codes]).size).toBe(21);
  expect(topUp.pages).toEqual([1, 1]);
  await admin.press(new RegExp(topUp.codes[1]));
  await admin.audit('code-batch');

  await admin.choose('All 20 unused');
  expect((await print(admin, 'Print 20 cards')).pages).toEqual([3, 3]);
  await admin.press('Copy list');
  expect((await admin.clipboard()).match(/\/app\/invite\//g)).toHaveLength(20);
  await admin.press('Revoke');
  await admin.press('Revoke invite');
  await admin.press('Revoke 19');
  await admin.press('Revoke codes');
  await admin.sees('19 codes revoked');
  await expect(first.button(/^Print/)).toHaveCount(0);
  await admin.press(/Bea joined/);
  await admin.sees('The batch that her code came from');
});

test('one code with no label is ready to send as soon as it is made', async ({
  server,
  visit,
}) => {
  const admin = await visit('admin/codes', await server.found());
  await admin.press('New codes');
  await admin.press('Create');
  await admin.press('Copy');
  await admin.audit('code-single');
  await admin.press('QR code');
  await joinWith(server.url, (await admin.clipboard()).slice(-8), {
    displayName: 'Bea',
  });
  await admin.sees('Bea is in');
});

test("members are a table that exports, and a member's page tells her story", async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  await founder.send('/waitlist', {
    email: 'ana@example.com',
    name: 'Ana Lee',
    handle: '@analee',
    about: 'A stylist in London, with a rail of evening wear to lend.',
  });
  const [{ id }] = await founder.readAll('/admin/waitlist');
  const { items } = await founder.send('/admin/waitlist/approve', {
    ids: [id],
  });
  await atOnce(11, (n) => founder.invite({ displayName: `Guest ${n}` }));
  const ana = await joinWith(server.url, items[0].code, { displayName: 'Ana' });
  await ana.invite({ displayName: 'Zoë' });
  const { code } = await ana.send('/invites');

  const admin = await visit('admin/members', founder);
  const { page } = admin;
  await admin.sees('From the waitlist');
  await admin.audit('members-list');
  await page.setViewportSize({ width: 1440, height: 900 });
  await expect(admin.button(/^Founder/)).toBeInViewport({ ratio: 1 });
  const download = page.waitForEvent('download');
  await admin.press('Export');
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n')).toHaveLength(15);

  await admin.button(/^Ana/).focus();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await admin.press('Invited by Ana');
  await admin.sees('Approved by Founder');
  await admin.sees('A stylist in London');
  await admin.sees(shown(code));
  await admin.audit('member-record');
  await admin.press('Suspend');
  await admin.fill({ 'Note for the other admins (optional)': 'Kept a gown.' });
  await admin.audit('member-suspending');
  await admin.press('Suspend member');
  await admin.sees('Suspended by Founder');
  await admin.sees('Kept a gown.');
  await admin.doesNotSee(shown(code));
  await admin.audit('member-suspended');
});

test('a member who was promoted while away opens an admin link with her stored session', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const member = await founder.invite();
  await founder.invite({ displayName: 'Lena' });
  await founder.send(`/admin/members/${member.id}/promote`);

  const inList = await visit('admin/members', member);
  await inList.sees('Lena');
  await expect(inList.page).toHaveURL(/admin\/members$/);
  const inTab = await visit('admin', member);
  await expect(inTab.find('tab', /^Admin/)).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
