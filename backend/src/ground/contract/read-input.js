import { validateSync } from 'class-validator';
import { omitBy } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';
import { invalidFields, Refusal } from '../faults/refusals.js';
import { CLEANERS, currencyOf } from './fields.js';

/**
 * Cleans and checks `raw` as a `Dto`. It reads only declared fields and never
 * descends into them, so unknown keys and deep nesting cost nothing.
 */
export function readInput(Dto, raw = {}, currency) {
  if (!isPlainObject(raw)) {
    throw new Refusal(422, 'The request must be a JSON object.');
  }
  const input = new Dto();
  currencyOf.set(input, currency);
  for (const [name, clean] of Object.entries(Dto.prototype[CLEANERS])) {
    input[name] = raw[name] === undefined ? undefined : clean(raw[name]);
  }
  const problems = validateSync(input, { stopAtFirstError: true }).map(
    ({ property, constraints }) => [property, Object.values(constraints)[0]],
  );
  if (problems.length > 0) throw invalidFields(problems);
  return input;
}

/** The fields that a checked PATCH really holds. */
export const givenIn = (form) =>
  omitBy({ ...form }, (value) => value === undefined);
