const CODE_LENGTH = 8;
const IN_LINK = /\/invite\/([a-z0-9]{4}-?[a-z0-9]{4})\b/i;
const IN_MESSAGE = /\b([2-9A-HJKMNP-Z]{4}[-–—]?[2-9A-HJKMNP-Z]{4})\b/;

const strip = (text) =>
  text
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();

/** The bare code in what she typed or pasted: a code, a link or a whole message. */
export function codeIn(text = '') {
  const found = IN_LINK.exec(text) ?? IN_MESSAGE.exec(text);
  return strip(found?.[1] ?? text);
}

export const isCompleteCode = (code) => code.length === CODE_LENGTH;

export const displayCode = (code) =>
  code.length > 4 ? `${code.slice(0, 4)}-${code.slice(4)}` : code;

export const invitationText = ({ code, link }) =>
  [
    "You're invited to Peer Peer, a private club for renting designer fashion from one another.",
    `Your code is ${displayCode(code)}. It works once.`,
    link,
  ].join('\n\n');

export function invitationMail(invite) {
  const to = encodeURIComponent(invite.email).replace('%40', '@');
  const subject = encodeURIComponent('Your invitation to Peer Peer');
  const body = encodeURIComponent(
    invitationText(invite).replace(/\n/g, '\r\n'),
  );
  return `mailto:${to}?subject=${subject}&body=${body}`;
}
