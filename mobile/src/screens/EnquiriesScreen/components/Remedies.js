import { inviteEnquirer } from '../../../api/enquiries';
import { replacePrivateLink } from '../../../api/entry';
import { decideApplicants } from '../../../api/queue';
import {
  LetterButton,
  ReadyLetter,
  ResetLinkButton,
} from '../../../components/invites/LetterButton';
import { MemberActionButton } from '../../../components/members/MemberActionButton';
import { ActionButton, Button, Quiet } from '../../../components/ui';
import { invitationLetter, placeLetter } from '../../../utils/letters';
import { shortDate } from '../../../utils/wording';
import { recordAnswer } from '../answers';

function ForMember({ enquiry }) {
  const { member } = enquiry;
  if (member.actions.includes('restore'))
    return <MemberActionButton member={member} action="restore" />;
  if (!member.actions.includes('reset-link'))
    return <Quiet>Only an earlier admin can make her a reset link.</Quiet>;
  return (
    <ResetLinkButton
      member={member}
      onSent={() => recordAnswer(enquiry, 'resetLink')}
    />
  );
}

const overturning = ({ name, stage, decidedAt }) =>
  stage === 'rejected' && {
    title: `Approve ${name} after all?`,
    detail: `Her application was rejected on ${shortDate(decidedAt)}. Inviting her approves it, and makes her a code.`,
    yes: 'Approve her',
  };

function Inviting({ enquiry }) {
  const { id, email, applicant, invitation } = enquiry;
  if (invitation) {
    return (
      <ReadyLetter
        letter={invitationLetter({
          ...invitation,
          email,
          name: applicant?.name,
        })}
        note={`This invitation lets one person in, until ${shortDate(invitation.expiresAt)}.`}
        onSent={() => recordAnswer(enquiry, 'invitation')}
      />
    );
  }
  return (
    <ActionButton
      compact
      label="Invite her"
      question={applicant && overturning(applicant)}
      write={(_, intent) =>
        applicant
          ? decideApplicants('approve', [applicant.id])
          : inviteEnquirer(id, intent)
      }
    />
  );
}

function PrivateLinkButton({ enquiry }) {
  const { applicant } = enquiry;
  return (
    <LetterButton
      label="New private link"
      note="Any older link has stopped working."
      question={{
        title: `Make ${applicant.name} a new private link?`,
        detail:
          'Any link that she has, or was sent, stops working. She keeps her place.',
        yes: 'Make a new link',
      }}
      write={async (_, intent) =>
        placeLetter({
          ...applicant,
          ...(await replacePrivateLink(applicant.id, intent)),
        })
      }
      onSent={() => recordAnswer(enquiry, 'privateLink')}
    />
  );
}

/** What would get her in, by who has her email on file. */
export function Remedies({ enquiry }) {
  const { member, applicant } = enquiry;
  if (member) return <ForMember enquiry={enquiry} />;
  // Release 1.0 did not always record which account came of an entry.
  if (applicant?.stage === 'joined')
    return <Button compact label="Find her in Members" to="Members" />;
  return (
    <>
      <Inviting enquiry={enquiry} />
      {applicant && <PrivateLinkButton enquiry={enquiry} />}
    </>
  );
}
