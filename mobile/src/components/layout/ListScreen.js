import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { checkReachability } from '../../services/connectivity';
import { Button, EmptyState } from '../ui';
import { Placeholder, RefreshFailure } from './Loaded';
import { Screen } from './Screen';
import { Stack } from './Stack';

function PagedList({
  pages,
  header,
  empty,
  renderItem,
  column,
  gap = 12,
  ...props
}) {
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
      // It cannot change its columns once mounted.
      key={props.numColumns}
      data={pages.items}
      keyExtractor={(item) => item.id ?? item.code}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={[column, { gap }]}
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
      ListEmptyComponent={
        pages.data ? <EmptyState {...empty} /> : <Placeholder query={pages} />
      }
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

/** A screen that lists a `usePages` query, with its loading, `empty` and error states. */
export const ListScreen = ({
  title,
  subtitle,
  pageTitle,
  width = 'list',
  actions,
  footer,
  ...list
}) => (
  <Screen {...{ title, subtitle, pageTitle, width, actions, footer }}>
    {(column) => <PagedList column={column} {...list} />}
  </Screen>
);
