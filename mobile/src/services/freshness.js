// Reads again what has gone stale: soon if it is on screen, or else when she returns to it.
import { watchWrites } from '../api/client';
import {
  isAmong,
  STALE_AFTER_REFUSAL,
  staleAfterWrite,
} from '../api/staleness';
import { queryClient } from './queryCache';

/** A write's reply and the events that echo it come this close together, in any order. */
export const GATHER_MS = 30;

const due = new Set();
const unansweredWrites = new Set();
let isGathering = false;
let latestRound;

const awaitsWrite = ({ queryKey: [path] }) =>
  [...unansweredWrites].some(({ reads }) => isAmong(reads, path));

function markStale(query) {
  // A read in flight may predate the news.
  query.cancel({ revert: true });
  query.invalidate();
}

async function readDue() {
  isGathering = true;
  await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  isGathering = false;
  const ready = [...due].filter((query) => !awaitsWrite(query));
  ready.forEach((query) => due.delete(query));
  // A read that has begun meanwhile will do, unless it only adds a page.
  ready.filter(({ state }) => state.fetchMeta?.fetchMore).forEach(markStale);
  await queryClient.refetchQueries(
    {
      type: 'active',
      predicate: (query) => query.state.isInvalidated && ready.includes(query),
    },
    { cancelRefetch: false },
  );
}

export function refreshQueries(queries) {
  for (const query of queries) {
    markStale(query);
    due.add(query);
  }
  if (due.size > 0 && !isGathering) latestRound = readDue();
  return latestRound;
}

/** Takes `reads` as `api/staleness.js` names them. */
export const refresh = (reads) =>
  refreshQueries(
    queryClient.getQueryCache().findAll({
      predicate: ({ queryKey: [path], meta }) =>
        !meta?.isFleeting && isAmong(reads, path),
    }),
  );

/** Waits until the screen shows what was last made stale. */
export const caughtUp = () => latestRound;

/** Replaces all that has been read, in case some of it no longer fits the screens. */
export function readAfresh() {
  queryClient.removeQueries({ type: 'inactive' });
  return refresh(['/*']);
}

watchWrites((request, reply) => {
  const write = { reads: staleAfterWrite(request) ?? [] };
  function finish(reads) {
    unansweredWrites.delete(write);
    refresh(reads);
  }
  unansweredWrites.add(write);
  reply.then(
    () => finish(write.reads),
    ({ isOutage, status }) =>
      finish(
        isOutage ? [] : write.reads.concat(STALE_AFTER_REFUSAL[status] ?? []),
      ),
  );
});
