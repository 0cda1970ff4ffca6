import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { importPreview, listLayout } from '../../api/importing';
import { withUse } from './columnUses';

/** How a list is read: the server's proposal, her changes to it, and what importing would then do. */
export function useListReading(list) {
  const [{ headerRow, columns }, choose] = useState({
    headerRow: list.layout.headerRow,
  });
  const layout = useQuery({
    ...listLayout(list, { headerRow }),
    initialData: headerRow === list.layout.headerRow ? list.layout : undefined,
    placeholderData: keepPreviousData,
  });
  const proposal = layout.data ?? list.layout;
  const isLaidOut = layout.isSuccess && !layout.isPlaceholderData;
  const choice = { headerRow, columns: columns ?? proposal.columns };
  const hasEmail = choice.columns.includes('email');
  const preview = useQuery({
    ...importPreview(list, choice),
    enabled: isLaidOut && hasEmail,
  });

  return {
    rows: proposal.rows,
    choice,
    question: hasEmail
      ? null
      : (proposal.question ?? "Which column holds the applicant's own email?"),
    report: preview.data,
    isBusy: layout.isFetching || preview.isFetching,
    failed: [layout, preview].find(({ isError }) => isError),
    chooseHeader: (row) => row !== headerRow && choose({ headerRow: row }),
    chooseUse: (place, use) =>
      choose({ headerRow, columns: withUse(choice.columns, place, use) }),
  };
}
