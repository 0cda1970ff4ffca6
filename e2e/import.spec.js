import { readFileSync } from 'node:fs';
import { file } from './support/files.js';
import { expect, test } from './support/fixtures.js';

const FORM_EXPORT = readFileSync(
  new URL('../backend/test/fixtures/form-export.csv', import.meta.url),
);

async function opening(content, { server, visit }) {
  const founder = await server.found();
  const admin = await visit('admin/import', founder);
  await admin.upload(
    'Choose a CSV file',
    file('applicants.csv', Buffer.from(content), 'text/csv'),
  );
  return { admin, queue: () => founder.readAll('/admin/waitlist') };
}

test("a form's export takes one tap, and shows each row that is not added", async ({
  server,
  visit,
}) => {
  const { admin, queue } = await opening(FORM_EXPORT, { server, visit });
  await admin.sees('Row 2: Email must look like');
  await expect(admin.button('Email address: Email')).toBeVisible();
  await admin.audit('import-columns');
  await admin.press('Add 2 applicants');
  await admin.sees('Imported');
  await admin.sees('Cat Diaz, cat@example.com');
  await admin.audit('import-done');

  expect(await queue()).toMatchObject([
    { email: 'bea@example.com', handle: 'bearoy' },
    { email: 'dee@example.com', about: 'Evening bags' },
  ]);
});

test('she says what the columns are, and finishes an interrupted import', async ({
  server,
  visit,
}) => {
  const { admin, queue } = await opening(
    'Wie,Thuis,Werk,Stad,Beroep\nAna Lee,home@example.com,work@example.com,London,Stylist',
    { server, visit },
  );
  await admin.choose('Row 1');
  await admin.sees('“Thuis” or “Werk”');
  await expect(admin.button('Add applicants')).toBeDisabled();
  await admin.audit('import-question');
  const uses = { Werk: 'Email', Wie: 'Name', Stad: 'About', Beroep: 'About' };
  for (const [heading, use] of Object.entries(uses)) {
    await admin.press(`${heading}: Left out`);
    if (use === 'Name') await admin.audit('import-choice');
    await admin.choose(use);
  }
  await expect(admin.button('Add 1 applicant')).toBeEnabled();
  await admin.loseNextReply('/admin/waitlist/import');
  await admin.press('Add 1 applicant');
  await admin.sees('The import was interrupted');
  await admin.audit('import-interrupted');
  await admin.press('Import again');
  await admin.sees('See the waitlist');

  expect(await queue()).toMatchObject([
    { name: 'Ana Lee', email: 'work@example.com', about: 'London · Stylist' },
  ]);
});
