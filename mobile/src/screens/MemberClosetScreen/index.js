import { person } from '../../api/account';
import { search } from '../../api/listings';
import { LoadedScreen, Screen } from '../../components/layout';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { MemberHeading } from '../../components/members/MemberLink';
import { EmptyState, Quiet } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { counted, shortDate } from '../../utils/wording';

export function MemberClosetScreen({ route }) {
  const { id } = route.params;
  const pieces = usePages(search({ lenderId: id }));
  return (
    <LoadedScreen title="Her closet" query={useRead(person(id))}>
      {(member) => (
        <Screen
          title="Her closet"
          pageTitle={member.displayName}
          width="grid"
          hasOwnScroll
        >
          <ListingGrid
            pages={pieces}
            header={
              <>
                <MemberHeading person={member} />
                <Quiet centred>
                  {[
                    `Joined ${shortDate(member.joinedAt)}`,
                    member.inviterName && `invited by ${member.inviterName}`,
                    `${counted(member.completedRentals, 'rental')} completed`,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Quiet>
              </>
            }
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
