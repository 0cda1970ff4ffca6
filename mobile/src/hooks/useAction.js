import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { ask, showToast } from '../stores/overlays';

const toastFailure = (error) => showToast(error.message, 'bad');

/**
 * A write. It asks `question` first if there is one, runs once at a time, and
 * refreshes what is on screen, also after a refusal, which often means it was stale.
 */
export function useAction(
  write,
  { question, done, onDone, onError = toastFailure, refreshes = true } = {},
) {
  const queryClient = useQueryClient();
  const isRunning = useRef(false);
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: write,
    onError,
    onSuccess(result, input) {
      if (done) showToast(done);
      onDone?.(result, input);
    },
    async onSettled(result, failure) {
      if (refreshes && !failure?.isOutage) {
        await queryClient.invalidateQueries({
          predicate: ({ meta }) => !meta?.isFleeting,
        });
      }
      isRunning.current = false;
    },
  });

  async function run(input) {
    if (question && !(await ask(question))) return;
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { run, isPending, error, lastInput: variables };
}
