import { useState } from 'react';
import { allRentals } from '../../api/renting';
import { SearchBox } from '../../components/form';
import { PagedList, Screen } from '../../components/layout';
import { RentalCard } from '../../components/rentals/RentalParts';
import { EmptyState, Segments } from '../../components/ui';
import { useBadges } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';

export function AllRentalsScreen() {
  const [needsAttention, setNeedsAttention] = useState(true);
  const [search, setSearch] = useState('');
  const q = useSettled(search).trim();
  const count = useBadges().admin?.rentals ?? 0;
  const isFiltered = needsAttention && !q;
  const header = (
    <>
      <Segments
        label="Rentals"
        options={[
          { value: true, label: `Needs attention ${count}` },
          { value: false, label: 'All' },
        ]}
        value={isFiltered}
        onChange={(chosen) => {
          setSearch('');
          setNeedsAttention(chosen);
        }}
      />
      <SearchBox
        label="Search member or piece"
        value={search}
        onChangeText={setSearch}
      />
    </>
  );
  return (
    <Screen title="Rentals" width="list" hasOwnScroll>
      <PagedList
        pages={usePages(allRentals({ q, needsAttention: isFiltered }))}
        header={header}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={isFiltered ? 'Nothing needs attention' : 'No rentals found'}
            detail={
              isFiltered
                ? 'Problems and overdue pieces appear here.'
                : "Try part of a member's name or email, or a piece's title."
            }
          />
        }
        renderItem={(rental) => (
          <RentalCard
            rental={rental}
            note={`${rental.lender.displayName} to ${rental.borrower.displayName}`}
          />
        )}
      />
    </Screen>
  );
}
