import { changePassword, hasSessionEnded } from '../../../api/account';
import { signIn } from '../../../api/entry';
import { Form, PasswordField, SubmitButton } from '../../../components/form';
import { Heading, Panel, Quiet } from '../../../components/ui';
import { PasswordChangeForm } from '../../../generated/forms';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServerForm } from '../../../hooks/useServerForm';
import { beginSession, renewingSession, useMe } from '../../../stores/session';

/** If the reply is lost, her token has ended, and the new password gets her another. */
async function changeOrRecover(email, passwords) {
  try {
    return await changePassword(passwords);
  } catch (error) {
    const mayHaveChanged = error.isOutage || error.status === 401;
    if (!mayHaveChanged || !(await hasSessionEnded())) throw error;
    return signIn({ email, password: passwords.password });
  }
}

export function PasswordSection() {
  const { email } = useMe();
  const form = useServerForm({
    rules: PasswordChangeForm,
    submit: (passwords) => renewingSession(changeOrRecover(email, passwords)),
    done: 'Password changed',
    onDone(session) {
      beginSession(session);
      form.reset();
    },
  });
  // Not the current password, which a browser may fill in by itself.
  useLeaveGuard(Boolean(form.formState.dirtyFields.password));
  return (
    <Panel>
      <Heading>Password</Heading>
      <Quiet>Changing it signs you out on your other devices.</Quiet>
      <Form form={form} label="Change password">
        <PasswordField name="currentPassword" />
        <PasswordField isNew />
        <SubmitButton label="Change password" />
      </Form>
    </Panel>
  );
}
