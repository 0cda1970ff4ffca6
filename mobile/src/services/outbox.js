// Messages that have left the box but are not yet in their thread. None is resent unasked.
import { sendMessage } from '../api/messages';
import { uniqueKey } from '../device/uniqueKey';
import { useLive } from '../stores/live';
import { showToast } from '../stores/overlays';
import { unfinishedStore } from '../stores/unfinished';
import { finishUpload, forgetUpload } from './attachments';
import { refresh } from './freshness';
import { takeMessage } from './liveThreads';

/** By client id. */
export const useOutbox = unfinishedStore('outbox', {});

const inFlight = new Set();

/** Also true of one that a reload cut short. */
export const hasFailed = ({ clientId, sentAt }) =>
  !sentAt && !inFlight.has(clientId);

export const useFailedCount = () =>
  useOutbox((outbox) => Object.values(outbox).filter(hasFailed).length);

const amend = (clientId, fields) =>
  useOutbox.setState((outbox) =>
    outbox[clientId]
      ? { [clientId]: { ...outbox[clientId], ...fields } }
      : outbox,
  );

/** The server has stored it. It stays until it is in its thread, so as not to blink. */
export const markStored = ({ clientId, number, sentAt }) =>
  amend(clientId, { number, sentAt });

export function discard({ clientId, uploadKey }) {
  inFlight.delete(clientId);
  const { [clientId]: _, ...rest } = useOutbox.getState();
  useOutbox.setState(rest, true);
  forgetUpload(uploadKey);
}

function markFailed({ clientId, conversationId }, error) {
  const message = useOutbox.getState()[clientId];
  inFlight.delete(clientId);
  if (!message || message.sentAt) return;
  amend(clientId, {
    failure: error.message,
    isRefused: !error.isOutage,
    // A suspension (409) or a limit (429) can be lifted.
    isFinal: !error.isOutage && ![409, 429].includes(error.status),
  });
  if (useLive.getState().openThreadId !== conversationId)
    showToast('A message may not have been sent. See Messages.', 'bad');
}

/** Sends a message once its photo is up. A repeat keeps its client id, so the server stores it once. */
export async function post({
  conversationId,
  text,
  photoUrl,
  uploadKey,
  clientId = uniqueKey(),
}) {
  const message = { conversationId, text, photoUrl, clientId };
  inFlight.add(clientId);
  useOutbox.setState({ [clientId]: { ...message, uploadKey } });
  try {
    if (uploadKey) {
      message.photoUrl = await finishUpload(uploadKey);
      // She may have signed out meanwhile.
      if (!useOutbox.getState()[clientId]) return;
      amend(clientId, { photoUrl: message.photoUrl, uploadKey: null });
    }
    const stored = await sendMessage(useLive.getState().socket, message);
    markStored(stored);
    takeMessage(stored);
  } catch (error) {
    markFailed(message, error);
    refresh([`/conversations/${conversationId}/*`]);
  }
}
