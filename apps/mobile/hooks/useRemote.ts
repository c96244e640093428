import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsInFront } from '@/components/navigation/panes';
import { useEngine } from './useRecords';

/** Changes come in bursts, and one read after a burst is enough. */
const GATHER_MS = 1_000;

interface Read {
  isFetching: boolean;
  refetch(): unknown;
}

/**
 * Reads again after the server has sent changes. When signal returns the phone pulls, so that mends a failed read too.
 * @param active the read is wanted, and its screen is in front.
 */
export function useFollowChanges(read: Read, active: boolean): void {
  const engine = useEngine();
  // A read that is under way may have begun before the change, so it cannot stand in for a new one.
  const tryRead = useEffectEvent(() => {
    if (!read.isFetching) read.refetch();
    return !read.isFetching;
  });

  useEffect(() => {
    if (!active) return;
    let followed = engine.arrivals();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = () => {
      if (timer !== undefined || engine.arrivals() === followed) return;
      timer = setTimeout(() => {
        timer = undefined;
        if (tryRead()) followed = engine.arrivals();
        else follow();
      }, GATHER_MS);
    };
    const unsubscribe = engine.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [active, engine]);
}

/** Something that only the server has. It stays up to date while its screen is in front, and on each return to it. */
export function useRemote<T>(key: QueryKey, load: () => Promise<T>, enabled = true) {
  const active = useIsInFront() && enabled;
  const query = useQuery({ queryKey: key, queryFn: load, enabled: active });
  useFollowChanges(query, active);
  return query;
}
