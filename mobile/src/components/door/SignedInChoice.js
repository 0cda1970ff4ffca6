import { useNavigation } from '@react-navigation/native';
import { leaveClub } from '../../services/signingOut';
import { useMe } from '../../stores/session';
import { Stack } from '../layout';
import { Button, Text } from '../ui';

/** Asks a member what to do with a link that is not for her. `children` say what it is. */
export function SignedInChoice({ children }) {
  const navigation = useNavigation();
  const { displayName, email } = useMe();
  return (
    <>
      <Text tone="quiet">{`You are signed in as ${displayName} (${email}).`}</Text>
      {children}
      <Stack gap={10}>
        <Button label="Go to Home" onPress={() => navigation.popTo('Tabs')} />
        <Button
          kind="secondary"
          label="Sign out and open it"
          onPress={leaveClub}
        />
      </Stack>
    </>
  );
}
