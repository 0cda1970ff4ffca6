import { useState } from 'react';
import { allPayouts } from '../../api/renting';
import { ListScreen } from '../../components/layout/ListScreen';
import { Segments } from '../../components/ui';
import { PayoutStatus } from '../../generated/enums';
import { usePages } from '../../hooks/useRead';
import { PayoutCard } from './components/PayoutCard';
import { Totals } from './components/Totals';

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
