// A write holds its member; suspension and deletion wait for her holds to end.
// So a write lands before them and is dealt with by them, or comes after and is refused.
import { isAdmin } from '../contract/access.js';
import { forbidden, signInNeeded } from '../faults/refusals.js';

/** Her `{ status, role }`, which cannot be taken from her until `tx` ends. */
export async function holdMember(tx, id) {
  const [standing] = await tx.rows`SELECT * FROM hold_member(${id}::uuid)`;
  return standing ?? {};
}

/** Refuses a caller who has lost the standing with which her request began. */
export async function holdCaller(tx, caller) {
  const latest = await holdMember(tx, caller.id);
  if (latest.status !== 'active') throw signInNeeded();
  if (isAdmin(caller) && !isAdmin(latest))
    throw forbidden('You are no longer an admin.');
}

/** Waits for her writes to end, and keeps new ones waiting until `tx` does. */
export const haltWritesOf = (tx, id) =>
  tx.rows`SELECT FROM pg_advisory_xact_lock(hashtextextended(${id}::text, 0))`;
