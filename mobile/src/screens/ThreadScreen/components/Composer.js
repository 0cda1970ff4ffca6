import { Input } from '../../../components/form';
import { UploadProgress } from '../../../components/form/UploadProgress';
import { Row, Stack } from '../../../components/layout';
import { Button, IconButton, Notice, Quiet } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { isSendKey } from '../../../device/sendKey';
import { useGrowingBox } from '../../../device/useGrowingBox';
import { MessageForm } from '../../../generated/forms';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePicker } from '../../../hooks/usePicker';
import {
  attach,
  detach,
  startUpload,
  useUpload,
} from '../../../services/attachments';
import { post } from '../../../services/outbox';
import { pickFromLibrary } from '../../../services/picking';
import {
  BLANK_DRAFT,
  reviseDraft,
  useDrafts,
  useLive,
} from '../../../stores/live';
import { ask } from '../../../stores/overlays';
import { offerNotifications } from '../../../stores/preferences';
import { readField } from '../../../utils/formRules';
import { useStyles } from '../ThreadScreen.styles';

const REPLACE_PHOTO = {
  title: 'Replace the photo?',
  detail: 'A message holds one photo. To send both, send this message first.',
  yes: 'Replace',
};

const hasPhoto = ({ photoUrl, uploadKey }) => Boolean(photoUrl || uploadKey);

export function Composer({ conversationId, onSend }) {
  const styles = useStyles();
  const { isConnected } = useLive();
  const isOnline = useIsOnline();
  const draftIn = (drafts) => drafts[conversationId] ?? BLANK_DRAFT;
  const draft = useDrafts(draftIn);
  const upload = useUpload(draft.uploadKey);
  const box = useGrowingBox(draft.text);
  const removePhoto = () => detach(conversationId);
  const pickWith = usePicker('photoUrl', async ([asset]) => {
    if (!asset) return;
    if (!hasPhoto(draftIn(useDrafts.getState())) || (await ask(REPLACE_PHOTO)))
      attach(conversationId, asset);
  });

  function send() {
    // Read afresh, as a second Enter can come before the next render.
    const latest = draftIn(useDrafts.getState());
    if (!latest.text.trim() && !hasPhoto(latest)) return;
    reviseDraft(conversationId, BLANK_DRAFT);
    post({ conversationId, ...latest });
    onSend();
    offerNotifications();
  }

  const { value: words, problem } = readField(MessageForm.text, draft.text);
  const canSend =
    isOnline &&
    isConnected &&
    !problem &&
    !upload?.error &&
    Boolean(words || hasPhoto(draft));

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
      {upload && (
        <UploadProgress
          uploads={{
            pending: [upload],
            retry: startUpload,
            dismiss: removePhoto,
          }}
        />
      )}
      {hasPhoto(draft) && !upload?.error && (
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
            onPress={removePhoto}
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
            ref={box}
            aria-label="Message"
            placeholder="Write a message"
            value={draft.text}
            onChangeText={(text) => reviseDraft(conversationId, { text })}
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
