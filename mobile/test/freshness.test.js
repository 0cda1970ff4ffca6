import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import openapi from '../../openapi/openapi.json';
import { http, source } from '../src/api/client';
import {
  isAmong,
  STALE_AFTER_EVENT,
  STALE_AFTER_WRITE,
  staleAfterWrite,
} from '../src/api/staleness';
import { GATHER_MS, refresh } from '../src/services/freshness';
import { takeMessage, takeReceipt } from '../src/services/liveThreads';
import { queryClient } from '../src/services/queryCache';
import { beginSession, forgetSession } from '../src/stores/session';

test('every write route says what it makes stale', () => {
  const writes = Object.entries(openapi.paths).flatMap(([path, methods]) =>
    Object.keys(methods)
      .filter((method) => method !== 'get')
      .map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(writes).toContain('POST /checkout');
  expect(writes.filter((write) => !staleAfterWrite(write))).toEqual([]);
});

test('all that is made stale is a route, but for her standing', () => {
  const reads = Object.values({ ...STALE_AFTER_WRITE, ...STALE_AFTER_EVENT });
  const isRoute = (read) =>
    Object.keys(openapi.paths).some((path) => isAmong([read], path));
  expect(reads.flat().filter((read) => !isRoute(read))).toEqual(['standing']);
});

// The test answers each request itself, so as to choose the order.
describe('with replies and events in a given order', () => {
  let waiting;
  const pass = (ms = GATHER_MS * 2) => jest.advanceTimersByTimeAsync(ms);
  const asked = () => waiting.map(({ name }) => name);

  async function answer(name, data, status = 200) {
    await pass(0);
    expect(asked()).toContain(name);
    waiting.splice(asked().indexOf(name), 1)[0].reply({ status, data });
    await pass(0);
  }

  async function show(path, data) {
    const observer = new QueryObserver(queryClient, source(path));
    observer.subscribe(() => {});
    await answer(`get ${path}`, data);
    return () => observer.getCurrentResult().data;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    waiting = [];
    beginSession({ token: 'token', user: { id: 'her' } });
    http.defaults.adapter = (config) =>
      new Promise((resolve, reject) =>
        waiting.push({
          name: `${config.method} ${config.url}`,
          reply: (response) =>
            response.status < 400
              ? resolve(response)
              : reject({ response, config }),
        }),
      );
  });
  afterEach(() => {
    forgetSession();
    jest.useRealTimers();
  });

  test.each([200, 422])(
    'a write answered %i and its echoes share one read',
    async (status) => {
      await show('/invites', {});
      await show('/me', {});
      http.post('/invites').catch(() => {});
      refresh(STALE_AFTER_EVENT['invite:update']);
      await pass();
      await answer('post /invites', {}, status);
      refresh(STALE_AFTER_EVENT['invite:update']);
      await pass();
      expect(asked()).toEqual(['get /invites']);
    },
  );

  const THREAD = '/conversations/c/messages';
  const message = (number, senderId = 'lender') => ({
    conversationId: 'c',
    number,
    senderId,
  });
  const page = (...numbers) => ({ items: numbers.map((n) => message(n)) });

  async function openThread() {
    const summary = await show('/conversations/c', {
      askerId: 'her',
      memberIds: ['her', 'lender'],
      messageCount: 1,
      unreadCount: 1,
      firstUnread: 1,
    });
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: [THREAD, {}, 'pages'],
      getNextPageParam: () => null,
    });
    observer.subscribe(() => {});
    const shown = (field) =>
      observer.getCurrentResult().data.pages[0].items.map((one) => one[field]);
    return { summary, shown };
  }

  test.each([[[1]], [[2, 1]], [[3, 2, 1]]])(
    'messages that come during a read of %j show once each',
    async (read) => {
      const { summary, shown } = await openThread();
      [2, 2, 3].forEach((number) => takeMessage(message(number)));
      await answer(`get ${THREAD}`, page(...read));
      await pass();
      expect(shown('number')).toEqual([3, 2, 1]);
      expect(summary()).toMatchObject({ unreadCount: 3, firstUnread: 1 });
      expect(asked()).toEqual([]);
    },
  );

  test('a gap in the numbers is never shown, and is read again', async () => {
    const { shown } = await openThread();
    await answer(`get ${THREAD}`, page(1));
    takeMessage(message(3));
    expect(shown('number')).toEqual([1]);
    await pass();
    takeMessage(message(4));
    await answer(`get ${THREAD}`, page(3, 2, 1));
    expect(shown('number')).toEqual([4, 3, 2, 1]);
  });

  test("a receipt marks the other side's messages, up to its number", async () => {
    const { summary, shown } = await openThread();
    await answer(`get ${THREAD}`, page(1));
    [message(2, 'her'), message(3), message(4)].forEach(takeMessage);
    takeReceipt({
      conversationId: 'c',
      readerId: 'her',
      upTo: 2,
      readAt: 'now',
    });
    await pass();
    expect(shown('readAt')).toEqual([undefined, undefined, undefined, 'now']);
    expect(summary()).toMatchObject({ unreadCount: 2, firstUnread: 3 });
    expect(asked()).toEqual([]);
  });
});
