import { Stack } from '../../../components/layout';
import {
  ClubMark,
  useClubOutline,
} from '../../../components/messages/ClubMark';
import { Unsent } from '../../../components/messages/Unsent';
import { Quiet, Text } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { dateAndTime } from '../../../utils/wording';
import { useStyles } from '../ThreadScreen.styles';

export function Bubble({ message, isOurs, closedBecause, onOpenPhoto }) {
  const { text, photoUrl, sentAt, readAt, senderName, isFromClub } = message;
  const styles = useStyles();
  const clubOutline = useClubOutline();
  const hasPhoto = Boolean(photoUrl || message.uploadKey);
  const words = text || (hasPhoto ? null : 'This message was erased.');
  return (
    <Stack gap={2} style={isOurs ? styles.ourSide : styles.theirSide}>
      {isFromClub && <ClubMark />}
      <Stack
        gap={8}
        style={[
          styles.bubble,
          isOurs ? styles.ours : styles.theirs,
          isFromClub && clubOutline,
        ]}
      >
        {hasPhoto && (
          <Photo
            url={photoUrl}
            fit="contain"
            label="Sent photo"
            style={styles.photo}
            onOpen={onOpenPhoto}
          />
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
        <Unsent message={message} closedBecause={closedBecause} />
      )}
    </Stack>
  );
}
