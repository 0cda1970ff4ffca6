import DataLoader from 'dataloader';
import { within } from '../time/within.js';
import { join, raw, sql } from './database.js';

const LONGEST_HOLD_MS = 5;

/**
 * Gives `service` a look-up of one row by key. Those asked for together share one
 * `service.db.rows`, and nothing is cached. `rowFor()` is SQL that reads its key from
 * `asked`, whose columns have the `types` given.
 */
export function batchedLookUp(service, types, rowFor) {
  const names = Object.keys(types);
  let underWay = null;

  async function readBatch(keys) {
    // Each list is hidden in a subquery, or its length would be planned for every time.
    const lists = names.map(
      (name) =>
        sql`(SELECT ${keys.map((key) => key[name])}::${raw(types[name])}[])`,
    );
    // The limit keeps each key an index probe.
    const reading = service.db.rows`
      SELECT place::integer, found.*
      FROM unnest(${join(lists)}) WITH ORDINALITY asked (${raw(names.join())}, place),
        LATERAL (${rowFor()} LIMIT 1) found`;
    underWay = reading;
    const rows = await reading.finally(
      () => underWay === reading && (underWay = null),
    );
    const found = keys.map(() => null);
    for (const row of rows) found[row.place - 1] = row;
    return found;
  }

  /** Keys gather while the last batch is under way. */
  function whenReady(dispatch) {
    const soon = () => setImmediate(dispatch);
    if (underWay) within(LONGEST_HOLD_MS, underWay).then(soon, soon);
    else soon();
  }

  const loader = new DataLoader(readBatch, {
    cache: false,
    batchScheduleFn: whenReady,
  });
  return (key) => loader.load(key);
}
