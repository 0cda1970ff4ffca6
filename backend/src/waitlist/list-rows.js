// Turns a spreadsheet's CSV, or pasted lines, into rows of cells.
import { dropRightWhile, maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { FORMULA } from '../ground/contract/csv.js';
import { invalid, Refusal } from '../ground/faults/refusals.js';
import { hasAddress } from './list-addresses.js';

export const MOST_ROWS = 20_000;
export const MOST_TITLE_ROWS = 50;

const SEPARATORS = ['\t', ';', ',', '|'];
const TELLING_CHARACTERS = 100_000;

export const tooManyRows = () =>
  new Refusal(
    413,
    `That list is too long. Import at most ${MOST_ROWS.toLocaleString('en-US')} rows at a time.`,
  );

const cleanCell = (cell) =>
  (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell).trim();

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

/** The one that sets most addresses apart. Titles and prose mislead the library's own guess. */
function separatorOf(text) {
  const lines = text.slice(0, TELLING_CHARACTERS).split('\n');
  const standsApart = (cell) =>
    hasAddress(cell) && !SEPARATORS.some((other) => cell.includes(other));
  return maxBy(
    SEPARATORS,
    (separator) =>
      lines.flatMap((line) => line.split(separator)).filter(standsApart).length,
  );
}

/** Quotes as CSV does each cell that only opens with a quotation, such as `"Lee, Ana" <ana@example.com>`. */
function withWholeCellsQuoted(text, separator) {
  const edge = `${separator}\n`;
  const whole = `"[^"]*(?:""[^"]*)*"(?= *(?:[${edge}]|$))`;
  const opening = `"[^"\n]*"[^${edge}]+`;
  return text.replace(
    new RegExp(`(?<=^|[${edge}]) *(?:(${whole}) *|(${opening}))`, 'g'),
    (_, quoted, loose) => quoted ?? `"${loose.replaceAll('"', '""')}"`,
  );
}

/** Each `{ row, cells }` that holds anything, numbered as a spreadsheet shows it. */
export function rowsIn(bytes) {
  const text = decode(bytes);
  const delimiter = separatorOf(text);
  const rows = [];
  let row = 0;
  Papa.parse(withWholeCellsQuoted(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      const cells = dropRightWhile(data.map(cleanCell), (cell) => !cell);
      // The library has then read the rows after it as one cell.
      if (errors.length > 0 && cells.some((cell) => cell.includes('\n')))
        throw invalid(
          'file',
          `Row ${row} has a quotation mark that is not closed.`,
        );
      if (cells.length > 0) rows.push({ row, cells });
      if (rows.length > MOST_ROWS + MOST_TITLE_ROWS) throw tooManyRows();
    },
  });
  return rows;
}
