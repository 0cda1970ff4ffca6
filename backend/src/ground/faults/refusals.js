/** A request that the club turns down, with a sentence for the person. */
export class Refusal extends Error {
  constructor(status, message, { fields, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, fields, retryAfterSeconds });
  }
}

export const signInNeeded = (message = 'Please sign in.') =>
  new Refusal(401, message);

export const forbidden = (message) => new Refusal(403, message);

export const notFound = (thing) =>
  new Refusal(404, `We couldn't find that ${thing}.`);

export const conflict = (message, field) =>
  new Refusal(409, message, field && { fields: { [field]: message } });

export const unavailable = (
  message = 'The club is briefly unavailable. Try again.',
) => new Refusal(503, message, { retryAfterSeconds: 2 });

/** `problems` are `[field, message]` pairs. The first is also the headline. */
export const invalidFields = (problems) =>
  new Refusal(422, problems[0][1], { fields: Object.fromEntries(problems) });

export const invalid = (field, message) => invalidFields([[field, message]]);
