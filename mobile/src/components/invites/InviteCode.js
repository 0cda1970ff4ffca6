import {
  displayCode,
  invitationMail,
  invitationText,
} from '../../services/inviteCodes';
import { copyText, openMail, shareText } from '../../services/sharing';
import { Row } from '../layout';
import { Button, Pill, Text } from '../ui';

const TONES = { active: 'good', used: 'accent', expired: 'quiet' };

export const InviteCode = ({ code, status }) => (
  <Row spread wrap>
    <Text
      variant="code"
      tone={status === 'active' ? 'text' : 'quiet'}
      selectable
    >
      {displayCode(code)}
    </Text>
    <Pill label={status} tone={TONES[status]} />
  </Row>
);

/** Ways to pass on an invitation. Mail is offered when `invite` has an email. */
export function SendInviteButtons({ invite }) {
  const look = { kind: 'secondary', compact: true };
  return (
    <>
      <Button
        {...look}
        icon="copy-outline"
        label="Copy"
        onPress={() => copyText(invitationText(invite))}
      />
      <Button
        {...look}
        icon="share-outline"
        label="Share"
        onPress={() => shareText(invitationText(invite))}
      />
      {invite.email && (
        <Button
          {...look}
          icon="mail-outline"
          label="Mail"
          onPress={() => openMail(invitationMail(invite))}
        />
      )}
    </>
  );
}
