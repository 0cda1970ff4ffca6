import { actOnMember, memberDetails, members } from '../../api/account';
import { ListScreen, LoadedScreen, Row } from '../../components/layout';
import { MemberActionButton } from '../../components/members/MemberActionButton';
import { MemberCard, MemberSummary } from '../../components/members/MemberCard';
import { MessageButton } from '../../components/messages/Inbox';
import { Button, Heading, Notice, Panel, Quiet } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { useMe } from '../../stores/session';

function Details({ member }) {
  const { id, actions } = member;
  const isMe = useMe().id === id;
  return (
    <Panel>
      <MemberSummary member={member} />
      {member.role === 'admin' && !actions.includes('demote') && (
        <Notice text="She is an admin who joined before you, so only an earlier admin can suspend or demote her." />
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
              <Heading>{`Invited by ${member.displayName}`}</Heading>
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
