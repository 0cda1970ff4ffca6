import { Flag, Text, Whole } from '../../ground/contract/fields.js';
import {
  arrayOf,
  enumOf,
  maybe,
  shape,
  text,
  whole,
} from '../../ground/contract/replies.js';
import { MOST_COLUMNS } from '../applicant-lists.js';
import { COLUMN_USES } from '../list-proposal.js';
import { MOST_ROWS } from '../list-rows.js';

const ColumnUse = enumOf('ColumnUse', COLUMN_USES);
const RowOutcome = enumOf('RowOutcome', [
  'invalid',
  'unsubscribed',
  'departed',
  'duplicate',
  'title',
  'header',
]);

export const usesIn = (columns) => columns?.split(',').map((use) => use.trim());

/** 0 says that the list has none. */
const HeaderRow = () =>
  Whole('Header row', {
    min: 0,
    max: MOST_ROWS,
    optional: true,
    inQuery: true,
  });

export class ImportQuery {
  @Flag('Preview', { inQuery: true })
  preview;
}

export class HeaderChoice {
  @HeaderRow()
  headerRow;
}

export class LayoutChoice {
  @HeaderRow()
  headerRow;

  // One use for each column, in order, such as `skip,name,email`.
  @Text('Columns', {
    max: 12 * MOST_COLUMNS,
    optional: true,
    rules: [
      [
        (columns) => usesIn(columns).every((use) => COLUMN_USES.includes(use)),
        `must each be one of: ${COLUMN_USES.join(', ')}`,
      ],
    ],
  })
  columns;
}

export const ListLayout = shape('ListLayout', {
  rows: arrayOf(shape('ListRow', { row: whole, cells: arrayOf(text) })),
  headerRow: whole,
  columns: arrayOf(ColumnUse),
  // What she must answer, when no column is proposed as the email.
  question: maybe(text),
});

export const ImportReport = shape('ImportReport', {
  added: whole,
  duplicates: whole,
  // The duplicates that give an imported entry a detail that it lacked.
  filledIn: whole,
  invalid: arrayOf(shape('InvalidRow', { row: whole, message: text })),
  notAdded: arrayOf(
    shape('RowNotAdded', {
      row: whole,
      outcome: RowOutcome,
      text,
      message: maybe(text),
    }),
  ),
  // The first few applicants as they were read.
  sample: arrayOf(
    shape('ReadRow', {
      name: text,
      email: text,
      handle: maybe(text),
      about: maybe(text),
    }),
  ),
});
