import { actOnMember } from '../../api/account';
import { useMe } from '../../stores/session';
import { ResetLinkButton } from '../invites/LetterButton';
import { ActionButton } from '../ui';

const LOOKS = {
  restore: () => ({ label: 'Restore' }),
  promote: (name) => ({
    label: 'Promote',
    question: {
      title: `Make ${name} an admin?`,
      detail:
        'She will run the door and the club with you. She can suspend or demote any admin who joined after her.',
      yes: 'Make admin',
    },
  }),
  demote: (name, isMe) => ({
    label: 'Demote',
    question: {
      title: isMe ? 'This is you. Stop being an admin?' : `Demote ${name}?`,
      detail: isMe
        ? 'Only another admin can make you one again.'
        : 'She stays a member, and her approvals stand.',
      yes: 'Remove admin role',
      kind: 'danger',
    },
  }),
  suspend: (name, isMe) => ({
    label: 'Suspend',
    kind: 'danger',
    question: {
      title: isMe
        ? 'This is you. Suspend your own account?'
        : `Suspend ${name}?`,
      detail: isMe
        ? 'You will be signed out, and only another admin can let you back in.'
        : 'She is signed out, her unused codes expire and her listings are hidden.',
      yes: isMe ? 'Suspend myself' : 'Suspend member',
    },
  }),
};

/** One of the `actions` that the server offers on a member. */
export function MemberActionButton({ member, action }) {
  const isMe = useMe().id === member.id;
  if (action === 'reset-link') return <ResetLinkButton member={member} />;
  return (
    <ActionButton
      compact
      {...LOOKS[action](member.displayName, isMe)}
      write={(_, intent) => actOnMember(member.id, action, intent)}
    />
  );
}
