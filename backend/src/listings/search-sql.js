import { pageSize, readCursor } from '../ground/contract/paging.js';
import { join, raw, sql } from '../ground/database/database.js';
import { invalid } from '../ground/faults/refusals.js';
import { isFreeFor, ON_OFFER } from './availability.js';
import {
  earliestStart,
  lastDayOf,
  latestStart,
  PERIOD_DAYS,
} from '../rules/dates.js';
import { addDays } from '../ground/time/days.js';
import { Delivery } from './dto/listing.dto.js';
import { CARD_SQL } from './listing-rules.js';
import { matchesTerms } from './search-terms.js';

export const ORDERS = {
  newest: { key: 'publishedAt', direction: 'desc', isInstant: true },
  price: { key: 'price7Cents', direction: 'asc', isAmount: true },
  priceDesc: { key: 'price7Cents', direction: 'desc', isAmount: true },
};

/**
 * The planner expects any word in about 1% of pieces at least. For one page it would read
 * them in order, and so read them all for a rare word. For this many rows it does so only
 * if the words are truly common.
 */
const ROWS_PLANNED_FOR_TEXT = 200;

const column = (name) => raw(`"${name}"`);
export const allMet = (conditions) => join(conditions.filter(Boolean), ' AND ');

/** The shortest rental that covers her dates. With only one given, it is the week that it starts or ends. */
function spanAskedFor({ from, to }) {
  const first = from ?? addDays(to, -6);
  if (to && to < first)
    throw invalid('to', 'The last day cannot be before the first.');
  const ends = PERIOD_DAYS.map((days) => lastDayOf(first, days));
  return { from: first, to: ends.find((end) => !to || end >= to) ?? to };
}

function canBeBookedBy(memberId, span, moment) {
  const inTime = Delivery.values.filter(
    (method) =>
      span.from >= earliestStart(moment.today, method) &&
      span.from <= latestStart(moment.today),
  );
  if (inTime.length === 0) return sql`false`;
  return allMet([
    inTime.length < Delivery.values.length &&
      sql`delivery && ${inTime}::text[]`,
    sql`"lenderId" <> ${memberId}::uuid`,
    isFreeFor(memberId, span, moment),
  ]);
}

function beyond(cursor, order) {
  const { value, id } = readCursor(cursor, order);
  const past = raw(order.direction === 'asc' ? '>' : '<');
  return sql`(${column(order.key)}, id) ${past} (${value}, ${id}::uuid)`;
}

/** One page of a search, and one row more to show whether another follows. */
export function searchSql(memberId, search, order, moment) {
  const { lenderId, minCents, cursor } = search;
  const maxCents = search.maxCents ?? null;
  if (maxCents !== null && minCents > maxCents) {
    throw invalid('maxCents', 'The highest price cannot be below the lowest.');
  }
  const conditions = allMet([
    ON_OFFER,
    matchesTerms(search),
    lenderId && sql`"lenderId" = ${lenderId}`,
    minCents && sql`"price7Cents" >= ${minCents}`,
    maxCents !== null && sql`"price7Cents" <= ${maxCents}`,
    (search.from || search.to) &&
      canBeBookedBy(memberId, spanAskedFor(search), moment),
    cursor && beyond(cursor, order),
  ]);
  const direction = raw(order.direction);
  const matches = sql`
    SELECT ${CARD_SQL}, l."publishedAt" FROM listings l WHERE ${conditions}
    ORDER BY ${column(order.key)} ${direction}, id ${direction}`;
  const limit = pageSize(search) + 1;
  if (!search.q) return sql`${matches} LIMIT ${limit}`;
  // Materialised, it is planned by itself, and read in its own order only as far as is asked.
  return sql`
    WITH matches AS MATERIALIZED (${matches} LIMIT ${ROWS_PLANNED_FOR_TEXT})
    SELECT * FROM matches LIMIT ${limit}`;
}
