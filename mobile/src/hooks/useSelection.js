import { useRef, useState } from 'react';

/** Ticked rows of a list. They stay ticked while she searches and pages. */
export function useSelection(listed) {
  const [ticked, setTicked] = useState(() => new Map());
  const anchor = useRef();

  const set = (entries, isTicked) =>
    setTicked((before) => {
      const after = new Map(before);
      for (const entry of entries) {
        if (isTicked) after.set(entry.id, entry);
        else after.delete(entry.id);
      }
      return after;
    });

  /** With `isRange`, all from the last one that she pressed go the same way. */
  function toggle(entry, isRange) {
    const placeOf = (id) => listed.findIndex((other) => other.id === id);
    const ends = [placeOf(anchor.current), placeOf(entry.id)];
    const entries =
      isRange && ends[0] >= 0
        ? listed.slice(Math.min(...ends), Math.max(...ends) + 1)
        : [entry];
    set(entries, !ticked.has(entry.id));
    anchor.current = entry.id;
  }

  const fresh = new Map(listed.map((entry) => [entry.id, entry]));
  return {
    entries: [...ticked].map(([id, entry]) => fresh.get(id) ?? entry),
    has: ({ id }) => ticked.has(id),
    toggle,
    add: (entries) => set(entries, true),
    drop: (ids) =>
      set(
        ids.map((id) => ({ id })),
        false,
      ),
    clear: () => setTicked(new Map()),
  };
}
