// Apart from the other labels and letters, which a visitor's first script carries.
import { formatSpan } from './days';
import { labelOf } from './labels';
import { greeting, letter } from './letters';
import { dateAndTime } from './wording';

/** A request that its lender never answered, though its status is `declined`. */
export const hasLapsed = ({ status, endedBy }) =>
  status === 'declined' && endedBy === 'timeout';

export const returnMethodLabel = (method, delivery) =>
  method === 'courier' && delivery === 'local'
    ? 'Hand or courier'
    : labelOf(method);

export const reminderLetter = (rental) =>
  letter(
    rental.lenderEmail,
    'A Peer Peer request is waiting for you',
    greeting(rental.lender.displayName),
    `${rental.borrower.displayName} has asked to rent “${rental.title}” for ${formatSpan(rental.startDate, rental.endDate)}. Please accept or decline it under Orders by ${dateAndTime(rental.dueAt)}, when the request lapses.`,
  );
