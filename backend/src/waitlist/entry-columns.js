import normalizeEmail from 'validator/lib/normalizeEmail.js';
import { searchTextOf } from '../ground/contract/text.js';
import { bareHandle, profileUrlIn } from './social-handle.js';

/** What an entry is found and compared by. */
export const derivedColumnsOf = ({ email, name, handle, about }) => ({
  mailbox: normalizeEmail(email.replace(/(?<=.)\+[^@]*@/, '@')) || email,
  searchText: searchTextOf(
    name,
    email,
    handle && `@${handle} ${handle}`,
    about,
  ),
});

/** What is stored of a checked application. */
export function columnsOf({ email, name, handle: typed, about }) {
  const details = {
    email,
    name,
    about,
    handle: (typed && bareHandle(typed)) || null,
  };
  return {
    ...details,
    ...derivedColumnsOf(details),
    profileUrl: typed && profileUrlIn(typed),
  };
}

/** The same, for a stored entry with some `changes`. */
export function correctedColumnsOf(entry, changes) {
  const columns = columnsOf({ ...entry, ...changes });
  // The link that she gave holds for as long as its handle does.
  if (columns.handle === entry.handle) columns.profileUrl ??= entry.profileUrl;
  return columns;
}
