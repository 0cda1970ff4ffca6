import { updateProfile } from '../../../api/account';
import {
  CountrySelect,
  Form,
  SubmitButton,
  TextField,
} from '../../../components/form';
import { PhotosField } from '../../../components/form/PhotosField';
import { Heading, Panel } from '../../../components/ui';
import { SignUpForm } from '../../../generated/forms';
import { useServerForm } from '../../../hooks/useServerForm';
import { refreshUser, useMe } from '../../../stores/session';

const RULES = {
  displayName: SignUpForm.displayName,
  country: SignUpForm.country,
  photos: { title: 'Photo', maxItems: 1 },
};

export function ProfileSection() {
  const { displayName, country, avatarUrl } = useMe();
  const form = useServerForm({
    rules: RULES,
    defaults: { displayName, country, photos: avatarUrl && [avatarUrl] },
    submit: ({ photos, ...profile }) =>
      updateProfile({ ...profile, avatarUrl: photos?.[0] ?? null }),
    done: 'Profile saved',
    onDone: refreshUser,
  });
  return (
    <Panel>
      <Heading>Profile</Heading>

      <Form form={form} label="Profile">
        <PhotosField name="photos" />
        <TextField name="displayName" autoComplete="name" />
        <CountrySelect />
        <SubmitButton label="Save profile" />
      </Form>
    </Panel>
  );
}
