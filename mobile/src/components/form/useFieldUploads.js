import { useEffect } from 'react';
import { useUploads } from '../../hooks/useUploads';
import { useField } from './Form';

/** `useUploads` for a field. Its form cannot be sent while one has failed. */
export function useFieldUploads(name, onUploaded, prepare) {
  const uploads = useUploads(onUploaded, prepare);
  const { setFailedUploads } = useField(name).form;
  const hasFailed = uploads.pending.some(({ error }) => error);
  useEffect(() => {
    if (!hasFailed) return undefined;
    setFailedUploads((names) => [...names, name]);
    return () =>
      setFailedUploads((names) => names.filter((other) => other !== name));
  }, [hasFailed, name, setFailedUploads]);
  return uploads;
}
