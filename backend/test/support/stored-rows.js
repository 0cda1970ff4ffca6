import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

/** Every table's rows as JSON text, by table. */
export async function storedRows(db) {
  const tables = await db.$queryRaw`
    SELECT tablename::text FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'socket_io_attachments')`;
  const parts = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name, to_json(t)::text AS row FROM "${tablename}" t`,
  );
  const rows = await db.$queryRawUnsafe(parts.join(' UNION ALL '));
  return mapValues(
    groupBy(rows, ({ name }) => name),
    (group) => group.map(({ row }) => row),
  );
}

/** The tables that hold `text`. */
export const tablesHolding = async (db, text) =>
  Object.entries(await storedRows(db))
    .filter(([, rows]) => rows.join().includes(text))
    .map(([name]) => name);
