import { actOnMember, suspendMember } from '../../api/account';
import { SuspensionForm } from '../../generated/forms';
import { useMe } from '../../stores/session';
import { counted } from '../../utils/wording';
import { FormSheetButton, TextField } from '../form';
import { ResetLinkButton } from '../invites/LetterButton';
import { ActionButton, Notice, Text } from '../ui';

const LOOKS = {
  restore: () => ({ label: 'Restore' }),
  promote: (name) => ({
    label: 'Promote',
    question: {
      title: `Make ${name} an admin?`,
      detail:
        'She will run the door and the club with you. She can suspend or demote only admins promoted after her.',
      yes: 'Make admin',
    },
  }),
  demote: (name, isMe) => ({
    label: 'Demote',
    question: {
      title: isMe ? 'This is you. Stop being an admin?' : `Demote ${name}?`,
      detail: isMe
        ? 'Only another admin can make you one again.'
        : 'She stays a member, and her approvals and the codes she made for the club stand.',
      yes: 'Remove admin role',
      kind: 'danger',
    },
  }),
};

function SuspendButton({ member: { id, displayName, counts }, isMe }) {
  return (
    <FormSheetButton
      button={{ compact: true, kind: 'danger', label: 'Suspend' }}
      title={
        isMe
          ? 'This is you. Suspend your own account?'
          : `Suspend ${displayName}?`
      }
      submitLabel={isMe ? 'Suspend myself' : 'Suspend member'}
      kind="danger"
      rules={SuspensionForm}
      submit={(form) => suspendMember(id, form)}
    >
      <Text tone="quiet">
        {isMe
          ? 'You will be signed out, and only another admin can let you back in.'
          : 'She is signed out, her unused codes expire and her listings are hidden.'}
      </Text>
      {counts?.liveClubCodes > 0 && (
        <Notice
          tone="caution"
          text={`This also ends ${counted(counts.liveClubCodes, 'code')} made for the club, even on cards already given out.`}
        />
      )}
      <TextField
        name="note"
        label="Note for the other admins (optional)"
        hint="Only admins see it."
        multiline
      />
    </FormSheetButton>
  );
}

/** One of the `actions` that the server offers on a member. */
export function MemberActionButton({ member, action }) {
  const isMe = useMe().id === member.id;
  if (action === 'reset-link') return <ResetLinkButton member={member} />;
  if (action === 'suspend')
    return <SuspendButton member={member} isMe={isMe} />;
  return (
    <ActionButton
      compact
      {...LOOKS[action](member.displayName, isMe)}
      write={(_, intent) => actOnMember(member.id, action, intent)}
    />
  );
}
