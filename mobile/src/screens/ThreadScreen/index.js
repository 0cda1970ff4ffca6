import { conversation as conversationSource, thread } from '../../api/messages';
import { LoadedScreen, PagedList, Screen } from '../../components/layout';
import { SUPPORT } from '../../components/messages/Inbox';
import { Button, EmptyState } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { useMe } from '../../stores/session';
import { Bubble } from './components/Bubble';
import { Composer } from './components/Composer';
import { useReading } from './useReading';

function Thread({
  conversation: { id, askerId, other, listing, listingId },
  navigation,
}) {
  const messages = usePages(thread(id));
  const isAsker = useMe().id === askerId;
  // In support, every admin's message is on the same side.
  const isOurs = ({ senderId }) => (senderId === askerId) === isAsker;
  useReading(
    id,
    messages.items.find((message) => !message.readAt && !isOurs(message))?.id,
  );

  const { displayName } = other ?? SUPPORT;
  return (
    <Screen
      title={listing ? `${displayName} · ${listing.title}` : displayName}
      width="list"
      hasOwnScroll
      actions={
        listing && (
          <Button
            compact
            kind="link"
            label="See piece"
            onPress={() => navigation.navigate('Item', { id: listingId })}
          />
        )
      }
      footer={<Composer conversationId={id} />}
    >
      <PagedList
        pages={messages}
        inverted={messages.items.length > 0}
        tabIndex={0}
        onRefresh={undefined}
        empty={
          <EmptyState
            icon="chatbubble-outline"
            title="Start the conversation"
          />
        }
        renderItem={(message) => (
          <Bubble message={message} isOurs={isOurs(message)} />
        )}
      />
    </Screen>
  );
}

export const ThreadScreen = ({ route, navigation }) => (
  <LoadedScreen
    title="Messages"
    query={useRead(conversationSource(route.params.id))}
  >
    {(conversation) => (
      <Thread conversation={conversation} navigation={navigation} />
    )}
  </LoadedScreen>
);
