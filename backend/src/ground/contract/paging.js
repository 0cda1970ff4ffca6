import { invalid } from '../faults/refusals.js';
import { Text, Whole } from './fields.js';

const DEFAULT_LIMIT = 24;
const LARGEST_INTEGER = 2 ** 31 - 1;
const CURSOR = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export class PageQuery {
  @Text('Cursor', { max: 60, optional: true })
  cursor;

  @Whole('Limit', { min: 1, max: 100, optional: true, inQuery: true })
  limit;
}

export class SearchPageQuery extends PageQuery {
  @Text('Search', { max: 100, optional: true })
  q;
}

/** Ids are UUIDv7, so their order is the order of creation. */
export const NEWEST_FIRST = { direction: 'desc' };
export const OLDEST_FIRST = { direction: 'asc' };

export const pageSize = ({ limit }) => limit ?? DEFAULT_LIMIT;

/** The sort value and id of the last row of the previous page. */
export function readCursor(cursor, { isInstant, isAmount }) {
  const [, digits, id] = CURSOR.exec(cursor) ?? [];
  if (!id) throw invalid('cursor', 'Cursor must come from the previous page.');
  const number = Number(digits);
  if (isInstant) return { id, value: new Date(number) };
  return { id, value: isAmount ? number : Math.min(number, LARGEST_INTEGER) };
}

/** Makes a page of `rows`, which hold one row too many if another page follows. */
export function toPage(rows, page, { key }) {
  const items = rows.slice(0, pageSize(page));
  const last = rows.length > items.length && items.at(-1);
  return {
    items,
    nextCursor: last ? `${key ? Number(last[key]) : 0}_${last.id}` : null,
  };
}

function beyond(cursor, order) {
  const { key, direction } = order;
  const { value, id } = readCursor(cursor, order);
  const past = direction === 'asc' ? 'gt' : 'lt';
  if (!key) return { id: { [past]: id } };
  return {
    // The first condition alone is what lets the index skip ahead.
    [key]: { [`${past}e`]: value },
    OR: [{ [key]: { [past]: value } }, { id: { [past]: id } }],
  };
}

export const mapPage = ({ items, nextCursor }, change) => ({
  items: items.map(change),
  nextCursor,
});

/** Reads one page of `table`, sorted by `order.key` (if any) and then by id. */
export async function readPage(table, page, { where, order, ...shape }) {
  const { key, direction, isUnique } = order;
  const sortKeys = [key, !isUnique && 'id'].filter(Boolean);
  const rows = await table.findMany({
    ...shape,
    where: page.cursor
      ? { AND: [where ?? {}, beyond(page.cursor, order)] }
      : where,
    orderBy: sortKeys.map((name) => ({ [name]: direction })),
    take: pageSize(page) + 1,
  });
  return toPage(rows, page, order);
}

/** A badge stops at 99, so the count stops at 100. */
export const countForBadge = (table, where) =>
  table.count({ where, take: 100 });
