import { useEffect } from 'react';
import { Platform } from 'react-native';
import { leaveWaitlist } from '../../../api/entry';
import { WriteButton } from '../../../components/door/WriteButton';
import { SendButtons } from '../../../components/invites/SendButtons';
import { Loaded, Row, Stack } from '../../../components/layout';
import {
  ActionButton,
  Button,
  EmptyState,
  Icon,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { useStanding } from '../../../hooks/useStanding';
import { shareText } from '../../../services/sharing';
import { useApplication } from '../../../stores/application';
import { ask } from '../../../stores/overlays';
import { placeLetter } from '../../../utils/letters';
import { Outcome } from './Outcome';

const HERE = Platform.select({ web: 'browser', default: 'app' });

const FORGET = {
  title: `Forget this application in this ${HERE}?`,
  detail: 'It stays on the waitlist, but only its private link will show it.',
  yes: 'Forget it',
  kind: 'danger',
};

const LEAVE = {
  title: 'Leave the waitlist?',
  detail:
    'Your application is erased, and any code of yours stops working. You can apply again, at the back.',
  yes: 'Yes, leave',
  kind: 'danger',
};

/** An unknown ticket means that an earlier try went through. */
const leave = (ticket) =>
  leaveWaitlist(ticket).catch(
    (error) => error.status === 422 || Promise.reject(error),
  );

function PrivateLink({ standing: { name, link }, email }) {
  return (
    <Panel>
      <Row gap={8}>
        <Icon name="lock-closed" size={16} tone="accent" />
        <Text variant="strong">Your private link</Text>
      </Row>
      <Quiet>
        The club sends no reminders, so keep it. It opens this page in any
        browser. Anyone who has it can take your invitation.
      </Quiet>
      <Text variant="small" selectable numberOfLines={1}>
        {link}
      </Text>
      <SendButtons
        letter={placeLetter({ email, name, link })}
        text={link}
        mailLabel="Mail it to myself"
      />
    </Panel>
  );
}

export function Standing({ ticket, onForget }) {
  const query = useStanding(ticket);
  const kept = useApplication();
  const email = kept.ticket === ticket ? kept.email : null;

  // A link that works is kept here too, unless someone else's already is.
  const { isSuccess } = query;
  useEffect(() => {
    if (isSuccess && !useApplication.getState().ticket)
      useApplication.setState({ ticket });
  }, [isSuccess, ticket]);

  if (query.error?.status === 422) {
    return (
      <EmptyState
        icon="link-outline"
        title="This link no longer works"
        detail="It may be cut short or replaced, or the application was erased."
      >
        <Button label="Apply again" onPress={onForget} />
        <WriteButton topic="link" kind="link" />
      </EmptyState>
    );
  }
  const quietly = { compact: true, kind: 'link' };
  return (
    <Loaded query={query}>
      {(standing) => (
        <>
          <Outcome {...standing} />
          {standing.codeStatus !== 'used' && (
            <PrivateLink standing={standing} email={email} />
          )}
          <Stack gap={0}>
            <Button
              {...quietly}
              label="Share a plain link with friends"
              onPress={() => shareText(standing.plainLink)}
            />
            <Button
              {...quietly}
              label="Not you?"
              onPress={async () =>
                (!email || (await ask(FORGET))) && onForget()
              }
            />
            {standing.codeStatus !== 'used' && (
              <ActionButton
                {...quietly}
                label="Leave the waitlist"
                question={LEAVE}
                write={() => leave(ticket)}
                done="You have left the waitlist"
                onDone={onForget}
              />
            )}
          </Stack>
        </>
      )}
    </Loaded>
  );
}
