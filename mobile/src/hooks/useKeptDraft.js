import { useEffect, useState } from 'react';
import { useFormDrafts } from '../stores/unfinished';
import { draftOf, resumed } from '../utils/drafts';
import { isSame } from '../utils/formRules';

/** Keeps what she has changed in a form across a reload, until she leaves it. Gives what came back. */
export function useKeptDraft(name, { saved, setValue, getValues, subscribe }) {
  const [draft] = useState(() =>
    resumed(useFormDrafts.getState()[name] ?? {}, saved),
  );
  useEffect(() => {
    for (const [field, value] of Object.entries(draft.changes))
      setValue(field, value, { shouldDirty: true });
    return () => useFormDrafts.setState({ [name]: undefined });
  }, [name, draft, setValue]);
  useEffect(() => {
    function keep() {
      const latest = draftOf(getValues(), saved);
      if (!isSame(latest, useFormDrafts.getState()[name] ?? {}))
        useFormDrafts.setState({ [name]: latest });
    }
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  });
  return draft;
}
