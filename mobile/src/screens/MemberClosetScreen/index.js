import { person } from '../../api/account';
import { search } from '../../api/listings';
import { LoadedScreen } from '../../components/layout';
import { GridScreen } from '../../components/listings/GridScreen';
import { MemberHeading } from '../../components/members/MemberLink';
import { Quiet } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { counted, shortDate } from '../../utils/wording';

export function MemberClosetScreen({ route }) {
  const { id } = route.params;
  const pieces = usePages(search({ lenderId: id }));
  return (
    <LoadedScreen title="Her closet" query={useRead(person(id))}>
      {(member) => (
        <GridScreen
          title="Her closet"
          pageTitle={member.displayName}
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
          empty={{ icon: 'shirt-outline', title: 'Nothing to borrow just now' }}
        />
      )}
    </LoadedScreen>
  );
}
