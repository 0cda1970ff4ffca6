import { searchTextOf } from '../ground/contract/text.js';
import { bareHandle, profileUrlIn } from './social-handle.js';

/** What is stored of a checked application. */
export function columnsOf({ email, name, handle: typed, about }) {
  const handle = (typed && bareHandle(typed)) || null;
  return {
    email,
    name,
    about,
    handle,
    profileUrl: typed && profileUrlIn(typed),
    searchText: searchTextOf(name, email, handle && `@${handle} ${handle}`),
  };
}
