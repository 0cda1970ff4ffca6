import { checkCode } from '../../api/entry';
import { DoorScreen } from '../../components/door/DoorScreen';
import { SignedInChoice } from '../../components/door/SignedInChoice';
import { Button, Notice, Quiet } from '../../components/ui';
import { useSecretCheck } from '../../hooks/useSecretCheck';
import { codeIn, isCompleteCode } from '../../utils/inviteCodes';

function Verdict({ code }) {
  const { error, isPending, refetch } = useSecretCheck(checkCode, code);
  if (isPending) return <Quiet role="status">Checking this invitation…</Quiet>;
  if (!error) {
    return (
      <Notice
        tone="good"
        text="This invitation still works, for someone new. Opening it has not used it."
      />
    );
  }
  if (error.status === 422) {
    return (
      <Notice text="This invitation has been used or is no longer valid. If you joined with it, there is nothing more to do." />
    );
  }
  return (
    <Notice tone="caution" text={error.message}>
      <Button compact label="Check again" onPress={refetch} />
    </Notice>
  );
}

function AboutLink({ name, params }) {
  if (name === 'Waitlist')
    return <Notice text="This link is for the waitlist." />;
  const code = codeIn(params?.code);
  if (isCompleteCode(code)) return <Verdict code={code} />;
  return (
    <Notice
      tone="caution"
      text="That link is incomplete: it lacks a whole invite code."
    />
  );
}

/** What a member sees at a link that is meant for someone outside. */
export function AlreadyInScreen({ route: { name, params } }) {
  return (
    <DoorScreen title="You are already a member">
      <SignedInChoice>
        <AboutLink name={name} params={params} />
      </SignedInChoice>
    </DoorScreen>
  );
}
