import { cashOut, myPayouts } from '../../../api/renting';
import { FormSheetButton, TextField } from '../../../components/form';
import { Loaded, Row } from '../../../components/layout';
import { Panel, Pill, Quiet, Text } from '../../../components/ui';
import { CashOutForm } from '../../../generated/forms';
import { useMoney } from '../../../hooks/useClub';
import { useRead } from '../../../hooks/useRead';
import { useMe } from '../../../stores/session';

const TONES = { pending: 'caution', sent: 'good', failed: 'bad' };

export function Balance({ balanceCents }) {
  const money = useMoney();
  const { email, payoutEmail } = useMe();
  return (
    <Panel>
      <Text variant="caps" tone="quiet">
        Balance
      </Text>
      <Text variant="title" tone="accent">
        {money(balanceCents)}
      </Text>
      <FormSheetButton
        button={{ label: 'Cash out' }}
        title="Cash out"
        submitLabel="Request payout"
        rules={CashOutForm}
        defaults={{
          amountCents: balanceCents,
          payoutEmail: payoutEmail ?? email,
        }}
        submit={cashOut}
        done="Your payout is pending"
      >
        <Quiet>{`The minimum is ${money(CashOutForm.amountCents.minimum)}. An admin pays it by hand, and the credits are reserved until then.`}</Quiet>
        <TextField name="amountCents" />
        <TextField name="payoutEmail" />
      </FormSheetButton>
      <Loaded query={useRead(myPayouts)}>
        {({ items }) =>
          items.map((payout) => (
            <Row key={payout.id} spread>
              <Quiet>
                {[
                  `${money(payout.amountCents)} to ${payout.payoutEmail}`,
                  payout.providerRef,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Quiet>
              <Pill label={payout.status} tone={TONES[payout.status]} />
            </Row>
          ))
        }
      </Loaded>
    </Panel>
  );
}
