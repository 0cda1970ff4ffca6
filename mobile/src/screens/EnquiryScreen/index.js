import { useState } from 'react';
import { sendEnquiry } from '../../api/entry';
import { DoorScreen } from '../../components/door/DoorScreen';
import { Form, SubmitButton, TextField } from '../../components/form';
import { useFirstScreen } from '../../components/layout';
import { Button, EmptyState, Text } from '../../components/ui';
import { EnquiryForm } from '../../generated/forms';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerForm } from '../../hooks/useServerForm';
import { useApplication } from '../../stores/application';
import { useDoor } from '../../stores/door';

const TOPICS = {
  password: {
    lead: 'Give the email that you sign in with. An admin will mail a reset link to it.',
    message: 'I have forgotten my password.',
  },
  suspended: {
    message: 'My membership is suspended, and I would like to ask about it.',
  },
  code: { message: 'My invite code no longer works. Could I have a new one?' },
  link: {
    lead: 'Give the email that you applied with. An admin will mail your link or invitation to it.',
    message: 'I have lost my private link to the waitlist.',
  },
};

export function EnquiryScreen({ route, navigation }) {
  const topic = TOPICS[route.params?.topic] ?? {};
  const first = useFirstScreen();
  const [sentFrom, setSentFrom] = useState();
  const form = useServerForm({
    rules: EnquiryForm,
    defaults: {
      email: useDoor.getState().email || useApplication.getState().email,
      message: topic.message,
    },
    submit: sendEnquiry,
    onDone: (_, { email }) => setSentFrom(email),
  });
  useLeaveGuard(Boolean(form.formState.dirtyFields.message) && !sentFrom);

  return (
    <DoorScreen title="Write to the club">
      {sentFrom ? (
        <EmptyState
          icon="mail-open-outline"
          title="Your message is with the club"
          detail={`An admin answers by hand, so it may take a while. Watch ${sentFrom}, and its spam folder.`}
        >
          <Button
            kind="secondary"
            label="Done"
            onPress={() => navigation.popTo(first)}
          />
        </EmptyState>
      ) : (
        <Form form={form}>
          <Text tone="quiet">
            {topic.lead ?? 'An admin will read this and answer by email.'}
          </Text>
          <TextField name="email" />
          <TextField name="message" multiline />
          <SubmitButton label="Send" />
        </Form>
      )}
    </DoorScreen>
  );
}
