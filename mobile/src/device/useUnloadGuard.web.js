import { useEffect } from 'react';

/** Has the browser ask before it reloads or closes a page with unsaved work. */
export function useUnloadGuard(hasChanges) {
  useEffect(() => {
    if (!hasChanges) return undefined;
    const askFirst = (event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [hasChanges]);
}
