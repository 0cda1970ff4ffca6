// What a row of a list gives to the queue.
import { schemasOf } from '../ground/contract/fields.js';
import { readInput } from '../ground/contract/read-input.js';
import {
  cleanEmail,
  cleanLine,
  cleanParagraphs,
} from '../ground/contract/text.js';
import { Refusal } from '../ground/faults/refusals.js';
import { ApplicationDto } from './dto/waitlist.dto.js';
import { columnsOf } from './entry-columns.js';

const LONGEST_ABOUT = schemasOf(ApplicationDto).about.maxLength;

/** Counts whole characters, as the application form does. */
export function cutTo(most, text) {
  const characters = [...text.slice(0, 2 * most + 1)];
  return characters.length > most
    ? `${characters.slice(0, most - 1).join('')}…`
    : text;
}

/** She goes by this until a list gives her name. */
const mailboxOf = (email) => cleanEmail(email).split('@')[0];

/** `{ entry }` by the application form's rules, or the `outcome` that keeps her out. */
export function checkApplicant(applicant) {
  const { email, name, handle, about, isUnsubscribed } = applicant;
  if (isUnsubscribed) return { outcome: 'unsubscribed' };
  try {
    const form = readInput(ApplicationDto, {
      email,
      name: cleanLine(name) || mailboxOf(email),
      handle,
      about,
    });
    return { entry: columnsOf(form) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { fields, message } = error;
    if (fields.handle) return checkApplicant({ ...applicant, handle: null });
    if (!fields.about) return { outcome: 'invalid', message };
    return checkApplicant({
      ...applicant,
      about: cutTo(LONGEST_ABOUT, cleanParagraphs(about)),
    });
  }
}

/** An imported entry with its gaps filled from a duplicate, or null if it gains nothing. */
export function filledIn(known, duplicate) {
  if (!known.isImported) return null;
  const { id, email } = known;
  const details = {
    name: known.name === mailboxOf(email) ? duplicate.name : known.name,
    handle: known.handle || duplicate.handle,
    about: known.about || duplicate.about,
  };
  const gains = ([field, value]) => value && value !== known[field];
  if (!Object.entries(details).some(gains)) return null;
  const { profileUrl } = known.handle ? known : duplicate;
  return {
    ...columnsOf({ email, ...details }),
    profileUrl,
    id,
    isImported: true,
  };
}
