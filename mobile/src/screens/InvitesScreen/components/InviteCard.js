import { InviteActions } from '../../../components/invites/InviteActions';
import { InviteCode } from '../../../components/invites/InviteCode';
import { Row } from '../../../components/layout';
import { Panel, Quiet, Text } from '../../../components/ui';
import { Avatar } from '../../../components/ui/Avatar';
import { TERMS } from '../../../generated/terms';
import { daysLeft, shortDate } from '../../../utils/wording';

export function InviteCard({ invite, onShowQr }) {
  const { code, status, revoked, label, guest, expiresAt } = invite;
  return (
    <Panel>
      {label ? <Text variant="strong">{label}</Text> : null}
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
          <InviteActions
            invite={invite}
            caveat={`It still counts as one of your ${TERMS.codesPerMember}.`}
            onShowQr={onShowQr}
          />
        </>
      )}
    </Panel>
  );
}
