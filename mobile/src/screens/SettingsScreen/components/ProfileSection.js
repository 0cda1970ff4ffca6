import { updateProfile } from '../../../api/account';
import {
  CountrySelect,
  Form,
  SubmitButton,
  TextField,
} from '../../../components/form';
import { Heading, Panel, Quiet } from '../../../components/ui';
import { SignUpForm } from '../../../generated/forms';
import { useServerForm } from '../../../hooks/useServerForm';
import { refreshUser, useMe } from '../../../stores/session';

const RULES = {
  displayName: SignUpForm.displayName,
  country: SignUpForm.country,
};

export function ProfileSection() {
  const { email, displayName, country } = useMe();
  const form = useServerForm({
    rules: RULES,
    defaults: { displayName, country },
    submit: updateProfile,
    done: 'Profile saved',
    onDone: refreshUser,
  });
  return (
    <Panel>
      <Heading>Profile</Heading>
      <Quiet>{email}</Quiet>
      <Form form={form} label="Profile">
        <TextField name="displayName" autoComplete="name" />
        <CountrySelect />
        <SubmitButton label="Save profile" />
      </Form>
    </Panel>
  );
}
