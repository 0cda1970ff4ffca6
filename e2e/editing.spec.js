import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { listPiece, newPhoto } from '../backend/test/support/market.js';
import { file } from './support/files.js';
import { expect, test } from './support/fixtures.js';

const sample = (name, mimeType) =>
  file(
    name,
    readFileSync(new URL(`../backend/test/fixtures/${name}`, import.meta.url)),
    mimeType,
  );

test('an iPhone photo and a cut-out upload, and a reload keeps the half-filled listing', async ({
  server,
  visit,
}) => {
  const member = await server.found();
  await listPiece(member, { delivery: ['local'], localArea: 'Chelsea' });
  const lender = await visit('list', member);
  await expect(lender.field('Local area (optional)')).toHaveValue('Chelsea');
  await lender.fill({ Title: 'Half done' });
  await lender.upload('Choose photos', [
    sample('photo.heic', 'application/octet-stream'),
    sample('cutout.webp', 'image/webp'),
  ]);
  await lender.press('Make photo 2 the cover');
  await lender.page.reload();
  await lender.sees('What you had entered is back');
  await expect(lender.page).toHaveTitle('List a piece · Peer Peer');
  await lender.press('Save as draft');
  await lender.sees('Saved to your closet');

  const [{ id, title }] = await member.readAll('/closet');
  const [cover, second] = await Promise.all(
    (await member.read(`/listings/${id}`)).photoUrls.map(async (url) =>
      sharp(await member.read(url)),
    ),
  );
  expect([title, (await second.metadata()).height]).toEqual(['Half done', 800]);
  expect((await cover.raw().toBuffer())[0]).toBeGreaterThan(250);
  await lender.page.goto('list');
  await expect(lender.field('Title')).toHaveValue('');
});

test("an edit on one device keeps another's", async ({ server, visit }) => {
  const member = await server.found();
  const path = `/listings/${(await listPiece(member)).id}`;
  const browser = await visit(path.replace('/listings', 'list'), member);
  await browser.fill({ 'Description (optional)': 'Worn once' });
  await member.patch(path, { price7Cents: 6000 });
  await browser.press('Save changes');
  await browser.sees('Saved to your closet');
  expect(await member.read(path)).toMatchObject({
    price7Cents: 6000,
    description: 'Worn once',
  });

  await browser.page.goto('settings');
  await browser.press(/^Country/);
  await browser.press('Albania');
  const elsewhere = {
    displayName: 'Renamed',
    avatarUrl: await newPhoto(member),
  };
  await member.patch('/me', elsewhere);
  await browser.press('Save profile');
  await expect(browser.field('Display name')).toHaveValue('Renamed');
  expect(await member.read('/me')).toMatchObject({
    ...elsewhere,
    country: 'AL',
  });
  await browser.press('Remove photo 1');
  await browser.press('Save profile');
  await expect
    .poll(async () => (await member.read('/me')).avatarUrl)
    .toBeNull();
});

test('a piece that is gone says so', async ({ server, visit }) => {
  const founder = await server.found();
  const { id } = await listPiece(founder);
  await founder.patch(`/listings/${id}`, { status: 'paused' });
  const browser = await visit(`pieces/${id}`, await founder.invite());
  await browser.sees('No longer available');
  await browser.audit('gone');
  await browser.press('Go to Home');
  await browser.sees('No listings yet');
});
