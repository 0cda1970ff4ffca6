import { readAll } from '../../../api/client';
import { approveNext, exportStage, queue } from '../../../api/entry';
import { FormSheetButton, TextField } from '../../../components/form';
import { Row } from '../../../components/layout';
import { ActionButton, Chips } from '../../../components/ui';
import { saveCsv } from '../../../device/documents';
import { NextApplicantsForm } from '../../../generated/forms';
import { showToast } from '../../../stores/overlays';
import { outcomeOf } from '../outcomes';

const MOST_SELECTED = 5000;
const USUAL_BATCH = 50;

const ApproveNext = ({ count }) => (
  <FormSheetButton
    button={{ compact: true, kind: 'primary', label: 'Approve the next…' }}
    title="Approve the next in line"
    submitLabel="Approve"
    rules={NextApplicantsForm}
    defaults={{ count: Math.min(count, USUAL_BATCH) }}
    submit={approveNext}
    onDone={({ items }) => showToast(...outcomeOf('approve', items))}
  >
    <TextField
      name="count"
      inputMode="numeric"
      autoFocus
      selectTextOnFocus
      hint={`Oldest first, of ${count.toLocaleString()} waiting.`}
    />
  </FormSheetButton>
);

export function StageTools({ filters, count, selection, onSort }) {
  const { stage, sort } = filters;
  const selectAll = async () =>
    selection.add(await readAll(queue(filters), MOST_SELECTED));

  async function exportAll() {
    // Ticked first, so that no one is marked told who is not in the file.
    if (stage === 'toTell') await selectAll();
    await saveCsv(`waitlist-${stage}.csv`, await exportStage(stage));
    if (stage === 'toTell')
      showToast('Exported. Once you have mailed them, press Mark told.');
  }

  return (
    <Row wrap gap={8}>
      {stage === 'waiting' && <ApproveNext count={count} />}
      <ActionButton
        compact
        label={
          count > MOST_SELECTED
            ? `Select the first ${MOST_SELECTED.toLocaleString()}`
            : 'Select all'
        }
        write={selectAll}
        refreshes={false}
      />
      {stage !== 'all' && (
        <ActionButton
          compact
          icon="download-outline"
          label="Export"
          write={exportAll}
          refreshes={false}
        />
      )}
      {stage === 'told' && (
        <Chips
          label="Order"
          values={['expiry']}
          nameOf={() => 'Soonest to expire'}
          chosen={[sort]}
          onPress={() => onSort(sort !== 'expiry')}
        />
      )}
    </Row>
  );
}
