import { SendButtons } from '../../../components/invites/SendButtons';
import { Row } from '../../../components/layout';
import { Button, Quiet, Text } from '../../../components/ui';
import { showToast } from '../../../stores/overlays';
import { displayCode } from '../../../utils/inviteCodes';
import { invitationLetter } from '../../../utils/letters';
import { daysLeft, shortDate } from '../../../utils/wording';
import { decide } from '../decisions';
import { holdsCode } from '../stages';

// She leaves her list when she is marked, so these cannot be hooks.
async function mark(verdict, entry, undo) {
  try {
    await decide(verdict, [entry], undo);
  } catch ({ message }) {
    showToast(`That was not noted. ${message}`, 'bad');
  }
}

const markTold = (entry) =>
  entry.stage === 'toTell' && mark('told', entry, () => mark('untold', entry));

export function Progress({ entry }) {
  const { stage, code, expiresAt, member } = entry;
  if (member) {
    return (
      <Button
        compact
        label={`Joined as ${member.displayName} (${member.email})`}
        to={['Member', { id: member.id }]}
      />
    );
  }
  if (stage === 'expired')
    return <Quiet>{`Her code expired on ${shortDate(expiresAt)}.`}</Quiet>;
  if (!holdsCode(entry)) return null;
  return (
    <>
      <Row spread wrap>
        <Text variant="code" selectable>
          {displayCode(code)}
        </Text>
        <Quiet>{daysLeft(expiresAt)}</Quiet>
      </Row>
      <SendButtons
        letter={invitationLetter(entry)}
        onSent={() => markTold(entry)}
      />
    </>
  );
}
