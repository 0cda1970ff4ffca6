// Messages that have left the box but are not yet known to be stored. None is resent unasked.
import { sendMessage } from '../api/messages';
import { useLive } from '../stores/live';
import { unfinishedStore } from '../stores/unfinished';
import { uniqueKey } from '../device/uniqueKey';
import { refreshUnder } from './queryCache';

/** By client id. */
export const useOutbox = unfinishedStore('outbox', {});

const inFlight = new Set();

export const isOnItsWay = ({ clientId }) => inFlight.has(clientId);

export function discard({ clientId }) {
  inFlight.delete(clientId);
  const { [clientId]: _, ...rest } = useOutbox.getState();
  useOutbox.setState(rest, true);
}

/** A repeat keeps its client id, so the server stores it once. */
export async function post({
  conversationId,
  text,
  photoUrl,
  clientId = uniqueKey(),
}) {
  const message = { conversationId, text, photoUrl, clientId };
  inFlight.add(clientId);
  useOutbox.setState({ [clientId]: message });
  try {
    await sendMessage(useLive.getState().socket, message);
    // Another event can cancel this read, so the thread clears it once it shows the message.
    refreshUnder([`/conversations/${conversationId}`]);
  } catch (error) {
    inFlight.delete(clientId);
    if (useOutbox.getState()[clientId])
      useOutbox.setState({
        [clientId]: { ...message, failure: error.message },
      });
  }
}
