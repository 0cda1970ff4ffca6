import { signIn } from '../../api/entry';
import { DoorScreen } from '../../components/door/DoorScreen';
import { WriteButton } from '../../components/door/WriteButton';
import {
  Form,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Row } from '../../components/layout';
import { Notice } from '../../components/ui';
import { SignInForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { useDoor } from '../../stores/door';
import { beginSession, useSession } from '../../stores/session';

/** Says why she is here, rather than at the page that she opened. */
function Detour() {
  const { whySignedOut } = useSession();
  if (whySignedOut) {
    return (
      <Notice tone="caution" text={whySignedOut}>
        <Row>
          <WriteButton />
        </Row>
      </Notice>
    );
  }
  return (
    <Notice
      icon="lock-closed"
      text="That page is for members. Sign in to open it."
    />
  );
}

export function SignInScreen({ route }) {
  const form = useServerForm({
    rules: SignInForm,
    defaults: { email: useDoor.getState().email },
    submit: signIn,
    onDone: beginSession,
  });
  const emailOf = () => form.getValues('email');
  return (
    <DoorScreen title="Welcome back">
      {route.params?.next ? <Detour /> : null}
      <Form form={form}>
        <TextField name="email" autoComplete="username" autoFocus />
        <PasswordField />
        <SubmitButton label="Sign in" />
      </Form>
      {form.failure?.status === 403 && (
        <WriteButton topic="suspended" emailOf={emailOf} compact={false} />
      )}
      <WriteButton
        topic="password"
        emailOf={emailOf}
        kind="link"
        label="Forgot your password?"
      />
    </DoorScreen>
  );
}
