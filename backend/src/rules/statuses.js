export const BOOKED_STATUSES = [
  'accepted',
  'shipped',
  'received',
  'claimed',
  'returned',
];
/** The piece has left its lender, and is not on its way back. */
export const OUT_STATUSES = ['shipped', 'received'];
export const UNENDED_STATUSES = ['requested', ...BOOKED_STATUSES];
