import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { pickedBeforeRestart } from '../services/picking';
import { unfinishedStore } from '../stores/unfinished';

/** Which field of which screen last opened a picker, and what was recovered for it. */
const useLastPick = unfinishedStore('lastPick', {});

/** Gives a function that runs a picker for `field`, and hands her choice to `onPicked`. */
export function usePicker(field, onPicked) {
  const { name, params } = useRoute();
  const recovered = useLastPick(
    (last) => last.target?.[0] === name && last.field === field && last.assets,
  );
  const handOver = useEffectEvent(onPicked);
  useEffect(() => {
    if (!recovered) return;
    useLastPick.setState({}, true);
    handOver(recovered);
  }, [recovered]);

  return async (pick) => {
    useLastPick.setState({ target: [name, params], field }, true);
    onPicked(await pick());
  };
}

/** After Android has ended the app mid-pick, `open`s her screen again with the photo. */
export async function resumePicking(open) {
  const assets = await pickedBeforeRestart();
  if (!assets) return;
  await useLastPick.persist.rehydrate();
  const { target } = useLastPick.getState();
  if (!target) return;
  useLastPick.setState({ assets });
  open(target);
}
