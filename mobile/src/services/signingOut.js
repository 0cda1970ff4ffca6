import { signOut } from '../api/account';
import { forgetSession } from '../stores/session';

/** She is signed out here even when the server cannot be told. */
export const leaveClub = () => signOut().then(forgetSession, forgetSession);
