import type { Page } from '@ovens/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** A list from the server, a page at a time. */
export function usePaged<T>(key: unknown[], load: (cursor?: string) => Promise<Page<T>>, enabled = true) {
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    enabled
  });
  const items = useMemo(
    () => (enabled && query.data?.pages.flatMap((page) => page.items)) || [],
    [enabled, query.data]
  );
  const more = () =>
    void (enabled && query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage());
  return { items, more, query };
}
