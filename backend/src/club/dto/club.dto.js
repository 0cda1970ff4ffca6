import { isTimeZone } from 'class-validator';
import { Currency, Text } from '../../ground/contract/fields.js';
import {
  day,
  flag,
  instant,
  maybe,
  shape,
  text,
  whole,
} from '../../ground/contract/replies.js';
import { cleanLine, fold } from '../../ground/contract/text.js';

/** A zone in any letter case, or by its city alone: `new york` gives America/New_York. */
function cleanZone(typed) {
  const name = cleanLine(typed)
    .replace(/ ?\/ ?/g, '/')
    .replaceAll(' ', '_');
  const isMeant = (zone) => fold(`/${zone}`).endsWith(fold(`/${name}`));
  return ['UTC', ...Intl.supportedValuesOf('timeZone')].find(isMeant) ?? name;
}

// Abbreviations mislead: Intl takes BST for Bangladesh.
const isNamedZone = (zone) => /^UTC$|\//.test(zone) && isTimeZone(zone);

export class ClubDto {
  @Currency()
  currency;

  @Text('Time zone', {
    max: 60,
    optional: true,
    clean: cleanZone,
    rules: [[isNamedZone, 'must be a name such as Europe/London']],
  })
  timeZone;

  @Text('House rules', { max: 20_000, multiline: true, optional: true })
  rules;
}

export const Club = shape('Club', {
  currency: text,
  timeZone: text,
  today: day,
});

export const ClubForAdmins = shape('ClubForAdmins', {
  ...Club.fields,
  rules: text,
  isCurrencyFixed: flag,
  // That of the admin's own country.
  localCurrency: maybe(text),
  // What the operator's settings will store again at the next start.
  givenCurrency: maybe(text),
  givenTimeZone: maybe(text),
  // When an admin last saved the currency or the time zone.
  confirmedAt: maybe(instant),
  lastBackupAt: maybe(instant),
  // Someone besides the founder has applied or joined.
  isOpened: flag,
  waitlistLink: text,
});

export const HouseRules = shape('HouseRules', {
  version: whole,
  text,
  updatedAt: instant,
});
