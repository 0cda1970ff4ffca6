/** On a phone a multiline box grows with its text by itself. */
export const useGrowingBox = () => undefined;
