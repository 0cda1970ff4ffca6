import { Input } from '../../../components/form';
import { UploadProgress } from '../../../components/form/UploadProgress';
import { Row, Stack } from '../../../components/layout';
import { Button, IconButton, Notice, Quiet } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { isSendKey } from '../../../device/sendKey';
import { MessageForm } from '../../../generated/forms';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePicker } from '../../../hooks/usePicker';
import { useUploads } from '../../../hooks/useUploads';
import { post } from '../../../services/outbox';
import { pickFromLibrary } from '../../../services/picking';
import { useDrafts, useLive } from '../../../stores/live';
import { offerNotifications } from '../../../stores/preferences';
import { readField } from '../../../utils/formRules';
import { useStyles } from '../ThreadScreen.styles';

const BLANK = { text: '', photoUrl: null };

export function Composer({ conversationId, onSend }) {
  const styles = useStyles();
  const { isConnected } = useLive();
  const isOnline = useIsOnline();
  const draft = useDrafts((drafts) => drafts[conversationId] ?? BLANK);
  const revise = (change) =>
    useDrafts.setState((drafts) => ({
      [conversationId]: { ...BLANK, ...drafts[conversationId], ...change },
    }));
  const uploads = useUploads(({ url }) => revise({ photoUrl: url }));
  const pickWith = usePicker('photoUrl', uploads.add);

  function send() {
    // Read afresh, as a second Enter can come before the next render.
    const { text, photoUrl } = useDrafts.getState()[conversationId];
    if (!text.trim() && !photoUrl) return;
    revise(BLANK);
    post({ conversationId, text, photoUrl });
    onSend();
    offerNotifications();
  }

  const { value: words, problem } = readField(MessageForm.text, draft.text);
  const isUploading = uploads.pending.length > 0;
  const canSend =
    isOnline &&
    isConnected &&
    !problem &&
    !isUploading &&
    Boolean(words || draft.photoUrl);

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (canSend) send();
  }

  return (
    <>
      {isOnline && !isConnected && (
        <Quiet role="status">Reconnecting… What you type is kept.</Quiet>
      )}
      {problem && <Notice tone="bad" text={`A message ${problem}.`} />}
      <UploadProgress uploads={uploads} />
      {draft.photoUrl && (
        <Row>
          <Photo
            small
            url={draft.photoUrl}
            label="Photo to send"
            style={styles.draftPhoto}
          />
          <Button
            compact
            kind="link"
            label="Remove photo"
            onPress={() => revise({ photoUrl: null })}
          />
        </Row>
      )}
      <Row gap={8}>
        <IconButton
          icon="image-outline"
          label="Add a photo"
          disabled={!isOnline}
          onPress={() => pickWith(() => pickFromLibrary(1))}
        />
        <Stack grow>
          <Input
            multiline
            aria-label="Message"
            placeholder="Write a message"
            value={draft.text}
            onChangeText={(text) => revise({ text })}
            onKeyPress={sendOnEnter}
            style={styles.draft}
          />
        </Stack>
        <IconButton
          kind="filled"
          icon="arrow-up"
          label="Send"
          disabled={!canSend}
          onPress={send}
        />
      </Row>
    </>
  );
}
