import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../stores/session';
import { shortDate } from '../../utils/wording';
import { Row, Stack } from '../layout';
import { Panel, Pill, Quiet, Text } from '../ui';
import { Avatar } from '../ui/Avatar';

export function MemberSummary({ member }) {
  const { id, displayName, email, role, status, inviter } = member;
  const isMe = useMe().id === id;
  return (
    <Row>
      <Avatar person={member} />
      <Stack grow gap={2}>
        <Row wrap gap={8}>
          <Text variant="strong">{displayName}</Text>
          {isMe && <Pill label="You" />}
          {role === 'admin' && <Pill label="Admin" tone="accent" />}
          {status !== 'active' && <Pill label="Suspended" tone="bad" />}
        </Row>
        <Quiet>{email}</Quiet>
        <Quiet>{`${inviter ? `Invited by ${inviter.displayName}` : 'Founder'} · ${shortDate(member.createdAt)}`}</Quiet>
      </Stack>
    </Row>
  );
}

/** A member as an admin's lists show her. */
export function MemberCard({ member }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.push('Member', { id: member.id })}>
      <MemberSummary member={member} />
    </Panel>
  );
}
