import { POSTGRES_URL } from './environment.js';
import { templateFolder } from './templates.js';

/** Runs before Jest's workers start, or each would build a folder of its own. */
export default async function makeTemplate() {
  if (!POSTGRES_URL) await templateFolder();
}
