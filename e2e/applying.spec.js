// An applicant may wait for weeks, and her page is how she hears.
import { PASSWORD } from '../backend/test/support/visitor.js';
import { expect, test } from './support/fixtures.js';

const WAITING = "Ana Lee, you're on the waitlist";

async function apply(visit, email = 'ana@example.com') {
  const ana = await visit('waitlist');
  await ana.fill({ Email: email, Name: 'Ana Lee' });
  await ana.press('Join the waitlist');
  return ana;
}

/** Safari has erased all that the page stored, and kept the server's cookies. */
async function returnAfterAWeek({ page }, path) {
  await page.evaluate(() => window.localStorage.clear());
  await page.goto(path);
}

test('her place outlasts erased storage, until she says that it is not hers', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const ana = await apply(visit);
  await ana.sees(WAITING);
  await returnAfterAWeek(ana, 'waitlist');
  await ana.sees(WAITING);
  await expect(ana.page).toHaveURL(/waitlist#[\w-]{43}$/);

  const [{ id }] = await founder.readAll('/admin/waitlist');
  await founder.send('/admin/waitlist/approve', { ids: [id] });
  await returnAfterAWeek(ana, '/');
  await ana.press("You're invited: see your code");
  const otherTab = await ana.newTab('waitlist');
  await otherTab.sees('ana@example.com');

  await ana.press('Not you?');
  await ana.press('Forget it');
  await ana.sees('No invite yet?');
  await otherTab.sees('No invite yet?');
  expect(await ana.page.context().cookies()).toEqual([]);
});

test('joining the club leaves no cookie behind', async ({ server, visit }) => {
  const founder = await server.found();
  const { link } = await founder.send('/waitlist', {
    email: 'ana@example.com',
    name: 'Ana Lee',
  });
  const [{ id }] = await founder.readAll('/admin/waitlist');
  await founder.send('/admin/waitlist/approve', { ids: [id] });

  const ana = await visit(link.replace('#', '%23'));
  await ana.press('Create my account');
  await expect(ana.field('Display name')).toHaveValue('Ana Lee');
  await ana.fill({ Password: PASSWORD });
  await ana.press('Join the club');
  await ana.sees('No listings yet');
  await expect.poll(() => ana.page.context().cookies()).toEqual([]);
});

test('a mistyped email gets a suggestion, and she corrects her details while she waits', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const ana = await visit('waitlist');
  await ana.fill({ Email: 'ana@hotmial.com', Name: 'Ana Lee' });
  await ana.sees('Did you mean');
  await ana.audit('waitlist-suggestion');
  await ana.press('Did you mean ana@hotmail.com?');
  await expect(ana.field('Email')).toHaveValue('ana@hotmail.com');
  await ana.fill({ Email: 'ana@gmial.con' });
  await ana.press('Join the waitlist');
  await ana.sees(WAITING);
  await founder.send('/waitlist', { email: 'bea@example.com', name: 'Bea' });
  await ana.audit('waitlist-mistyped');
  await ana.press('Did you mean ana@gmail.com?');
  await ana.doesNotSee('ana@gmial.con');

  await ana.press('Correct my details');
  await ana.fill({ Email: 'bea@example.com' });
  await ana.press('Save');
  await ana.sees('That email is already on the waitlist.');
  await ana.audit('waitlist-correcting');
  await ana.fill({ Email: 'ana@example.com' });
  await ana.press('Save');
  await ana.sees('ana@example.com');
  const [first] = await founder.readAll('/admin/waitlist');
  expect(first.email).toBe('ana@example.com');

  await ana.press('Correct my details');
  await ana.fill({ Name: 'Someone Else' });
  await founder.send('/admin/waitlist/approve', { ids: [first.id] });
  await ana.press('Save');
  await ana.sees('it can no longer be changed');
});

test('a replacement link is remembered, and the old one leads to it', async ({
  server,
  visit,
}) => {
  const founder = await server.found();
  const ana = await apply(visit);
  await expect(ana.page).toHaveURL(/#/);
  const oldLink = ana.page.url();
  const [{ id }] = await founder.readAll('/admin/waitlist');
  const { link } = await founder.send(`/admin/waitlist/${id}/link`);
  await (await ana.newTab(link)).sees(WAITING);

  const later = await ana.newTab('waitlist');
  await later.sees(WAITING);
  await returnAfterAWeek(later, oldLink.replace('#', '?from=mail#'));
  await later.sees('This link no longer works');
  await later.audit('waitlist-replaced');
  await later.press('See your application');
  await later.sees(WAITING);
  await expect(later.page).toHaveURL(link);
});

test('a member who applies, once or twice, is offered Sign in', async ({
  server,
  visit,
}) => {
  const { email } = (await server.found()).user;
  for (const answer of [WAITING, 'This email is already on the waitlist']) {
    const member = await apply(visit, email);
    await member.sees(answer);
    await member.press('Already a member? Sign in');
    await member.fill({ Email: email, Password: PASSWORD });
    await member.press('Sign in');
    await expect(member.find('tab', /^Closet/)).toBeVisible();
  }
});
