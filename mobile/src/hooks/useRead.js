import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

// A screen reads only while it is in front, and afresh when she returns to it.

export const useRead = (source) =>
  useQuery({ subscribed: useIsFocused(), ...source });

export function usePages(source) {
  const pages = useInfiniteQuery({
    subscribed: useIsFocused(),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...source,
    queryKey: [...source.queryKey, 'pages'],
  });
  // Offline, the last search's results would pass for this one's.
  const data =
    pages.isPlaceholderData && pages.isPaused ? undefined : pages.data;
  return {
    ...pages,
    data,
    items: data?.pages.flatMap(({ items }) => items) ?? [],
    firstPage: data?.pages[0],
  };
}
