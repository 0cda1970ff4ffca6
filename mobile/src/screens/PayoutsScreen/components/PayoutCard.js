import { settlePayout } from '../../../api/renting';
import { FormSheetButton, TextField } from '../../../components/form';
import { Row } from '../../../components/layout';
import { Facts, Panel, Quiet, Text } from '../../../components/ui';
import { PayoutFailedForm, PayoutSentForm } from '../../../generated/forms';
import { useMoney } from '../../../hooks/useClub';
import { shortDate } from '../../../utils/wording';

const FAILURE_RULES = {
  reason: { ...PayoutFailedForm.reason, required: true },
};

function Outcomes({ id, member, amountCents, payoutEmail }) {
  const money = useMoney();
  const transfer = (
    <Text variant="strong">{`${money(amountCents)} to ${member.displayName}, at ${payoutEmail}`}</Text>
  );
  return (
    <Row gap={8}>
      <FormSheetButton
        button={{ compact: true, kind: 'primary', label: 'Mark sent' }}
        title="Mark sent"
        submitLabel="Save reference"
        rules={PayoutSentForm}
        submit={(form) => settlePayout(id, 'sent', form)}
      >
        {transfer}
        <TextField
          name="providerRef"
          autoFocus
          hint="From the bank or service that you paid her through."
        />
      </FormSheetButton>
      <FormSheetButton
        button={{ compact: true, kind: 'danger', label: 'Mark failed' }}
        title="Mark failed"
        kind="danger"
        submitLabel="Return her credits"
        rules={FAILURE_RULES}
        submit={(form) => settlePayout(id, 'failed', form)}
      >
        {transfer}
        <TextField
          name="reason"
          autoFocus
          hint="She sees this, so say what to change before she asks again."
        />
      </FormSheetButton>
    </Row>
  );
}

export function PayoutCard({ payout }) {
  const money = useMoney();
  return (
    <Panel>
      <Facts
        rows={[
          [payout.member.displayName, money(payout.amountCents), 'strong'],
          ['Pay to', payout.payoutEmail],
          ['Requested', shortDate(payout.createdAt)],
          ['Reference', payout.providerRef],
          ['Reason', payout.failureReason],
        ]}
      />
      {payout.maySettle && <Outcomes {...payout} />}
      {!payout.maySettle && payout.status === 'pending' && (
        <Quiet>This payout is yours, so another admin pays it.</Quiet>
      )}
    </Panel>
  );
}
