import { InviteCode } from '../../../components/invites/InviteCode';
import { SendButtons } from '../../../components/invites/SendButtons';
import { Row, Stack } from '../../../components/layout';
import {
  Icon,
  Panel,
  Pill,
  Quiet,
  Text,
  Touchable,
} from '../../../components/ui';
import { invitationLetter } from '../../../services/letters';
import { daysLeft, shortDate } from '../../../services/wording';

const asHandle = (handle) => (/[/\s]/.test(handle) ? handle : `@${handle}`);

export function ApplicantCard({ entry, isSelected, onToggle }) {
  const { name, email, handle, isMember, code, codeStatus } = entry;
  const dates = [
    `Applied ${shortDate(entry.createdAt)}`,
    entry.decidedAt && `decided ${shortDate(entry.decidedAt)}`,
  ];
  return (
    <Panel>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
        <Row>
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            tone={isSelected ? 'accent' : 'quiet'}
          />
          <Stack grow gap={2}>
            <Row spread wrap gap={4}>
              <Text variant="strong">{name}</Text>
              {isMember && <Pill label="Already a member" tone="accent" />}
            </Row>
            <Quiet>{handle ? `${email} · ${asHandle(handle)}` : email}</Quiet>
            <Quiet>{dates.filter(Boolean).join(', ')}</Quiet>
          </Stack>
        </Row>
      </Touchable>
      {code && <InviteCode code={code} status={codeStatus} />}
      {codeStatus === 'active' && (
        <>
          <Quiet>{daysLeft(entry.expiresAt)}</Quiet>
          <SendButtons letter={invitationLetter(entry)} />
        </>
      )}
    </Panel>
  );
}
