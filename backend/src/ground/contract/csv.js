import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

/** A cell that a spreadsheet would run. An export puts an apostrophe before it. */
export const FORMULA = /^'*[=+\-@\t\r]/;
/** Without it, Excel reads accents wrongly. */
const BYTE_ORDER_MARK = '\ufeff';

const asLines = (rows) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** Streams a download. `batches` yields arrays of rows, each an object with those `columns`. */
export async function sendCsv(response, fileName, columns, batches) {
  async function* lines() {
    yield BYTE_ORDER_MARK + asLines([columns]);
    for await (const rows of batches) {
      if (rows.length > 0)
        yield asLines(rows.map((row) => columns.map((name) => row[name])));
    }
  }
  response.attachment(fileName);
  await pipeline(lines, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
