import { Linking } from 'react-native';
import { decideApplicants } from '../../../api/entry';
import { SendButtons } from '../../../components/invites/SendButtons';
import { Row, Stack } from '../../../components/layout';
import {
  Button,
  Icon,
  Panel,
  Pill,
  Quiet,
  Text,
  Touchable,
} from '../../../components/ui';
import { refreshUnder } from '../../../services/queryCache';
import { showToast } from '../../../stores/overlays';
import { displayCode } from '../../../utils/inviteCodes';
import { labelOf } from '../../../utils/labels';
import { invitationLetter } from '../../../utils/letters';
import { daysLeft, shortDate } from '../../../utils/wording';
import { outcomeOf } from '../outcomes';
import { styles } from '../QueueScreen.styles';

const BARE_HANDLE = /^[\w.]+$/;

/** Says where it leads. A handle with no link is looked for on Instagram. */
function ProfileLink({ handle, profileUrl }) {
  const isBare = BARE_HANDLE.test(handle);
  const address = profileUrl ?? (isBare && `https://instagram.com/${handle}`);
  if (!address) return <Quiet selectable>{handle}</Quiet>;
  const site = address.split('/')[2].replace(/^www\./, '');
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(address)}
      style={styles.profileLink}
    >
      <Row gap={6}>
        <Text variant="label" tone="accent" numberOfLines={1}>
          {isBare ? `@${handle} on ${site}` : site}
        </Text>
        <Icon name="open-outline" size={16} tone="accent" />
      </Row>
    </Touchable>
  );
}

// The card leaves its list when she is marked, so these cannot be hooks of its own.
async function mark(verdict, { id }, undo) {
  try {
    const [text, tone] = outcomeOf(
      verdict,
      (await decideApplicants(verdict, [id])).items,
    );
    showToast(text, tone, undo);
    await refreshUnder(['/admin/waitlist']);
  } catch ({ message }) {
    showToast(`That was not noted. ${message}`, 'bad');
  }
}

const markTold = (entry) =>
  entry.stage === 'toTell' && mark('told', entry, () => mark('untold', entry));

function Progress({ entry }) {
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
  if (stage !== 'toTell' && stage !== 'told') return null;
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

export function ApplicantCard({ entry, showsStage, selection }) {
  const { name, email, handle, about, stage, isMember } = entry;
  const isSelected = selection.has(entry);
  return (
    <Panel>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => selection.toggle(entry)}
        onShiftPress={() => selection.toggle(entry, true)}
        style={styles.tickable}
      >
        <Row>
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            tone={isSelected ? 'accent' : 'quiet'}
          />
          <Stack grow gap={2}>
            <Row spread wrap gap={4}>
              <Text variant="strong">{name}</Text>
              {showsStage && <Pill label={labelOf(stage)} />}
              {isMember && stage !== 'joined' && (
                <Pill label="Already a member" tone="accent" />
              )}
            </Row>
            <Quiet>{`${email} · applied ${shortDate(entry.createdAt)}`}</Quiet>
          </Stack>
        </Row>
      </Touchable>
      {about ? <Text variant="small">{about}</Text> : null}
      {handle ? <ProfileLink {...entry} /> : null}
      <Progress entry={entry} />
    </Panel>
  );
}
