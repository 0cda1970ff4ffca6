import { revokeInvite } from '../../api/invites';
import { displayCode } from '../../utils/inviteCodes';
import { invitationLetter } from '../../utils/letters';
import { ActionButton, Button } from '../ui';
import { SendButtons } from './SendButtons';

/** What can be done with a code that still works. `caveat` joins the question on revoking it. */
export const InviteActions = ({ invite, caveat = '', onShowQr }) => (
  <SendButtons letter={invitationLetter(invite)}>
    <Button compact icon="qr-code-outline" label="QR code" onPress={onShowQr} />
    <ActionButton
      compact
      kind="danger"
      label="Revoke"
      question={{
        title: 'Revoke this invite?',
        detail: `${displayCode(invite.code)} stops working at once. ${caveat}`,
        yes: 'Revoke invite',
      }}
      write={() => revokeInvite(invite.code)}
    />
  </SendButtons>
);
