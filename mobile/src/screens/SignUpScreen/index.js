import { useEffect, useState } from 'react';
import { DoorScreen } from '../../components/door/DoorScreen';
import {
  CountrySelect,
  Form,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Stack } from '../../components/layout';
import { RulesLink } from '../../components/rules/HouseRules';
import { Quiet } from '../../components/ui';
import { localCountry } from '../../device/localCountry';
import { SignUpForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { persistentSignUp } from '../../services/joining';
import { forgetApplication, useApplication } from '../../stores/application';
import { beginSession } from '../../stores/session';
import { codeIn, displayCode } from '../../utils/inviteCodes';
import { CodeField } from './components/CodeField';
import { SignInButton } from './components/SignInButton';

export function SignUpScreen({ route }) {
  const linkedCode = codeIn(route.params?.code);
  const { email } = useApplication();
  const [signUp] = useState(persistentSignUp);
  const form = useServerForm({
    rules: SignUpForm,
    defaults: {
      code: displayCode(linkedCode),
      email,
      country: localCountry(),
    },
    submit: (fields) =>
      signUp({ ...fields, code: codeIn(fields.code) || fields.code }),
    onDone(session) {
      // On a shared device the ticket may be someone else's.
      const isHers = !email || session.user.email === email.toLowerCase();
      if (isHers) forgetApplication();
      beginSession(session);
    },
  });

  // A link can arrive while this screen is already open.
  const { setValue } = form;
  useEffect(() => {
    if (linkedCode) setValue('code', displayCode(linkedCode));
  }, [linkedCode, setValue]);

  return (
    <DoorScreen title="Accept your invitation">
      <Form form={form}>
        <CodeField linkedCode={linkedCode} />
        <TextField name="email" autoComplete="username" />
        <PasswordField isNew />
        <TextField
          name="displayName"
          autoComplete="name"
          autoCapitalize="words"
          hint="How other members will know you."
        />
        <CountrySelect />
        <SubmitButton label="Join the club" />
        <Stack gap={0}>
          <Quiet centred>By joining, you accept the house rules.</Quiet>
          <RulesLink />
        </Stack>
      </Form>
      <SignInButton form={form} kind="link" label="Already a member? Sign in" />
    </DoorScreen>
  );
}
