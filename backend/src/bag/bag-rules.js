import { sql } from '../ground/database/database.js';
import { conflict, invalid } from '../ground/faults/refusals.js';
import {
  isFreeFor,
  isOverduePiece,
  ON_OFFER,
} from '../listings/availability.js';
import {
  BUFFER_DAYS,
  earliestStart,
  latestStart,
  spanOf,
} from '../rules/dates.js';
import { dayInWords } from '../ground/time/days.js';

/** What a line's terms depend on, as JSON columns of listing `l`. */
export const pieceFor = (memberId, span, moment, exceptLine) => sql`
  l."lenderId", l.designer, l.title, l."photoUrls", l."price7Cents", l."price14Cents", l.delivery,
  ${ON_OFFER} AS "isOnOffer", ${isOverduePiece(moment)} AS "isOverdue",
  ${isFreeFor(memberId, span, moment, exceptLine)} AS "isFree"`;

const LINE_SPAN = { from: sql`b."startDate"`, to: sql`b."endDate"` };

/** Bag line `b` of a member, with its piece as it is now. */
export const lineWithPiece = ({ id }, moment) => sql`
  b.*, (SELECT to_json(piece) FROM (
    SELECT ${pieceFor(id, LINE_SPAN, moment, sql`b.id`)}
    FROM listings l WHERE l.id = b."listingId") piece) AS piece`;

/** Why a piece cannot be rented on these terms, or nothing if it can. */
export function objectionTo({ span, delivery }, piece, today) {
  if (!piece.isOnOffer) return conflict('This piece is no longer available.');
  if (piece.isOverdue) {
    return conflict(
      'This piece is overdue from a rental, and cannot be booked until it is back.',
    );
  }
  if (!piece.delivery.includes(delivery)) {
    return invalid('delivery', 'The lender does not offer that delivery.');
  }
  const earliest = earliestStart(today, delivery);
  if (span.from < earliest) {
    return invalid(
      'startDate',
      `With this delivery, the earliest start is ${dayInWords(earliest)}.`,
    );
  }
  if (span.from > latestStart(today)) {
    return invalid('startDate', 'A rental can start at most 365 days ahead.');
  }
  if (!piece.isFree) {
    return conflict(
      `Those dates are taken, or within ${BUFFER_DAYS} days of another rental.`,
      'startDate',
    );
  }
}

export const termsOf = ({ userId, ...line }, piece) => ({
  ...line,
  borrowerId: userId,
  lenderId: piece.lenderId,
  designer: piece.designer,
  title: piece.title,
  photoUrl: piece.photoUrls[0],
  priceCents: line.periodDays === 7 ? piece.price7Cents : piece.price14Cents,
});

/** A stored line on today's terms. One that can no longer be rented gains a notice. */
export function reviewed({ piece, ...line }, today) {
  const wanted = { span: spanOf(line), delivery: line.delivery };
  const objection = !line.notice && objectionTo(wanted, piece, today);
  return {
    ...termsOf(line, piece),
    notice: objection
      ? `“${piece.title}” has left your bag. ${objection.message}`
      : line.notice,
  };
}
