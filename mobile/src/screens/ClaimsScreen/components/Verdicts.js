import { decideClaim } from '../../../api/renting';
import {
  ChoiceField,
  FormSheetButton,
  TextField,
} from '../../../components/form';
import { Row } from '../../../components/layout';
import { ActionButton } from '../../../components/ui';
import { ClaimRejectionForm } from '../../../generated/forms';

const APPROVE = {
  title: 'Approve this claim?',
  detail: 'The borrower is refunded in full, and the lender earns nothing.',
  yes: 'Approve and refund',
};

// The server assumes that it was sent back. The app asks.
const REJECTION_RULES = {
  ...ClaimRejectionForm,
  sentBack: { title: 'An answer', required: true },
};

export const Verdicts = ({ claim: { id } }) => (
  <Row gap={8}>
    <ActionButton
      compact
      kind="primary"
      label="Approve"
      question={APPROVE}
      write={() => decideClaim(id, 'approve')}
    />
    <FormSheetButton
      button={{ compact: true, kind: 'danger', label: 'Reject' }}
      title="Reject this claim"
      submitLabel="Reject claim"
      rules={REJECTION_RULES}
      submit={(form) => decideClaim(id, 'reject', form)}
    >
      <ChoiceField
        name="sentBack"
        label="Did she send the piece back?"
        values={[true, false]}
        nameOf={(wasSent) => (wasSent ? 'Yes' : 'No, she must still return it')}
      />
      <TextField name="reason" multiline hint="Both members will see it." />
    </FormSheetButton>
  </Row>
);
