import { secretStorage } from '../device/secretStorage';
import { keptStore } from './kept';

const NONE = { ticket: null, email: null, tries: null };

/** Her place on the waitlist. `email` is known only where she applied. */
export const useApplication = keptStore('application', NONE, secretStorage);

/** Keeps an unanswered application across a reload, since its key is the way to her ticket. */
export const applicationTries = {
  read: () => useApplication.getState().tries,
  write: (tries) => useApplication.setState({ tries }),
};

export const forgetApplication = () => useApplication.setState(NONE);
