import { Flag } from '../../ground/contract/fields.js';
import {
  arrayOf,
  maybe,
  shape,
  text,
  whole,
} from '../../ground/contract/replies.js';

export class ImportQuery {
  @Flag('Preview', { inQuery: true })
  preview;
}

export const ImportReport = shape('ImportReport', {
  added: whole,
  duplicates: whole,
  invalid: arrayOf(shape('InvalidRow', { row: whole, message: text })),
  // The first few rows as they were read.
  sample: arrayOf(
    shape('ReadRow', { name: text, email: text, handle: maybe(text) }),
  ),
});
