import { PASSWORD } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const EMPTY_HOME = 'No listings yet — be the first to lend.';
const details = (name) => ({
  Email: `${name}@example.com`,
  Password: PASSWORD,
  'Display name': name,
});

test('acceptance checks 1–3: from the founder link to a member with three invites', async ({
  server,
  visit,
}) => {
  const founder = await visit(/Open (\S+)/.exec(server.output)[1]);
  await founder.sees("You will be the club's first admin");
  await expect(founder.button('Country: United Kingdom')).toBeVisible();
  await founder.fill(details('Founder'));
  await founder.audit('sign-up');
  await founder.field('Display name').press('Enter');
  await founder.sees(EMPTY_HOME);
  await founder.audit('home-empty');

  const applicant = await visit('/');
  await applicant.sees('A community of women');
  await applicant.audit('welcome');
  await applicant.press('Join waitlist');
  await applicant.fill({
    Email: 'Ana@Example.com ',
    Name: 'Ana',
    'Social handle (optional)': 'instagram.com/ana.wears',
  });
  await applicant.audit('waitlist');
  await applicant.press('Join the waitlist');
  await applicant.sees('No. 1');
  await applicant.audit('waitlist-place');
  // Online, her page would poll, see the code and mark her told.
  await applicant.page.context().setOffline(true);

  await founder.openTab('Admin');
  await founder.audit('admin');
  await founder.press(/^Waitlist/);
  await founder.sees('@ana.wears on instagram.com');
  await founder.find('checkbox', /Ana/).press('Space');
  await founder.audit('queue');
  await founder.press('Approve 1');
  await founder.sees('No one is waiting');
  await founder.choose('To tell 1');
  await founder.audit('queue-invited');
  await founder.press('Copy');
  await founder.sees('Marked Ana as told');
  await founder.press('Undo');
  await founder.sees('To tell 1');
  const invitation = await founder.page.evaluate(() =>
    navigator.clipboard.readText(),
  );

  await applicant.page.context().setOffline(false);
  await applicant.page.reload();
  await applicant.sees(/code is (\S+)\./.exec(invitation)[1]);
  await applicant.audit('waitlist-approved');
  await applicant.press('Create my account');
  await applicant.sees('Founder invited you');
  await applicant.fill({ Password: PASSWORD });
  await applicant.press('Join the club');
  await applicant.sees(EMPTY_HOME);
  await expect(applicant.find('tab', /Admin/)).toHaveCount(0);

  await applicant.openTab('Closet');
  await applicant.press('Invites');
  await applicant.sees('does not come back');
  for (const left of [2, 1, 0]) {
    await applicant.press('Create an invite');
    await applicant.sees(`${left} of 3 invites left`);
  }
  await applicant.sees('You have created all of your invites');
  await expect(applicant.button('Create an invite')).toHaveCount(0);

  const friend = await visit('invite');
  await friend.fill({ 'Invite code': invitation });
  await friend.sees('Invite code no longer valid');
  await friend.fill(details('Bea'));
  await friend.press('Join the club');
  await expect(friend.field('Invite code')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(friend.button('Join the waitlist instead')).toBeVisible();
  await friend.audit('sign-up-refused');
  await friend.fill({
    'Invite code': await applicant
      .text(/^\w{4}-\w{4}$/)
      .first()
      .innerText(),
  });
  await friend.sees('Ana invited you');
  await friend.press('Join the club');
  await friend.sees(EMPTY_HOME);

  await applicant.sees('Bea joined');
  await applicant.press('Revoke');
  await applicant.audit('question');
  await applicant.press('Revoke invite');
  await applicant.sees('Revoked on');
  await applicant.audit('invites');
});

test('sign-up works by keyboard alone', async ({ server, visit }) => {
  const guest = await visit('');
  const { keyboard } = guest.page;
  await guest.sees('A community of women');
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect(guest.field('Invite code')).toBeFocused();
  await keyboard.type(
    `${server.founderCode.toLowerCase()}\nkeys@example.com\n${PASSWORD}\nKeys`,
  );
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect(guest.field('Search countries')).toBeFocused();
  await keyboard.type('osterr');
  await guest.audit('country');
  await keyboard.press('Enter');
  await expect(guest.button('Country: Austria')).toBeFocused();
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await guest.sees(EMPTY_HOME);
});

test('a lost reply keeps the form, and the retry gets her in', async ({
  server,
  visit,
}) => {
  const guest = await visit(`invite/${server.founderCode}`);
  await guest.fill(details('Lost'));
  await guest.loseNextReply('/auth/signup');
  await guest.press('Join the club');
  await guest.sees("We couldn't reach the club");

  await guest.page.context().setOffline(true);
  await guest.sees("You're offline");
  await guest.page.context().setOffline(false);
  await guest.press('Try again');
  await guest.sees(EMPTY_HOME);
});

test('sign-in, settings, suspension and a reset link', async ({
  server,
  visit,
}) => {
  const founder = await server.found({ displayName: 'Founder' });
  const { user } = await founder.invite({ displayName: 'Cleo' });
  const member = await visit('sign-in');
  await member.fill({ Email: user.email, Password: 'not her password' });
  await member.press('Sign in');
  await member.sees('That email and password do not match');
  await member.audit('sign-in');
  await member.fill({ Password: PASSWORD });
  // As a password manager does.
  await member
    .field('Password')
    .evaluate((input) => input.form.requestSubmit());

  await member.openTab('Closet');
  await member.press('Settings');
  await member.fill({
    'Display name': 'Cléo',
    'Current password': PASSWORD,
    'New password': 'another secret',
  });
  await member.audit('settings');
  await member.press('Change password');
  await member.sees('Password changed');
  await member.press('Save profile');
  await member.sees('Profile saved');

  const admin = await visit('admin/members', founder);
  await admin.fill({ 'Search name or email': 'cleo' });
  await admin.press(/Cléo.*Invited by Founder/);
  await admin.press('Suspend');
  await admin.press('Suspend member');
  await admin.sees('Suspended');
  await member.sees('your membership was suspended');
  await member.audit('welcome-signed-out');

  await admin.press('Restore');
  await admin.press('Reset link');
  await admin.sees('and no one else');
  await admin.audit('members');
  await member.page.goto(await admin.text('/app/reset/').innerText());
  await expect(member.field('Email')).toHaveValue(user.email);
  await member.fill({ 'New password': 'a third secret' });
  await member.audit('reset');
  await member.press('Save and sign in');
  await member.openTab('Closet');
  await member.press('Sign out');
  await member.sees('A community of women');
  expect(await member.page.evaluate(() => localStorage.session)).not.toContain(
    'eyJ',
  );
});
