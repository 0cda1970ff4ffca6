import { Facts, Notice, Panel } from '../../../components/ui';
import { useMoney } from '../../../hooks/useClub';

export function Totals({ pendingCents, owedCents, isPaymentSimulated }) {
  const money = useMoney();
  return (
    <>
      {isPaymentSimulated && (
        <Notice
          tone="caution"
          text="Payments are simulated, so no money was collected from borrowers. Whatever you pay out comes from your own funds."
        />
      )}
      <Panel>
        <Facts
          rows={[
            ['Pending payouts', money(pendingCents), 'strong'],
            ['Credits owed to members', money(owedCents)],
          ]}
        />
      </Panel>
    </>
  );
}
