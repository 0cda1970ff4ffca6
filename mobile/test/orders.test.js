import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import NodeFormData from 'form-data';
import { nextStepOf } from '../src/screens/RentalScreen/nextStep';
import { addDays } from '../src/utils/days';
import {
  admin,
  callerWith,
  launch,
  newMember,
  press,
  sees,
  settle,
} from './support/app';

async function newCaller(name) {
  const session = await newMember(name);
  return { session, api: callerWith(session.token) };
}

/** A handover that its lender has accepted. */
async function acceptedRental() {
  const lender = await newCaller('Lena');
  const borrower = await newCaller('Bea');
  const photo = new NodeFormData();
  photo.append(
    'file',
    createReadStream(require.resolve('../public/preview.jpg')),
  );
  const listing = await lender.api.post('/listings', {
    designer: 'Maison Exemple',
    category: 'readyToWear',
    title: 'Silk slip dress',
    size: 'M',
    colour: 'Ivory',
    condition: 'excellent',
    retailCents: 90_000,
    price7Cents: 5000,
    price14Cents: 8000,
    delivery: ['local'],
    photoUrls: [(await lender.api.post('/media', photo)).url],
  });
  await borrower.api.post('/bag', {
    listingId: listing.id,
    periodDays: 7,
    startDate: addDays(new Date().toISOString(), 5),
    delivery: 'local',
  });
  const { rentals } = await borrower.api.post(
    '/checkout',
    { creditsCents: 0, paidCents: 5500 },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );
  const path = `/rentals/${rentals[0].id}`;
  await lender.api.post(`${path}/accept`);
  return { lender, borrower, path, link: `peerpeer://orders/${rentals[0].id}` };
}

afterEach(() => focusManager.setFocused(undefined));

test('a change stays unseen until its rental is open in front of her', async () => {
  const { borrower, path } = await acceptedRental();
  const isUnseen = async () => (await borrower.api.get(path)).isUnseen;
  launch({ session: borrower.session, link: 'peerpeer://orders' });
  await sees('New');
  await sees(/^Handover by /);

  await act(async () => focusManager.setFocused(false));
  await press(/Silk slip dress/);
  await sees(/arrange the handover/);
  await act(settle);
  expect(await isUnseen()).toBe(true);

  await act(async () => focusManager.setFocused(true));
  await waitFor(async () => expect(await isUnseen()).toBe(false));
});

test("a handover's claim says how to prove a return in person", async () => {
  const { lender, borrower, path, link } = await acceptedRental();
  await lender.api.post(`${path}/ship`);
  await borrower.api.post(`${path}/receive`);
  launch({ session: borrower.session, link });
  await press('Claim fit guarantee');

  await sees(/Take a photo of the piece as Lena gets it/);
});

test('a lender is told not to send a piece to a suspended borrower', async () => {
  const { lender, borrower, link } = await acceptedRental();
  await admin.post(`/admin/members/${borrower.session.user.id}/suspend`);
  launch({ session: lender.session, link });

  await sees(/The piece cannot be sent/);
  await sees('From the club');
  expect(screen.queryByRole('button', { name: 'Mark handed over' })).toBeNull();
});

test.each([
  [['confirm', 'problem'], true],
  [['problem'], false],
])(
  'with the steps %j, asking her to confirm an overdue piece is %s',
  (actions, isAsked) => {
    const { text } = nextStepOf({
      role: 'lender',
      status: 'received',
      isOverdue: true,
      startDate: '2027-03-10',
      endDate: '2027-03-16',
      actions,
    });
    expect(text.includes('Confirm once you have it')).toBe(isAsked);
  },
);
