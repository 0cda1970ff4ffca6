// Links that are opened at an awkward moment, or did not arrive whole.
import { waitFor } from '@testing-library/react-native';
import { useSession } from '../src/stores/session';
import {
  admin,
  callerWith,
  fill,
  inApp,
  isIn,
  launch,
  newMember,
  PASSWORD,
  press,
  sees,
} from './support/app';

const resetLinkOf = async ({ user }) =>
  inApp((await admin.post(`/admin/members/${user.id}/reset-link`)).link);

async function endedSession() {
  const session = await newMember();
  await callerWith(session.token).post('/auth/signout');
  return session;
}

test('a reset link opens although her session has ended', async () => {
  const session = await endedSession();
  launch({ link: await resetLinkOf(session), session });
  await waitFor(() => expect(useSession.getState().token).toBeNull());
  await fill({ 'New password': 'another secret' });
  await press('Save and sign in');
  await isIn();
});

test("a member's link waits for her to sign in again", async () => {
  const session = await endedSession();
  launch({ link: 'peerpeer://invites', session });
  await sees(/You have been signed out/);
  await fill({ Email: session.user.email, Password: PASSWORD });
  await press('Sign in');
  await sees('3 of 3 invites left');
});

test("another member's reset link asks first, and ends this session", async () => {
  const session = await newMember('Bea');
  launch({ link: await resetLinkOf(await newMember('Ana')), session });
  await sees(/resets the password of Ana/);
  await press('Sign out and open it');
  await sees('Choose a new password for Ana.');
  await expect(callerWith(session.token).get('/me')).rejects.toThrow(
    'signed out',
  );
});

test('the invite that she joined with says that it is used', async () => {
  const session = await newMember();
  launch({ link: `peerpeer://invite/${session.code}`, session });
  await sees(/has been used/);
});

test.each(['inv', 'invite/K7MP', 'reset', 'reset/Zm9v', 'pieces/01a2e092-4f'])(
  '%s is called incomplete',
  async (path) => {
    launch({ link: `peerpeer://${path}` });
    await sees(/That link is incomplete/);
  },
);
