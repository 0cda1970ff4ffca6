import { cashOut, myPayouts } from '../../../api/renting';
import { FormSheetButton, TextField } from '../../../components/form';
import { Loaded, Row, Stack } from '../../../components/layout';
import { Panel, Pill, Quiet, Text } from '../../../components/ui';
import { CashOutForm } from '../../../generated/forms';
import { useMoney } from '../../../hooks/useClub';
import { useRead } from '../../../hooks/useRead';
import { useMe } from '../../../stores/session';

const TONES = { pending: 'caution', sent: 'good', failed: 'bad' };

function CashOut({
  amountCents,
  payoutEmail,
  providerRef,
  status,
  failureReason,
}) {
  const money = useMoney();
  return (
    <Row>
      <Stack grow gap={0}>
        <Quiet>
          {[`${money(amountCents)} to ${payoutEmail}`, providerRef]
            .filter(Boolean)
            .join(' · ')}
        </Quiet>
        {failureReason && <Text>{failureReason}</Text>}
        {status === 'failed' && (
          <Quiet>The credits went back to your balance.</Quiet>
        )}
      </Stack>
      <Pill label={status} tone={TONES[status]} />
    </Row>
  );
}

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
          items.map((payout) => <CashOut key={payout.id} {...payout} />)
        }
      </Loaded>
    </Panel>
  );
}
