import type { Page } from '@ovens/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsInFront } from '@/components/navigation/panes';
import { useFollowChanges } from './useRemote';

/** A list from the server, a page at a time. It stays up to date as `useRemote` does. */
export function usePaged<T>(key: unknown[], load: (cursor?: string) => Promise<Page<T>>, enabled = true) {
  const active = useIsInFront() && enabled;
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    enabled: active
  });
  useFollowChanges(query, active);
  const items = useMemo(
    () => (enabled && query.data?.pages.flatMap((page) => page.items)) || [],
    [enabled, query.data]
  );
  const more = () =>
    void (enabled && query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage());
  return { items, more, query };
}
