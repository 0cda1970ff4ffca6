import { pageSize, readCursor } from '../contract/paging.js';
import { likeFragments } from '../contract/text.js';
import { join, raw, sql } from '../database/database.js';
import { invalid } from '../faults/refusals.js';
import { isFreeFor, ON_OFFER } from '../rules/availability.js';
import { lastDayOf } from '../rules/dates.js';
import { addDays } from '../settings/days.js';
import { CARD_SQL, keyOf } from './listing-rules.js';

export const ORDERS = {
  newest: { key: 'publishedAt', direction: 'desc', isInstant: true },
  price: { key: 'price7Cents', direction: 'asc' },
  priceDesc: { key: 'price7Cents', direction: 'desc' },
};

const column = (name) => raw(`"${name}"`);

/** With only one date given, the search is for the week that it starts or ends. */
function spanAskedFor({ from, to }) {
  const span = { from: from ?? addDays(to, -6), to: to ?? lastDayOf(from, 7) };
  if (span.to < span.from)
    throw invalid('to', 'The last day cannot be before the first.');
  return span;
}

function beyond(cursor, order) {
  const { value, id } = readCursor(cursor, order);
  const past = raw(order.direction === 'asc' ? '>' : '<');
  return sql`(${column(order.key)}, id) ${past} (${value}, ${id}::uuid)`;
}

/** One page of a search, and one row more to show whether another follows. */
export function searchSql(memberId, search, order, moment) {
  const {
    designer,
    size,
    colour,
    category,
    condition,
    lenderId,
    minCents,
    cursor,
  } = search;
  const maxCents = search.maxCents ?? null;
  if (maxCents !== null && minCents > maxCents) {
    throw invalid('maxCents', 'The highest price cannot be below the lowest.');
  }
  const equalTo = {
    designerKey: keyOf(designer),
    sizeKey: keyOf(size),
    colourKey: keyOf(colour),
    category,
    condition,
    lenderId,
  };
  const conditions = [
    ON_OFFER,
    ...Object.entries(equalTo).map(
      ([name, value]) => value && sql`${column(name)} = ${value}`,
    ),
    ...likeFragments(search.q).map(
      (fragment) => sql`"searchText" LIKE ${`%${fragment}%`}`,
    ),
    minCents && sql`"price7Cents" >= ${minCents}`,
    maxCents !== null && sql`"price7Cents" <= ${maxCents}`,
    (search.from || search.to) &&
      isFreeFor(memberId, spanAskedFor(search), moment),
    cursor && beyond(cursor, order),
  ];
  const direction = raw(order.direction);
  return sql`
    SELECT ${CARD_SQL}, l."publishedAt" FROM listings l WHERE ${join(conditions.filter(Boolean), ' AND ')}
    ORDER BY ${column(order.key)} ${direction}, id ${direction} LIMIT ${pageSize(search) + 1}`;
}
