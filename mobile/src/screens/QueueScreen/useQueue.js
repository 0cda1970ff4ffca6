import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { matchesOf, queue } from '../../api/queue';
import { Stage } from '../../generated/enums';
import { usePages, useRead } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { inStages } from './stages';

const PAGE_SIZE = 50;

const countsOf = (entries) => ({
  all: entries.length,
  ...Object.fromEntries(
    Stage.map((stage) => [stage, inStages(entries, stage).length]),
  ),
});

/** What she is looking at. A search starts in every stage, and the stages then narrow it. */
export function useQueue({ route, navigation }) {
  const [q, box] = useSearch();
  const [narrowed, setNarrowed] = useState();
  const [byExpiry, setByExpiry] = useState(false);
  if (narrowed && !q) setNarrowed(undefined);

  const browsed = Stage.includes(route.params?.stage)
    ? route.params.stage
    : 'waiting';
  const stage = q ? (narrowed ?? 'all') : browsed;
  const filters = {
    stage,
    q: q || undefined,
    sort: byExpiry && stage === 'told' ? 'expiry' : 'arrival',
  };
  const entries = usePages({
    ...queue({ ...filters, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
  const { data: matches } = useRead({
    ...matchesOf({ stage: 'all', q }),
    enabled: Boolean(q),
  });

  return {
    filters,
    entries,
    box,
    counts: q ? matches && countsOf(matches.items) : entries.firstPage?.counts,
    unknownEmails: matches?.unknownEmails ?? [],
    setByExpiry,
    setStage(chosen) {
      if (q) setNarrowed(chosen);
      if (chosen !== 'all') navigation.setParams({ stage: chosen });
    },
  };
}
