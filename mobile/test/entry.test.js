import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import { displayCode } from '../src/utils/inviteCodes';
import { invitationLetter } from '../src/utils/letters';
import {
  admin,
  callerWith,
  fill,
  inApp,
  isIn,
  launch,
  newEmail,
  newMember,
  PASSWORD,
  press,
  quit,
  sees,
  setConnected,
} from './support/app';

const details = () => ({
  Email: newEmail(),
  Password: PASSWORD,
  'Display name': 'Zoë',
});

test('an invite link through the scheme takes one submit, and the token goes to the keychain', async () => {
  const { code } = await admin.post('/invites');
  launch({ link: `peerpeer://invite/${code}` });
  await sees(/Founder invited you/);
  await fill(details());
  await press('Join the club');
  await isIn();

  const { token } = JSON.parse(await SecureStore.getItemAsync('session')).state;
  expect(await callerWith(token).get('/me')).toMatchObject({
    displayName: 'Zoë',
    country: 'SE',
  });
  await quit();
  launch();
  await isIn();
});

test('a pasted invitation with a used code offers the waitlist', async () => {
  const { code } = await newMember();
  launch();
  await press('I have an invite');
  await fill({
    'Invite code': invitationLetter({ code, link: '', expiresAt: 0 }).text,
  });

  await sees('Invite code no longer valid');
  await press('Join the waitlist instead');
  await sees(/No invite yet/);
});

test('mistakes are named beside their fields', async () => {
  launch({ link: 'peerpeer://invite' });
  await fill({ Email: 'ana@', Password: 'abc' });
  await press('Join the club');

  await sees('Invite code is required.');
  await sees('Email must look like name@example.com.');
  await sees('Password needs at least 8 characters.');
});

test('an applicant sees her place, and her code when she comes back', async () => {
  const email = newEmail();
  launch();
  await press('Join waitlist');
  await fill({ Email: email, Name: 'Ana' });
  await press('Join the waitlist');
  await sees(/^No\. \d+$/);
  await quit();

  const { items } = await admin.get('/admin/waitlist', {
    params: { q: email },
  });
  const approved = await admin.post('/admin/waitlist/approve', {
    ids: [items[0].id],
  });
  launch();
  await press("You're invited: see your code");
  await sees(displayCode(approved.items[0].code));
  await press('Create my account');
  await fill({ Password: PASSWORD });
  await press('Join the club');
  await isIn();
});

test('a private link opens her place, and she can leave', async () => {
  const { link } = await callerWith().post('/waitlist', {
    email: newEmail(),
    name: 'Ana',
  });
  launch({ link: inApp(link) });
  await press('Leave the waitlist');
  await press('Yes, leave');
  await sees(/No invite yet/);
});

test('a reset link signs her in with a new password', async () => {
  const { user } = await newMember();
  const { link } = await admin.post(`/admin/members/${user.id}/reset-link`);
  launch({ link: inApp(link) });
  await fill({ 'New password': 'another secret' });
  await press('Save and sign in');
  await isIn();
});

test('she asks for a reset link from the sign-in form', async () => {
  const { user } = await newMember();
  launch({ link: 'peerpeer://sign-in' });
  await fill({ Email: user.email });
  await press('Forgot your password?');
  await press('Send');
  await sees(/Your message is with the club/);
  expect((await admin.get('/admin/enquiries')).items).toContainEqual(
    expect.objectContaining({ email: user.email }),
  );
});

test('a wrong password stays on the sign-in form', async () => {
  const { user } = await newMember();
  launch();
  await press('Sign in');
  await fill({ Email: user.email, Password: 'wrong' });
  await press('Sign in');

  await sees('That email and password do not match.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

test('she shares an invite through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  launch({ link: 'peerpeer://invites', session: await newMember() });
  await press('Create an invite');
  await sees('2 of 3 invites left');
  await press('QR code');
  await press('Close');
  await press('Share');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/\/app\/invite\/\w{8}$/),
  });
});

test('offline keeps her signed in, and a 401 returns to Welcome', async () => {
  const session = await newMember();
  launch({ session });
  await isIn();
  await setConnected(false);
  await sees("You're offline");
  await isIn();

  await admin.post(`/admin/members/${session.user.id}/suspend`);
  await setConnected(true);
  await sees(/your membership was suspended/);
  expect(await SecureStore.getItemAsync('session')).not.toContain(
    session.token,
  );
});
