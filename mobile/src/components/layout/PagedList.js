import { onlineManager } from '@tanstack/react-query';
import { use, useState } from 'react';
import { FlatList } from 'react-native';
import { checkReachability } from '../../services/connectivity';
import { Button } from '../ui';
import { Placeholder, RefreshFailure } from './Loaded';
import { ContentStyle } from './Screen';
import { Stack } from './Stack';

/** The list of a `usePages` query, with its loading, empty and error states. */
export function PagedList({ pages, header, empty, renderItem, ...props }) {
  const [isPulled, setPulled] = useState(false);
  const loadMore = () =>
    pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false });

  async function pull() {
    if (!onlineManager.isOnline()) return checkReachability();
    setPulled(true);
    await pages.refetch();
    setPulled(false);
  }

  return (
    <FlatList
      data={pages.items}
      keyExtractor={(item) => item.id ?? item.code}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={[use(ContentStyle), { gap: 12 }]}
      keyboardShouldPersistTaps="handled"
      refreshing={isPulled}
      // Always given: without it the list is another tree, and would remount.
      onRefresh={pull}
      // Android would detach a row under the keyboard, and with it the row's open sheet.
      removeClippedSubviews={false}
      onEndReached={pages.error ? undefined : loadMore}
      ListHeaderComponent={
        <Stack>
          {header}
          <RefreshFailure query={pages} />
        </Stack>
      }
      ListEmptyComponent={pages.data ? empty : <Placeholder query={pages} />}
      ListFooterComponent={
        pages.hasNextPage ? (
          <Button
            label="Show more"
            kind="link"
            busy={pages.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      {...props}
    />
  );
}
