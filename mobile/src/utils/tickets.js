/** The ticket in a pasted private link, or in a message that holds one. Mail apps may encode its #. */
export const ticketIn = (text) =>
  /(?:#|%(?:25)*23)([\w-]{20,100})/.exec(text)?.[1];
