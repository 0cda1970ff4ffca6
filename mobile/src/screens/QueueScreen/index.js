import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { queue } from '../../api/entry';
import { SearchBox } from '../../components/form';
import { PagedList, Row, Screen } from '../../components/layout';
import { Button, EmptyState, Quiet, Segments } from '../../components/ui';
import { WaitlistStatus } from '../../generated/enums';
import { SelectionForm } from '../../generated/forms';
import { usePages } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { capitalised } from '../../services/wording';
import { showToast } from '../../stores/overlays';
import { ApplicantCard } from './components/ApplicantCard';
import { DecisionBar } from './components/DecisionBar';

const BATCH = SelectionForm.ids.maxItems;

const EMPTY = {
  waiting: {
    title: 'No one is waiting',
    detail: 'New applicants appear here, oldest first.',
  },
  invited: {
    title: 'No one is invited yet',
    detail: 'Approve an applicant to give her a code.',
  },
  rejected: {
    title: 'No one is rejected',
    detail: 'A rejected applicant can still be approved from here.',
  },
  search: {
    title: 'No one matches',
    detail: 'Try part of a name, email or handle.',
  },
};

export function QueueScreen() {
  const [status, setStatus] = useState('waiting');
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState([]);
  const q = useSettled(search);
  const entries = usePages({
    ...queue({ status, q, limit: BATCH }),
    placeholderData: keepPreviousData,
  });
  const counts = entries.firstPage?.counts;
  const listed = entries.items.map(({ id }) => id);
  // A decision applies only to applicants she can see.
  const selected = picked.filter((id) => listed.includes(id));

  function toggle(id) {
    if (selected.includes(id))
      setPicked(selected.filter((other) => other !== id));
    else if (selected.length < BATCH) setPicked([...selected, id]);
    else showToast(`You can decide ${BATCH} at a time.`, 'caution');
  }

  const selectAllLabel =
    listed.length > BATCH || entries.hasNextPage
      ? `Select first ${BATCH}`
      : 'Select all';
  const header = (
    <>
      <Segments
        label="Status"
        value={status}
        onChange={setStatus}
        options={WaitlistStatus.map((value) => ({
          value,
          label: `${capitalised(value)} ${counts?.[value].toLocaleString() ?? ''}`,
        }))}
      />
      <SearchBox
        label="Search name, email or handle"
        value={search}
        onChangeText={setSearch}
      />
      {listed.length > 0 && (
        <Row spread>
          <Quiet role="status">
            {selected.length > 0
              ? `${selected.length} selected`
              : 'Oldest first'}
          </Quiet>
          <Button
            compact
            kind="link"
            label={selected.length > 0 ? 'Clear selection' : selectAllLabel}
            onPress={() =>
              setPicked(selected.length > 0 ? [] : listed.slice(0, BATCH))
            }
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title="Waitlist"
      width="list"
      hasOwnScroll
      footer={
        selected.length > 0 && (
          <DecisionBar
            ids={selected}
            status={status}
            onDecided={() => setPicked([])}
          />
        )
      }
    >
      <PagedList
        pages={entries}
        header={header}
        empty={
          <EmptyState
            icon="hourglass-outline"
            {...EMPTY[q ? 'search' : status]}
          />
        }
        renderItem={(entry) => (
          <ApplicantCard
            entry={entry}
            isSelected={selected.includes(entry.id)}
            onToggle={() => toggle(entry.id)}
          />
        )}
      />
    </Screen>
  );
}
