/** Whether a key press sends a message. On a phone, Return starts a line. */
export const isSendKey = () => false;
