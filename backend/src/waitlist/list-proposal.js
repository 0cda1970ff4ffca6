// Proposes which row of a list is its header, and what each whole column holds.
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { hasAddress, resemblesAddress } from './list-addresses.js';
import {
  isOfSomeoneElse,
  isPlainlyHerEmail,
  mentionsMail,
  purposeOf,
} from './list-headings.js';
import { MOST_TITLE_ROWS } from './list-rows.js';
import { looksLikeHandle } from './social-handle.js';

export const SINGLE_USES = ['email', 'name', 'firstName', 'lastName', 'handle'];
export const COLUMN_USES = [...SINGLE_USES, 'about', 'status', 'skip'];

const OPTED_OUT = /unsubscribed|cleaned|bounced/i;
const YES = /^(y(es)?|true|x|1|\d+[-/.]\d.*)$/i;
const NO = /^(no?|false|0)$/i;

/** A bare yes, no or date means what its heading asks. */
export const saysUnsubscribed = (status, heading = '') =>
  OPTED_OUT.test(status) ||
  (OPTED_OUT.test(heading) && YES.test(status)) ||
  (/\bsubscribed/i.test(heading) && NO.test(status));

const isStatus = (cell) => /^((un)?subscribed|cleaned|bounced)$/i.test(cell);
const isWords = (cell) => /\p{L}/u.test(cell) && !/[\d@]/.test(cell);

function mostly(cells, test) {
  const passing = cells.filter((cell, at) => cell && test(cell, at)).length;
  return passing > 0 && 2 * passing >= cells.filter(Boolean).length;
}

const weightOf = (heading) =>
  isPlainlyHerEmail(heading)
    ? 2
    : Number(mentionsMail(heading) || Boolean(purposeOf(heading)));

/** The number of the row that reads most like headings, or 0. */
export function proposeHeaderRow(rows) {
  const firstAddress = rows.findIndex(({ cells }) => cells.some(hasAddress));
  const weight = ({ cells }) => sumBy(cells.slice(0, 200), weightOf);
  const possible = rows.slice(0, MOST_TITLE_ROWS).filter(({ cells }, at) => {
    if (cells.some(hasAddress)) return false;
    // A lone cell may be a title, and a row below an address may be a person.
    return cells.filter(Boolean).length === 1 || at > firstAddress
      ? cells.some(isPlainlyHerEmail) &&
          (at < firstAddress || cells.some(purposeOf))
      : weight({ cells }) > 2 * Number(cells.some(resemblesAddress));
  });
  return maxBy(possible, weight)?.row ?? 0;
}

/** Beside first or last names, "Name" is the other half, unless it holds them already. */
function settleNameHalves(uses, columns) {
  const [whole, first, last] = ['name', 'firstName', 'lastName'].map(
    (use) => columns[uses.indexOf(use)],
  );
  if (!whole || Boolean(first) === Boolean(last)) return uses;
  const half = (first ?? last).cells;
  const holdsHalf = (name, at) =>
    !half[at] ||
    ` ${name} `.toLowerCase().includes(` ${half[at]} `.toLowerCase());
  return mostly(whole.cells, holdsHalf)
    ? uses
    : uses.with(uses.indexOf('name'), first ? 'lastName' : 'firstName');
}

const withoutRepeats = (uses) =>
  uses.map((use, place) =>
    SINGLE_USES.includes(use) && uses.indexOf(use) < place ? 'skip' : use,
  );

function proposeByHeading(columns) {
  const mailed = columns.filter(
    ({ heading, cells }) => mentionsMail(heading) && cells.some(hasAddress),
  );
  const plain = mailed.filter(({ heading }) => isPlainlyHerEmail(heading));
  const hers =
    plain.length > 0
      ? plain
      : mailed.filter(({ heading }) => !isOfSomeoneElse(heading));
  const uses = columns.map((column) => {
    if (hers.length === 1 && column === hers[0]) return 'email';
    const use = purposeOf(column.heading) ?? 'skip';
    // Some forms call her email her username.
    return use === 'handle' && mostly(column.cells, hasAddress) ? 'skip' : use;
  });
  return settleNameHalves(withoutRepeats(uses), columns);
}

function proposeByContent(columns) {
  const uses = columns.map(({ cells }) => {
    if (cells.some(hasAddress) && mostly(cells, resemblesAddress))
      return 'email';
    if (mostly(cells, looksLikeHandle)) return 'handle';
    if (mostly(cells, isStatus)) return 'status';
    return mostly(cells, isWords) ? 'name' : 'skip';
  });
  const name = uses.indexOf('name');
  const isOneWord = (cell) => !cell.includes(' ');
  if (uses[name + 1] === 'name' && mostly(columns[name].cells, isOneWord))
    uses.splice(name, 2, 'firstName', 'lastName');
  const isInDoubt = uses.indexOf('email') !== uses.lastIndexOf('email');
  return withoutRepeats(
    uses.map((use) => (use === 'email' && isInDoubt ? 'skip' : use)),
  );
}

/** A use for each `{ heading, cells }`. Where her email is in doubt, no column is given that use. */
export const proposeUses = (columns) =>
  columns.some(({ heading }) => heading)
    ? proposeByHeading(columns)
    : proposeByContent(columns);
