import { range } from 'es-toolkit/math';
import { PASSWORD } from '../backend/test/support/visitor.js';
import { downloadedRows, file } from './support/files.js';
import { expect, test } from './support/fixtures.js';

const NODE_OPTIONS = `--import=${new URL('../backend/test/support/shifted-clock.js', import.meta.url)}`;

test.describe(() => {
  test.use({ settings: { NODE_OPTIONS, CLOCK_STEP_DAYS: '30' } });

  test('a launch: from a file of 600 to invitations, a join and renewals', async ({
    server,
    visit,
  }) => {
    const admin = await visit(
      'admin/waitlist',
      await server.found({ displayName: 'Founder' }),
    );
    const rows = range(600).map(
      (n) => `Sample ${n};guest${n}@example.com;@sample${n}`,
    );
    const list = [
      'Launch list',
      'Name;Email;Instagram',
      ...rows,
      'Again;guest1@example.com',
      'Mistyped;guest@',
    ];
    await admin.press('Import');
    await admin.audit('import');
    await admin.upload(
      'Choose a CSV file',
      file('launch.csv', Buffer.from(list.join('\r\n')), 'text/csv'),
    );
    await admin.sees('Row 604: Email must look like');
    await admin.audit('import-preview');
    await admin.press('Add 600 applicants');
    await admin.press('See the waitlist');
    await admin.sees('Waiting 600');
    await admin.audit('queue-launch');

    await admin.press('Approve the next…');
    await admin.fill({ 'How many': '200' });
    await admin.press('Approve');
    await admin.choose('To tell 200');
    await admin.page.reload();
    await admin.sees('30 days left');
    const data = await downloadedRows(admin, 'Export');
    expect(data).toHaveLength(200);
    await admin.press('Mark told 200');
    await admin.sees('Told 200');

    const guest = await visit(data[7].link);
    await guest.sees('Sample 7');
    await guest.fill({ Email: 'other@example.com', Password: PASSWORD });
    await guest.press('Join the club');
    await admin.choose('Joined 1');
    await admin.sees('Joined as Sample 7 (other@example.com)');

    server.child.kill('SIGUSR2');
    await expect.poll(() => server.output).toContain('clock moved');
    await admin.choose('Waiting 400');
    await admin.choose('Expired 199');
    await admin.sees('Her code expired');
    await admin.press('Select all');
    await admin.sees('199 selected');
    await admin.audit('queue-expired');
    await admin.press('Approve 199');
    await admin.sees('To tell 199');
  });
});

test('ticks survive a search, shift takes a range, and one who has joined is not rejected', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const admin = await visit('admin/import', founder);
  await admin.fill({
    'Or paste it': range(8)
      .map((n) => `Sample ${n} <guest${n}@example.com>`)
      .join('\n'),
  });
  await admin.press('Check the pasted list');
  await admin.press('Add 8 applicants');
  await admin.press('See the waitlist');
  const tick = (name, options) =>
    admin.find('checkbox', new RegExp(name)).click(options);
  await tick('Sample 0');
  await tick('Sample 5', { modifiers: ['Shift'] });
  await admin.fill({ 'Search, or paste a list of emails': 'guest7' });
  await admin.doesNotSee('Sample 0');
  await tick('Sample 7');
  await admin.press('Approve 7');
  await admin.sees('Approved 7 applicants');

  await admin.press('Clear search');
  await admin.sees('To tell 7');
  await admin.choose('Waiting 1');
  await tick('Sample 6');
  await founder.invite({ email: 'guest6@example.com' });
  await admin.press('Reject');
  await admin.press('Reject 1');
  await admin.sees('Sample 6 has already joined');
  await founder.send('/waitlist', {
    email: 'late@example.com',
    name: 'Latecomer',
  });
  await admin.sees('Latecomer');
});

test('a new admin has no power over the founder, and is told when a card is her own', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const junior = await founder.invite({ displayName: 'Cleo' });
  const browser = await visit('', junior);
  await browser.sees('No listings yet');
  await founder.send(`/admin/members/${junior.id}/promote`);
  await browser.openTab('Admin');
  await browser.press(/^Members/);
  await browser.press(/^Founder/);
  await browser.sees('an admin before you');
  await expect(browser.button(/Suspend|Reset link|Demote/)).toHaveCount(0);
  await browser.audit('member');

  await browser.press(/^Cleo/);
  await browser.press('Suspend');
  await browser.sees('This is you');
  await browser.press('Close');
  await browser.press('Demote');
  await browser.press('Remove admin role');
  await expect(browser.find('tab', /Closet/)).toBeVisible();
  await expect(browser.find('tab', /Admin/)).toHaveCount(0);
});
