import { Row, Stack } from '../../../components/layout';
import { Tick } from '../../../components/table';
import { Button, Icon, Panel, Pill, Quiet, Text } from '../../../components/ui';
import { openMail } from '../../../services/sharing';
import { replyLetter } from '../../../utils/letters';
import { dateAndTime } from '../../../utils/wording';
import { recordAnswer } from '../answers';
import { isFromStranger, whoIsOnFile } from '../senders';
import { CloseButton } from './CloseButton';
import { Remedies } from './Remedies';

const LETTERS = {
  invitation: 'an invitation',
  privateLink: 'a private link',
  resetLink: 'a reset link',
  reply: 'a reply',
};

const Answer = ({ kind, admin, sentAt }) => (
  <Row gap={6}>
    <Icon name="checkmark-circle" size={16} tone="good" />
    <Quiet>{`${admin.displayName} sent ${LETTERS[kind]} · ${dateAndTime(sentAt)}`}</Quiet>
  </Row>
);

/** A reply goes to the email that wrote, so it uses only the name given with that email. */
async function reply(enquiry) {
  const { email, member, applicant } = enquiry;
  const name = member?.email === email ? member.displayName : applicant?.name;
  if (await openMail(replyLetter(email, name)))
    await recordAnswer(enquiry, 'reply');
}

export function EnquiryCard({ enquiry, selection }) {
  const { email, message, answers, resetLinkExpiresAt, createdAt } = enquiry;
  return (
    <Panel>
      <Tick item={enquiry} selection={selection}>
        <Stack grow gap={2}>
          <Text variant="strong">{email}</Text>
          <Text
            variant="small"
            tone={isFromStranger(enquiry) ? 'quiet' : 'accent'}
          >
            {whoIsOnFile(enquiry)}
          </Text>
        </Stack>
      </Tick>
      <Text selectable>{message}</Text>
      <Row wrap gap={8}>
        <Pill label="Unproven" tone="caution" />
        <Quiet>{dateAndTime(createdAt)}</Quiet>
      </Row>
      {answers.map((answer) => (
        <Answer key={answer.kind} {...answer} />
      ))}
      {resetLinkExpiresAt && (
        <Quiet>{`Her reset link works until ${dateAndTime(resetLinkExpiresAt)}.`}</Quiet>
      )}
      <Row wrap gap={8}>
        <Remedies enquiry={enquiry} />
        <Button compact label="Reply" onPress={() => reply(enquiry)} />
        <CloseButton
          label="Close"
          enquiries={[enquiry]}
          selection={selection}
        />
      </Row>
    </Panel>
  );
}
