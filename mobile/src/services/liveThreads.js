// Puts messages and read receipts into the cache. Each change below can be made
// twice with one effect, and gives null when only the server knows the result.
import { conversation, thread } from '../api/messages';
import { useSession } from '../stores/session';
import { refreshQueries } from './freshness';
import { queryClient } from './queryCache';

const summaryKey = (id) => conversation(id).queryKey;
const threadKey = (id) => [...thread(id).queryKey, 'pages'];
const me = () => useSession.getState().user;

/** Waits for a read in flight, which may predate the change and would undo it. */
function amend(queryKey, change) {
  const cache = queryClient.getQueryCache();
  const query = cache.find({ queryKey });
  if (!query) return;
  const stopWaiting = cache.subscribe(attempt);
  function attempt() {
    const { fetchStatus, data, isInvalidated } = query.state;
    if (cache.get(query.queryHash) !== query) return stopWaiting();
    if (fetchStatus !== 'idle') return;
    stopWaiting();
    const changed = data && !isInvalidated && change(data);
    if (changed) queryClient.setQueryData(queryKey, changed);
    else refreshQueries([query]);
  }
  attempt();
}

/** In support, every admin is on the same side. */
const areOpposite = ({ askerId }, oneId, otherId) =>
  (oneId === askerId) !== (otherId === askerId);

function threadWith(message, data, summary) {
  const [newest, ...older] = data.pages;
  const latest = newest.items[0]?.number ?? 0;
  if (message.number <= latest) return data;
  if (message.number !== latest + 1 || !summary) return null;
  // Admins are shown which of them replied, and the event does not name her.
  const isSigned = message.isFromClub && summary.askerId !== me().id;
  if (isSigned && message.senderId !== me().id) return null;
  const senderName = isSigned ? me().displayName : null;
  const items = [{ ...message, senderName }, ...newest.items];
  return { ...data, pages: [{ ...newest, items }, ...older] };
}

function summaryWith(message, summary) {
  const { number, senderId, isFromClub, clientId } = message;
  if (number <= summary.messageCount) return summary;
  // Unlike an admin's answer, a notice from the club leaves a question waiting.
  const mayStillWait = summary.isWaiting && isFromClub && !clientId;
  if (number !== summary.messageCount + 1 || mayStillWait) return null;
  return {
    ...summary,
    messageCount: number,
    lastMessageAt: message.sentAt,
    isWaiting: summary.memberIds.length === 1 && !isFromClub,
    ...(areOpposite(summary, senderId, me().id) && {
      unreadCount: summary.unreadCount + 1,
      firstUnread: summary.firstUnread ?? number,
    }),
  };
}

function threadAfter({ readerId, readAt, upTo }, data, summary) {
  if (!summary) return null;
  const marked = (message) =>
    !message.readAt &&
    message.number <= upTo &&
    areOpposite(summary, message.senderId, readerId)
      ? { ...message, readAt }
      : message;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map(marked),
  }));
  return { ...data, pages };
}

function summaryAfter({ readerId, upTo }, summary, data) {
  const { messageCount, unreadCount, firstUnread } = summary;
  const isNews = unreadCount > 0 && upTo >= firstUnread;
  if (!isNews || areOpposite(summary, readerId, me().id)) return summary;
  const later = (data?.pages ?? [])
    .flatMap(({ items }) => items)
    .filter(({ number }) => number > upTo && number <= messageCount);
  if (later.length !== messageCount - upTo) return null;
  const unread = later.filter(({ senderId }) =>
    areOpposite(summary, senderId, readerId),
  );
  return {
    ...summary,
    unreadCount: unread.length,
    firstUnread: unread.pop()?.number ?? null,
  };
}

const taking = (changeThread, changeSummary) => (news) => {
  const messages = threadKey(news.conversationId);
  const summary = summaryKey(news.conversationId);
  amend(messages, (data) =>
    changeThread(news, data, queryClient.getQueryData(summary)),
  );
  amend(summary, (data) =>
    changeSummary(news, data, queryClient.getQueryData(messages)),
  );
};

export const takeMessage = taking(threadWith, summaryWith);
export const takeReceipt = taking(threadAfter, summaryAfter);
