import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { range } from 'es-toolkit/math';
import Papa from 'papaparse';
import { Writes } from '../../src/ground/writes/writes.js';
import { useClub } from '../support/club.js';
import { listsOf } from '../support/lists.js';
import { bodyOf } from '../support/visitor.js';

const club = useClub();
const { importing, preview } = listsOf(club);
const count = () => club.db.waitlistEntry.count();
const lines = (length, prefix) =>
  range(length)
    .map((n) => `${prefix}${n}@example.com`)
    .join('\n');

const CLEAN = [
  { name: 'Zoë Lee', email: 'zoe@example.com' },
  { name: 'Bea Ito', email: 'bea@example.com' },
];

test.each([
  'name,email\nZoë Lee,zoe@example.com\nBea Ito,bea@example.com',
  '\ufeffEMAIL;Full Name\r\nZoe@Example.com ;Zoë Lee\r\n;\r\nbea@example.com;Bea Ito\r\n',
  'Email list\r\rName\tE-mail address\rZoë Lee\tzoe@example.com\rBea Ito\tbea@example.com',
  'sep=;\nlast_name;Mail opt-in;first_name;Your email\nLee;yes;Zoë;zoe@example.com\r\nIto;no;Bea;bea@example.com',
  'Name,Surname,Email\nZoë,Lee,zoe@example.com\nBea,Ito,mailto:bea@example.com',
  'Guests\n"Zoë Lee","zoe@example.com"\n"Bea Ito","bea@example.com"',
  'zoe@example.com,Zoë,Lee,2027-01-05\nbea@example.com,Bea,Ito,2027-01-06',
  'Buyer Name,Buyer Email,Attendee Name,Attendee Email\nKim Oh,kim@example.com,Zoë Lee,zoe@example.com\nKim Oh,kim@example.com,Bea Ito,bea@example.com',
  'Referrer email,Name,Work email\nkim@example.com,Zoë Lee,zoe@example.com\n,Bea Ito,bea@example.com',
  'First Name,Name,Email\nZoë,Zoë Lee,zoe@example.com\nBea,Bea Ito,bea@example.com',
  'Vorname;Name;E-Mail-Adresse\nZoë;Lee;zoe@example.com\nBea;Ito;bea@example.com',
  'Name (First),Name (Last),Email,Email marketing,SMS status\nZoë,Lee,zoe@example.com,,unsubscribed\nCy,Oh,cy@example.com,Bounced\nBea,Ito,bea@example.com\nDi,Oh,di@example.com,cleaned',
  'Nome,Cognome,Email\nZoë,Lee,zoe@example.com\nBea,Ito,bea@example.com',
  'Exported by kim@example.com\nName,Email\nZoë Lee,zoe@example.com\nBea Ito,bea@example.com',
  'Name,E-mail 1 - Value,E-mail 2 - Value\nZoë Lee,zoe@example.com ::: z@example.com\nBea Ito,bea@example.com,b@example.com',
  'Name\tBio\tEmail\nZoë Lee\t"Less is more", I say\tzoe@example.com\nBea Ito\t"Vintage" only\tbea@example.com',
  'Zoë Lee <zoe@example.com>\n"Bea Ito" <bea@example.com>',
  'Zoë Lee <zoe@example.com>, Bea Ito <bea@example.com>',
  'Zoë Lee zoe@example.com\nBea Ito bea@example.com',
])('%j reads as the clean list', async (content) => {
  expect(await preview(content)).toMatchObject({
    added: 2,
    invalid: [],
    sample: CLEAN,
  });
});

test('a bad row is reported by its number, and a preview changes nothing', async () => {
  const sample = readFileSync(
    new URL('../fixtures/applicants.csv', import.meta.url),
  );
  const report = {
    added: 2,
    duplicates: 1,
    invalid: [{ row: 8, message: expect.stringMatching(/^Email/) }],
  };
  expect(await preview(sample)).toMatchObject(report);
  expect(await count()).toBe(0);
  expect(await bodyOf(importing(sample))).toMatchObject(report);
  expect(await bodyOf(importing(sample))).toMatchObject({
    added: 0,
    duplicates: 3,
  });
});

test('with no header, a bad first row is reported too', async () => {
  expect(
    await preview('Ana,ana.example.com\nBea,bea@example.com'),
  ).toMatchObject({ added: 1, invalid: [{ row: 1 }] });
});

test.each([
  [Buffer.from('Zoë,zoe@example.com', 'latin1'), 422, /UTF-8/],
  [Buffer.from('\ufeffzoe@example.com', 'utf16le'), 422, /UTF-8/],
  ['just some words', 422, /no email/],
  ['a@example.com,"Ana\nb@example.com,Bea', 422, /Row 1/],
  [lines(20_001, 'many'), 413, /20,000/],
  ['x'.repeat(5 * 2 ** 20 + 1), 413, /5 MB/],
])(
  'unreadable list %# is refused with its cause',
  async (content, status, cause) => {
    expect((await importing(content).expect(status)).body.message).toMatch(
      cause,
    );
  },
);

test("importing again finishes an interrupted import, in the file's order", async () => {
  const before = await count();
  const writes = club.service(Writes);
  const realWrite = writes.by.bind(writes);
  jest
    .spyOn(writes, 'by')
    .mockImplementationOnce(realWrite)
    .mockRejectedValueOnce(new Error('Connection terminated'));
  await importing(lines(600, 'row')).expect(503);
  expect(await count()).toBe(before + 250);

  expect(await bodyOf(importing(lines(600, 'row')))).toMatchObject({
    added: 350,
    duplicates: 250,
  });
  const { weeks } = await club.admin.read('/admin/waitlist/glance');
  expect(weeks.at(-1).applications).toBe(0);
  const queue = await club.admin.readAll('/admin/waitlist', { limit: 100 });
  expect(
    queue
      .slice(before)
      .map(({ email }) => email)
      .join('\n'),
  ).toBe(lines(600, 'row'));
});

test('an export holds no formula, and imports as the same names and emails', async () => {
  const names = ['=1+1', "'=quoted", '@Ana', 'Lee, "Zoë"; 李'];
  const applicants = [];
  for (const name of names)
    applicants.push(await club.newApplicant({ name, handle: '@ana' }));
  const approved = await club.decide('approve', ...applicants);
  const { text } = await club.admin
    .get('/admin/waitlist/export', { stage: 'toTell' })
    .expect('Content-Type', /csv/);
  const [header, ...rows] = Papa.parse(text.trim()).data;

  expect(text[0]).toBe('\ufeff');
  expect(header.join()).toBe(
    'name,email,handle,stage,code,link,expiresAt,about,lastDay',
  );
  expect(rows.flat().filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);
  expect(rows.map((row) => row[5])).toEqual(approved.map(({ link }) => link));
  expect((await preview(text)).sample).toMatchObject(
    applicants.map(({ name, email }) => ({ name, email })),
  );
});

test.each([
  ['Unsubscribed', 'TRUE', 'false'],
  ['unsubscribed_at', '2026-12-01', ''],
  ['Subscribed?', 'No', 'Yes'],
])('a cell under “%s” is read by its heading', async (heading, out, kept) => {
  expect(
    await preview(
      `Email,${heading}\nout@example.com,${out}\nkept@example.com,${kept}`,
    ),
  ).toMatchObject({
    added: 1,
    notAdded: expect.arrayContaining([
      expect.objectContaining({ row: 2, outcome: 'unsubscribed' }),
    ]),
  });
});
