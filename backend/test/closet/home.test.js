import { DAY, useClub } from '../support/club.js';
import { listPiece, newPhoto } from '../support/market.js';

const club = useClub();

const welcomeOf = async (member) => (await member.read('/home')).welcome;

test('a welcome names who invited her, and follows her first steps', async () => {
  const ana = await club.newMember({ displayName: 'Ana' });
  const bea = await ana.invite();
  await bea.send('/listings', { title: 'Unfinished', status: 'draft' });
  expect(await welcomeOf(bea)).toEqual({
    inviterName: 'Ana',
    invitesMade: 0,
    hasListed: false,
  });

  await bea.send('/invites');
  await listPiece(bea);
  await club.admin.send(`/admin/members/${ana.id}/suspend`);
  expect(await welcomeOf(bea)).toEqual({
    inviterName: null,
    invitesMade: 1,
    hasListed: true,
  });
});

test('it lasts 14 days, and an admin has none', async () => {
  const member = await club.newMember();
  expect(await welcomeOf(club.admin)).toBeNull();
  club.setTime(Date.parse(member.user.createdAt) + 14 * DAY - 1);
  expect(await welcomeOf(member)).toMatchObject({ inviterName: 'Founder' });
  club.wait(1);
  expect(await welcomeOf(member)).toBeNull();
});

test('Home features the latest story that a member may read, or none', async () => {
  const member = await club.newMember();
  const photoUrls = [await newPhoto(club.admin)];
  const write = (title, isPublished) =>
    club.admin.send('/admin/stories', {
      memberId: member.id,
      title,
      body: 'Words',
      photoUrls,
      isPublished,
    });
  const featured = async () => (await club.admin.read('/home')).story;

  await write('Draft', false);
  expect(await featured()).toBeNull();
  await write('First', true);
  await write('Second', true);
  expect(await featured()).toMatchObject({ title: 'Second', photoUrls });
  await club.admin.send(`/admin/members/${member.id}/suspend`);
  expect(await featured()).toBeNull();
});
