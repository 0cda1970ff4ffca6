import { fillSampleClub } from '../backend/demo/sample-club.js';
import { absurdPng, cutOffJpeg } from '../backend/test/support/bad-pictures.js';
import { file, photoFile, videoFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';

test('acceptance check 4: she lists a piece, through every mistake, and it is found', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const lender = await visit('', await founder.invite({ displayName: 'Lena' }));
  await lender.press('List a piece');
  await lender.fill({
    Designer: 'Hermès',
    Title: 'Silk <b>gown</b>',
    Size: 'FR 38',
    Colour: 'Navy',
    'Retail value': '1.200,00',
    '7-day price': '0,99',
    '14-day price': '$49.50',
  });
  await lender.choose('Couture');
  await lender.choose('Excellent');
  await lender.find('checkbox', 'Shipping').click();

  const photo = await photoFile();
  for (const [files, message] of [
    [
      file('notes.txt', Buffer.from('text'), 'text/plain'),
      'notes.txt: Choose a JPEG, PNG, WebP or HEIC photo',
    ],
    [
      file('notes.jpg', Buffer.from('text')),
      'notes.jpg: Choose a JPEG, PNG, WebP or HEIC photo',
    ],
    [file('half.jpg', await cutOffJpeg()), 'half.jpg: That photo is damaged'],
    [
      file('heavy.jpg', Buffer.alloc(11 * 2 ** 20)),
      'heavy.jpg: That file is over 10 MB',
    ],
    [
      file('film.mp4', Buffer.from('film'), 'video/mp4'),
      'film.mp4: That file is a video',
    ],
    [
      file('vast.png', await absurdPng(), 'image/png'),
      'vast.png: That picture is too large',
    ],
    [Array(11).fill(photo), 'The limit is 10'],
  ]) {
    await lender.upload('Choose photos', files);
    await lender.sees(message);
  }
  await lender.page.route('**/media', (route) => route.abort(), { times: 1 });
  await lender.upload('Choose photos', await photoFile('teal', 3000));
  await lender.sees('An upload above has failed');
  await expect(lender.button('Publish')).toBeDisabled();
  await lender.press('Retry upload');
  await lender.upload('Choose photos', [photo, await photoFile('maroon')]);
  await lender.pictureWidth('Photos 3');
  await lender.audit('list-item');

  await lender.press('Publish');
  await lender.sees('7-day price must be at least US$1');
  await lender.fill({ '7-day price': '50' });
  await lender.press('Publish');
  await lender.sees('cannot be below the 7-day price');
  await lender.press('Close');
  await lender.press('Not now');
  await lender.fill({ '14-day price': '80' });
  await lender.press('Publish');
  await lender.sees('New today');
  await lender.sees('Silk <b>gown</b>');

  const borrower = await visit('search', founder);
  await borrower.press('Filters');
  await borrower.fill({ Designer: 'herm', Size: 'fr 40' });
  await borrower.find('checkbox', 'Hermès').click();
  await borrower.audit('filters');
  await borrower.press('Show results');
  await borrower.sees('No matches — clear filters');
  await borrower.press(/^Filters/);
  await borrower.find('checkbox', 'FR 38').click();
  await borrower.press('Show results');
  await borrower.sees('gown');
  await borrower.page.reload();
  await expect(borrower.button('Filters, 2')).toBeVisible();
  await borrower.press(/gown/);
  await borrower.sees('US$1,200');
  expect(await borrower.pictureWidth(/photo 1$/)).toBe(1200);
  await borrower.press('Next photo');
  await borrower.sees('2 of 3');
});

test('a bag or jewel starts as one size, and a size that she gave stays', async ({
  server,
  visit,
}) => {
  const { borrower: member } = await fillSampleClub(server);
  const lender = await visit('list', member);
  const size = lender.field('Size');

  await lender.choose('Handbag');
  await expect(size).toHaveValue('One size');
  await lender.choose('Shoes');
  await expect(size).toHaveValue('');
  await lender.choose(/^Jewel/);
  await expect(size).toHaveValue('One size');
  await lender.fill({ Size: 'Mini' });
  await lender.choose('Handbag');
  await expect(size).toHaveValue('Mini');
});

test('acceptance check 12: offline, what she browsed shows and writes are off', async ({
  server,
  visit,
}) => {
  const { borrower: member } = await fillSampleClub(server);
  const borrower = await visit('', member);
  await borrower.sees('Sample: black tie');
  await borrower.audit('home');
  await borrower.openTab('Search');
  await borrower.sees('Day bag');
  await borrower.audit('search');
  await borrower.fill({ 'Search pieces': 'tea dress' });
  await borrower.doesNotSee('Day bag');
  await borrower.press(/Tea dress/);
  await borrower.press('Save');
  await expect(borrower.button('Remove from saved')).toBeEnabled();

  await borrower.press('Next month');
  await borrower.press(/^10 /);
  await expect(borrower.button('Add to bag')).toBeEnabled();
  await borrower.audit('item');

  await borrower.page.context().setOffline(true);
  await borrower.sees("You're offline");
  await expect(borrower.button('Add to bag')).toBeDisabled();
  await borrower.press('Back');
  await borrower.fill({ 'Search pieces': 'never searched' });
  await borrower.sees('Not available offline');
  await borrower.fill({ 'Search pieces': 'tea dress' });
  await borrower.press(/Tea dress/);
  await borrower.pictureWidth(/photo 1$/);
  await borrower.audit('item-offline');
  await borrower.page.context().setOffline(false);

  await borrower.press(/Sample lender/);
  await borrower.sees('Wool blazer');
  await borrower.audit('member-closet');
  await borrower.page.goto('saved');
  await borrower.sees('Tea dress');
  await borrower.audit('saved');
  await borrower.page.goto('closet');
  const stored = () =>
    borrower.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Tea dress');
  await borrower.press('Sign out');
  await expect.poll(stored).not.toContain('Tea dress');
});

test('she drafts, edits, pauses and deletes from her closet', async ({
  server,
  visit,
}) => {
  const lender = await visit('closet', (await fillSampleClub(server)).lender);
  await lender.press('List a piece');
  await lender.fill({ Title: 'Unfinished' });
  await lender.press('Save as draft');
  await lender.sees(/^draft$/);
  await lender.audit('closet');
  await lender.press(/Unfinished/);
  await lender.press('Delete');
  await lender.press('Delete listing');
  await lender.sees('Your pieces');
  await lender.doesNotSee('Unfinished');

  await lender.press(/Day bag/);
  await lender.press('Pause');
  await lender.sees(/^paused$/);
  await lender.press('Edit');
  await lender.fill({ '7-day price': '47,5' });
  await lender.press('Save changes');
  await expect(lender.button('Resume')).toBeVisible();
  await lender.sees('US$47.50');
  await lender.audit('item-own');
});

test('an admin curates a collection and a story with video, and takes a listing down', async ({
  server,
  visit,
}) => {
  const club = await fillSampleClub(server);
  const admin = await visit('admin', club.admin);
  await admin.press(/^Collections/);
  await admin.sees('Sample: autumn');
  await admin.audit('collections');
  await admin.press('New collection');
  await admin.fill({ Title: 'Weddings', 'Find a piece to add': 'pumps' });
  await admin.choose('Occasion');
  await admin.press('Add Satin pumps');
  await admin.audit('collection-editor');
  await admin.press('Save collection');
  await admin.sees('Occasion · 1 piece');

  await admin.page.goto('admin/stories');
  await admin.press('New story');
  await admin.press(/^Sample lender/);
  await admin.fill({ Title: 'On film', Story: 'A few words.' });
  await admin.upload('Choose a video', await videoFile(admin.page));
  await admin.sees('A video is attached');
  await admin.choose('Published');
  await admin.audit('story-editor');
  await admin.press('Save story');
  await admin.sees('Story saved');

  await admin.page.goto('admin/reports');
  await admin.sees('A sample report.');
  await admin.audit('reports');
  await admin.press('Take down');
  await admin.fill({ Reason: 'Not genuine' });
  await admin.press('Yes, take it down');
  await admin.sees('No open reports');

  const member = await visit('', club.borrower);
  await member.press('See all: Weddings');
  await member.sees('Satin pumps');
  await member.audit('collection');
  await member.press('Back');
  await member.doesNotSee('Day bag');
  await member.press('See all: Featured members');
  await member.sees('On film');
  await member.audit('stories');
  await member.press(/On film/);
  const video = member.page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 300);
  await expect(video).toHaveJSProperty('playsInline', true);
  await expect(video).not.toHaveAttribute('controlslist', /nofullscreen/);
  await member.audit('story');
  await member.press(/Sample lender/);
  await member.sees('Silk ball gown');
});
