import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { checkCode } from '../../../api/entry';
import { TextField, useField } from '../../../components/form';
import { Stack } from '../../../components/layout';
import { Button, Notice, Quiet } from '../../../components/ui';
import {
  codeIn,
  displayCode,
  isCompleteCode,
} from '../../../services/inviteCodes';
import { daysLeft } from '../../../services/wording';
import { typeScale } from '../../../theme';

const { lineHeight: _, ...CODE_TYPE } = typeScale.code;

function WaitlistOffer() {
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="secondary"
      label="Join the waitlist instead"
      onPress={() => navigation.navigate('Waitlist')}
    />
  );
}

function Verdict({ code }) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['invitation', code],
    queryFn: () => checkCode(code),
    meta: { isFleeting: true },
    gcTime: 0,
    // Each refused check counts as a guess, so none is repeated unasked.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  if (isFetching) return <Quiet role="status">Checking your code…</Quiet>;
  if (error) {
    return (
      <Notice tone="bad" text={error.message}>
        {error.status === 422 ? (
          <WaitlistOffer />
        ) : (
          <Button
            compact
            kind="secondary"
            label="Check again"
            onPress={refetch}
          />
        )}
      </Notice>
    );
  }
  if (!data) return null;
  const welcome = data.inviterName
    ? `${data.inviterName} invited you. ${daysLeft(data.expiresAt)}.`
    : "The founder's invite. You will be the club's first admin.";
  return <Notice tone="good" text={welcome} />;
}

export function CodeField({ autoFocus }) {
  const { value, error } = useField('code');
  const code = codeIn(value);
  return (
    <Stack gap={8}>
      <TextField
        name="code"
        autoFocus={autoFocus}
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
        tidy={(text) => displayCode(codeIn(text))}
        style={CODE_TYPE}
      />
      {error && code ? (
        <WaitlistOffer />
      ) : (
        isCompleteCode(code) && <Verdict code={code} />
      )}
    </Stack>
  );
}
