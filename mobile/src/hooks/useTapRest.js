import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/** Gives whether a second tap could still follow, and the function that notes a first. */
export function useTapRest() {
  const [isResting, setResting] = useState(false);
  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  return [isResting, () => setResting(true)];
}
