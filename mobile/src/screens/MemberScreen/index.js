import { actOnMember, memberDetails, members } from '../../api/account';
import { LoadedScreen, Row } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { MemberActionButton } from '../../components/members/MemberActionButton';
import { MemberCard, MemberSummary } from '../../components/members/MemberCard';
import { MessageButton } from '../../components/messages/Inbox';
import { Button, Heading, Notice, Panel, Quiet } from '../../components/ui';
import { Figures } from '../../components/ui/Figures';
import { usePages, useRead } from '../../hooks/useRead';
import { useMe } from '../../stores/session';
import { countryName } from '../../utils/countries';
import { shortDate } from '../../utils/wording';
import { Application, LiveCodes, Suspension, WayIn } from './components/Record';

function Details({ member }) {
  const { id, actions } = member;
  const isMe = useMe().id === id;
  return (
    <Panel>
      <MemberSummary
        member={member}
        detail={`${countryName(member.country)} · joined ${shortDate(member.createdAt)}`}
      />
      <Suspension {...member} />
      {member.role === 'admin' && !actions.includes('demote') && (
        <Notice text="She became an admin before you, so only an earlier admin can suspend or demote her." />
      )}
      <Row wrap gap={8}>
        {!isMe && (
          <MessageButton
            compact
            label="Write as support"
            open={(_, intent) => actOnMember(id, 'conversation', intent)}
          />
        )}
        <Button compact label="Closet" to={['MemberCloset', { id }]} />
        {actions.map((action) => (
          <MemberActionButton key={action} member={member} action={action} />
        ))}
      </Row>
    </Panel>
  );
}

const Counts = ({ borrowed, lent, problems, claims }) => (
  <Panel>
    <Figures
      rows={[
        ['Borrowed', borrowed],
        ['Lent', lent],
        ['Problems', problems, 'caution'],
        ['Claims', claims, 'caution'],
      ]}
    />
  </Panel>
);

export function MemberScreen({ route }) {
  const { id } = route.params;
  const guests = usePages(members({ invitedBy: id }));
  return (
    <LoadedScreen title="Member" query={useRead(memberDetails(id))}>
      {(member) => (
        <ListScreen
          title="Member"
          pages={guests}
          header={
            <>
              <Details member={member} />
              <Counts {...member.counts} />
              <WayIn {...member} />
              {member.application && <Application {...member.application} />}
              <LiveCodes {...member} />
              <Heading>Whom she let in</Heading>
            </>
          }
          {...(guests.data && {
            ListEmptyComponent: <Quiet>No one yet.</Quiet>,
          })}
          renderItem={(guest) => <MemberCard member={guest} />}
        />
      )}
    </LoadedScreen>
  );
}
