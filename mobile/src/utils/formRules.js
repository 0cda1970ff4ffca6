import isEmail from 'validator/lib/isEmail';
import isLength from 'validator/lib/isLength';
import { centsAsInput, parseCents } from './money';

export const isBlank = (value) =>
  value === undefined || value === null || value.length === 0;

export const isSame = (one, other) =>
  JSON.stringify(one) === JSON.stringify(other);

export const changedFrom = (values, saved) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !isSame(value, saved[name]),
    ),
  );

/** As the server reads it: a pasted one can carry unseen characters, and a typed one full-width ones. */
function readEmail(text) {
  const value = text
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu, '')
    .normalize('NFKC')
    .replaceAll('。', '.')
    .trim();
  return isEmail(value)
    ? { value }
    : { problem: 'must look like name@example.com' };
}

function readText({ format, minLength, maxLength }, text) {
  if (!isLength(text, { min: minLength }))
    return { problem: `needs at least ${minLength} characters` };
  if (!isLength(text, { max: maxLength })) {
    return {
      problem: `can have at most ${maxLength.toLocaleString()} characters`,
    };
  }
  return format === 'email' ? readEmail(text) : { value: text };
}

function readNumber({ format, minimum, maximum }, text, money) {
  const isMoney = format === 'cents';
  const show = isMoney ? money : String;
  const value = isMoney ? parseCents(text) : Number(text);
  if (!Number.isInteger(value)) {
    return {
      problem: isMoney
        ? 'must be an amount, such as 49.50'
        : 'must be a whole number',
    };
  }
  if (value < minimum) return { problem: `must be at least ${show(minimum)}` };
  if (value > maximum) return { problem: `can be at most ${show(maximum)}` };
  return { value };
}

/** A stored value as its field shows it. */
export function asTyped({ format, maxItems }, value) {
  if (typeof value !== 'number') return value ?? (maxItems ? [] : '');
  return format === 'cents' ? centsAsInput(value) : String(value);
}

/** Reads what she typed by a generated rule: the `value` to send, or its `problem`. */
export function readField(rule, typed, money) {
  const isText = typeof typed === 'string';
  const value = isText && rule.format !== 'password' ? typed.trim() : typed;
  if (isBlank(value)) {
    const problem = rule.maxItems
      ? 'cannot be empty. Add at least one'
      : 'is required';
    return rule.required ? { problem } : { value: null };
  }
  if (!isText) return { value };
  return rule.maximum === undefined
    ? readText(rule, value)
    : readNumber(rule, value.normalize('NFKC'), money);
}
