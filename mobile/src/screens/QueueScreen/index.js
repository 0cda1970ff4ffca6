import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { queue } from '../../api/entry';
import { SearchBox } from '../../components/form';
import { ListScreen } from '../../components/layout';
import { Button, Chips } from '../../components/ui';
import { Stage } from '../../generated/enums';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { useSelection } from '../../hooks/useSelection';
import { labelOf } from '../../utils/labels';
import { ApplicantCard } from './components/ApplicantCard';
import { DecisionBar } from './components/DecisionBar';
import { Glance } from './components/Glance';
import { StageTools } from './components/StageTools';

const PAGE_SIZE = 50;

const EMPTY = {
  waiting: {
    title: 'No one is waiting',
    detail:
      'New applicants appear here, oldest first. You can also import a list.',
  },
  toTell: {
    title: 'No one to tell',
    detail: 'Approved applicants wait here until they have their code.',
  },
  told: {
    title: 'No one is told yet',
    detail: 'Those who have their code, and have not used it, are here.',
  },
  expired: {
    title: 'No code has expired',
    detail: 'Approving one again makes her a new code.',
  },
  joined: {
    title: 'No one has joined yet',
    detail: 'Applicants move here when they create an account.',
  },
  rejected: {
    title: 'No one is rejected',
    detail: 'A rejected applicant can still be approved from here.',
  },
  all: {
    title: 'No one matches',
    detail: 'Try part of a name, email or handle.',
  },
};

export function QueueScreen({ route, navigation }) {
  const stage = Stage.includes(route.params?.stage)
    ? route.params.stage
    : 'waiting';
  const [q, box] = useSearch();
  const [byExpiry, setByExpiry] = useState(false);
  const filters = q
    ? { stage: 'all', q }
    : { stage, sort: byExpiry && stage === 'told' ? 'expiry' : 'arrival' };
  const entries = usePages({
    ...queue({ ...filters, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
  const selection = useSelection(entries.items);
  const counts = entries.firstPage?.counts;

  function open(chosen) {
    box.onChangeText('');
    selection.clear();
    navigation.setParams({ stage: chosen });
  }

  const header = (
    <>
      <Glance />
      <Chips
        label="Stage"
        chosen={q ? null : stage}
        onPress={open}
        values={Stage}
        nameOf={(value) =>
          `${labelOf(value)} ${counts?.[value].toLocaleString() ?? ''}`
        }
      />
      <SearchBox label="Search name, email or handle" {...box} />
      {entries.items.length > 0 && !entries.isPlaceholderData && (
        <StageTools
          filters={filters}
          count={counts[filters.stage]}
          selection={selection}
          onSort={setByExpiry}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title="Waitlist"
      actions={
        <Button
          compact
          icon="cloud-upload-outline"
          label="Import"
          to="Import"
        />
      }
      footer={
        selection.entries.length > 0 && <DecisionBar selection={selection} />
      }
      pages={entries}
      header={header}
      empty={{ icon: 'hourglass-outline', ...EMPTY[filters.stage] }}
      renderItem={(entry) => (
        <ApplicantCard
          entry={entry}
          showsStage={Boolean(q)}
          selection={selection}
        />
      )}
    />
  );
}
