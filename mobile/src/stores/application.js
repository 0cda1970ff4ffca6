import { clearTicketCookie } from '../api/entry';
import { secretStorage } from '../device/secretStorage';
import { ticketIn } from '../utils/tickets';
import { keptStore } from './kept';

const NONE = { ticket: null, email: null, isFromLink: false, tries: null };

/** Her place on the waitlist. Unless it `isFromLink`, she may have no other way back to it. */
export const useApplication = keptStore('application', NONE, secretStorage);

/** Keeps an unanswered application across a reload, since its key is the way to her ticket. */
export const applicationTries = {
  read: () => useApplication.getState().tries,
  write: (tries) => useApplication.setState({ tries }),
};

/** The last link that worked is the one remembered. */
export function keepApplication({ link, email }, { isFromLink = false } = {}) {
  const kept = useApplication.getState();
  const ticket = ticketIn(link);
  if (ticket !== kept.ticket)
    useApplication.setState({ ticket, email, isFromLink });
  else if (email !== kept.email) useApplication.setState({ email });
}

export const clearStoredApplication = () => useApplication.setState(NONE);

/** For one who has joined, so nothing waits for the cookie to go. */
export function forgetApplication() {
  clearStoredApplication();
  clearTicketCookie().catch(() => {});
}
