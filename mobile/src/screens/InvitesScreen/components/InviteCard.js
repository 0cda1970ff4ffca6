import { revokeInvite } from '../../../api/entry';
import {
  InviteCode,
  SendInviteButtons,
} from '../../../components/invites/InviteCode';
import { Row } from '../../../components/layout';
import {
  ActionButton,
  Avatar,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { TERMS } from '../../../generated/terms';
import { daysLeft, shortDate } from '../../../services/wording';

export function InviteCard({ invite, isRationed }) {
  const { code, status, guest, expiresAt } = invite;
  const question = {
    title: 'Revoke this invite?',
    detail: `The code stops working at once.${isRationed ? ` It still counts as one of your ${TERMS.codesPerMember}.` : ''}`,
    yes: 'Revoke invite',
    isDestructive: true,
  };
  return (
    <Panel>
      <InviteCode code={code} status={status} />
      {guest && (
        <Row>
          <Avatar person={guest} size={32} />
          <Text>{guest.displayName} joined</Text>
        </Row>
      )}
      {status === 'expired' && <Quiet>Expired on {shortDate(expiresAt)}</Quiet>}
      {status === 'active' && (
        <>
          <Quiet>{daysLeft(expiresAt)}</Quiet>
          <Row wrap gap={8}>
            <SendInviteButtons invite={invite} />
            <ActionButton
              compact
              kind="danger"
              label="Revoke"
              question={question}
              write={() => revokeInvite(code)}
            />
          </Row>
        </>
      )}
    </Panel>
  );
}
