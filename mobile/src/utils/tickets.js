/** The ticket in a pasted private link, or in a message that holds one. */
export const ticketIn = (text) => /#([\w-]{20,100})/.exec(text)?.[1];
