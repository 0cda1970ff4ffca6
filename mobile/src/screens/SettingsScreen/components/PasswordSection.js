import { changePassword } from '../../../api/account';
import { Form, PasswordField, SubmitButton } from '../../../components/form';
import { Heading, Panel, Quiet } from '../../../components/ui';
import { PasswordChangeForm } from '../../../generated/forms';
import { useServerForm } from '../../../hooks/useServerForm';
import { beginSession } from '../../../stores/session';

export function PasswordSection() {
  const form = useServerForm({
    rules: PasswordChangeForm,
    submit: changePassword,
    done: 'Password changed',
    onDone(session) {
      beginSession(session);
      form.reset();
    },
  });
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
