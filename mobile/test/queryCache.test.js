import { MutationObserver } from '@tanstack/react-query';
import { queryClient } from '../src/services/queryCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a write that outlives its screen waits quietly, and its input is then forgotten', async () => {
  const keptInputs = () =>
    queryClient
      .getMutationCache()
      .getAll()
      .map(({ state }) => state.variables);
  let finish;
  const write = new MutationObserver(queryClient, {
    mutationFn: () => new Promise((resolve) => (finish = resolve)),
  });
  const leaveScreen = write.subscribe(() => {});
  write.mutate({ password: 'silk and cashmere' });
  leaveScreen();

  const leftAt = Date.now();
  await jest.advanceTimersToNextTimerAsync(100);
  expect(Date.now() - leftAt).toBeGreaterThan(60_000);
  expect(keptInputs()).toEqual([{ password: 'silk and cashmere' }]);

  finish();
  await jest.advanceTimersByTimeAsync(1000);
  expect(keptInputs()).toEqual([]);
});
