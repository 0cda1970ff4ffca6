import { Platform } from 'react-native';
import { clearTicketCookie, leaveWaitlist } from '../../../api/entry';
import { SendButtons } from '../../../components/invites/SendButtons';
import { Row, Stack } from '../../../components/layout';
import {
  ActionButton,
  Button,
  Icon,
  Panel,
  Quiet,
  Text,
} from '../../../components/ui';
import { isUnknownTicket } from '../../../hooks/useStanding';
import { shareText } from '../../../services/sharing';
import { useApplication } from '../../../stores/application';
import { placeLetter } from '../../../utils/letters';
import { Details } from './Details';
import { Outcome } from './Outcome';
import { SignInLink } from './SignInLink';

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
    (error) => isUnknownTicket(error) || Promise.reject(error),
  );

function PrivateLink({ name, email, link }) {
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

export function Standing({ ticket, standing, onClose }) {
  const { isFromLink } = useApplication();
  const isOpen = standing.codeStatus !== 'used';
  const quietly = { compact: true, kind: 'link' };
  const closing = { ...quietly, onDone: onClose };
  return (
    <>
      <Outcome {...standing} />
      <Details ticket={ticket} standing={standing} />
      {isOpen && <PrivateLink {...standing} />}
      <Stack gap={0}>
        {isOpen && <SignInLink />}
        <Button
          {...quietly}
          label="Share a plain link with friends"
          onPress={() => shareText(standing.plainLink)}
        />
        <ActionButton
          {...closing}
          label="Not you?"
          question={!isFromLink && FORGET}
          write={clearTicketCookie}
        />
        {isOpen && (
          <ActionButton
            {...closing}
            label="Leave the waitlist"
            question={LEAVE}
            write={() => leave(ticket)}
            done="You have left the waitlist"
          />
        )}
      </Stack>
    </>
  );
}
