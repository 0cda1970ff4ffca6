import { useEffect, useState } from 'react';

/** Makes all the rows one stop of the Tab key. Gives each row its part. */
export function useRowCursor(items) {
  const [controls] = useState(() => new Map());
  const [last, setLast] = useState({ place: 0 });
  const place = items.findIndex(({ id }) => id === last.id);
  if (place >= 0 && place !== last.place) setLast({ ...last, place });
  const current = items[last.place] ?? items.at(-1);

  // A row that leaves the list would take the focus with it.
  const heirId = last.id && last.id !== current?.id ? current?.id : undefined;
  useEffect(() => {
    const heir = controls.get(heirId);
    if (heir && heir.ownerDocument.activeElement === heir.ownerDocument.body)
      heir.focus({ preventScroll: true });
  }, [controls, heirId]);

  return (item) => ({
    stop: {
      tabIndex: item === current ? 0 : -1,
      ref(control) {
        if (control) controls.set(item.id, control);
        else controls.delete(item.id);
      },
    },
    settle: () => setLast({ id: item.id, place: items.indexOf(item) }),
    moveBy: (rows) =>
      controls.get(items[items.indexOf(item) + rows]?.id)?.focus(),
  });
}
