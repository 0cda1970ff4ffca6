import { DoorScreen } from '../../components/door/DoorScreen';
import { Button, Text } from '../../components/ui';
import { leaveClub } from '../../services/signingOut';
import { useDoor } from '../../stores/door';
import { useMe } from '../../stores/session';

/** What a member sees at a link that is meant for someone outside. */
export function AlreadyInScreen({ navigation, route: { name, params } }) {
  const { displayName, email } = useMe();
  const isInvite = name === 'SignUp';
  function signOutAndOpen() {
    useDoor.setState({ destination: { route: { name, params } } });
    leaveClub();
  }
  return (
    <DoorScreen title="You are already a member">
      <Text tone="quiet">
        {`You are signed in as ${displayName} (${email}). `}
        {isInvite
          ? 'This link is an invitation for someone new. Opening it has not used it.'
          : 'This link is for the waitlist.'}
      </Text>
      <Button label="Go to Home" onPress={() => navigation.popTo('Tabs')} />
      <Button
        kind="secondary"
        label="Sign out and open it"
        onPress={signOutAndOpen}
      />
    </DoorScreen>
  );
}
