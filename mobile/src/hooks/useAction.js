import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Intent } from '../api/intent';
import { ask, showToast } from '../stores/overlays';

const toastFailure = (error) => showToast(error.message, 'bad');

/**
 * A write, called with its input and an `Intent`. It asks `question` first if
 * there is one, runs once at a time, and refreshes what is on screen, also after
 * a refusal, which often means it was stale.
 */
export function useAction(
  write,
  {
    question,
    done,
    onDone,
    onError = toastFailure,
    refreshes = true,
    tries,
  } = {},
) {
  const queryClient = useQueryClient();
  const isRunning = useRef(false);
  const [intent] = useState(() => new Intent(tries));
  const { mutate, isPending, isSuccess, submittedAt, error, variables } =
    useMutation({
      mutationFn: (input) => write(input, intent),
      onError,
      onSuccess(result, input) {
        if (done) showToast(done);
        onDone?.(result, input);
        if (intent.caveat) showToast(intent.caveat, 'caution');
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

  return {
    run,
    isPending,
    error,
    lastInput: variables,
    succeededAt: isSuccess ? submittedAt : null,
  };
}
