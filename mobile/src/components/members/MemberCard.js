import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../stores/session';
import { shortDate } from '../../utils/wording';
import { Row, Stack } from '../layout';
import { Panel, Pill, Quiet, Text } from '../ui';
import { Avatar } from '../ui/Avatar';

export function wayInOf({ joinedBy, inviter }) {
  if (joinedBy === 'waitlist') return 'From the waitlist';
  return inviter ? `Invited by ${inviter.displayName}` : 'Founder';
}

export function StandingPills({ member: { id, role, status } }) {
  return (
    <>
      {useMe().id === id && <Pill label="You" />}
      {role === 'admin' && <Pill label="Admin" tone="accent" />}
      {status !== 'active' && <Pill label="Suspended" tone="bad" />}
    </>
  );
}

export const MemberSummary = ({
  member,
  detail = `${wayInOf(member)} · ${shortDate(member.createdAt)}`,
}) => (
  <Row>
    <Avatar person={member} />
    <Stack grow gap={2}>
      <Row wrap gap={8}>
        <Text variant="strong">{member.displayName}</Text>
        <StandingPills member={member} />
      </Row>
      <Quiet>{member.email}</Quiet>
      <Quiet>{detail}</Quiet>
    </Stack>
  </Row>
);

/** A member as an admin's lists show her. */
export function MemberCard({ member }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.push('Member', { id: member.id })}>
      <MemberSummary member={member} />
    </Panel>
  );
}
