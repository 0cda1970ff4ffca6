import { useState } from 'react';
import { ApiError } from '../../../api/client';
import { joinWaitlist } from '../../../api/entry';
import { WriteButton } from '../../../components/door/WriteButton';
import {
  Form,
  FormSheetButton,
  SubmitButton,
  TextField,
} from '../../../components/form';
import { Button, EmptyState, Quiet, Text } from '../../../components/ui';
import { ApplicationForm } from '../../../generated/forms';
import { useServerForm } from '../../../hooks/useServerForm';
import { applicationTries, useApplication } from '../../../stores/application';
import { ticketIn } from '../../../utils/tickets';
import { styles } from '../WaitlistScreen.styles';
import { Place } from './Place';

const LINK_RULES = {
  link: { title: 'Private link', required: true, maxLength: 2000 },
};

async function readLink({ link }) {
  const ticket = ticketIn(link);
  if (ticket) return ticket;
  const message = 'Paste the whole link, with the part after #.';
  throw new ApiError({
    status: 422,
    data: { message, fields: { link: message } },
  });
}

const PasteLink = ({ onLink }) => (
  <FormSheetButton
    button={{ kind: 'link', label: 'Applied before? Open your private link' }}
    title="Your private link"
    submitLabel="Open"
    rules={LINK_RULES}
    submit={readLink}
    onDone={(ticket) => onLink(ticket)}
  >
    <TextField
      name="link"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
    />
  </FormSheetButton>
);

/** An email alone proves nothing, so it shows no more than this. */
function Repeat({ position, email, onLink, onBack }) {
  const whereToLook =
    'Your private link shows the rest. If you have lost it, the club can mail you another.';
  return (
    <>
      {position ? (
        <Place
          heading="This email is already on the waitlist"
          position={position}
          detail={whereToLook}
        />
      ) : (
        <EmptyState
          icon="mail-outline"
          title="The club has answered this application"
          detail={whereToLook}
        />
      )}
      <WriteButton
        topic="link"
        emailOf={() => email}
        compact={false}
        kind="primary"
      />
      <PasteLink onLink={onLink} />
      <Button kind="link" label="Use a different email" onPress={onBack} />
    </>
  );
}

export function Application({ onLink }) {
  const [repeat, setRepeat] = useState();
  const form = useServerForm({
    rules: ApplicationForm,
    defaults: applicationTries.read()?.unanswered.at(-1).body,
    tries: applicationTries,
    submit: joinWaitlist,
    onDone({ ticket, position }, { email }) {
      if (ticket) useApplication.setState({ ticket, email });
      else setRepeat({ position, email });
    },
  });

  if (repeat)
    return (
      <Repeat {...repeat} onLink={onLink} onBack={() => setRepeat(null)} />
    );
  return (
    <>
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
        <TextField
          name="about"
          label="A line about you (optional)"
          hint="Your city, and what you would lend."
          multiline
          style={styles.about}
        />
        <SubmitButton label="Join the waitlist" />
        <Quiet centred>
          The club keeps only what you enter here, for its admins, and erases it
          if you leave.
        </Quiet>
      </Form>
      <PasteLink onLink={onLink} />
    </>
  );
}
