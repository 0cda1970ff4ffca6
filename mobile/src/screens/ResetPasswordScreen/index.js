import { useNavigation } from '@react-navigation/native';
import { checkResetLink, resetPassword } from '../../api/entry';
import { DoorScreen } from '../../components/door/DoorScreen';
import { SignedInChoice } from '../../components/door/SignedInChoice';
import { WriteButton } from '../../components/door/WriteButton';
import {
  Form,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Loaded } from '../../components/layout';
import { Button, EmptyState, Notice, Text } from '../../components/ui';
import { PasswordResetForm, SignInForm } from '../../generated/forms';
import { useSecretCheck } from '../../hooks/useSecretCheck';
import { useServerForm } from '../../hooks/useServerForm';
import { beginSession, renewingSession, useMe } from '../../stores/session';

const RULES = { email: SignInForm.email, password: PasswordResetForm.password };

function StaleLink() {
  const navigation = useNavigation();
  const isSignedIn = Boolean(useMe().id);
  return (
    <EmptyState
      icon="key-outline"
      title="This reset link is no longer valid"
      detail="A link works once, for a day. If you have just used it, your new password is saved."
    >
      <Button
        label={isSignedIn ? 'Go to Home' : 'Sign in'}
        onPress={() =>
          isSignedIn ? navigation.popTo('Tabs') : navigation.navigate('SignIn')
        }
      />
      <WriteButton topic="password" kind="link" label="Ask for a new link" />
    </EmptyState>
  );
}

function NewPassword({ resetToken, account: { email, displayName } }) {
  const navigation = useNavigation();
  const { id: signedInAs } = useMe();
  const form = useServerForm({
    rules: RULES,
    defaults: { email },
    submit: ({ password }) =>
      renewingSession(resetPassword({ resetToken, password })),
    done: 'Your new password is saved',
    onDone(session) {
      beginSession(session);
      if (session.user.id === signedInAs) navigation.popTo('Tabs');
    },
  });
  if (form.failure?.fields.resetToken) return <StaleLink />;
  return (
    <Form form={form}>
      <Text tone="quiet">{`Choose a new password for ${displayName}.`}</Text>
      <TextField name="email" readOnly autoComplete="username" />
      <PasswordField isNew autoFocus />
      <SubmitButton label="Save and sign in" />
    </Form>
  );
}

export function ResetPasswordScreen({ route }) {
  const { resetToken } = route.params;
  const me = useMe();
  const check = useSecretCheck(checkResetLink, resetToken);
  return (
    <DoorScreen title="Reset your password">
      {check.error?.status === 422 ? (
        <StaleLink />
      ) : (
        <Loaded query={check}>
          {(account) =>
            me.id && me.email !== account.email ? (
              <SignedInChoice>
                <Notice
                  tone="caution"
                  text={`This link resets the password of ${account.displayName} (${account.email}). Sign out to use it?`}
                />
              </SignedInChoice>
            ) : (
              <NewPassword resetToken={resetToken} account={account} />
            )
          }
        </Loaded>
      )}
    </DoorScreen>
  );
}
