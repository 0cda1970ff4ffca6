import fc from 'fast-check';
import { likelierEmail } from '../src/utils/emailSlips';
import { ticketIn } from '../src/utils/tickets';
import {
  admin,
  fill,
  inApp,
  launch,
  newEmail,
  press,
  quit,
  sees,
} from './support/app';

test.each([
  ['gmial.con', 'gmail.com'],
  ['GMAIL.CO', 'gmail.com'],
  ['hotmial.co.uk', 'hotmail.co.uk'],
  ['yaho.fr', 'yahoo.fr'],
  ['iclould.com', 'icloud.com'],
  ['example.cmo', 'example.com'],
])('%s is probably %s', (typed, meant) =>
  expect(likelierEmail(` Zoë+a@${typed} `)).toBe(`Zoë+a@${meant}`),
);

test.each([
  'gmail.com',
  'mail.com',
  'ymail.com',
  'hotmail.fr',
  'ucl.ac.uk',
  'brand.co',
  'brand.ae',
  'studio.design',
  'gmail',
  '',
])('"%s" gets no suggestion', (domain) =>
  expect(likelierEmail(`ana@${domain}`)).toBeUndefined(),
);

test('a ticket is found however often its link was encoded', () =>
  fc.assert(
    fc.property(
      fc.stringMatching(/^[\w-]{43}$/),
      fc.nat(3),
      (ticket, times) => {
        let link = `https://club.example/app/waitlist#${ticket}`;
        for (let time = 0; time < times; time += 1)
          link = `https://scanner.example/?url=${encodeURIComponent(link)}&reserved=0`;
        expect(ticketIn(link)).toBe(ticket);
      },
    ),
    { seed: 1 },
  ));

test('she corrects her name, and a replacement link takes over from the stored one', async () => {
  const email = newEmail();
  launch({ link: 'peerpeer://waitlist' });
  await fill({ Email: email, Name: 'Anna' });
  await press('Join the waitlist');
  await sees(email);
  await press('Correct my details');
  await fill({ Name: 'Ana' });
  await press('Save');
  await sees("Ana, you're on the waitlist");
  await quit();

  const { items } = await admin.get('/admin/waitlist', {
    params: { q: email },
  });
  const { link } = await admin.post(`/admin/waitlist/${items[0].id}/link`);
  launch({ link: inApp(link).replace('#', '%23') });
  await sees(email);
  await quit();

  launch();
  await sees(/You're No\. \d+ on the waitlist/);
});
