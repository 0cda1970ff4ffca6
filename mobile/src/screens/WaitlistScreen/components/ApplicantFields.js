import { TextField, useField } from '../../../components/form';
import { Stack } from '../../../components/layout';
import { Button } from '../../../components/ui';
import { useSettled } from '../../../hooks/useSettled';
import { likelierEmail } from '../../../utils/emailSlips';
import { styles } from '../WaitlistScreen.styles';

function EmailSuggestion() {
  const { value, onChange } = useField('email');
  // Not while she types, as gmail.co is on the way to gmail.com.
  const email = useSettled(value) === value && likelierEmail(value);
  if (!email) return null;
  return (
    <Button
      compact
      label={`Did you mean ${email}?`}
      onPress={() => onChange(email)}
    />
  );
}

export const ApplicantFields = () => (
  <>
    <Stack gap={8}>
      <TextField name="email" />
      <EmailSuggestion />
    </Stack>
    <TextField name="name" autoComplete="name" autoCapitalize="words" />
    <TextField
      name="handle"
      label="Social handle (optional)"
      hint="Your @name, or a link to your profile."
      autoCapitalize="none"
      autoCorrect={false}
    />
    <TextField
      name="about"
      label="A line about you (optional)"
      hint="Your city, and what you would lend."
      multiline
      style={styles.about}
    />
  </>
);
