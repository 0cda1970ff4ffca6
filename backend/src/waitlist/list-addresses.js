// Email addresses as they stand in the cells of a list.
import { looksLikeHandle } from './social-handle.js';

const NAMED_ADDRESS = /^([^<>]*)<([^<>]*)>/;
const NAME_THEN_ADDRESS = /^([^<>@]+)\s([^\s<@]+@\S+)$/;
/** Contact books put this between the addresses of one person. */
const ALSO_HERS = ':::';

export const hasAddress = (cell) =>
  /[^\s@/'"][@＠]\S/.test(cell) && !looksLikeHandle(cell);

/** An address, or a mistyped one such as `ana.example.com` or `ana@`. */
export const resemblesAddress = (cell) =>
  /\S[@＠]|\w\.[a-z]{2,}$/.test(cell) && !looksLikeHandle(cell);

/** The first address in a cell, with the name that a mail app wrote before it. */
export function addressIn(cell) {
  const [, name = '', address = cell] = NAMED_ADDRESS.exec(cell) ?? [];
  const parts = address.split(new RegExp(`${ALSO_HERS}|[,;\n]`), 2);
  const isFirstOfSeveral = parts.filter(Boolean).every(hasAddress);
  return {
    email: (isFirstOfSeveral ? parts[0] : address).replace(/^mailto:/i, ''),
    name: name.trim().replace(/^"(.*)"$/, '$1'),
  };
}

/** `Ana Lee ana@example.com`, as a mail app would write it. */
export const withBrackets = (cell) =>
  cell.replace(NAME_THEN_ADDRESS, '$1 <$2>');

/** Cuts a run of people, as in a mail's "To" line, after each address. */
export function peopleIn(cell) {
  if (cell.includes(ALSO_HERS)) return [cell];
  const people = [];
  let start = 0;
  for (const { 0: word, index } of cell.matchAll(/[^\s,;]+[\s,;]*/g)) {
    const end = index + word.length;
    // A mail app that knows no name writes the address in its place.
    const isName = cell[end] === '<' && !word.includes('>');
    if (isName || !resemblesAddress(word.split(/[\s,;]/, 1)[0])) continue;
    people.push(cell.slice(start, end));
    start = end;
  }
  people.push((people.pop() ?? '') + cell.slice(start));
  return people.map((person) => person.trim());
}
