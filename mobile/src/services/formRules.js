import isEmail from 'validator/lib/isEmail';
import isLength from 'validator/lib/isLength';

/** Checks a value against a generated rule, as the server will. */
export function problemWith(rule, typed) {
  const { title, format, minLength, maxLength } = rule;
  const isText = typeof typed === 'string';
  const value = isText && format !== 'password' ? typed.trim() : typed;
  if (isBlank(value))
    return rule.required ? `${title} is required.` : undefined;
  if (!isText) return undefined;
  if (!isLength(value, { min: minLength })) {
    return `${title} needs at least ${minLength} characters.`;
  }
  if (!isLength(value, { max: maxLength })) {
    return `${title} can have at most ${maxLength.toLocaleString()} characters.`;
  }
  // Pasted addresses can carry invisible characters, which the server drops.
  if (
    format === 'email' &&
    !isEmail(value.replace(/[\u200b-\u202e\u2060]/g, ''))
  ) {
    return `${title} must look like name@example.com.`;
  }
  return undefined;
}

export const isBlank = (value) =>
  value === undefined || value === null || value.length === 0;
