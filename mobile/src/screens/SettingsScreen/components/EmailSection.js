import { changeEmail } from '../../../api/account';
import {
  FormSheetButton,
  PasswordField,
  TextField,
} from '../../../components/form';
import { Heading, Panel, Text } from '../../../components/ui';
import { EmailChangeForm } from '../../../generated/forms';
import { refreshUser, useMe } from '../../../stores/session';

export function EmailSection() {
  const { email } = useMe();
  return (
    <Panel>
      <Heading>Email</Heading>
      <Text selectable>{email}</Text>
      <FormSheetButton
        button={{ kind: 'secondary', label: 'Change email' }}
        title="Change your email"
        submitLabel="Save email"
        rules={EmailChangeForm}
        submit={(form) => changeEmail(form).then(refreshUser)}
        done="Email changed"
      >
        <TextField
          name="email"
          autoFocus
          hint="You will sign in with it, and any reset link goes to it."
        />
        <PasswordField name="currentPassword" />
      </FormSheetButton>
    </Panel>
  );
}
