import { signIn } from '../../api/entry';
import {
  Form,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { SignInForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { beginSession } from '../../stores/session';

export function SignInScreen({ navigation }) {
  const form = useServerForm({
    rules: SignInForm,
    submit: signIn,
    onDone: beginSession,
  });
  return (
    <Screen title="Welcome back">
      <Form form={form}>
        <TextField name="email" autoComplete="username" autoFocus />
        <PasswordField />
        <SubmitButton label="Sign in" />
      </Form>
      <Button
        kind="link"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </Screen>
  );
}
