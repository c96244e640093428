import { unitsMatching, type Unit } from '@ovens/domain';
import { useMemo } from 'react';
import { usePaged } from '@/hooks/usePaged';
import { useUnits } from '@/hooks/useRecords';
import { useSettled } from '@/hooks/useSettled';
import { unitService } from '@/service/resources';
import { isOffline, useQueue } from '@/store/queue';

/**
 * The ovens that match what was typed: those on the phone at once, and then older ones from the server.
 * @param wantsOlder whether finished ovens could be among the results.
 */
export function useUnitSearch(typed: string, wantsOlder: boolean) {
  const units = useUnits();
  const offline = useQueue(isOffline);
  const query = useSettled(typed.trim());
  const settled = query === typed.trim();
  const asking = wantsOlder && !offline;
  const paged = usePaged(['units', query], (cursor) => unitService.search(query, cursor), asking && settled);

  const carried = useMemo(() => unitsMatching(units, typed), [typed, units]);
  const older = useMemo((): Unit[] => {
    const carriedIds = new Set(paged.items.length ? units.map(({ id }) => id) : []);
    // The phone carries every open unit. One that only the server lists was deleted here, and must not come back.
    return paged.items.filter(({ id, finishedAt }) => finishedAt && !carriedIds.has(id));
  }, [paged.items, units]);

  return {
    carried,
    older,
    paged: asking ? paged : null,
    /** The server may yet find something, so it is too soon to say that nothing matches. */
    unanswered: asking && (!settled || paged.query.isPending || paged.query.hasNextPage),
    /** The server could not be asked, so only the phone's own ovens were searched. */
    phoneOnly: wantsOlder && (offline || paged.query.isError)
  };
}
