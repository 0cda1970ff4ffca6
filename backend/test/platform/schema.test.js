import { readdirSync, readFileSync } from 'node:fs';
import { Prisma } from '../../prisma/client/index.js';
import { useClub } from '../support/club.js';

const club = useClub();
const SCHEMA = new URL('../../prisma/schema/', import.meta.url);
const LIBRARY_TABLES = ['migrations', 'rate_limits', 'socket_io_attachments'];
const SQL_TYPES = { String: 'text', Int: 'int4', Boolean: 'bool' };

function columnsInPrismaSchema() {
  const source = readdirSync(SCHEMA)
    .map((file) => readFileSync(new URL(file, SCHEMA), 'utf8'))
    .join('\n');
  return [...source.matchAll(/^model \w+ {(.*?)@@map\("(\w+)"\)/gms)].flatMap(
    ([, body, table]) =>
      [...body.matchAll(/^ {2}(\w+) +(\w+)(\?|\[])?(?:.*@db\.(\w+))?/gm)]
        .filter(([, , type]) => !Prisma.ModelName[type])
        .map(([, column, type, suffix, nativeType]) => {
          const isAmount = type === 'Int' && column.endsWith('Cents');
          const sqlType = isAmount
            ? 'int8'
            : (nativeType?.toLowerCase() ?? SQL_TYPES[type]);
          return `${table}.${column} ${sqlType}${suffix ?? ''}`;
        }),
  );
}

test('the Prisma schema and the migrated database have the same columns', async () => {
  const columns = await club.db.$queryRaw`
    SELECT table_name || '.' || column_name || ' ' || replace(ltrim(udt_name, '_'), 'tsvector', 'text')
      || CASE WHEN data_type = 'ARRAY' THEN '[]'
              WHEN is_nullable = 'YES' THEN '?' ELSE '' END AS line
    FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name::text <> ALL(${LIBRARY_TABLES}::text[])`;
  expect(columns.map(({ line }) => line).sort()).toEqual(
    columnsInPrismaSchema().sort(),
  );
});
