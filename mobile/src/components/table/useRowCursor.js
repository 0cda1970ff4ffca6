import { useState } from 'react';

/** Makes all the rows one stop of the Tab key. Gives each row its part. */
export function useRowCursor(items) {
  const [controls] = useState(() => new Map());
  const [lastId, setLastId] = useState();
  const current = items.find(({ id }) => id === lastId) ?? items[0];

  return (item) => ({
    stop: {
      tabIndex: item === current ? 0 : -1,
      ref(control) {
        if (control) controls.set(item.id, control);
        else controls.delete(item.id);
      },
    },
    settle: () => setLastId(item.id),
    moveBy: (rows) =>
      controls.get(items[items.indexOf(item) + rows]?.id)?.focus(),
  });
}
