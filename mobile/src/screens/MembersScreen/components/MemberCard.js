import { useState } from 'react';
import { actOnMember } from '../../../api/account';
import { Row, Stack } from '../../../components/layout';
import {
  ActionButton,
  Avatar,
  Button,
  Notice,
  Panel,
  Pill,
  Quiet,
  Text,
} from '../../../components/ui';
import { copyText, shareText } from '../../../services/sharing';
import { shortDate } from '../../../services/wording';

function ResetLink({ link }) {
  return (
    <Notice text="Send her this link. It works once, for an hour.">
      <Text variant="small" selectable>
        {link}
      </Text>
      <Row gap={8}>
        <Button
          compact
          kind="secondary"
          icon="copy-outline"
          label="Copy"
          onPress={() => copyText(link)}
        />
        <Button
          compact
          kind="secondary"
          icon="share-outline"
          label="Share"
          onPress={() => shareText(link)}
        />
      </Row>
    </Notice>
  );
}

export function MemberCard({ member }) {
  const { id, displayName, email, role, status, inviter } = member;
  const [reset, setReset] = useState();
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
        {isActive && (
          <ActionButton
            {...button('reset-link')}
            label="Reset link"
            onDone={setReset}
          />
        )}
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
      {isActive && reset && <ResetLink link={reset.link} />}
    </Panel>
  );
}
