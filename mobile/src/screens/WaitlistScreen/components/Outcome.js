import { Invitation } from '../../../components/door/Invitation';
import { WriteButton } from '../../../components/door/WriteButton';
import { Button, EmptyState, Text } from '../../../components/ui';
import { displayCode } from '../../../utils/inviteCodes';
import { Place } from './Place';

export function Outcome({
  name,
  status,
  position,
  code,
  codeStatus,
  ...invitation
}) {
  if (status === 'waiting') {
    return (
      <Place
        heading={`${name}, you're on the waitlist`}
        position={position}
        detail="Your invitation will appear on this page once you are approved."
      />
    );
  }
  if (status === 'rejected') {
    return (
      <EmptyState
        icon="moon-outline"
        title={`Not this time, ${name}`}
        detail="We can't offer you a place just now. A member's invite still lets you in."
      >
        <Button kind="secondary" label="I have an invite" to="SignUp" />
      </EmptyState>
    );
  }
  if (code) {
    return (
      <>
        <Invitation guestName={name} {...invitation}>
          <Text variant="code" selectable>
            {displayCode(code)}
          </Text>
        </Invitation>
        <Button label="Create my account" to={['SignUp', { code }]} />
      </>
    );
  }
  if (codeStatus === 'expired') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={`${name}, your code has expired`}
        detail="Ask the club for a new one. It will appear on this page."
      >
        <WriteButton topic="code" compact={false} kind="primary" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title={`${name}, your invitation has been accepted`}
      detail="If that was you, sign in. If not, tell the club."
    >
      <Button label="Sign in" to="SignIn" />
      <WriteButton kind="link" />
    </EmptyState>
  );
}
