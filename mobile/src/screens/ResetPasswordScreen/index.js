import { resetPassword } from '../../api/entry';
import { Form, PasswordField, SubmitButton } from '../../components/form';
import { Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { PasswordResetForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { beginSession, useMe } from '../../stores/session';

const RULES = { password: PasswordResetForm.password };

export function ResetPasswordScreen({ navigation, route }) {
  const resetToken = route.params?.resetToken;
  const { id: signedInAs } = useMe();
  const form = useServerForm({
    rules: RULES,
    submit: ({ password }) => resetPassword({ resetToken, password }),
    done: 'Your new password is saved',
    onDone(session) {
      beginSession(session);
      if (session.user.id === signedInAs) navigation.popTo('Tabs');
    },
  });

  return (
    <Screen title="Reset your password">
      {resetToken ? (
        <Form form={form}>
          <PasswordField isNew autoFocus />
          <SubmitButton label="Save and sign in" />
        </Form>
      ) : (
        <EmptyState
          icon="key-outline"
          title="Ask an admin for a reset link"
          detail="The club sends no email. Contact an admin, or ask the member who invited you to. The link works once, for an hour."
        />
      )}
    </Screen>
  );
}
