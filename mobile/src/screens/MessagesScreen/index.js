import { conversation, inbox, openWithSupport } from '../../api/messages';
import { Stack } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import {
  ConversationRow,
  MessageButton,
} from '../../components/messages/Inbox';
import { Unsent } from '../../components/messages/Unsent';
import { Text } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { hasFailed, useOutbox } from '../../services/outbox';

/** Reads its own conversation, as the server lists only those that hold a message. */
function UnsentRow({ message }) {
  const { data } = useRead(conversation(message.conversationId));
  const preview = message.text.trim() || 'Photo';
  return (
    <Stack gap={4}>
      {data ? (
        <ConversationRow conversation={{ ...data, preview }} />
      ) : (
        <Text numberOfLines={2}>{preview}</Text>
      )}
      <Unsent message={message} closedBecause={data?.closedBecause} />
    </Stack>
  );
}

/** Puts first each conversation with something unsent, showing its earliest failure. */
function withUnsent(conversations, outbox) {
  const unsent = Object.values(outbox).filter(({ sentAt }) => !sentAt);
  const ids = [...new Set(unsent.map((message) => message.conversationId))];
  return [
    ...ids.map((id) => {
      const own = unsent.filter((message) => message.conversationId === id);
      return { id, unsent: own.find(hasFailed) ?? own[0] };
    }),
    ...conversations.filter(({ id }) => !ids.includes(id)),
  ];
}

export function MessagesScreen() {
  const pages = usePages(inbox);
  const items = withUnsent(pages.items, useOutbox());
  return (
    <ListScreen
      title="Messages"
      pages={{ ...pages, items }}
      header={
        <MessageButton
          icon="help-buoy-outline"
          label="Contact support"
          open={openWithSupport}
        />
      }
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No messages yet',
        detail: 'Ask a lender about fit, styling or delivery from any piece.',
      }}
      renderItem={(item) =>
        item.unsent ? (
          <UnsentRow message={item.unsent} />
        ) : (
          <ConversationRow conversation={item} />
        )
      }
    />
  );
}
