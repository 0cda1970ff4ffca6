// Forces the order of two requests. Each is `{ send, opensWith }`, where
// `opensWith` is the object and method that open its transaction.
import { jest } from '@jest/globals';

/** Lets `around` open the request's transaction, given a way to open it and its work. */
function intercept({ opensWith: [owner, method] }, around) {
  const open = owner[method].bind(owner);
  const spy = jest.spyOn(owner, method).mockImplementation((...args) => {
    spy.mockRestore();
    const work = args.pop();
    return around((wrapped) => open(...args, wrapped), work);
  });
}

/** Its status, once its transaction has ended too: a closed socket gives up before that. */
async function finish(request, beforeOpening) {
  let transaction;
  intercept(request, (open, work) => {
    transaction = Promise.resolve(beforeOpening?.()).then(() => open(work));
    return transaction;
  });
  const status = await request.send();
  await Promise.allSettled([transaction]);
  return status;
}

async function isWaitedFor(tx) {
  const waiters = await tx.rows`
    SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  return waiters.length > 0;
}

/**
 * Sends `second` once `first` has done its work. First commits only when second
 * waits on one of its locks, or has ended without waiting. It needs PostgreSQL.
 */
export async function beforeCommitOf(first, second) {
  let racing;
  let waited = false;
  intercept(first, (open, work) =>
    open(async (tx) => {
      const result = await work(tx);
      let hasEnded = false;
      racing = finish(second).finally(() => (hasEnded = true));
      while (!waited && !hasEnded) waited = await isWaitedFor(tx);
      return result;
    }),
  );
  return { first: await first.send(), second: await racing, waited };
}

/** Runs all of `first` while `second` is past its guard, but not yet in its transaction. */
export async function overtake(first, second) {
  let overtaking;
  const status = await finish(second, () => (overtaking = first.send()));
  return { first: await overtaking, second: status };
}
