import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import {
  admin,
  callerWith,
  fill,
  launch,
  newEmail,
  newMember,
  press,
  sees,
} from './support/app';

async function open(path) {
  const session = {
    token: process.env.TEST_ADMIN_TOKEN,
    user: await admin.get('/me'),
  };
  launch({ session, link: `peerpeer://admin/${path}` });
}

const firstArgumentOf = (handOff) => waitFor(() => handOff.mock.lastCall[0]);

test('a pasted list is checked and imported, and the queue exports through the share sheet', async () => {
  const email = newEmail();
  await open('import');
  await fill({ 'Or paste it': `Email,Name\n${email},Zoë` });
  await press('Check the pasted list');
  await press('Add 1 applicant');
  await press('See the waitlist');
  await press('Export');

  expect(readFileSync(await firstArgumentOf(shareAsync), 'utf8')).toContain(
    email,
  );
});

test("the club's codes go to the printer", async () => {
  await open('codes');
  await press('New codes');
  await fill({ 'Label (optional)': newEmail().slice(0, 30), 'How many': '2' });
  await press('Create');
  await press('Print 2 cards');

  expect((await firstArgumentOf(printAsync)).html.match(/<svg/g)).toHaveLength(
    2,
  );
});

test("a member's reset link goes to the mail app", async () => {
  Linking.openURL.mockResolvedValue(true);
  const { user } = await newMember();
  await open(`members/${user.id}`);
  await press('Reset link');
  await press('Mail');

  const mail = decodeURIComponent(await firstArgumentOf(Linking.openURL));
  expect(mail).toMatch(`mailto:${user.email}?`);
  expect(mail).toMatch('/app/reset/');
});

test('an enquiry from the door is found, answered and closed', async () => {
  const email = newEmail();
  await callerWith().post('/enquiries', {
    email,
    message: 'Hello',
  });
  Linking.openURL.mockResolvedValue(true);
  await open('enquiries');
  await sees(new RegExp(email));
  await fill({ 'Search email or message': email });
  // Found once the search has left only one.
  await screen.findByRole('checkbox');
  await press('Invite her');
  await press('Mail');
  await sees(/sent an invitation/);
  await press('Close');
  await press('Close enquiry');
  await sees('No enquiry matches');
});

test.each(['rentals', 'claims', 'payouts', 'support', 'members'])(
  'admin/%s opens',
  async (path) => {
    await open(path);
    expect(
      await screen.findByRole('heading', { name: new RegExp(`${path}$`, 'i') }),
    ).toBeOnTheScreen();
  },
);
