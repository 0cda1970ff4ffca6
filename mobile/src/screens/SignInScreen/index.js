import { signIn } from '../../api/entry';
import { DoorScreen } from '../../components/door/DoorScreen';
import { WriteButton } from '../../components/door/WriteButton';
import {
  Form,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Notice } from '../../components/ui';
import { SignInForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { useDoor } from '../../stores/door';
import { beginSession } from '../../stores/session';

export function SignInScreen({ route }) {
  const path = route.params?.next;
  const form = useServerForm({
    rules: SignInForm,
    submit: signIn,
    onDone(session) {
      useDoor.setState({ destination: path && { path } });
      beginSession(session);
    },
  });
  const emailOf = () => form.getValues('email');
  return (
    <DoorScreen title="Welcome back">
      {path ? (
        <Notice
          icon="lock-closed"
          text="That page is for members. Sign in to open it."
        />
      ) : null}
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
