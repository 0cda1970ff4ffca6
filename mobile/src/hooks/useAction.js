import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Intent } from '../api/intent';
import { caughtUp } from '../services/freshness';
import { ask, showToast } from '../stores/overlays';

const toastFailure = (error) => showToast(error.message, 'bad');

/**
 * A write, called with its input and an `Intent`. It asks `question` first if
 * there is one, runs once at a time, and is pending until the screen shows its result.
 */
export function useAction(
  write,
  { question, done, onDone, onError = toastFailure, tries } = {},
) {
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
        if (!failure?.isOutage) await caughtUp();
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
