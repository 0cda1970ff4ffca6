import { existsSync, readFileSync } from 'node:fs';
// Node 20's own parser drops settings silently, as after a byte-order mark or a stray line.
import { parse } from 'dotenv';

/** The working folder's `.env`, under the process's own variables. */
export const readEnvironment = () => ({
  ...(existsSync('.env') && parse(readFileSync('.env'))),
  ...process.env,
});
