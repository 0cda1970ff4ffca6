import { DoorScreen } from '../../components/door/DoorScreen';
import { WriteButton } from '../../components/door/WriteButton';
import { Stack } from '../../components/layout';
import { Button, Text } from '../../components/ui';
import { useMe } from '../../stores/session';

export function BrokenLinkScreen({ navigation }) {
  const isSignedIn = Boolean(useMe().id);
  return (
    <DoorScreen title="That link is incomplete">
      <Text tone="quiet">
        Part of it may have been cut off or mistyped. Go back to the message
        that it came in, and copy the whole link.
      </Text>
      <Stack gap={10}>
        {isSignedIn ? (
          <Button label="Go to Home" onPress={() => navigation.popTo('Tabs')} />
        ) : (
          <>
            <Button label="Type an invite code" to="SignUp" />
            <Button kind="secondary" label="Go to the waitlist" to="Waitlist" />
            <Button kind="secondary" label="Sign in" to="SignIn" />
          </>
        )}
        <WriteButton kind="link" />
      </Stack>
    </DoorScreen>
  );
}
