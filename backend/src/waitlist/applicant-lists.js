// Reads applicants from a list, by the header and columns that an admin chose or was proposed.
import { partition, takeWhile } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { invalid } from '../ground/faults/refusals.js';
import {
  addressIn,
  hasAddress,
  peopleIn,
  resemblesAddress,
  withBrackets,
} from './list-addresses.js';
import {
  proposeHeaderRow,
  proposeUses,
  saysUnsubscribed,
  SINGLE_USES,
} from './list-proposal.js';
import { MOST_ROWS, rowsIn, tooManyRows } from './list-rows.js';

export const MOST_COLUMNS = 200;

const filled = ({ cells }) => cells.filter(Boolean);
const isTitle = (row) =>
  filled(row).length === 1 && !row.cells.some(resemblesAddress);

/** The title and header, then the people. */
function splitAt(headerRow, rows) {
  if (headerRow === 0) {
    const titles = takeWhile(rows, isTitle);
    return [titles, rows.slice(titles.length)];
  }
  if (!rows.some(({ row }) => row === headerRow))
    throw invalid(
      'headerRow',
      `Row ${headerRow} is empty, so it cannot be the header.`,
    );
  return partition(rows, ({ row }) => row <= headerRow);
}

/** Addresses alone make no table: each is a person, however many share a line. */
function isAddressesAlone(above, body) {
  if (above.some((row) => filled(row).length > 1)) return false;
  const sideBySide = body
    .map(filled)
    .filter(({ length }) => length > 1)
    .flat();
  return sideBySide.filter(resemblesAddress).length >= 0.75 * sideBySide.length;
}

const onePersonEach = (body, hasHeader) =>
  body.flatMap((line) =>
    filled(line)
      .flatMap(peopleIn)
      .map((person) => ({
        row: line.row,
        cells: [hasHeader ? person : withBrackets(person)],
      })),
  );

function columnsIn(headings, body) {
  const width = Math.max(
    headings.length,
    ...body.map(({ cells }) => cells.length),
  );
  if (width > MOST_COLUMNS)
    throw invalid(
      'file',
      `That list has over ${MOST_COLUMNS} columns. Delete those that you don't need.`,
    );
  return range(width).map((place) => ({
    heading: headings[place] ?? '',
    cells: body.map(({ cells }) => cells[place] ?? ''),
  }));
}

function emailQuestion(columns) {
  const names = columns.flatMap(({ heading, cells }, place) =>
    cells.some(hasAddress)
      ? [heading ? `“${heading.slice(0, 80)}”` : `column ${place + 1}`]
      : [],
  );
  const choices = new Intl.ListFormat('en', { type: 'disjunction' }).format(
    names,
  );
  return `Which column holds the applicant's own email${choices && `: ${choices}`}?`;
}

/**
 * A file as the rows `above` its people, their `body`, and the use of each of its `columns`.
 * What she has not chosen is proposed. It has a `question` until a column is her email.
 */
export function readList(bytes, chosen = {}) {
  const rows = rowsIn(bytes);
  if (!rows.some(({ cells }) => cells.some(hasAddress)))
    throw invalid(
      'file',
      'We found no email address in that list. It must be UTF-8 text, such as “CSV UTF-8”.',
    );
  const headerRow = chosen.headerRow ?? proposeHeaderRow(rows);
  const [above, lines] = splitAt(headerRow, rows);
  const isTable = chosen.columns?.length > 1 || !isAddressesAlone(above, lines);
  const body = isTable ? lines : onePersonEach(lines, headerRow > 0);
  if (body.length > MOST_ROWS) throw tooManyRows();
  const header = headerRow > 0 ? above.at(-1) : { cells: [] };
  const found = columnsIn(isTable ? header.cells : filled(header), body);
  const columns = chosen.columns ?? proposeUses(found);
  const question = columns.includes('email') ? null : emailQuestion(found);
  return { headerRow, headings: header.cells, above, body, columns, question };
}

/** Refuses a list that cannot be imported until she says more. */
export function requireSettled({ columns, question }) {
  if (question) throw invalid('columns', question);
  const repeated = SINGLE_USES.find(
    (use) => columns.indexOf(use) !== columns.lastIndexOf(use),
  );
  if (repeated)
    throw invalid('columns', `Only one column can be “${repeated}”.`);
}

/** What a row says of her, not yet checked. */
export function applicantIn(cells, { columns, headings }) {
  const under = (use) =>
    cells.filter((cell, place) => cell && columns[place] === use);
  const { email, name: shownName } = addressIn(under('email')[0] ?? '');
  const halves = [...under('firstName'), ...under('lastName')].join(' ');
  return {
    email,
    name: under('name')[0] || halves || shownName,
    handle: under('handle')[0],
    about: under('about').join(' · '),
    isUnsubscribed: cells.some(
      (cell, place) =>
        columns[place] === 'status' && saysUnsubscribed(cell, headings[place]),
    ),
  };
}
