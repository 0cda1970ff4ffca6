// A data folder remembers that its club is in PostgreSQL, so that a start
// without DATABASE_URL opens neither an outdated club nor an empty one.
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../faults/operator-error.js';

const markIn = (dataDir) => path.join(dataDir, 'uses-postgresql');

export const hasEmbeddedDatabase = (dataDir) =>
  existsSync(path.join(dataDir, 'database'));

export function markAsUsingPostgres(dataDir) {
  if (!existsSync(markIn(dataDir)))
    writeFileSync(markIn(dataDir), '', { flush: true });
}

export function refuseIfUsingPostgres(dataDir) {
  if (!existsSync(markIn(dataDir))) return;
  throw new OperatorError(
    'This club is in PostgreSQL, so set DATABASE_URL. ' +
      'To go back, back up with it set, then restore without it into a new DATA_DIR. ' +
      `To leave behind all that happened in PostgreSQL, delete ${markIn(dataDir)}.`,
  );
}
