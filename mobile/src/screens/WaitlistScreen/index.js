import { useState } from 'react';
import { joinWaitlist } from '../../api/entry';
import { Form, SubmitButton, TextField } from '../../components/form';
import { Screen } from '../../components/layout';
import { Text } from '../../components/ui';
import { ApplicationForm } from '../../generated/forms';
import { useServerForm } from '../../hooks/useServerForm';
import { useApplication } from '../../stores/application';
import { Place, Standing } from './components/Standing';

function Application() {
  const [repeatPosition, setRepeatPosition] = useState();
  const form = useServerForm({
    rules: ApplicationForm,
    submit: joinWaitlist,
    onDone({ ticket, position }, { email, name }) {
      if (ticket) useApplication.setState({ ticket, email, name });
      else setRepeatPosition(position);
    },
  });

  if (repeatPosition) {
    return (
      <Place
        position={repeatPosition}
        detail="This email had already joined. Your code will appear on the device you first used, and an admin can also send it to you."
      />
    );
  }
  return (
    <Form form={form}>
      <Text tone="quiet">
        No invite yet? Tell us who you are, and we will hold your place.
      </Text>
      <TextField name="email" />
      <TextField name="name" autoComplete="name" autoCapitalize="words" />
      <TextField
        name="handle"
        label="Social handle (optional)"
        hint="Your @name, or a link to your profile."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton label="Join the waitlist" />
    </Form>
  );
}

export function WaitlistScreen() {
  const { ticket } = useApplication();
  return (
    <Screen title="Waitlist">{ticket ? <Standing /> : <Application />}</Screen>
  );
}
