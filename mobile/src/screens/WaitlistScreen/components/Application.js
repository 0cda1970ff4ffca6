import { useState } from 'react';
import { joinWaitlist } from '../../../api/entry';
import { WriteButton } from '../../../components/door/WriteButton';
import { Form, SubmitButton } from '../../../components/form';
import { Stack } from '../../../components/layout';
import { RulesLink } from '../../../components/rules/HouseRules';
import { Button, EmptyState, Quiet, Text } from '../../../components/ui';
import { ApplicationForm } from '../../../generated/forms';
import { useServerForm } from '../../../hooks/useServerForm';
import { applicationTries, keepApplication } from '../../../stores/application';
import { ApplicantFields } from './ApplicantFields';
import { PasteLink } from './PasteLink';
import { Place } from './Place';
import { SignInLink } from './SignInLink';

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
      <Stack gap={0}>
        <SignInLink />
        <PasteLink onLink={onLink} />
        <Button
          compact
          kind="link"
          label="Use a different email"
          onPress={onBack}
        />
      </Stack>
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
    onDone({ link, position }, { email }) {
      if (link) keepApplication({ link, email });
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
        <ApplicantFields />
        <SubmitButton label="Join the waitlist" />
        <Quiet centred>
          The club keeps only what you enter here, for its admins, and erases it
          if you leave.
        </Quiet>
      </Form>
      <Stack gap={0}>
        <RulesLink />
        <PasteLink onLink={onLink} />
        <SignInLink />
      </Stack>
    </>
  );
}
