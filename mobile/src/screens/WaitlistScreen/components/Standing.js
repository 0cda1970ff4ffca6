import { useNavigation } from '@react-navigation/native';
import { Loaded, Stack } from '../../../components/layout';
import {
  Button,
  EmptyState,
  Heading,
  Panel,
  Text,
} from '../../../components/ui';
import { useStanding } from '../../../hooks/useStanding';
import { displayCode } from '../../../services/inviteCodes';
import { forgetApplication } from '../../../stores/application';
import { ask } from '../../../stores/overlays';

const FORGET = {
  title: 'Forget your place on this device?',
  detail:
    'You stay on the waitlist, but this device will no longer show your place or your code.',
  yes: 'Forget it',
  isDestructive: true,
};

export const Place = ({ position, detail }) => (
  <Panel style={{ paddingVertical: 36 }}>
    <Stack centred gap={12}>
      <Heading centred>{"You're on the waitlist"}</Heading>
      <Text variant="caps" tone="quiet">
        Your place
      </Text>
      <Text
        variant="display"
        tone="accent"
        style={{ fontSize: 64, lineHeight: 72 }}
      >
        {`No. ${position.toLocaleString()}`}
      </Text>
      <Text tone="quiet" centred>
        {detail}
      </Text>
    </Stack>
  </Panel>
);

function Outcome({ status, position, code, codeStatus }) {
  const navigation = useNavigation();
  if (status === 'waiting') {
    return (
      <Place
        position={position}
        detail="Come back on this device. Your invite code will appear here once you are approved."
      />
    );
  }
  if (status === 'rejected') {
    return (
      <EmptyState
        icon="moon-outline"
        title="Not this time"
        detail="We can't offer you a place just now. A member's invite still lets you in."
      />
    );
  }
  if (code) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title="You're invited"
        detail="This code is yours, and works once."
      >
        <Text variant="code" selectable>
          {displayCode(code)}
        </Text>
        <Button
          label="Create my account"
          onPress={() => navigation.navigate('SignUp', { code })}
        />
      </EmptyState>
    );
  }
  if (codeStatus === 'expired') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="Your code has expired"
        detail="Ask the club to approve you again. Your new code will appear here."
      />
    );
  }
  return (
    <EmptyState icon="checkmark-circle-outline" title="You have already joined">
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}

export function Standing() {
  const standing = useStanding();
  return (
    <>
      <Loaded query={standing}>{(outcome) => <Outcome {...outcome} />}</Loaded>
      <Button
        kind="link"
        label="Use a different email"
        onPress={async () => (await ask(FORGET)) && forgetApplication()}
      />
    </>
  );
}
