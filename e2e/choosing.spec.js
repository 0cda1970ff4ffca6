import { range } from 'es-toolkit/math';
import Papa from 'papaparse';
import { PASSWORD } from '../backend/test/support/visitor.js';
import { downloadedRows, file } from './support/files.js';
import { expect, test } from './support/fixtures.js';

const LAPTOP = { width: 1440, height: 900 };
const SEARCH = 'Search, or paste a list of emails';

const LINES = [
  'Stylist in London, with 40 pieces to lend',
  'Stylist in Paris. Evening bags, mostly',
  'Lawyer in London who borrows for weddings',
  'Milan. Vintage coats and silk scarves',
];

/** Every tenth is a stylist in London. */
const formExport = (count) =>
  Papa.unparse(
    range(count).map((n) => ({
      Submitted: '2027-01-02',
      'Email of the member who referred you': n % 3 ? '' : 'kim@example.com',
      "What's your name?": `Sample ${n}`,
      'Email address': `guest${n}@example.com`,
      'Instagram followers': 100 + n,
      'Instagram handle': `@sample${n}`,
      'Tell us about your wardrobe': LINES[n % 10 ? 1 + (n % 3) : 0],
      Status: 'subscribed',
    })),
  );

/** The founder at her laptop, with `applications` waiting. */
async function deskWith(applications, { server, visit }) {
  const founder = await server.found();
  for (const application of applications)
    await founder.send('/waitlist', application);
  const admin = await visit('admin/waitlist', founder);
  await admin.page.setViewportSize(LAPTOP);
  await admin.sees('Her line');
  return { founder, admin };
}

const samples = (count) =>
  range(count).map((n) => ({
    name: `Sample ${n}`,
    email: `guest${n}@example.com`,
  }));

test("from a form's export of 2,000, the London stylists are approved and exported, and one joins", async ({
  server,
  visit,
}) => {
  const admin = await visit('admin/import', await server.found());
  await admin.page.setViewportSize(LAPTOP);
  await admin.upload(
    'Choose a CSV file',
    file('form.csv', Buffer.from(formExport(2000)), 'text/csv'),
  );
  await admin.press('Add 2,000 applicants');
  await admin.press('See the waitlist');
  await admin.sees('Waiting 2,000');

  await admin.fill({ [SEARCH]: 'stylist london' });
  await admin.sees('All 200');
  await admin.press('Select all');
  await admin.sees('200 selected');
  await expect(admin.find('checkbox', 'Sample 110')).toBeInViewport({
    ratio: 1,
  });
  await admin.audit('queue-matches');
  await admin.press('Approve 200');
  await admin.sees('Approved 200 applicants');
  await admin.choose('To tell 200');

  const rows = await downloadedRows(admin, 'Export');
  expect(rows.map(({ email }) => email)).toEqual(
    range(0, 2000, 10).map((n) => `guest${n}@example.com`),
  );
  expect(rows[7]).toMatchObject({
    name: 'Sample 70',
    about: LINES[0],
    lastDay: expect.stringMatching(/\d{4}/),
  });
  await admin.sees('You exported 200 applicants');
  await admin.page.reload();
  await admin.sees('You exported 200 applicants');
  await admin.audit('queue-exported');
  await admin.press('Mark told 200');
  await admin.sees('Marked 200 applicants as told');
  await admin.doesNotSee('You exported');

  const guest = await visit(rows[7].link);
  await guest.sees('Sample 70');
  await guest.fill({ Email: rows[7].email, Password: PASSWORD });
  await guest.press('Join the club');
  await guest.sees('No listings yet');
  await admin.choose('Joined 1');
  await admin.sees('Joined as Sample 70');
  await admin.sees('Waiting 1,800');
});

test('the table is worked by keyboard', async ({ server, visit }) => {
  const { admin } = await deskWith(samples(60), { server, visit });
  const { keyboard } = admin.page;
  const tickOf = (n) => admin.find('checkbox', `Sample ${n}`);
  await admin.button('Export').focus();
  for (const key of [
    'Tab',
    'ArrowDown',
    'Space',
    'ArrowDown',
    'ArrowDown',
    'Shift+Space',
    'ArrowUp',
    'Enter',
  ])
    await keyboard.press(key);
  await expect(admin.find('heading', 'Sample 2')).toBeVisible();
  await keyboard.press('Escape');
  await expect(tickOf(2)).toBeFocused();
  await admin.sees('3 selected');

  for (const n of range(3, 60)) {
    await expect(tickOf(n)).toBeAttached();
    await keyboard.press('ArrowDown');
  }
  await expect(tickOf(59)).toBeFocused();
  await keyboard.press('Tab');
  await expect(admin.button('Clear selection')).toBeFocused();
  await admin.button('Reject').press('Enter');
  await admin.sees('Sample 1, Sample 2 and Sample 3.');
  await admin.button('Reject 3').press('Enter');
  await admin.sees('Rejected 3 applicants');

  await tickOf(50).press('Enter');
  await admin.button('Approve').press('Enter');
  await admin.sees('Approved Sample 50');
  await expect(tickOf(51)).toBeFocused();
});

test('a pasted list is ticked, ticks survive a change of stage, and a result counts what changed', async ({
  server,
  visit,
}) => {
  const { admin, founder } = await deskWith(samples(6), { server, visit });
  const ids = (await founder.readAll('/admin/waitlist')).map(({ id }) => id);
  await founder.send('/admin/waitlist/reject', { ids: [ids[5]] });
  await admin.page.evaluate(
    (list) => navigator.clipboard.writeText(list),
    'guest0@example.com\nGuest1@Example.com\r\nguest2@example.com\nnobody@example.com\n',
  );
  await admin.field(SEARCH).press('ControlOrMeta+V');
  await admin.sees('Not on the waitlist: nobody@example.com');
  await admin.press('Select all');
  await admin.sees('3 selected');
  await admin.press('Clear search');
  await admin.choose('Rejected 1');
  await admin.find('checkbox', 'Sample 5').click();
  await admin.sees('4 selected: 3 waiting, 1 rejected');
  const rows = await downloadedRows(admin, 'Export');
  expect(rows.map(({ name }) => name)).toEqual(
    [0, 1, 2, 5].map((n) => `Sample ${n}`),
  );

  await founder.send('/admin/waitlist/approve', { ids: [ids[0]] });
  await admin.press('Approve 4');
  await admin.sees('Sample 5 was rejected before');
  await admin.press('Approve 4');
  await admin.sees(/Approved 3 applicants.*Nothing changed for Sample 0/);
});

test('look-alikes are marked, details are corrected, and a rejection is reopened', async ({
  server,
  visit,
}) => {
  const { admin } = await deskWith(
    [
      {
        name: 'Ana Lee',
        email: 'ana@gmail.com',
        handle: '@ana',
        about: LINES[0],
      },
      { name: 'A. Lee', email: 'a.na+x@gmail.com' },
      { name: 'Bea Roy', email: 'bea@example.con', handle: '@ana' },
    ],
    { server, visit },
  );
  await expect(admin.text('Shared')).toHaveCount(4);
  await admin.press(/^Ana Lee/);
  await admin.sees('Shared mailbox');
  await admin.audit('queue-applicant');
  await admin.press('Reject');
  await admin.sees('Reject Ana Lee?');
  await admin.press('Reject 1');
  await admin.choose('Rejected 1');
  await admin.find('checkbox', /Ana Lee/).click();
  await admin.press('Reopen 1');
  await admin.choose('Waiting 3');
  await expect(admin.page.getByRole('checkbox')).toHaveText([
    /Ana Lee/,
    /A\. Lee/,
    /Bea Roy/,
  ]);
  await admin.audit('queue-marks');

  await admin.find('checkbox', /Bea Roy/).click();
  await admin.press('Approve 1');
  await admin.choose('To tell 1');
  await downloadedRows(admin, 'Export');
  await admin.sees('You exported Bea Roy');
  await admin.press('Correct the details of Bea Roy');
  await admin.fill({ Email: 'ana@gmail.com' });
  await admin.press('Save');
  await expect(admin.field('Email')).toHaveAttribute('aria-invalid', 'true');
  await admin.audit('queue-correction');
  await admin.fill({ Email: 'bea@example.com' });
  await admin.press('Save');
  await admin.sees('Bea Roy has a new code');
  await admin.sees('bea@example.com');
  await admin.doesNotSee('You exported');
});
