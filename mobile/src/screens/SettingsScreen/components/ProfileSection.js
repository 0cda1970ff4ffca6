import { updateProfile } from '../../../api/account';
import {
  CountrySelect,
  Form,
  SubmitButton,
  TextField,
} from '../../../components/form';
import { DraftNotice } from '../../../components/form/DraftNotice';
import { PhotosField } from '../../../components/form/PhotosField';
import { Heading, Panel } from '../../../components/ui';
import { SignUpForm } from '../../../generated/forms';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { refreshUser, useMe } from '../../../stores/session';

const RULES = {
  displayName: SignUpForm.displayName,
  country: SignUpForm.country,
  photos: { title: 'Photo', maxItems: 1 },
};

export function ProfileSection() {
  const { displayName, country, avatarUrl } = useMe();
  const form = useEditorForm('profile', {
    rules: RULES,
    defaults: { displayName, country, photos: avatarUrl && [avatarUrl] },
    sendsChangesOnly: true,
    submit: ({ photos, ...profile }) =>
      updateProfile({ ...profile, avatarUrl: photos && photos.at(-1) }),
    done: 'Profile saved',
    onDone(user) {
      form.reset(form.getValues(), { keepDirtyValues: false });
      refreshUser(user);
    },
  });
  return (
    <Panel>
      <Heading>Profile</Heading>

      <Form form={form} label="Profile">
        <DraftNotice form={form} />
        <PhotosField name="photos" />
        <TextField name="displayName" autoComplete="name" />
        <CountrySelect />
        <SubmitButton label="Save profile" />
      </Form>
    </Panel>
  );
}
