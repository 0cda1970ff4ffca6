import { writeFileSync } from 'node:fs';
import { ADDRESS, inDays } from '../../backend/test/support/market.js';
import { PASSWORD } from '../../backend/test/support/visitor.js';
import { colourOf, photoFile, RED, vastRedPhoto } from '../support/files.js';
import { expect, test as base } from '../support/fixtures.js';
import { Driving } from './driving.js';
import { ENGINES } from './engines.js';
import { Programs } from './programs.js';

const test = base.extend({
  async guest({ server }, use, info) {
    const programs = new Programs();
    try {
      const driver = await ENGINES[info.project.name](programs);
      await driver.manage().window().setRect({ width: 500, height: 950 });
      await use(new Driving(driver, `${server.url}/app/`));
      writeFileSync(
        info.outputPath('end.png'),
        await driver.takeScreenshot(),
        'base64',
      );
      await driver.quit();
    } finally {
      await programs.stop();
    }
  },
});

async function signUp(guest, name) {
  await guest.sees('invited you');
  await guest.fill({
    Email: `${name}@example.com`,
    Password: PASSWORD,
    'Display name': name,
  });
  await guest.press('Country');
  await guest.fill({ 'Search countries': 'Fran' });
  await guest.press('France');
  await guest.press('Join the club');
}

async function applyAndJoin(ana, founder) {
  await ana.open('');
  await ana.press('Join waitlist');
  await ana.fill({ Email: 'ana@example.com', Name: 'Ana' });
  await ana.press('Join the waitlist');
  await ana.sees('No. 1');
  await expect.poll(ana.address).toContain('#');
  const privateLink = await ana.address();
  await ana.forget();

  const [{ id }] = await founder.readAll('/admin/waitlist');
  await founder.send('/admin/waitlist/approve', { ids: [id] });
  await ana.open(privateLink);
  await ana.press('Create my account');
  await signUp(ana, 'Ana');
}

async function listGown(ana) {
  const photos = [
    await vastRedPhoto(),
    await photoFile(),
    await photoFile('teal'),
  ];
  const paths = photos.map(({ name, buffer }) => {
    const path = test.info().outputPath(name);
    writeFileSync(path, buffer);
    return path;
  });
  await ana.press('List a piece');
  await ana.upload('Choose photos', paths);
  await ana.fill({
    Designer: 'Hermès',
    Title: 'Silk gown',
    Size: 'FR 38',
    Colour: 'Red',
    'Retail value': '1200',
    '7-day price': '50',
    '14-day price': '80',
  });
  for (const name of ['Couture', 'Excellent', 'Shipping', 'Publish'])
    await ana.press(name);
  await ana.sees('New today');
}

test('an applicant joins and lists a piece, and an invited guest rents it', async ({
  server,
  guest,
}) => {
  const founder = await server.found();
  await applyAndJoin(guest, founder);
  await listGown(guest);
  const [{ id }] = await founder.readAll('/listings');
  const { photoUrls } = await founder.read(`/listings/${id}`);
  expect(await colourOf(await founder.read(photoUrls[0]))).toEqual(RED);
  await guest.press('Closet');
  await guest.press('Sign out');
  await guest.sees('A community of women');

  const { code } = await founder.send('/invites');
  await guest.open(`invite/${code}`);
  await signUp(guest, 'Bea');
  // Where WebKit can choose among slides, it is sometimes right by chance.
  for (let opening = 0; opening < 4; opening += 1) {
    await guest.press('Silk gown');
    expect(await guest.slideShown(3)).toMatch(/photo 1$/);
    await guest.press('Next photo');
    await guest.sees('2 of 3');
    await guest.press('Back');
  }

  await guest.open(`pieces/${id}?from=${inDays(10)}`);
  await guest.press('Add to bag');
  await guest.press('Check out');
  await guest.fill({ 'Shipping address': ADDRESS });
  await guest.press('Pay ');
  await guest.sees('Your request is with the lender');

  await guest.open(`pieces/${id}`);
  await guest.press('Message lender');
  await guest.fill({ Message: 'Does it run small?' });
  await guest.press('Send');
  await guest.sees('· Sent');
  await guest.open('messages');
  await guest.sees('Does it run small?');
});
