import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { exportApplicants } from '../src/api/queue';
import { decisionsFor } from '../src/screens/QueueScreen/decisions';
import { outcomeOf } from '../src/screens/QueueScreen/outcomes';
import { beginSession, forgetSession } from '../src/stores/session';
import {
  admin,
  fill,
  launch,
  newEmail,
  press,
  quit,
  sees,
} from './support/app';

const link = 'peerpeer://admin/waitlist';

const adminSession = async () => ({
  token: process.env.TEST_ADMIN_TOKEN,
  user: await admin.get('/me'),
});

async function newApplicant(name) {
  const email = newEmail();
  await admin.post('/waitlist', { email, name });
  const { items } = await admin.get('/admin/waitlist', {
    params: { q: email },
  });
  return items[0];
}

const moved = (count, previousStage, stage) =>
  Array.from({ length: count }, () => ({ name: 'Ana', previousStage, stage }));

test.each([
  [
    'told',
    [...moved(16, 'toTell', 'told'), ...moved(8, 'told', 'told')],
    'Marked 16 applicants as told. Nothing changed for 8 applicants.',
  ],
  [
    'approve',
    [
      ...moved(2, 'waiting', 'toTell'),
      ...moved(3, 'expired', 'toTell'),
      ...moved(4, 'toTell', 'toTell'),
    ],
    'Approved 2 applicants. Made a new code for 3 applicants. The codes are under To tell. Nothing changed for 4 applicants.',
  ],
  ['approve', moved(1, 'waiting', 'joined'), 'Ana has already joined.'],
  ['delete', moved(2, 'joined', 'joined'), 'Deleted 2 applicants.'],
  ['delete', [], 'Nothing was left to change.'],
])('the result of %s counts what changed (%#)', (verdict, entries, text) => {
  expect(outcomeOf(verdict, entries)[0]).toBe(text);
});

test('a question names only those whom it would change', () => {
  const waiting = [...'ABCDEFG'].map((name) => ({ name, stage: 'waiting' }));
  const { question } = decisionsFor([
    { name: 'Member', stage: 'joined' },
    ...waiting,
  ]).find(({ verdict }) => verdict === 'reject');

  expect(question.title).toBe('Reject 7 applicants?');
  expect(question.detail).toMatch(/^A, B, C, D, E and 2 others\./);
});

test('an export of more than one batch is one file with one header', async () => {
  const [first, last] = [await newApplicant('Zoë'), await newApplicant('Éa')];
  const gone = Array.from({ length: 2000 }, () => randomUUID());
  beginSession(await adminSession());
  const bytes = await exportApplicants([first.id, ...gone, last.id]);

  expect(Buffer.from(bytes).toString().split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffname,email/),
    expect.stringContaining(`Zoë,${first.email}`),
    expect.stringContaining(`Éa,${last.email}`),
    '',
  ]);
});

test('an exported batch outlasts the app, and ends with her sign-in', async () => {
  const { id, email } = await newApplicant('Zoë');
  launch({ link, session: await adminSession() });
  await fill({ 'Search, or paste a list of emails': email });
  await sees('All 1');
  await press('Select all');
  await press('Approve 1');
  await sees('To tell 1');
  await press('Export');
  await sees(/You exported Zoë/);
  expect(readFileSync(shareAsync.mock.lastCall[0], 'utf8')).toContain(email);

  await quit();
  launch({ link });
  await sees(/You exported Zoë/);

  await act(async () => forgetSession());
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('lastExport')).not.toContain(id),
  );
});
