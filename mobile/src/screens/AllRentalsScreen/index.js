import { useState } from 'react';
import { allRentals } from '../../api/renting';
import { SearchBox } from '../../components/form';
import { Stack } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { RentalCard } from '../../components/rentals/RentalParts';
import { Segments } from '../../components/ui';
import { useBadges } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { Unanswered } from './components/Unanswered';

export function AllRentalsScreen() {
  const [needsAttention, setNeedsAttention] = useState(true);
  const [q, box] = useSearch();
  const count = useBadges().admin?.rentals ?? 0;
  const isFiltered = needsAttention && !q;
  const header = (
    <>
      <Segments
        label="Rentals"
        values={[true, false]}
        nameOf={(only) => (only ? `Needs attention ${count}` : 'All')}
        chosen={isFiltered}
        onPress={(chosen) => {
          box.onChangeText('');
          setNeedsAttention(chosen);
        }}
      />
      <SearchBox label="Search member or piece" {...box} />
    </>
  );
  return (
    <ListScreen
      title="Rentals"
      pages={usePages(allRentals({ q, needsAttention: isFiltered }))}
      header={header}
      empty={{
        icon: 'receipt-outline',
        title: isFiltered ? 'Nothing needs attention' : 'No rentals found',
        detail: isFiltered
          ? 'Problems, overdue pieces and unanswered requests appear here.'
          : "Try part of a member's name or email, or a piece's title.",
      }}
      renderItem={(rental) => (
        <Stack gap={4}>
          <RentalCard
            rental={rental}
            note={`${rental.lender.displayName} to ${rental.borrower.displayName}`}
          />
          {rental.isUnanswered && <Unanswered rental={rental} />}
        </Stack>
      )}
    />
  );
}
