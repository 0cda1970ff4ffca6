import sharp from 'sharp';
import { absurdPng, cutOffJpeg } from '../support/bad-pictures.js';
import { useClub } from '../support/club.js';
import { newPhoto, picture, upload } from '../support/market.js';

const club = useClub();
const MP4 = Buffer.concat([
  Buffer.from('000000186674797069736f6d0000020069736f6d6d703431', 'hex'),
  Buffer.alloc(5000, 7),
]);

let member;
beforeAll(async () => {
  member = await club.newMember();
});

test('a photo is turned upright, capped, stripped and given a thumbnail', async () => {
  const sideways = picture(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Home address' } });
  const url = await newPhoto(member, await sideways.jpeg().toBuffer());
  const measure = async (path) =>
    sharp((await club.admin.get(path).expect(200)).body).metadata();

  const photo = await measure(url);
  expect([photo.width, photo.height, photo.exif]).toEqual([
    1200,
    1600,
    undefined,
  ]);
  expect(await measure(`${url}/thumbnail`)).toMatchObject({
    width: 360,
    height: 480,
  });
  await club.visitor().get(url).expect(401);
});

test('what is not a whole photo gets a clear message', async () => {
  const refusals = [
    [Buffer.from('plain text'), /Choose a JPEG/],
    [Buffer.alloc(0), /Choose a/],
    [
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      /Choose a JPEG/,
    ],
    [MP4, /Choose a JPEG/],
    [await cutOffJpeg(), /cut off/],
    [await absurdPng(), /too large/],
  ];
  for (const [bytes, message] of refusals) {
    expect((await upload(member, bytes).expect(422)).body.message).toMatch(
      message,
    );
  }
  await member.post('/media', {}).expect(422);
  await upload(member, Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);
});

test("an admin's video plays in ranges from a short-lived signed address", async () => {
  const { id } = (await upload(club.admin, MP4, 'story.mp4').expect(201)).body;
  const { url } = await member.read(`/media/${id}/address`);
  const player = club.visitor();

  await player
    .get(url)
    .set('Range', 'bytes=0-99')
    .expect(206)
    .expect('Content-Type', 'video/mp4')
    .expect('Content-Length', '100');
  await player.get(url).set('Range', 'bytes=90000-').expect(416);
  await player.get(`/media/${id}/video?signature=${member.token}`).expect(401);
  await club
    .visitor({ token: url.split('=')[1] })
    .get('/me')
    .expect(401);
  club.wait(16 * 60_000);
  await player.get(url).expect(401);
});

test('a profile photo must be her own upload', async () => {
  const avatarUrl = await newPhoto(member);
  await club.admin.patch('/me', { avatarUrl }).expect(422);
  await member
    .patch('/me', { avatarUrl: 'https://elsewhere.example/a.jpg' })
    .expect(422);
  await member.patch('/me', { avatarUrl }).expect(200);

  expect(await club.admin.read(`/members/${member.id}`)).toEqual({
    id: member.id,
    displayName: member.user.displayName,
    country: 'FR',
    avatarUrl,
  });
});
