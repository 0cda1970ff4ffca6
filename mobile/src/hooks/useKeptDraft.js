import { useEffect, useState } from 'react';
import { useFormDrafts } from '../stores/unfinished';

/** Keeps what she has changed in a form across a reload, until she leaves it. Gives whether any came back. */
export function useKeptDraft(name, { setValue, subscribe }) {
  const [kept] = useState(() => useFormDrafts.getState()[name] ?? {});
  useEffect(() => {
    const keep = (changes) => useFormDrafts.setState({ [name]: changes });
    const stop = subscribe({
      formState: { values: true },
      callback: ({ name: field, values }) =>
        field &&
        keep({ ...useFormDrafts.getState()[name], [field]: values[field] }),
    });
    for (const [field, value] of Object.entries(kept))
      setValue(field, value, { shouldDirty: true });
    return () => {
      stop();
      keep(undefined);
    };
  }, [name, kept, setValue, subscribe]);
  return Object.keys(kept).length > 0;
}
