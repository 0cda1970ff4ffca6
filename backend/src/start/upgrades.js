// What a migration cannot work out in SQL, it leaves null for these to fill in.
import path from 'node:path';
import { sum } from 'es-toolkit/math';
import { searchTextOf } from '../ground/contract/text.js';
import { raw, sql } from '../ground/database/database.js';
import { searchColumnsOf } from '../listings/search-terms.js';
import { bytesIn, filesOf } from '../media/media-files.js';
import { placeInOrders } from '../rentals/next-step.js';
import { derivedColumnsOf } from '../waitlist/entry-columns.js';

const BATCH = 500;

async function fillIn(db, table, missing, columnsFor) {
  const readBatch = () => db.rows`
    SELECT to_json(t) AS row FROM ${table} t WHERE ${missing} IS NULL LIMIT ${BATCH}`;
  let batch = await readBatch();
  if (batch.length === 0) return;
  for (; batch.length > 0; batch = await readBatch()) {
    const filled = await Promise.all(
      batch.map(async ({ row }) => ({
        id: row.id,
        ...(await columnsFor(row)),
      })),
    );
    const changes = Object.keys(filled[0]).map(
      (name) => `"${name}" = filled."${name}"`,
    );
    await db.rows`
      UPDATE ${table} t SET ${raw(changes.join())}
      FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(filled)}::text::json) filled
      WHERE t.id = filled.id AND t.${missing} IS NULL`;
  }
  await db.connection.withClient((client) => client.query('ANALYZE'));
}

export async function upgradeStoredData(db, { mediaDir }) {
  await fillIn(db, sql`listings`, sql`words`, searchColumnsOf);
  await fillIn(db, sql`waitlist_entries`, sql`mailbox`, derivedColumnsOf);
  await fillIn(db, sql`enquiries`, sql`"searchText"`, ({ email, message }) => ({
    searchText: searchTextOf(email, message),
  }));
  await fillIn(db, sql`rentals`, sql`place`, (row) => ({
    place: placeInOrders({
      ...row,
      startDate: new Date(row.startDate),
      endDate: new Date(row.endDate),
    }),
  }));
  await fillIn(db, sql`media`, sql`bytes`, async (upload) => {
    const files = filesOf(upload).map((file) => path.join(mediaDir, file));
    return { bytes: sum(await Promise.all(files.map(bytesIn))) };
  });
}
