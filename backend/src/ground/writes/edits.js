import { omitBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { BEFORE } from '../contract/fields.js';
import { givenIn } from '../contract/read-input.js';
import { conflict } from '../faults/refusals.js';

/**
 * What a PATCH changes on the locked row `current`. It is refused if it would
 * overwrite a list that has changed since she read it.
 */
export function changesTo(current, form) {
  const changes = omitBy(givenIn(form), (_, name) => name.endsWith(BEFORE));
  for (const [name, wanted] of Object.entries(changes)) {
    const before = form[name + BEFORE];
    // A repeat, after a lost reply, finds what she wanted already there.
    const expected = [before, wanted ?? []];
    if (before && !expected.some((list) => isEqual(list, current[name]))) {
      throw conflict(
        'This was changed elsewhere meanwhile. Check it and save again.',
        name,
      );
    }
  }
  return changes;
}
