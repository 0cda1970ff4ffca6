import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import sharp from 'sharp';
import { RateLimits } from '../../src/ground/limits/rate-limits.js';
import { REFERENCES } from '../../src/media/references.js';
import { UnusedUploads } from '../../src/media/unused-uploads.js';
import { absurdPng, cutOffJpeg } from '../support/bad-pictures.js';
import { DAY, useClub } from '../support/club.js';
import {
  listPiece,
  newPhoto,
  picture,
  rentalAt,
  takeStep,
  upload,
} from '../support/market.js';
import { closeSockets, connect } from '../support/sockets.js';
import { atOnce, bodyOf } from '../support/visitor.js';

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

test('a HEIC photo is read, and a cut-out stands on white', async () => {
  const sample = (name) =>
    readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
  const stored = async (name) =>
    sharp((await member.get(await newPhoto(member, sample(name)))).body);

  expect(await (await stored('photo.heic')).metadata()).toMatchObject({
    width: 600,
    height: 800,
  });
  expect(
    (await (await stored('cutout.webp')).raw().toBuffer())[0],
  ).toBeGreaterThan(250);
  await upload(member, sample('photo.heic').subarray(0, 300)).expect(422);
});

test.each([
  ['10-bit.heic', [200, 100, 50]],
  ['half-clear.heic', [227, 177, 152]],
])('%s keeps its size and colour', async (name, colour) => {
  const heic = readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
  const photo = sharp((await member.get(await newPhoto(member, heic))).body);

  expect(await photo.metadata()).toMatchObject({ width: 102, height: 70 });
  expect([...(await photo.raw().toBuffer()).subarray(-3)]).toEqual(
    colour.map((level) => expect.closeTo(level, -1)),
  );
});

test.each([
  ['its profile', 'prof', [220, 20, 60]],
  ['numbered primaries', 'nclx\0\x0c\0\x0d\0\x06\x80', [220, 20, 60]],
  ['sRGB if its profile is damaged', `prof${'x'.repeat(60)}`, [202, 50, 65]],
])("a HEIC's colours go by %s", async (_, colourBox, colour) => {
  const heic = readFileSync(
    new URL('../fixtures/crimson-p3.heic', import.meta.url),
  );
  heic.write(colourBox, heic.indexOf('prof'), 'latin1');
  const url = await newPhoto(member, heic);

  for (const path of [url, `${url}/thumbnail`]) {
    const photo = sharp((await member.get(path)).body, { ignoreIcc: true });
    expect([...(await photo.raw().toBuffer()).subarray(0, 3)]).toEqual(
      colour.map((level) => expect.closeTo(level, -1)),
    );
  }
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
    joinedAt: member.user.createdAt,
    inviterName: 'Founder',
    completedRentals: 0,
  });
});

test('a member past her limit is refused before her upload is read', async () => {
  const { id, token } = await club.newMember();
  await atOnce(300, () => club.service(RateLimits).count('uploads', id));
  const unfinished = httpRequest(`${club.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 1e7,
    },
  });
  unfinished.write('--x\r\n');
  expect((await once(unfinished, 'response'))[0].statusCode).toBe(429);
  unfinished.destroy();
});

test('a member stores at most 2 GB', async () => {
  const hoarder = await club.newMember();
  await newPhoto(hoarder);
  await club.db.media.updateMany({
    where: { ownerId: hoarder.id },
    data: { bytes: 2 ** 31 - 1 },
  });
  expect(
    (await upload(hoarder, await picture().jpeg().toBuffer()).expect(413)).body
      .message,
  ).toMatch(/2 GB/);
});

test('every column that can hold a media address protects its file, and the rest go after 7 days', async () => {
  const columns = await club.db.$queryRaw`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name ~* 'photo|avatar|video|proof|media|image|file$'`;
  expect(columns.map(({ name }) => name).sort()).toEqual(
    Object.keys(REFERENCES).sort(),
  );

  const other = await club.newMember();
  const [
    avatar,
    listed,
    rented,
    featured,
    claimed,
    proof,
    sent,
    dropped,
    unused,
  ] = await atOnce(9, (n) =>
    newPhoto(n === 1 || n === 2 || n === 7 ? other : member),
  );
  const video = await bodyOf(upload(club.admin, MP4));
  await member.patch('/me', { avatarUrl: avatar }).expect(200);
  const listing = await listPiece(other, { photoUrls: [rented, dropped] });
  const rental = await rentalAt('received', {
    lender: other,
    borrower: member,
    listing,
  });
  await other
    .patch(`/listings/${listing.id}`, { photoUrls: [listed] })
    .expect(200);
  await takeStep(member, rental, 'claim', {
    reason: 'fit',
    returnMethod: 'courier',
    proof,
    photoUrls: [claimed],
  }).expect(201);
  await club.admin.send('/admin/stories', {
    memberId: other.id,
    title: 'A',
    body: 'B',
    photoUrls: [featured],
    videoId: video.id,
    isPublished: false,
  });
  const { id: conversationId } = await member.send('/conversations/support');
  await (await connect(member)).say({ conversationId, photoUrl: sent });
  closeSockets();

  const kept = [
    avatar,
    listed,
    rented,
    featured,
    claimed,
    proof,
    sent,
    `${video.url}/address`,
  ];
  async function goneAfter(ms) {
    club.wait(ms);
    await club.service(UnusedUploads).sweep();
    const urls = [...kept, dropped, unused];
    const replies = await Promise.all(urls.map((url) => member.get(url)));
    return urls.filter((_, n) => !replies[n].ok);
  }
  expect(await goneAfter(DAY)).toEqual([]);
  expect(await goneAfter(6 * DAY)).toEqual([unused]);
  expect(await goneAfter(DAY)).toEqual([dropped, unused]);
});
