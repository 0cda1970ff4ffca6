import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { bodyOf } from './visitor.js';

export const ADDRESS = '1 Example Street\nExampleton';

export const inDays = (count) =>
  new Date(Date.now() + count * 86_400_000).toISOString().slice(0, 10);

export const picture = (width = 60, height = 80, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const upload = (member, bytes, name = 'photo.jpg') =>
  member.call('post', '/media').attach('file', bytes, name);

export async function newPhoto(member, bytes) {
  return (
    await bodyOf(upload(member, bytes ?? (await picture().jpeg().toBuffer())))
  ).url;
}

export async function listingForm(lender, fields) {
  return {
    designer: 'Maison Exemple',
    category: 'readyToWear',
    title: 'Silk slip dress',
    size: 'M',
    colour: 'Ivory',
    condition: 'excellent',
    retailCents: 90_000,
    price7Cents: 5000,
    price14Cents: Math.max(8000, fields?.price7Cents ?? 0),
    delivery: ['shipping', 'local'],
    photoUrls: fields?.photoUrls ?? [
      (lender.photoUrl ??= await newPhoto(lender)),
    ],
    ...fields,
  };
}

export const listPiece = async (lender, fields) =>
  lender.send('/listings', await listingForm(lender, fields));

export const addToBag = (borrower, listing, terms) =>
  borrower.post('/bag', {
    listingId: listing.id,
    periodDays: 7,
    startDate: inDays(10),
    delivery: 'shipping',
    ...terms,
  });

export const pay = (borrower, form, key = randomUUID()) =>
  borrower
    .post('/checkout', { address: ADDRESS, ...form })
    .set('Idempotency-Key', key);

export async function checkOut(borrower, creditsCents = 0) {
  const { paidCents } = await borrower.read('/bag', { creditsCents });
  return pay(borrower, { creditsCents, paidCents });
}

export async function requestRental(
  borrower,
  listing,
  { creditsCents, ...terms } = {},
) {
  await bodyOf(addToBag(borrower, listing, terms));
  return (await bodyOf(checkOut(borrower, creditsCents))).rentals[0];
}

const CLAIM = { reason: 'fit', returnMethod: 'courier', proof: 'BACK-1' };

export const takeStep = (member, { id }, step, body) =>
  member.post(
    `/rentals/${id}/${step}`,
    body ??
      (step === 'claim'
        ? CLAIM
        : { tracking: 'TRACK-1', note: 'It went wrong' }),
  );

export const BORROWER_STEPS = ['cancel', 'receive', 'claim', 'return'];
const received = ['accept', 'ship', 'receive'];

export const PATHS = {
  requested: [],
  accepted: ['accept'],
  declined: ['decline'],
  cancelled: ['cancel'],
  shipped: ['accept', 'ship'],
  received,
  claimed: [...received, 'claim'],
  returned: [...received, 'return'],
  completed: [...received, 'return', 'confirm'],
};

/** A rental of a new piece, or of `listing`, brought to `status`. */
export async function rentalAt(
  status,
  { lender, borrower, listing, ...terms },
) {
  const rental = await requestRental(
    borrower,
    listing ?? (await listPiece(lender)),
    terms,
  );
  for (const step of PATHS[status]) {
    await bodyOf(
      takeStep(BORROWER_STEPS.includes(step) ? borrower : lender, rental, step),
    );
  }
  return borrower.read(`/rentals/${rental.id}`);
}

/** Earns `lender` 4,250 credits. */
export const earnCredits = (lender, borrower) =>
  rentalAt('completed', { lender, borrower });
