import { Stack } from '../../../components/layout';
import { Quiet, Text } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { dateAndTime } from '../../../services/wording';
import { corners, stylesHook } from '../../../theme';

const useStyles = stylesHook((colours) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.panel,
  },
  ours: { backgroundColor: colours.fill },
  theirs: {
    backgroundColor: colours.panel,
    borderWidth: 1,
    borderColor: colours.border,
  },
  photo: {
    width: 220,
    height: 280,
    maxWidth: '100%',
    borderRadius: corners.field,
  },
}));

export function Bubble({
  message: { text, photoUrl, sentAt, readAt },
  isOurs,
}) {
  const styles = useStyles();
  const words = text ?? (photoUrl ? null : 'This message was erased.');
  return (
    <Stack gap={2} style={{ alignItems: isOurs ? 'flex-end' : 'flex-start' }}>
      <Stack
        gap={8}
        style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}
      >
        {photoUrl && (
          <Photo
            url={photoUrl}
            fit="contain"
            label="Sent photo"
            style={styles.photo}
          />
        )}
        {words && (
          <Text selectable tone={isOurs ? 'onFill' : 'text'}>
            {words}
          </Text>
        )}
      </Stack>
      <Quiet>{`${dateAndTime(sentAt)}${isOurs ? ` · ${readAt ? 'Read' : 'Sent'}` : ''}`}</Quiet>
    </Stack>
  );
}
