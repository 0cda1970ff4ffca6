import { person } from '../../api/account';
import { search } from '../../api/listings';
import { LoadedScreen, Screen } from '../../components/layout';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { MemberHeading } from '../../components/members/MemberLink';
import { EmptyState } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';

export function MemberClosetScreen({ route }) {
  const { id } = route.params;
  const pieces = usePages(search({ lenderId: id }));
  return (
    <LoadedScreen title="Her closet" query={useRead(person(id))}>
      {(member) => (
        <Screen title="Her closet" width="grid" hasOwnScroll>
          <ListingGrid
            pages={pieces}
            header={<MemberHeading person={member} />}
            empty={
              <EmptyState
                icon="shirt-outline"
                title="Nothing to borrow just now"
              />
            }
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
