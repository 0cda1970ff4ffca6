import { create } from 'zustand';
import { announce } from '../device/announcing';

const TOAST_MS = 4000;

export const useOverlays = create(() => ({
  question: null,
  toast: null,
  uncopied: null,
}));

let toastTimer;

/** With `undo` it offers that, and stays twice as long. */
export function showToast(text, tone = 'good', undo) {
  announce(text);
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: { text, tone, undo } });
  toastTimer = setTimeout(
    () => useOverlays.setState({ toast: null }),
    undo ? 2 * TOAST_MS : TOAST_MS,
  );
}

/** Shows a text for her to copy by hand, or with null puts it away. */
export const showUncopied = (uncopied) => useOverlays.setState({ uncopied });

/** Asks `{ title, detail, yes, kind }`, and resolves to her answer. */
export const ask = (question) =>
  new Promise((resolve) => {
    const answer = (agreed) => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
