import { approveNext, readMatches } from '../../../api/queue';
import { FormSheetButton, TextField } from '../../../components/form';
import { Row } from '../../../components/layout';
import { ActionButton, Chips } from '../../../components/ui';
import { NextApplicantsForm } from '../../../generated/forms';
import { showToast } from '../../../stores/overlays';
import { outcomeOf } from '../outcomes';
import { ExportButton } from './ExportButton';

const MOST_MATCHES = 20_000;
const USUAL_BATCH = 50;

const ApproveNext = ({ count }) => (
  <FormSheetButton
    button={{ compact: true, label: 'Approve the next…' }}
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
  const { stage, sort, q } = filters;
  return (
    <Row wrap gap={8}>
      {stage === 'waiting' && !q && <ApproveNext count={count} />}
      <ActionButton
        compact
        label={
          count < MOST_MATCHES
            ? 'Select all'
            : `Select the first ${MOST_MATCHES.toLocaleString()}`
        }
        write={() => readMatches(filters)}
        onDone={({ items }) => selection.add(items)}
      />
      <ExportButton ticked={selection.entries} filters={filters} />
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
