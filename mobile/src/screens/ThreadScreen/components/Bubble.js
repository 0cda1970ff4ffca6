import { Row, Stack } from '../../../components/layout';
import { Button, Notice, Quiet, Text, Touchable } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { discard, isOnItsWay, post } from '../../../services/outbox';
import { dateAndTime } from '../../../utils/wording';
import { useStyles } from '../ThreadScreen.styles';

function Unsent({ message }) {
  if (isOnItsWay(message)) return <Quiet>Sending…</Quiet>;
  return (
    <Notice
      tone="bad"
      text={`This may not have been sent. ${message.failure ?? ''}`}
    >
      <Row gap={8}>
        <Button
          compact
          writes
          label="Send again"
          onPress={() => post(message)}
        />
        <Button compact label="Remove" onPress={() => discard(message)} />
      </Row>
    </Notice>
  );
}

export function Bubble({ message, isOurs, onOpenPhoto }) {
  const { text, photoUrl, sentAt, readAt, senderName } = message;
  const styles = useStyles();
  const words = text ?? (photoUrl ? null : 'This message was erased.');
  return (
    <Stack gap={2} style={isOurs ? styles.ourSide : styles.theirSide}>
      <Stack
        gap={8}
        style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}
      >
        {photoUrl && (
          <Touchable
            aria-label="Open photo"
            onPress={() => onOpenPhoto(photoUrl)}
          >
            <Photo
              url={photoUrl}
              fit="contain"
              label="Sent photo"
              style={styles.photo}
            />
          </Touchable>
        )}
        {words && (
          <Text selectable tone={isOurs ? 'onFill' : 'text'}>
            {words}
          </Text>
        )}
      </Stack>
      {sentAt ? (
        <Quiet>
          {[
            isOurs && senderName,
            dateAndTime(sentAt),
            isOurs && (readAt ? 'Read' : 'Sent'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Quiet>
      ) : (
        <Unsent message={message} />
      )}
    </Stack>
  );
}
