import { unescape } from 'node:querystring';
import { cleanLine } from '../ground/contract/text.js';

const PROFILE_LINK = /^(?:https?:\/\/)?(?:[\w-]+\.)+[a-z]{2,}\/([^?#]*)/i;
const PATH_PREFIXES = ['in', 'u', 'user', 'c', 'channel', 'add', 'profile'];

export const looksLikeHandle = (text) =>
  text.startsWith('@') || PROFILE_LINK.test(text);

/** The bare name in `name`, `@name` or a link to a profile. */
export function bareHandle(typed) {
  const text = cleanLine(typed);
  const steps = PROFILE_LINK.exec(text)?.[1].split('/') ?? [];
  const name = steps.find((step) => step && !PATH_PREFIXES.includes(step));
  // The name in a link like facebook.com/profile.php?id=7 is the whole link.
  if (!name || name.endsWith('.php')) return text.replace(/^@+\s*/, '');
  return cleanLine(unescape(name)).replace(/^@/, '');
}

/** The link that she gave, if it is one that an admin can safely open. */
export function profileUrlIn(typed) {
  if (!PROFILE_LINK.test(typed) || /^http:/i.test(typed)) return null;
  const address = `https://${typed.replace(/^https:\/\//i, '')}`;
  return URL.canParse(address) ? new URL(address).href : null;
}
