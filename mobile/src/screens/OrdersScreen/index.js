import { useState } from 'react';
import { ScrollView } from 'react-native';
import { rentals } from '../../api/renting';
import { ListScreen } from '../../components/layout/ListScreen';
import { BagButton } from '../../components/rentals/BagButton';
import { RentalCard } from '../../components/rentals/RentalParts';
import { Chips, Segments } from '../../components/ui';
import { RentalStatus } from '../../generated/enums';
import { useBadges } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { labelOf } from '../../utils/labels';
import { rowStepOf } from './rowStep';

const EMPTY = {
  borrower: {
    title: 'Nothing borrowed yet',
    detail: 'Pieces that you check out appear here.',
  },
  lender: {
    title: 'No requests yet',
    detail: 'Requests for your pieces appear here.',
  },
};

const withCount = (label, count) => (count ? `${label} (${count})` : label);

export function OrdersScreen({ route, navigation }) {
  const { borrowing, lending } = useBadges();

  const [status, setStatus] = useState(null);
  // It opens on the side that waits for her, and then stays put.
  const [busierSide, setBusierSide] = useState(null);
  if (!busierSide && (borrowing || lending))
    setBusierSide(lending > borrowing ? 'lender' : 'borrower');
  const role = route.params?.role ?? busierSide ?? 'borrower';
  const sides = {
    borrower: withCount('Borrowing', borrowing),
    lender: withCount('Lending', lending),
  };

  return (
    <ListScreen
      title="Orders"
      actions={<BagButton />}
      pages={usePages(rentals({ role, status }))}
      header={
        <>
          <Segments
            label="Side"
            values={Object.keys(sides)}
            nameOf={(side) => sides[side]}
            chosen={role}
            onPress={(side) => navigation.setParams({ role: side })}
          />
          <ScrollView horizontal>
            <Chips
              label="Status"
              wrap={false}
              values={[null, ...RentalStatus]}
              nameOf={(value) => labelOf(value ?? 'all')}
              chosen={status}
              onPress={setStatus}
            />
          </ScrollView>
        </>
      }
      empty={{
        icon: 'receipt-outline',
        ...(status ? { title: `No ${status} rentals` } : EMPTY[role]),
      }}
      renderItem={(rental) => (
        <RentalCard
          rental={rental}
          isNew={rental.isUnseen}
          step={rowStepOf(rental, role)}
          note={
            role === 'lender'
              ? `To ${rental.borrower.displayName}`
              : `From ${rental.lender.displayName}`
          }
        />
      )}
    />
  );
}
