import { Platform } from 'react-native';
import { sendMessage } from '../../../api/messages';
import { uniqueKey } from '../../../api/uniqueKey';
import { Input } from '../../../components/form';
import { UploadProgress } from '../../../components/form/UploadProgress';
import { Row, Stack } from '../../../components/layout';
import { Button, IconButton, Notice, Quiet } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { MessageForm } from '../../../generated/forms';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUploads } from '../../../hooks/useUploads';
import { readField } from '../../../services/formRules';
import { offerNotifications } from '../../../services/notifications';
import { pickFromLibrary } from '../../../services/picking';
import { useDrafts, useLive } from '../../../stores/live';
import { corners } from '../../../theme';

const BLANK = { text: '', photoUrl: null };

export function Composer({ conversationId }) {
  const { socket, isConnected } = useLive();
  const isOnline = useIsOnline();
  const draft = useDrafts((drafts) => drafts[conversationId] ?? BLANK);
  // Sending an unchanged draft again keeps its id, so the server stores it once.
  const revise = (change) =>
    useDrafts.setState((drafts) => ({
      [conversationId]: {
        ...BLANK,
        ...drafts[conversationId],
        ...change(drafts[conversationId]),
        clientId: uniqueKey(),
      },
    }));
  const uploads = useUploads(({ url }) => revise(() => ({ photoUrl: url })));

  const sending = useAction(
    (message) => sendMessage(socket, { conversationId, ...message }),
    {
      refreshes: false,
      onDone(_, sent) {
        // Whatever she typed while it was on its way stays.
        revise(({ text }) => ({
          photoUrl: null,
          text: text.startsWith(sent.text)
            ? text.slice(sent.text.length)
            : text,
        }));
        offerNotifications();
      },
    },
  );

  const { value: words, problem } = readField(MessageForm.text, draft.text);
  const isUploading = uploads.pending.some(({ error }) => !error);
  const canSend =
    isOnline &&
    isConnected &&
    !problem &&
    !isUploading &&
    Boolean(words || draft.photoUrl);

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) sending.run(draft);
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
            style={{ width: 56, height: 56, borderRadius: corners.field }}
          />
          <Button
            compact
            kind="link"
            label="Remove photo"
            onPress={() => revise(() => ({ photoUrl: null }))}
          />
        </Row>
      )}
      <Row gap={8}>
        <IconButton
          icon="image-outline"
          label="Add a photo"
          disabled={!isOnline}
          onPress={async () => uploads.add(await pickFromLibrary(1))}
        />
        <Stack grow>
          <Input
            multiline
            aria-label="Message"
            placeholder="Write a message"
            value={draft.text}
            onChangeText={(text) => revise(() => ({ text }))}
            onKeyPress={Platform.select({ web: sendOnEnter })}
            style={{ minHeight: 48, maxHeight: 120, paddingVertical: 10 }}
          />
        </Stack>
        <IconButton
          kind="filled"
          icon="arrow-up"
          label="Send"
          disabled={!canSend || sending.isPending}
          onPress={() => sending.run(draft)}
        />
      </Row>
    </>
  );
}
