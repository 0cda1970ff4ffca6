import { revokeInvite } from '../../../api/entry';
import { InviteCode } from '../../../components/invites/InviteCode';
import { SendButtons } from '../../../components/invites/SendButtons';
import { Row } from '../../../components/layout';
import {
  ActionButton,
  Button,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { Avatar } from '../../../components/ui/Avatar';
import { TERMS } from '../../../generated/terms';
import { invitationLetter } from '../../../utils/letters';
import { daysLeft, shortDate } from '../../../utils/wording';

export function InviteCard({ invite, isRationed, onShow }) {
  const { code, status, revoked, label, guest, expiresAt } = invite;
  const question = {
    title: 'Revoke this invite?',
    detail: `The code stops working at once.${isRationed ? ` It still counts as one of your ${TERMS.codesPerMember}.` : ''}`,
    yes: 'Revoke invite',
  };
  return (
    <Panel>
      {label ? (
        <Row spread>
          <Text variant="strong">{label}</Text>
          {!isRationed && (
            <Button
              compact
              kind="link"
              label="All with this label"
              to={['PartyCodes', { label }]}
            />
          )}
        </Row>
      ) : null}
      <InviteCode code={code} status={status} revoked={revoked} />
      {guest && (
        <Row>
          <Avatar person={guest} size={32} />
          <Text>{guest.displayName} joined</Text>
        </Row>
      )}
      {status === 'expired' && (
        <Quiet>{`${revoked ? 'Revoked' : 'Expired'} on ${shortDate(expiresAt)}`}</Quiet>
      )}
      {status === 'active' && (
        <>
          <Quiet>{daysLeft(expiresAt)}</Quiet>
          <SendButtons letter={invitationLetter(invite)}>
            <Button
              compact
              icon="qr-code-outline"
              label="QR code"
              onPress={onShow}
            />
            <ActionButton
              compact
              kind="danger"
              label="Revoke"
              question={question}
              write={() => revokeInvite(code)}
            />
          </SendButtons>
        </>
      )}
    </Panel>
  );
}
