import { useEffect, useState } from 'react';
import { onStoredElsewhere } from '../device/secretStorage';
import { useApplication } from './application';
import { useLastExport } from './lastExport';
import { usePreferences } from './preferences';
import { useSession } from './session';

const STORED = [useSession, useApplication, usePreferences, useLastExport];

/** False until the stores have been read from the device, or failed to be. */
export function useStoresAreRestored() {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    const reads = STORED.map((store) => store.persist.rehydrate());
    Promise.allSettled(reads).then(() => setRestored(true));
    return onStoredElsewhere((key) =>
      STORED.find(
        ({ persist }) => persist.getOptions().name === key,
      )?.persist.rehydrate(),
    );
  }, []);
  return isRestored;
}
