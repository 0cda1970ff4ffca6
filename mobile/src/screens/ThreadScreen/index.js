import { useEffect, useRef, useState } from 'react';
import {
  closeSupport,
  conversation as conversationSource,
  thread,
} from '../../api/messages';
import { LoadedScreen, Row, Stack } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { ClubMark } from '../../components/messages/ClubMark';
import { SUPPORT } from '../../components/messages/Inbox';
import { ActionButton, Button, Notice, Text } from '../../components/ui';
import { usePages, useRead } from '../../hooks/useRead';
import { discard, useOutbox } from '../../services/outbox';
import { useMe } from '../../stores/session';
import { counted } from '../../utils/wording';
import { Bubble } from './components/Bubble';
import { Composer } from './components/Composer';
import { PhotoViewer } from './components/PhotoViewer';
import { useStyles } from './ThreadScreen.styles';
import { useFirstUnread } from './useFirstUnread';
import { useReading } from './useReading';

/** Her unsent messages, newest first. One that turns up in the thread was sent after all. */
function useUnsent(conversationId, stored) {
  const outbox = Object.values(useOutbox()).filter(
    (message) => message.conversationId === conversationId,
  );
  const isStored = ({ clientId, number }) =>
    number <= stored[0]?.number ||
    stored.some((message) => message.clientId === clientId);
  useEffect(() => outbox.filter(isStored).forEach(discard));
  return outbox
    .filter((message) => !isStored(message))
    .map((message) => ({ ...message, id: message.clientId }))
    .reverse();
}

function UnreadLine() {
  const styles = useStyles();
  return (
    <Row>
      <Stack style={styles.rule} />
      <Text variant="caps" tone="accent">
        New from here
      </Text>
      <Stack style={styles.rule} />
    </Row>
  );
}

function Thread({ conversation }) {
  const { id, askerId, other, listing, listingId, closedBecause, isWaiting } =
    conversation;
  const { firstUnread, unreadCount } = conversation;
  const styles = useStyles();
  const messages = usePages(thread(id));
  const items = [...useUnsent(id, messages.items), ...messages.items];
  const pages = { ...messages, items };
  const list = useRef();
  const [isAtEnd, setAtEnd] = useState(true);
  const [openPhoto, setOpenPhoto] = useState();
  const isAsker = useMe().id === askerId;
  // In support, every admin's message is on the same side.
  const isOurs = ({ senderId }) =>
    !senderId || (senderId === askerId) === isAsker;
  const { openedAt, lastOnScreen, seenUpTo, listProps } = useFirstUnread(
    list,
    pages,
    firstUnread,
  );
  useReading(id, firstUnread && seenUpTo >= firstUnread && seenUpTo);
  const lastSeen = messages.items.find(
    ({ number, readAt }) => readAt || number <= lastOnScreen,
  );
  const showEnd = () =>
    list.current.scrollToOffset({ offset: 0, animated: false });

  const footer = (
    <>
      {!isAtEnd && unreadCount > 0 && (
        <Button
          compact
          kind="primary"
          icon="arrow-down"
          label={counted(unreadCount, 'new message')}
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
        title={displayName}
        subtitle={listing?.title}
        actions={
          listing ? (
            <Button
              compact
              kind="link"
              label="See piece"
              to={['Item', { id: listingId }]}
            />
          ) : !other ? (
            <ClubMark />
          ) : (
            isWaiting && (
              <ActionButton
                compact
                label="No answer needed"
                disabled={!lastSeen}
                write={() => closeSupport(id, lastSeen.number)}
              />
            )
          )
        }
        footer={footer}
        ref={list}
        pages={pages}
        gap={0}
        {...listProps}
        inverted={items.length > 0}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setAtEnd(nativeEvent.contentOffset.y < 8)
        }
        tabIndex={0}
        onRefresh={undefined}
        empty={{ icon: 'chatbubble-outline', title: 'Start the conversation' }}
        renderItem={(message) => (
          <Stack gap={12} style={styles.row}>
            {message.number === openedAt && <UnreadLine />}
            <Bubble
              message={message}
              isOurs={isOurs(message)}
              closedBecause={closedBecause}
              onOpenPhoto={setOpenPhoto}
            />
          </Stack>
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
