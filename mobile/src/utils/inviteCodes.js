const CODE_LENGTH = 8;
const HALF = '[2-9A-HJKMNP-Z]{4}';
const LINKS = /\b[a-z]+:\/\/\S*/gi;
// Some mail scanners write a link's slashes as underscores.
const IN_LINK = /[/_]invite[/_]([a-z0-9]{4}-?[a-z0-9]{4})(?![a-z0-9])/i;
// A look-ahead, so that candidates may overlap, as in "here K7MP 4XQ9".
const IN_MESSAGE = new RegExp(`\\b(?=(${HALF}\\s*[-–—]?\\s*${HALF})\\b)`, 'gi');

const strip = (text) => text.replace(/[^a-z0-9]/gi, '').toUpperCase();

/** Undoes the percent-encoding of however many mail scanners. Unlike `decodeURIComponent`, it takes any text. */
const unwrap = (text) =>
  text.replace(/%(?:25)*([2-7][\da-f])/gi, (_, hex) =>
    decodeURIComponent(`%${hex}`),
  );

export const holdsLink = (text) => text.search(LINKS) >= 0;

/** Ordinary words can be spelt with a code's letters, so the likeliest wins. */
function likelihood({ 1: candidate, index, input }) {
  const isOneCase = [candidate.toUpperCase(), candidate.toLowerCase()].includes(
    candidate,
  );
  return (
    Math.min(candidate.replace(/\D/g, '').length, 2) * 2 +
    (isOneCase ? 2 : -4) +
    (/[a-z]/.test(candidate) ? 0 : 2) +
    (/\s/.test(candidate) ? 0 : 2) +
    (/code\W*(is\W*)?$/i.test(input.slice(Math.max(0, index - 12), index))
      ? 4
      : 0)
  );
}

/** The bare code in what she typed or pasted: a code, a link or a whole message. */
export function codeIn(typed = '') {
  const text = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  // The rest of a link is never a code, however like one it looks.
  const words = text.replace(LINKS, ' ');
  const candidates = [...words.matchAll(IN_MESSAGE)].sort(
    (a, b) => likelihood(b) - likelihood(a),
  );
  return strip((IN_LINK.exec(unwrap(text)) ?? candidates[0])?.[1] ?? words);
}

export const isCompleteCode = (code) => code.length === CODE_LENGTH;

export const displayCode = (code) =>
  code.length > 4 ? `${code.slice(0, 4)}-${code.slice(4)}` : code;

/** Cuts a pasted message down to its code. Typing is left alone, or her cursor would jump. */
export function tidyPasted(text, before) {
  const code = codeIn(text);
  return text.length > before.length + 1 && isCompleteCode(code)
    ? displayCode(code)
    : text;
}
