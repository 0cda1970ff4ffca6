import {
  closeEnquiry,
  createInvite,
  replacePrivateLink,
} from '../../../api/entry';
import { decideApplicants } from '../../../api/queue';
import { LetterButton } from '../../../components/invites/LetterButton';
import { Row } from '../../../components/layout';
import { MemberActionButton } from '../../../components/members/MemberActionButton';
import {
  ActionButton,
  Button,
  Panel,
  Pill,
  Quiet,
  Text,
} from '../../../components/ui';
import { InviteForm } from '../../../generated/forms';
import { openMail } from '../../../services/sharing';
import { labelOf } from '../../../utils/labels';
import {
  invitationLetter,
  placeLetter,
  replyLetter,
} from '../../../utils/letters';
import { dateAndTime } from '../../../utils/wording';

const CLOSE = {
  title: 'Close this enquiry?',
  detail: 'It is erased for every admin.',
  yes: 'Close enquiry',
};

function whoHasTheEmail({ member, applicant }) {
  if (member)
    return `${member.displayName}, ${member.status === 'active' ? 'a member' : 'a suspended member'}`;
  if (applicant)
    return `${applicant.name}, an applicant (${labelOf(applicant.stage)})`;
  return 'No member or applicant';
}

function Remedies({ enquiry: { email, member, applicant } }) {
  if (member) {
    const remedy = member.actions.find((action) =>
      ['reset-link', 'restore'].includes(action),
    );
    return remedy ? (
      <MemberActionButton member={member} action={remedy} />
    ) : (
      <Quiet>Only an earlier admin can make her a reset link.</Quiet>
    );
  }
  const canApprove = applicant && applicant.stage !== 'joined';
  const invite = async (_, intent) =>
    canApprove
      ? (await decideApplicants('approve', [applicant.id])).items[0]
      : {
          ...(await createInvite(
            { label: email.slice(0, InviteForm.label.maxLength) },
            intent,
          )),
          email,
        };
  return (
    <>
      <LetterButton
        label={applicant?.status === 'invited' ? 'Invitation' : 'Invite her'}
        note="Its code lets one person in."
        write={async (...call) => invitationLetter(await invite(...call))}
      />
      {applicant && (
        <LetterButton
          label="New private link"
          note="Her old link has stopped working."
          write={async (_, intent) =>
            placeLetter({
              ...applicant,
              ...(await replacePrivateLink(applicant.id, intent)),
            })
          }
        />
      )}
    </>
  );
}

export function EnquiryCard({ enquiry }) {
  const { id, email, message, member, applicant, createdAt } = enquiry;
  return (
    <Panel>
      <Row spread wrap gap={4}>
        <Text variant="strong" selectable>
          {email}
        </Text>
        <Pill label="Unproven" tone="caution" />
      </Row>
      <Text selectable>{message}</Text>
      <Quiet>{`${dateAndTime(createdAt)} · On file with this email: ${whoHasTheEmail(enquiry)}. Anyone can type an address, so answer only to it.`}</Quiet>
      <Row wrap gap={8}>
        <Remedies enquiry={enquiry} />
        <Button
          compact
          label="Reply"
          onPress={() =>
            openMail(replyLetter(email, member?.displayName ?? applicant?.name))
          }
        />
        <ActionButton
          compact
          kind="danger"
          label="Close"
          question={CLOSE}
          write={() => closeEnquiry(id)}
        />
      </Row>
    </Panel>
  );
}
