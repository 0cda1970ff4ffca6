/** Safari's only sign that an Enter confirms an input method's word. */
const INPUT_METHOD_KEY = 229;

/** A touch screen's keyboard has no Shift+Enter, so there Return starts a line. */
export const isSendKey = ({ key, keyCode, shiftKey, isComposing }) =>
  key === 'Enter' &&
  !shiftKey &&
  !isComposing &&
  keyCode !== INPUT_METHOD_KEY &&
  !window.matchMedia('(pointer: coarse)').matches;
