import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { checkCode } from '../../../api/entry';
import { Invitation } from '../../../components/door/Invitation';
import { WriteButton } from '../../../components/door/WriteButton';
import { TextField, useField } from '../../../components/form';
import { Row, Stack } from '../../../components/layout';
import { Button, Notice, Quiet } from '../../../components/ui';
import { useSecretCheck } from '../../../hooks/useSecretCheck';
import {
  codeIn,
  holdsLink,
  isCompleteCode,
  tidyPasted,
} from '../../../utils/inviteCodes';
import { ticketIn } from '../../../utils/tickets';
import { styles } from '../SignUpScreen.styles';
import { SignInButton } from './SignInButton';

function WaysOn() {
  const { form } = useField('email');
  return (
    <Row wrap gap={8}>
      <SignInButton compact form={form} label="Already joined? Sign in" />
      <Button compact label="Join the waitlist instead" to="Waitlist" />
      <WriteButton topic="code" emailOf={() => form.getValues('email')} />
    </Row>
  );
}

function Verdict({ code }) {
  const { data, error, isFetching, refetch } = useSecretCheck(checkCode, code);
  const { form } = useField('displayName');
  const guestName = data?.guestName;
  const { getValues, setValue } = form;
  useEffect(() => {
    if (guestName && !getValues('displayName'))
      setValue('displayName', guestName);
  }, [guestName, getValues, setValue]);

  // After a lost reply it may be she who has spent it, and trying again gets her in.
  const isRefused = error?.status === 422 && !form.failure?.isOutage;
  if (data && !isRefused) return <Invitation {...data} />;
  if (isFetching) return <Quiet role="status">Checking your code…</Quiet>;
  if (!error) return null;
  return (
    <Notice tone="bad" text={error.message}>
      {error.status === 422 ? (
        <WaysOn />
      ) : (
        <Button compact label="Check again" onPress={refetch} />
      )}
    </Notice>
  );
}

const IncompleteLink = () => (
  <Notice
    tone="caution"
    text="That link is incomplete. Type the eight characters of the code in your invitation."
  />
);

/** An invitation that came by link leads the page. One that she types follows the field. */
export function CodeField({ linkedCode }) {
  const { value, error } = useField('code');
  const navigation = useNavigation();
  const code = codeIn(value);
  const leads = Boolean(code) && code === linkedCode;
  const verdict = isCompleteCode(code)
    ? !error && <Verdict code={code} />
    : (leads || holdsLink(value)) && <IncompleteLink />;

  /** An applicant may take her private link for her invitation. */
  function readPasted(text, before) {
    const ticket = text.includes('waitlist') && ticketIn(text);
    if (!ticket) return tidyPasted(text, before);
    navigation.navigate('Waitlist', { ticket });
    return before;
  }

  return (
    <Stack gap={leads ? 20 : 8}>
      {leads && verdict}
      <TextField
        name="code"
        autoFocus={!isCompleteCode(linkedCode)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        placeholder="XXXX-XXXX"
        hint={
          isCompleteCode(code)
            ? undefined
            : 'Eight characters. You can also paste your whole invitation.'
        }
        tidy={readPasted}
        style={styles.code}
      />
      {!leads && verdict}
      {error && value ? <WaysOn /> : null}
    </Stack>
  );
}
