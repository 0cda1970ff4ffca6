import { create } from 'zustand';

const TOAST_MS = 4000;

export const useOverlays = create(() => ({ question: null, toast: null }));

let toastTimer;

export function showToast(text, tone = 'good') {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: { text, tone } });
  toastTimer = setTimeout(
    () => useOverlays.setState({ toast: null }),
    TOAST_MS,
  );
}

/** Asks `{ title, detail, yes, isDestructive }`, and resolves to her answer. */
export const ask = (question) =>
  new Promise((resolve) => {
    const answer = (agreed) => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
