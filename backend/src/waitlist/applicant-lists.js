// Reads applicants from a list as people keep them: a spreadsheet's CSV, or pasted lines.
import { partition } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import Papa from 'papaparse';
import { fold } from '../ground/contract/text.js';
import { invalid, Refusal } from '../ground/faults/refusals.js';
import { looksLikeHandle } from './social-handle.js';

export const MOST_ROWS = 20_000;

const HEADINGS = {
  first: /^(first|given|fore) ?(name)?$|^prenom$|^vorname$/,
  last: /^(last|family) ?(name)?$|^surname$|^nachname$/,
  name: /^((full|your|display|contact|guest|applicant) ?)?name$|^nom(bre|e)?$/,
  handle: /handle|instagram|^(ig|insta)$|tiktok|social|username/,
  about: /^(about|bio)\b/,
  email: /mail|courriel|correo/,
};
const NAMED_ADDRESS = /^(.*?)\s*<([^<>]*@[^<>]*)>\W*$/;
/** A mail app quotes only the name, which is not how CSV quotes a cell. */
const QUOTED_NAME = /(?<=^|[,;\t]) ?"([^"\n]{1,100})" ?(<[^<>\s]{1,254}>)/gm;
/** How an export keeps a spreadsheet from running a cell. */
export const FORMULA = /^'*[=+\-@\t\r]/;

const hasAddress = (cell) => /[^\s@/']@\S/.test(cell) && !looksLikeHandle(cell);
const cleanCell = (cell) =>
  (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell).trim();
const asHeading = (cell) =>
  fold(cell)
    .replace(/[\W_]+/g, ' ')
    .trim();

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .replace(/\r\n?/g, '\n');
  } catch {
    throw invalid(
      'file',
      'That file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
    );
  }
}

/** The rows that hold anything, numbered as a spreadsheet shows them. */
function rowsIn(text) {
  // A title or an empty row would mislead the library's guess.
  const typical = text.split('\n', 200).filter(hasAddress).join('\n');
  const { delimiter } = Papa.parse(typical, {
    delimitersToGuess: [',', ';', '\t', '|'],
    preview: 1,
  }).meta;
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      const cells = data.map(cleanCell);
      // The library has then read the rest of the file as one cell.
      if (errors.length > 0 && cells.some((cell) => cell.includes('\n'))) {
        throw invalid(
          'file',
          `Row ${number} has a quotation mark that is not closed.`,
        );
      }
      if (cells.some(Boolean)) rows.push({ row: number, cells });
      if (rows.length > 2 * MOST_ROWS) throw tooManyRows();
    },
  });
  return rows;
}

const tooManyRows = () =>
  new Refusal(
    413,
    `That list is too long. Import at most ${MOST_ROWS.toLocaleString('en-US')} rows at a time.`,
  );

/** The place of each column that a header names. Of several about mail, the one with addresses. */
function columnsUnder(header, rows) {
  const headings = header.cells.map(asHeading);
  const holdsAddresses = (place) =>
    rows.slice(0, 50).some(({ cells }) => hasAddress(cells[place] ?? ''));
  return mapValues(HEADINGS, (pattern, column) =>
    headings.findIndex(
      (heading, place) =>
        pattern.test(heading) && (column !== 'email' || holdsAddresses(place)),
    ),
  );
}

function applicantFrom({ email: address = '', name, handle, about }) {
  const [, shownName, email = address] = NAMED_ADDRESS.exec(address) ?? [];
  const bare = email.replace(/^mailto:/i, '');
  return {
    email: bare,
    name: name || shownName || bare.split('@')[0].slice(0, 100),
    handle,
    about,
  };
}

/** With no heading to go by, a cell is known by what it holds. */
function guessedFrom(cells) {
  const [addresses, rest] = partition(cells.filter(Boolean), hasAddress);
  // As in a mail's "To" line.
  if (addresses.length > 1 && rest.length === 0)
    return addresses.map((email) => ({ email }));
  const words = rest.filter(
    (cell) => /\p{L}/u.test(cell) && !/\d/.test(cell) && !looksLikeHandle(cell),
  );
  const name = words.slice(0, /\s/.test(words[0]) ? 1 : 2).join(' ');
  const [email = cells.join(' ')] = addresses;
  // "Ana Lee ana@example.com", with nothing but spaces between.
  const spaced = !name && /^([^<>@]+)\s(\S+@\S+)$/.exec(email);
  return [
    {
      email: spaced?.[2] ?? email,
      name: spaced?.[1] ?? name,
      handle: rest.find(looksLikeHandle),
    },
  ];
}

function headedFrom(cells, columns) {
  const { first, last, name, ...others } = mapValues(
    columns,
    (place) => cells[place],
  );
  const isNamed = [columns.first, columns.last, columns.name].some(
    (place) => place >= 0,
  );
  // Beside a column of first or last names, "Name" is the other half.
  const parts = first && last ? [first, last] : [first, name, last];
  return {
    ...others,
    name: isNamed
      ? parts.filter(Boolean).join(' ')
      : guessedFrom(cells)[0].name,
  };
}

/** Each `{ row, email, name, handle, about }` in a file, not yet checked. */
export function readApplicants(bytes) {
  const rows = rowsIn(decode(bytes).replace(QUOTED_NAME, '"$1 $2"'));
  const firstWithAddress = rows.findIndex(({ cells }) =>
    cells.some(hasAddress),
  );
  if (firstWithAddress < 0)
    throw invalid('file', 'We found no email address in that list.');
  const headerAt = rows
    .slice(0, firstWithAddress)
    .findLastIndex(
      (row) => columnsUnder(row, rows.slice(firstWithAddress)).email >= 0,
    );
  // With no header, a title is told from a mistyped first row by its having no domain.
  const start =
    headerAt >= 0
      ? headerAt + 1
      : rows.findIndex(({ cells }) =>
          /@|\w\.[a-z]{2,}\b/.test(cells.join(' ')),
        );
  const body = rows.slice(start);
  if (body.length > MOST_ROWS) throw tooManyRows();
  const columns = headerAt >= 0 && columnsUnder(rows[headerAt], body);
  const applicants = body.flatMap(({ row, cells }) =>
    (columns ? [headedFrom(cells, columns)] : guessedFrom(cells)).map(
      (read) => ({ row, ...applicantFrom(read) }),
    ),
  );
  if (applicants.length > MOST_ROWS) throw tooManyRows();
  return applicants;
}
