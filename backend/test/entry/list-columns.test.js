import { readFileSync } from 'node:fs';
import { pick } from 'es-toolkit/object';
import fc from 'fast-check';
import Papa from 'papaparse';
import { useClub } from '../support/club.js';
import { listsOf } from '../support/lists.js';
import { tablesHolding } from '../support/stored-rows.js';
import { atOnce, newEmail, PASSWORD } from '../support/visitor.js';

const club = useClub();
const { importing, imported, preview, layout } = listsOf(club);

const DETAILS = { name: true, email: true, handle: true, about: true };
const stored = (...emails) =>
  club.db.waitlistEntry.findMany({
    where: { email: { in: emails } },
    select: DETAILS,
    orderBy: { arrival: 'asc' },
  });
const outcomes = ({ notAdded }) =>
  notAdded.map(({ row, outcome }) => [row, outcome]);

test("a form's export gives each applicant her own email, handle and line", async () => {
  const report = await preview(
    readFileSync(new URL('../fixtures/form-export.csv', import.meta.url)),
  );

  expect(report.sample).toEqual([
    {
      name: 'Bea Roy',
      email: 'bea@example.com',
      handle: 'bearoy',
      about: 'Stylist in London, 40 pieces',
    },
    {
      name: 'Dee Park',
      email: 'dee@example.com',
      handle: 'deepark',
      about: 'Evening bags',
    },
  ]);
  expect(report.invalid).toEqual([
    { row: 2, message: 'Email must look like name@example.com.' },
  ]);
  expect(outcomes(report)).toEqual([
    [1, 'header'],
    [2, 'invalid'],
    [4, 'unsubscribed'],
  ]);
  expect(report.notAdded[2].text).toContain('Cat Diaz, cat@example.com');
});

test('a mistyped first row is not taken for the header', async () => {
  expect(
    await preview(
      'Name,Email,Instagram\nAna,analee.gmail.com,@ana\nBea,bea@example.com,@bea',
    ),
  ).toMatchObject({
    invalid: [{ row: 2 }],
    sample: [{ handle: 'bea' }],
  });
});

test.each([
  ['Email,City\nana@example.com,New York', [{ name: 'ana' }]],
  [
    'Email,Bio\nana@example.com,' + '👗'.repeat(400),
    [{ about: `${'👗'.repeat(299)}…` }],
  ],
  ['Email,Handle\nana@example.com,' + 'x'.repeat(600), [{ handle: null }]],
  [
    'Email\tBio\nana@example.com\t"Less" is more',
    [{ about: '"Less" is more' }],
  ],
  [
    '"Lee, Ana" <ana@example.com>; b@example.com',
    [{ name: 'Lee, Ana' }, { name: 'b' }],
  ],
  [
    'a@example.com b@example.com,c@example.com',
    [{ name: 'a' }, { name: 'b' }, { name: 'c' }],
  ],
  ['Emails\na@example.com, b@example.com', [{ name: 'a' }, { name: 'b' }]],
  ['a@example.com ::: b@example.com', [{ email: 'a@example.com' }]],
])('list %# is read whole', async (content, sample) => {
  expect(await preview(content)).toMatchObject({ invalid: [], sample });
});

test.each([
  ['Name,Home email,Work email\n', /“Home email” or “Work email”/],
  ['', /column 2 or column 3/],
])('under %j she is asked which email is hers', async (header, names) => {
  const content = `${header}Ana,home@example.com,work@example.com`;

  expect(await layout(content)).toMatchObject({
    columns: ['name', 'skip', 'skip'],
    question: expect.stringMatching(names),
  });
  expect((await importing(content).expect(422)).body.message).toMatch(names);
  expect(
    (await preview(content, { columns: 'name,skip,email' })).sample,
  ).toMatchObject([{ name: 'Ana', email: 'work@example.com' }]);
});

test('she can name a header that the server does not know', async () => {
  const content = 'Gasten\n\nWie,Post\nZoë Lee,zoe@example.com';
  const report = await preview(content, {
    headerRow: 3,
    columns: 'name,email',
  });

  expect(outcomes(report)).toEqual([
    [1, 'title'],
    [3, 'header'],
  ]);
  expect(report.sample).toMatchObject([{ name: 'Zoë Lee' }]);
});

test.each([
  { columns: 'email,email' },
  { columns: 'email,city' },
  { columns: 'name,skip' },
  { headerRow: 9 },
  { headerRow: 'first' },
])('the choice %j is refused by name', async (choice) => {
  const { body } = await importing('ana@example.com,Ana', choice).expect(422);
  expect(Object.keys(body.fields)).toEqual(Object.keys(choice));
});

test('a key sent again with other columns says that the first went through', async () => {
  const content = `${newEmail()},Ana`;
  const send = (columns) =>
    importing(content, { columns }).set('Idempotency-Key', 'one list');
  await send('email,name').expect(200);

  expect((await send('email,name')).body.added).toBe(1);
  await send('email,about').expect(409);
});

test('no import brings back one who left by herself, though she may apply again', async () => {
  const [left, removed] = await atOnce(2, () => club.newApplicant());
  const member = await club.newMember();
  await club.visitor().send('/waitlist/leave', { ticket: left.ticket });
  await member.send('/me/delete', { currentPassword: PASSWORD });
  await club.decide('delete', removed);
  const report = await imported(
    [left.email.toUpperCase(), member.user.email, removed.email].join('\n'),
  );

  expect(outcomes(report)).toEqual([
    [1, 'departed'],
    [2, 'departed'],
  ]);
  expect(report.added).toBe(1);
  expect(await tablesHolding(club.db, left.email)).toEqual([]);
  expect((await club.newApplicant({ email: left.email })).ticket).toBeDefined();
});

test('a duplicate fills the gaps of an imported entry, and nothing else', async () => {
  const [bare, named] = [newEmail(), newEmail()];
  const applied = await club.newApplicant({ name: 'Herself' });
  await imported(`Email,Name,Bio\n${bare}\n${named},Bea,Coats\n${bare},Ana`);
  const again = [
    'Email,Name,Handle,Bio',
    ...[applied.email, bare, named].map(
      (email) => `${email},Other,@gapfiller,Hats`,
    ),
  ].join('\n');
  const expected = { added: 0, duplicates: 3, filledIn: 2 };

  expect(await preview(again)).toMatchObject(expected);
  expect(await imported(again)).toMatchObject(expected);
  expect(await stored(applied.email, bare, named)).toMatchObject([
    { name: 'Herself', handle: null, about: null },
    { name: 'Ana', handle: 'gapfiller', about: 'Hats' },
    { name: 'Bea', handle: 'gapfiller', about: 'Coats' },
  ]);
  expect(
    await club.admin.readAll('/admin/waitlist', { q: 'gapfiller' }),
  ).toHaveLength(2);
  expect((await club.admin.read('/admin/waitlist')).counts.waiting).toBe(
    await club.db.waitlistEntry.count(),
  );
});

test('an export imports as the same names, emails, handles and lines', async () => {
  const applicants = [];
  for (const text of [
    '=1+1',
    "'=quoted",
    '"Zoë" <z@example.com>;\n李, "x"',
    'unsubscribed',
  ])
    applicants.push(
      await club.newApplicant({ name: text, handle: text, about: text }),
    );
  const { text: csv } = await club.admin.get('/admin/waitlist/export', {
    stage: 'waiting',
  });
  await club.decide('delete', ...applicants);

  expect(await imported(csv)).toMatchObject({
    added: 4,
    filledIn: 0,
    invalid: [],
  });
  expect(await stored(...applicants.map(({ email }) => email))).toEqual(
    applicants.map((applicant) => pick(applicant, Object.keys(DETAILS))),
  );
});

describe('a generated list', () => {
  const KINDS = [
    'added',
    'added',
    'duplicate',
    'invalid',
    'unsubscribed',
    'empty',
  ];
  const MISLEADING = ['Email', 'Name', 'Instagram', 'About', 'Status', 'City'];
  const lists = fc.record({
    uses: fc
      .tuple(
        fc.constantFrom([], ['name'], ['firstName', 'lastName']),
        fc.subarray(['handle', 'about', 'about', 'skip', 'skip']),
      )
      .map((some) => ['email', 'status', ...some.flat()])
      .chain((all) => fc.shuffledSubarray(all, { minLength: all.length })),
    headings: fc.array(fc.constantFrom(...MISLEADING), { minLength: 9 }),
    top: fc.constantFrom([], ['header'], ['title', 'empty', 'header']),
    kinds: fc.array(fc.constantFrom(...KINDS), { maxLength: 25, size: 'max' }),
    tail: fc.constantFrom('', ', é', '; "李"'),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });

  /** Every cell is unlike any other, so a stored value shows where it came from. */
  function rowsOf({ uses, headings, top, kinds, tail }) {
    const first = newEmail();
    return [...top, 'added', ...kinds].map((kind, at) => {
      const isFirst = at === top.length || kind === 'duplicate';
      const email = isFirst ? first : newEmail();
      const person = uses.map((use, place) => {
        if (use === 'email')
          return kind === 'invalid' ? email.replace('@', '.') : email;
        if (use === 'skip') return place % 2 ? newEmail() : 'unsubscribed';
        if (use === 'status') return kind;
        return kind === 'duplicate' ? '' : `r${at}c${place}${tail}`;
      });
      const others = {
        empty: [''],
        title: ['Guests'],
        header: headings.slice(0, uses.length),
      };
      return { row: at + 1, kind, cells: others[kind] ?? person };
    });
  }

  test('has each row accounted for once, and is read only from the columns she chose', () =>
    fc.assert(
      fc.asyncProperty(lists, async (list) => {
        const { uses, top, delimiter, newline } = list;
        const rows = rowsOf(list);
        const table = rows.map(({ cells }) => cells);
        const report = await imported(
          Papa.unparse(table, { delimiter, newline }),
          {
            headerRow: top.length,
            columns: uses.join(),
          },
        );
        const added = rows.filter(({ kind }) => kind === 'added');

        expect(report.added).toBe(added.length);
        expect(outcomes(report)).toEqual(
          rows
            .filter(({ kind }) => !['added', 'empty'].includes(kind))
            .map(({ row, kind }) => [row, kind]),
        );
        expect(await stored(...table.flat())).toEqual(
          added.map(({ cells }) => {
            const under = (use) => cells.filter((_, at) => uses[at] === use);
            const [email] = under('email');
            const name = ['name', 'firstName', 'lastName'].flatMap(under);
            return {
              email,
              name: name.join(' ') || email.split('@')[0],
              handle: under('handle')[0] ?? null,
              about: under('about').join(' · ') || null,
            };
          }),
        );
      }),
    ));
});
