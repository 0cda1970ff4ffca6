import { useState } from 'react';
import { allPayouts, settlePayout } from '../../api/renting';
import { FormSheetButton, TextField } from '../../components/form';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { ActionButton, Facts, Panel, Segments } from '../../components/ui';
import { PayoutStatus } from '../../generated/enums';
import { PayoutSentForm } from '../../generated/forms';
import { useMoney } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { shortDate } from '../../utils/wording';
import { Totals } from './components/Totals';

const FAIL = {
  title: 'Mark this payout failed?',
  detail: 'Her credits return to her balance.',
  yes: 'Yes, it failed',
};

function PayoutCard({
  payout: {
    id,
    member,
    amountCents,
    payoutEmail,
    status,
    providerRef,
    createdAt,
  },
}) {
  const money = useMoney();
  return (
    <Panel>
      <Facts
        rows={[
          [member.displayName, money(amountCents), 'strong'],
          ['Pay to', payoutEmail],
          ['Requested', shortDate(createdAt)],
          ['Reference', providerRef],
        ]}
      />
      {status === 'pending' && (
        <Row gap={8}>
          <FormSheetButton
            button={{ compact: true, kind: 'primary', label: 'Mark sent' }}
            title="Mark sent"
            submitLabel="Save reference"
            rules={PayoutSentForm}
            submit={(form) => settlePayout(id, 'sent', form)}
          >
            <TextField
              name="providerRef"
              autoFocus
              hint="From the bank or service that you paid her through."
            />
          </FormSheetButton>
          <ActionButton
            compact
            kind="danger"
            label="Mark failed"
            question={FAIL}
            write={() => settlePayout(id, 'failed')}
          />
        </Row>
      )}
    </Panel>
  );
}

export function PayoutsScreen() {
  const [status, setStatus] = useState('pending');
  const pages = usePages(allPayouts(status));
  return (
    <ListScreen
      title="Payouts"
      pages={pages}
      header={
        <>
          <Segments
            label="Status"
            values={PayoutStatus}
            chosen={status}
            onPress={setStatus}
          />
          {pages.firstPage && <Totals {...pages.firstPage} />}
        </>
      }
      empty={{
        icon: 'wallet-outline',
        title:
          status === 'pending' ? 'No payouts waiting' : `No ${status} payouts`,
        detail: 'Pay each cash-out yourself, then mark it here.',
      }}
      renderItem={(payout) => <PayoutCard payout={payout} />}
    />
  );
}
