import { actOnMember } from '../../../api/account';
import { ResetLinkButton } from '../../../components/invites/LetterButton';
import { Row, Stack } from '../../../components/layout';
import { ActionButton, Panel, Pill, Quiet, Text } from '../../../components/ui';
import { Avatar } from '../../../components/ui/Avatar';
import { shortDate } from '../../../services/wording';

export function MemberCard({ member }) {
  const { id, displayName, email, role, status, inviter } = member;

  const isActive = status === 'active';
  const button = (action) => ({
    compact: true,
    kind: 'secondary',
    write: (_, intent) => actOnMember(id, action, intent),
  });
  return (
    <Panel>
      <Row>
        <Avatar person={member} />
        <Stack grow gap={2}>
          <Row wrap gap={8}>
            <Text variant="strong">{displayName}</Text>
            {role === 'admin' && <Pill label="Admin" tone="accent" />}
            {!isActive && <Pill label="Suspended" tone="bad" />}
          </Row>
          <Quiet>{email}</Quiet>
          <Quiet>
            {inviter ? `Invited by ${inviter.displayName}` : 'Founder'} ·{' '}
            {shortDate(member.createdAt)}
          </Quiet>
        </Stack>
      </Row>
      <Row wrap gap={8}>
        {!isActive && <ActionButton {...button('restore')} label="Restore" />}
        {isActive && <ResetLinkButton member={member} />}
        {isActive && role !== 'admin' && (
          <ActionButton
            {...button('promote')}
            label="Promote"
            question={{
              title: `Make ${displayName} an admin?`,
              detail:
                'She will be able to do everything that you can. This cannot be undone.',
              yes: 'Make admin',
            }}
          />
        )}
        {isActive && (
          <ActionButton
            {...button('suspend')}
            kind="danger"
            label="Suspend"
            question={{
              title: `Suspend ${displayName}?`,
              detail:
                'She is signed out, her unused codes expire and her listings are hidden.',
              yes: 'Suspend member',
              isDestructive: true,
            }}
          />
        )}
      </Row>
    </Panel>
  );
}
