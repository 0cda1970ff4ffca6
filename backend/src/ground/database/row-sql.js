// SQL that writes an object's properties to the columns of the same names, for the
// busiest writes. As in Prisma, one that is undefined is left out.
import { raw, sql } from './database.js';

function partsOf(table, data) {
  const names = Object.keys(data).filter((name) => data[name] !== undefined);
  const columns = raw(`"${names.join('", "')}"`);
  return [
    columns,
    sql`SELECT ${columns} FROM json_populate_record(NULL::${raw(table)}, ${JSON.stringify(data)})`,
  ];
}

export function insertInto(table, data) {
  const [columns, values] = partsOf(table, data);
  return sql`INSERT INTO ${raw(table)} (${columns}) ${values}`;
}

export function updateIn(table, id, data) {
  const [columns, values] = partsOf(table, data);
  return sql`UPDATE ${raw(table)} SET (${columns}) = (${values}) WHERE id = ${id}::uuid`;
}
