import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import app from '../../app.json';
import { authoriseWith, http } from '../api/client';
import { clearTabStorage } from '../device/tabStorage';
import { onSignOut, sessionRefused, useSession } from '../stores/session';
import { checkReachability } from './connectivity';

const KEPT_MS = 7 * 24 * 3_600_000;
/** Android cannot read back a stored value much over 2 MB. */
const MOST_STORED_CHARACTERS = 1_000_000;

authoriseWith({
  currentToken: () => useSession.getState().token,
  onRefused: sessionRefused,
  onOutage: checkReachability,
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      queryFn: ({ queryKey: [path, params], pageParam: cursor }) =>
        http.get(path, { params: { ...params, cursor } }),
      retry: (failures, error) => error.isOutage && failures < 1,
      gcTime: KEPT_MS,
    },
    mutations: {
      // A write fails at once when offline. Nothing is queued for later.
      networkMode: 'always',
      // Short, as it may hold a password. Not 0: an unfinished one is polled this often.
      gcTime: 1000,
    },
  },
});

/** Keeps the newest queries that fit. */
function serialize(cache) {
  let room = MOST_STORED_CHARACTERS;
  const queries = [...cache.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  // No writes: an upload that waited its turn would come back as pending for ever.
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Another member must not see it, and another version's screens expect other shapes. */
const ownerOf = (memberId) => `${app.expo.version} ${memberId}`;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'browsed',
  serialize,
});

// The provider keeps its first options, so the owner is read at each save.
const ownedPersister = {
  ...persister,
  persistClient: (cache) =>
    persister.persistClient({
      ...cache,
      buster: ownerOf(useSession.getState().user?.id),
    }),
};

const isWorthKeeping = ({ queryKey: [path], state, meta }) =>
  state.data !== undefined &&
  !meta?.isFleeting &&
  !path.startsWith('/admin') &&
  Boolean(useSession.getState().token);

export const cacheOptionsFor = (memberId) => ({
  persister: ownedPersister,
  buster: ownerOf(memberId),
  maxAge: KEPT_MS,
  dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
});

onSignOut(() => {
  queryClient.clear();
  // Blocked storage holds nothing to remove.
  persister.removeClient().catch(() => {});
  clearTabStorage();
});

AppState.addEventListener('change', (state) =>
  focusManager.setFocused(state === 'active'),
);
