import { changedFrom, isSame } from './formRules';

const BEFORE = 'Before';

/** Beside each changed list, the one that she changed it from, as a PATCH takes it. */
export function withListsBefore(changes, saved) {
  const lists = Object.keys(changes)
    .filter((name) => Array.isArray(saved[name]))
    .map((name) => [name + BEFORE, saved[name]]);
  return { ...changes, ...Object.fromEntries(lists) };
}

export const draftOf = (values, saved) =>
  withListsBefore(changedFrom(values, saved), saved);

const alsoIn = (list, other) => list.filter((item) => other.includes(item));

/** Two edits of the list `before` as one. The order is hers if she changed it. */
export function mergedLists(before, hers, theirs) {
  const hasReordered = !isSame(alsoIn(hers, before), alsoIn(before, hers));
  const all = hasReordered ? [...hers, ...theirs] : [...theirs, ...hers];
  return [...new Set(all)].filter(
    (item) =>
      !before.includes(item) || (hers.includes(item) && theirs.includes(item)),
  );
}

/** A draft's `changes` to what is `saved` now, and the lists that had to be `merged`. */
export function resumed(draft, saved) {
  const changes = {};
  const merged = [];
  for (const [name, hers] of Object.entries(changedFrom(draft, saved))) {
    if (name.endsWith(BEFORE)) continue;
    const before = draft[name + BEFORE];
    const isStale = before && !isSame(before, saved[name]);
    changes[name] = isStale ? mergedLists(before, hers, saved[name]) : hers;
    if (isStale) merged.push(name);
  }
  return { changes, merged };
}
