/** Tells one member's attempts apart. It need not be secret. */
export const uniqueKey = () =>
  `${Date.now().toString(36)}${Math.random().toString(36).slice(2)}`;
