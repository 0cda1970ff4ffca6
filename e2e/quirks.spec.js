// What other browsers do differently, acted out in Chromium.
import { colourOf, RED, vastRedPhoto } from './support/files.js';
import { expect, test } from './support/fixtures.js';

async function adminWithAnaToTell(server, visit) {
  const founder = await server.found();
  await founder.send('/waitlist', { email: 'ana@example.com', name: 'Ana' });
  const [{ id }] = await founder.readAll('/admin/waitlist');
  await founder.send('/admin/waitlist/approve', { ids: [id] });
  const admin = await visit('admin', founder);
  await admin.press(/^Waitlist/);
  await admin.choose('To tell 1');
  await admin.page.evaluate(() => {
    navigator.clipboard.writeText = () =>
      Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  return admin;
}

async function memberInThread(server, visit) {
  const member = await (await server.found()).invite();
  const { id } = await member.send('/conversations/support');
  const writer = await visit(`messages/${id}`, member);
  await writer.fill({ Message: '着物' });
  await expect(writer.button('Send')).toBeEnabled();
  return writer;
}

test('a refused Copy or Share shows the text, and marks no one told', async ({
  server,
  visit,
}) => {
  const admin = await adminWithAnaToTell(server, visit);
  await admin.page.evaluate(() => {
    document.execCommand = () => false;
  });
  for (const button of ['Copy', 'Share']) {
    await admin.press(button);
    await expect(admin.field('Text to copy')).toHaveValue(/Ana.*\/invite\//s);
    await admin.doesNotSee(/Copied|Marked Ana/);
    await admin.audit('copy-by-hand');
    await admin.press('Done');
  }
  await admin.page.reload();
  await admin.sees('To tell 1');
});

test('Copy works where only the older way is allowed', async ({
  server,
  visit,
}) => {
  const admin = await adminWithAnaToTell(server, visit);
  await admin.press('Copy');
  await admin.sees('Marked Ana as told');
  expect(await admin.clipboard()).toMatch(/Ana.*\/invite\//s);
});

test('a 24-megapixel photo arrives where a canvas draws nothing', async ({
  server,
  visit,
}) => {
  const member = await server.found();
  const lender = await visit('list', member);
  await lender.page.evaluate(() => {
    CanvasRenderingContext2D.prototype.drawImage = () => {};
  });
  await lender.upload('Choose photos', await vastRedPhoto());
  await lender.pictureWidth('Photos 1');
  await lender.press('Save as draft');
  await lender.sees('Saved to your closet');
  const [{ id }] = await member.readAll('/closet');
  const { photoUrls } = await member.read(`/listings/${id}`);
  expect(await colourOf(await member.read(photoUrls[0]))).toEqual(RED);
});

test('the Enter that confirms a Japanese word sends nothing', async ({
  server,
  visit,
}) => {
  const writer = await memberInThread(server, visit);
  const draft = writer.field('Message');
  for (const sign of [{ keyCode: 229 }, { isComposing: true }]) {
    await draft.dispatchEvent('keydown', { key: 'Enter', ...sign });
    await expect(draft).toHaveValue('着物');
  }
  await draft.dispatchEvent('keydown', { key: 'Enter', keyCode: 13 });
  await writer.sees(/· Sent$/);
});

test('on a touch screen, Return starts a line', async ({ server, visit }) => {
  const writer = await memberInThread(server, visit);
  const devTools = await writer.page.context().newCDPSession(writer.page);
  await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  await writer.page.keyboard.type('\nIn silk');
  await expect(writer.field('Message')).toHaveValue('着物\nIn silk');
  await writer.press('Send');
  await writer.sees(/· Sent$/);
});
