import { useEffect, useRef, useState } from 'react';
import {
  closeSupport,
  conversation as conversationSource,
  thread,
} from '../../api/messages';
import { LoadedScreen } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { SUPPORT } from '../../components/messages/Inbox';
import { ActionButton, Button, Notice, Pill } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { discard, useOutbox } from '../../services/outbox';
import { useMe } from '../../stores/session';
import { counted } from '../../utils/wording';
import { Bubble } from './components/Bubble';
import { Composer } from './components/Composer';
import { PhotoViewer } from './components/PhotoViewer';
import { useReading } from './useReading';

/** Her unsent messages, newest first. One that turns up in the thread was sent after all. */
function useUnsent(conversationId, stored) {
  const outbox = Object.values(useOutbox()).filter(
    (message) => message.conversationId === conversationId,
  );
  const isStored = ({ clientId }) =>
    stored.some((message) => message.clientId === clientId);
  useEffect(() => outbox.filter(isStored).forEach(discard));
  return outbox
    .filter((message) => !isStored(message))
    .map((message) => ({ ...message, id: message.clientId }))
    .reverse();
}

function Thread({ conversation }) {
  const { id, askerId, other, listing, listingId, closedBecause, isWaiting } =
    conversation;
  const messages = usePages(thread(id));
  const items = [...useUnsent(id, messages.items), ...messages.items];
  const list = useRef();
  const [isAtEnd, setAtEnd] = useState(true);
  const [openPhoto, setOpenPhoto] = useState();
  const isAsker = useMe().id === askerId;
  // In support, every admin's message is on the same side.
  const isOurs = ({ senderId }) =>
    !senderId || (senderId === askerId) === isAsker;
  const unread = items.filter((message) => !message.readAt && !isOurs(message));
  useReading(id, isAtEnd && unread[0]?.number);
  const showEnd = () =>
    list.current.scrollToOffset({ offset: 0, animated: false });

  const footer = (
    <>
      {!isAtEnd && unread.length > 0 && (
        <Button
          compact
          kind="primary"
          icon="arrow-down"
          label={counted(unread.length, 'new message')}
          onPress={showEnd}
        />
      )}
      {closedBecause ? (
        <Notice text={closedBecause} />
      ) : (
        <Composer conversationId={id} onSend={showEnd} />
      )}
    </>
  );
  const { displayName } = other ?? SUPPORT;
  return (
    <>
      <ListScreen
        title={listing ? `${displayName} · ${listing.title}` : displayName}
        actions={
          listing ? (
            <Button
              compact
              kind="link"
              label="See piece"
              to={['Item', { id: listingId }]}
            />
          ) : isAsker ? (
            <Pill label="Official" tone="accent" />
          ) : (
            isWaiting && (
              <ActionButton
                compact
                label="No answer needed"
                write={() => closeSupport(id)}
              />
            )
          )
        }
        footer={footer}
        ref={list}
        pages={{ ...messages, items }}
        inverted={items.length > 0}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setAtEnd(nativeEvent.contentOffset.y < 8)
        }
        tabIndex={0}
        onRefresh={undefined}
        empty={{ icon: 'chatbubble-outline', title: 'Start the conversation' }}
        renderItem={(message) => (
          <Bubble
            message={message}
            isOurs={isOurs(message)}
            onOpenPhoto={setOpenPhoto}
          />
        )}
      />
      {openPhoto ? (
        <PhotoViewer url={openPhoto} onClose={() => setOpenPhoto(null)} />
      ) : null}
    </>
  );
}

export const ThreadScreen = ({ route }) => (
  <LoadedScreen
    title="Messages"
    query={useRead(conversationSource(route.params.id))}
  >
    {(conversation) => <Thread conversation={conversation} />}
  </LoadedScreen>
);
