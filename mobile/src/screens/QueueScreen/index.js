import { useState } from 'react';
import { TableScreen, useIsTableWide } from '../../components/table';
import { Button } from '../../components/ui';
import { useSeen } from '../../hooks/useSeen';
import { useSelection } from '../../hooks/useSelection';
import { ApplicantCard } from './components/ApplicantCard';
import { ApplicantSheet } from './components/ApplicantSheet';
import { columnsFor } from './components/columns';
import { CorrectionSheet } from './components/CorrectionSheet';
import { DecisionBar } from './components/DecisionBar';
import { Glance } from './components/Glance';
import { QueueHeader } from './components/QueueHeader';
import { emptyStateOf } from './emptyStates';
import { useQueue } from './useQueue';

export function QueueScreen(screen) {
  const view = useQueue(screen);
  const { entries, filters } = view;
  const selection = useSelection(entries.items);
  useSeen('waitlist', entries);
  const isWide = useIsTableWide();
  const [opened, setOpened] = useState(null);
  const [corrected, setCorrected] = useState(null);
  const listed = (entry) => entries.items.find(({ id }) => id === entry?.id);
  // Her sheet closes when she leaves the list, and stays closed if she returns.
  if (opened && !listed(opened)) setOpened(null);

  return (
    <>
      <TableScreen
        title="Waitlist"
        actions={
          <>
            {isWide && <Glance isInTitle />}
            <Button
              compact
              icon="cloud-upload-outline"
              label="Import"
              to="Import"
            />
          </>
        }
        header={<QueueHeader view={view} selection={selection} />}
        footer={
          selection.entries.length > 0 && <DecisionBar selection={selection} />
        }
        pages={entries}
        empty={emptyStateOf(filters)}
        columns={columnsFor(filters.stage)}
        selection={selection}
        nameOf={({ name }) => name}
        onOpen={setOpened}
        renderCard={(entry) => (
          <ApplicantCard
            entry={entry}
            showsStage={filters.stage === 'all'}
            selection={selection}
            onCorrect={() => setCorrected(entry)}
          />
        )}
      />
      {listed(opened) && !corrected && (
        <ApplicantSheet
          entry={listed(opened)}
          onCorrect={() => setCorrected(opened)}
          onDecided={() => selection.drop([opened.id])}
          onClose={() => setOpened(null)}
        />
      )}
      {corrected && (
        <CorrectionSheet
          entry={listed(corrected) ?? corrected}
          onClose={() => setCorrected(null)}
        />
      )}
    </>
  );
}
