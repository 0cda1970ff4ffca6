import { capitalised } from './wording';

const LABELS = {
  readyToWear: 'Ready-to-wear',
  local: 'Local handover',
  fit: "Doesn't fit",
  notAsDescribed: 'Not as described',
  toTell: 'To tell',
  price: 'Lowest price',
  priceDesc: 'Highest price',
  earning: 'Earned',
  spend: 'Spent',
  cashout: 'Cashed out',
  refund: 'Refunded',
  reversal: 'Cash-out returned',
};

/** How a value of any generated enum reads on screen. */
export const labelOf = (value) => LABELS[value] ?? capitalised(value);

/** A rental's status in a member's words. */
export const statusLabel = (status, delivery) =>
  status === 'shipped' && delivery === 'local'
    ? 'Handed over'
    : labelOf(status);
