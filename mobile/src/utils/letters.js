// What the club's people send one another through their own apps.
// A letter is `{ to, subject, text }`.
import { DAY_MS, formatDay, LONG_DATE } from './days';
import { displayCode } from './inviteCodes';
import { dateAndTime, longDate } from './wording';

export const letter = (to, subject, ...paragraphs) => ({
  to,
  subject,
  text: paragraphs.filter(Boolean).join('\n\n'),
});

export const greeting = (name) => name && `Dear ${name},`;

/** A code ends part-way through a day, so a letter promises only the one before. */
const lastWholeDay = (expiresAt) => longDate(Date.parse(expiresAt) - DAY_MS);

export const invitationLetter = ({
  email,
  name,
  code,
  link,
  expiresAt,
  lastDay,
}) =>
  letter(
    email,
    'Your invitation to Peer Peer',
    greeting(name),
    "You're invited to Peer Peer, a private club for renting designer fashion from one another.",
    `Your code is ${displayCode(code)}. It works once, and its last day is ${lastDay ? formatDay(lastDay, LONG_DATE) : lastWholeDay(expiresAt)}.`,
    link,
  );

export const resetLetter = ({ email, displayName }, { link, expiresAt }) =>
  letter(
    email,
    'Reset your Peer Peer password',
    greeting(displayName),
    `This link sets a new password. It works once, until ${dateAndTime(expiresAt)}. If you did not ask for it, ignore it.`,
    link,
  );

export const placeLetter = ({ email, name, link }) =>
  letter(
    email,
    'Your private link to the Peer Peer waitlist',
    greeting(name),
    'This link shows your place and, once you are approved, your invitation. Keep it to yourself.',
    link,
  );

export const replyLetter = (email, name) =>
  letter(email, 'From Peer Peer', greeting(name));

export function mailAddressOf({ to, subject, text }) {
  const mailbox = encodeURIComponent(to ?? '').replace('%40', '@');
  const body = encodeURIComponent(text.replace(/\n/g, '\r\n'));
  return `mailto:${mailbox}?subject=${encodeURIComponent(subject)}&body=${body}`;
}
