import { raw } from '../ground/database/database.js';
import { invalid, invalidFields } from '../ground/faults/refusals.js';
import { thumbnailOf } from '../media/media-urls.js';

export const CARD_COLUMNS = {
  id: true,
  lenderId: true,
  designer: true,
  title: true,
  category: true,
  size: true,
  colour: true,
  condition: true,
  price7Cents: true,
  photoUrls: true,
  status: true,
  takenDown: true,
};

export const CARD_SQL = raw(
  Object.keys(CARD_COLUMNS)
    .map((name) => `l."${name}"`)
    .join(),
);

export const withThumbnail = (listing) => ({
  ...listing,
  thumbnailUrl: thumbnailOf(listing.photoUrls[0]),
});

const NEEDED_TO_PUBLISH = {
  photoUrls: 'Add at least one photo.',
  designer: 'Designer is required.',
  category: 'Category is required.',
  title: 'Title is required.',
  size: 'Size is required.',
  colour: 'Colour is required.',
  condition: 'Condition is required.',
  retailCents: 'Retail value is required.',
  price7Cents: '7-day price is required.',
  price14Cents: '14-day price is required.',
  delivery: 'Choose shipping, local handover or both.',
};

export function requireComplete(listing) {
  const missing = Object.entries(NEEDED_TO_PUBLISH).filter(
    ([name]) => !listing[name] || listing[name].length === 0,
  );
  if (listing.status !== 'draft' && missing.length > 0) {
    throw invalidFields(missing);
  }
  if (listing.price14Cents && listing.price14Cents < listing.price7Cents) {
    throw invalid(
      'price14Cents',
      'The 14-day price cannot be below the 7-day price.',
    );
  }
}
