import { listPiece, newPhoto } from '../backend/test/support/market.js';
import { atOnce, PASSWORD } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

test('a new cover joins a photo added elsewhere, and a double tap removes one', async ({
  server,
  visit,
}) => {
  const member = await server.found();
  const [a, b, c, d] = await atOnce(4, () => newPhoto(member));
  const { id } = await listPiece(member, { photoUrls: [a, b, c] });
  const her = await visit(`list/${id}`, member);
  await her.doubleTap('Remove photo 1', 120);
  await expect(her.button(/^Remove photo/)).toHaveCount(2);
  await her.press('Make photo 2 the cover');

  await her.fill({ '7-day price': '90' });
  await her.press('Save changes');
  await her.sees('cannot be below the 7-day price');
  await her.fill({ '7-day price': '70' });
  await her.doesNotSee('cannot be below the 7-day price');

  await member.patch(`/listings/${id}`, { photoUrls: [a, b, c, d] });
  await her.press('Save changes');
  await expect(her.text('Photos changed elsewhere')).toBeInViewport();
  await her.audit('changed-elsewhere');
  await her.press('Save changes');
  await her.sees('Saved to your closet');
  expect(await member.read(`/listings/${id}`)).toMatchObject({
    photoUrls: [c, b, d],
    price7Cents: 7000,
  });
});

test('a reload keeps a half-written story and collection', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const { email } = await founder.read('/me');
  const piece = await listPiece(founder);
  const admin = await visit('admin/story', founder);
  await admin.fill({ 'Find a member': email, Title: 'At work', Story: 'One' });
  await admin.press(/@/);
  await admin.page.reload();
  await admin.sees('What you had entered is back');
  await expect(admin.button('Change')).toBeVisible();
  await admin.press('Save story');
  await admin.sees('Story saved');
  expect(await founder.readAll('/admin/stories')).toMatchObject([
    { memberId: founder.id, title: 'At work', body: 'One' },
  ]);

  await admin.page.goto('admin/collection');
  await admin.fill({ Title: 'Galas', 'Find a piece to add': 'silk' });
  await admin.choose('Season');
  await admin.press('Save collection');
  await admin.sees('Pieces cannot be empty. Add at least one.');
  await admin.press(`Add ${piece.title}`);
  await admin.page.reload();
  await expect(admin.button(`Remove ${piece.title}`)).toBeVisible();
  await admin.press('Save collection');
  await admin.sees('Collection saved');
});

test('Settings and its sheets ask before her typing is lost', async ({
  server,
  visit,
}) => {
  const her = await visit('settings', await server.found());
  await her.press('Change email');
  await her.fill({ 'New email': 'new@example.com' });
  await her.page.keyboard.press('Escape');
  await her.audit('discard-sheet');
  await her.press('Not now');
  await expect(her.field('New email')).toHaveValue('new@example.com');
  await her.press('Close');
  await her.press('Discard');

  await her.fill({ 'Display name': 'Renamed' });
  const browserAsks = her.page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.type();
  });
  await her.page.reload();
  expect(await browserAsks).toBe('beforeunload');
  await expect(her.field('Display name')).toHaveValue('Renamed');
  await her.press('Back');
  await her.press('Not now');
  await her.press('Save profile');
  await her.sees('Profile saved');
  await her.doesNotSee('What you had entered is back');
  await her.press('Back');
  await expect(her.button('Save profile')).toHaveCount(0);

  await her.page.goto('settings');
  await her.fill({ 'Display name': 'Again', 'New password': 'half typed' });
  await her.press('Back');
  await her.press('Discard');
  await expect(her.button('Save profile')).toHaveCount(0);
});

for (const fate of ['slow', 'lost']) {
  test(`she stays signed in when a new password's reply is ${fate}`, async ({
    server,
    visit,
  }) => {
    const her = await visit('settings', await server.found());
    await her.page.route('**/auth/password', async (route) => {
      const refused = her.page.waitForResponse((one) => one.status() === 401);
      const response = await route.fetch();
      await refused;
      await her.page.waitForTimeout(300);
      await (fate === 'slow' ? route.fulfill({ response }) : route.abort());
    });
    await her.fill({
      'Current password': PASSWORD,
      'New password': 'velvet and lace',
    });
    await her.press('Change password');
    await her.sees('Password changed');
    await expect(her.button('Save profile')).toBeVisible();
    await her.page.reload();
    await expect(her.button('Save profile')).toBeVisible();
  });
}

test('Saved says that her pieces are only paused', async ({
  server,
  visit,
}) => {
  const lender = await server.found();
  const member = await lender.invite();
  const { id } = await listPiece(lender);
  await member.put(`/saved/${id}`);
  await lender.patch(`/listings/${id}`, { status: 'paused' });
  const her = await visit('saved', member);
  await her.sees('1 saved piece is paused');
  await her.doesNotSee('Nothing saved yet');
  await her.audit('saved-paused');
});
