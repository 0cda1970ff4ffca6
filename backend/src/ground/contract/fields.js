// Decorators for input. Each states once how a field is cleaned, checked and
// described in OpenAPI, from which the app's form rules are generated.
import { ApiProperty } from '@nestjs/swagger';
import * as check from 'class-validator';
import { countries } from 'countries-list';
import { mapValues } from 'es-toolkit/object';
import { isCurrency } from '../settings.js';
import { isDay } from '../time/days.js';
import { cleanEmail, cleanLine, cleanParagraphs } from './text.js';

export const CLEANERS = Symbol('cleaners');

/** The currency of each input that is being checked. */
export const currencyOf = new WeakMap();

/** Ends the name of a PATCH's field that holds a list as its sender last read it. */
export const BEFORE = 'Before';

const NONE_GIVEN = 'cannot be empty. Add at least one';

const DECLARED = Symbol('declared');

const onText = (clean) => (value) =>
  typeof value === 'string' ? clean(value) || null : value;

function field(label, options) {
  const { schema, clean = (value) => value, rules, optional } = options;
  const missing = schema.type === 'array' ? NONE_GIVEN : 'is required';
  return (prototype, name) => {
    prototype[DECLARED] = { ...prototype[DECLARED], [name]: [label, options] };
    prototype[CLEANERS] = { ...prototype[CLEANERS], [name]: clean };
    ApiProperty({ title: label, required: !optional, ...schema })(
      prototype,
      name,
    );
    const presence = optional
      ? check.IsOptional()
      : check.IsDefined({ message: `${label} ${missing}.` });
    presence(prototype, name);
    for (const [index, [validate, problem]] of rules.entries()) {
      const say = typeof problem === 'function' ? problem : () => problem;
      check.ValidateBy(
        { name: `rule${index}`, validator: { validate } },
        { message: ({ object }) => `${label} ${say(currencyOf.get(object))}.` },
      )(prototype, name);
    }
  };
}

/** Each field of `Dto`, as OpenAPI describes it. */
export const schemasOf = (Dto) =>
  mapValues(Dto.prototype[DECLARED], ([title, { schema }]) => ({
    title,
    ...schema,
  }));

/** Gives a class every field of `Dto`, each optional, for a PATCH. What `Dto` requires cannot be cleared. */
export const ChangesTo = (Dto) => (Changes) => {
  for (const [name, [label, options]] of Object.entries(
    Dto.prototype[DECLARED],
  )) {
    const { clean = (value) => value, optional } = options;
    const keepingIfBlank = (value) => clean(value) ?? undefined;
    field(label, {
      ...options,
      optional: true,
      clean: optional ? clean : keepingIfBlank,
    })(Changes.prototype, name);
    if (options.schema.type === 'array') {
      const asRead = field(`${label} before`, { ...options, optional: true });
      asRead(Changes.prototype, name + BEFORE);
    }
  }
};

export function Text(label, options) {
  const { min = 1, max, multiline, optional, format, rules = [] } = options;
  const { clean = multiline ? cleanParagraphs : cleanLine } = options;
  const limit = max.toLocaleString('en-US');
  return field(label, {
    optional,
    schema: { type: 'string', minLength: min, maxLength: max, format },
    clean: onText(clean),
    rules: [
      [check.isString, 'must be text'],
      [
        (text) => check.minLength(text, min),
        `needs at least ${min} characters`,
      ],
      [
        (text) => check.maxLength(text, max),
        `can have at most ${limit} characters`,
      ],
      ...rules,
    ],
  });
}

export const Email = (label = 'Email') =>
  Text(label, {
    max: 254,
    format: 'email',
    clean: cleanEmail,
    rules: [[(text) => check.isEmail(text), 'must look like name@example.com']],
  });

/** One password typed on two keyboards may differ in Unicode form alone. */
export const Password = (label, { min = 8 } = {}) =>
  Text(label, {
    min,
    max: 128,
    format: 'password',
    clean: (text) => text.normalize(),
  });

export const Country = ({ optional } = {}) =>
  Text('Country', {
    optional,
    max: 60,
    clean: (text) => text.trim().toUpperCase(),
    rules: [
      [(code) => Object.hasOwn(countries, code), 'must be a two-letter code'],
    ],
  });

export const Currency = () =>
  Text('Currency', {
    optional: true,
    max: 60,
    clean: (text) => cleanLine(text).normalize('NFKC').toUpperCase(),
    rules: [[isCurrency, 'must be a three-letter code, such as GBP']],
  });

const digitsAsNumber = (value) =>
  typeof value === 'string' && /^\s*\d+\s*$/.test(value)
    ? Number(value)
    : value;

/** `inQuery` accepts digits, as a query string has no numbers. */
export function Whole(label, options) {
  const { min, max, optional, inQuery, format } = options;
  const { show = (number) => number.toLocaleString('en-US') } = options;
  return field(label, {
    optional,
    schema: { type: 'integer', minimum: min, maximum: max, format },
    clean: inQuery ? (value) => digitsAsNumber(value || null) : undefined,
    rules: [
      [check.isInt, 'must be a whole number'],
      [
        (number) => number >= min,
        (currency) => `must be at least ${show(min, currency)}`,
      ],
      [
        (number) => number <= max,
        (currency) => `can be at most ${show(max, currency)}`,
      ],
    ],
  });
}

const asMoney = (cents, currency) =>
  (cents / 100).toLocaleString('en-US', {
    style: 'currency',
    currency,
    trailingZeroDisplay: 'stripIfInteger',
  });

/** Ten billion units, which is ample in dong or rupiah. */
export const MOST_PRICE_CENTS = 10 ** 12;

/** Money, in cents. The usual limit holds a full bag at the highest price. */
export const Amount = (label, options) =>
  Whole(label, {
    min: 0,
    max: 100 * MOST_PRICE_CENTS,
    format: 'cents',
    show: asMoney,
    ...options,
  });

export function Choice(label, choices, { optional } = {}) {
  return field(label, {
    optional,
    schema: choices.schema,
    clean: onText((text) => text.trim()),
    rules: [
      [
        (value) => choices.values.includes(value),
        `must be one of: ${choices.values.join(', ')}`,
      ],
    ],
  });
}

export const Id = (label, { optional } = {}) =>
  Text(label, {
    optional,
    max: 36,
    format: 'uuid',
    clean: (text) => text.trim().toLowerCase(),
    rules: [[(text) => check.isUUID(text, 'loose'), 'must be an id']],
  });

export const Day = (label, { optional } = {}) =>
  Text(label, {
    optional,
    max: 30,
    format: 'date',
    rules: [[isDay, 'must be a date such as 2027-03-10']],
  });

/** With `inQuery` it is optional, and written `true` or `false`. */
export const Flag = (label, { inQuery, optional = inQuery } = {}) =>
  field(label, {
    optional,
    clean: inQuery
      ? (value) =>
          ['true', 'false'].includes(value) ? value === 'true' : value
      : undefined,
    schema: { type: 'boolean' },
    rules: [[check.isBoolean, 'must be true or false']],
  });

/** A list without repeats. `item` gives its members' schema, test and name. */
export function List(
  label,
  item,
  { min = 0, max, optional, gather = (value) => value },
) {
  return field(label, {
    optional,
    schema: { type: 'array', items: item.schema, minItems: min, maxItems: max },
    clean: (value) =>
      Array.isArray(gather(value)) ? [...new Set(gather(value))] : value,
    rules: [
      [check.isArray, 'must be a list'],
      [(list) => list.length >= min, NONE_GIVEN],
      [(list) => list.length <= max, `can have at most ${max}`],
      [(list) => list.every(item.accepts), `must hold only ${item.plural}`],
    ],
  });
}

/** A line of text that a query string may give several times. */
export const Repeated = (label, maxLength) =>
  List(
    label,
    {
      schema: { type: 'string', maxLength },
      accepts: (text) => text.length <= maxLength,
      plural: `${maxLength} characters each`,
    },
    {
      max: 12,
      optional: true,
      gather: (given) => [given].flat().map(cleanLine).filter(Boolean),
    },
  );

export const ID_ITEM = {
  schema: { type: 'string', format: 'uuid' },
  accepts: (id) => check.isUUID(id, 'loose') && id === id.toLowerCase(),
  plural: 'ids',
};
