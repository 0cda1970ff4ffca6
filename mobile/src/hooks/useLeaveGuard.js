import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useUnloadGuard } from '../device/useUnloadGuard';
import { ask } from '../stores/overlays';

export const DISCARD = {
  title: 'Discard your changes?',
  detail: 'What you entered here has not been saved.',
  yes: 'Discard',
  kind: 'danger',
};

/** Asks before she leaves unsaved work. Gives a function that leaves without asking. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useUnloadGuard(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await ask(DISCARD)))
      navigation.dispatch(data.action);
  });
  return (go = navigation.goBack) => {
    isSaved.current = true;
    go();
  };
}
