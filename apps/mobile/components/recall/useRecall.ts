import { groupIdOf, holdOfGroup, type RecallSearch, type Unit } from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { useQuery } from '@tanstack/react-query';
import { useEngine, useRecords } from '@/hooks/useRecords';
import { newId } from '@/platform/ids';
import { recallService } from '@/service/register';

/** `waiting` means that its hold is still on this phone, so the oven is not stopped yet. */
export type RecallState = 'free' | 'waiting' | 'held';

export interface RecalledOven {
  unit: Unit;
  state: RecallState;
}

const NONE: Unit[] = [];

/** The ovens that a search finds, as a recall. */
export function useRecallSearch(search: RecallSearch | null) {
  const query = useQuery({
    queryKey: ['recall', search],
    queryFn: () => recallService.find(search ?? {}),
    enabled: search !== null
  });
  return { query, recall: useRecall(search ? groupIdOf(search) : '', query.data ?? NONE) };
}

/**
 * How far holding these ovens has got. The holds go through the queue, one for each oven, so they outlast a restart and
 * a loss of signal.
 */
export function useRecall(groupId: string, found: readonly Unit[]) {
  const engine = useEngine();
  // The phone's own copy follows every hold and release, so the list need not be fetched again for each.
  const units = useRecords((view) => found.map((unit) => view.unit(unit.id) ?? unit));
  const states = useRecords(() =>
    units.map((unit): RecallState => {
      const queued = engine.queuedFor(unit.id).map(({ command }) => command);
      if (queued.some((command) => command.type === 'hold' && command.body.groupId === groupId)) return 'waiting';
      return holdOfGroup(unit, groupId) ? 'held' : 'free';
    })
  );
  const ovens = units.map((unit, index): RecalledOven => ({ unit, state: states[index] ?? 'free' }));
  const inState = (wanted: RecallState) => ovens.flatMap(({ unit, state }) => (state === wanted ? unit : []));
  const [free, held] = [inState('free'), inState('held')];
  const holds = held.flatMap((unit) => holdOfGroup(unit, groupId) ?? []);

  return {
    groupId,
    ovens,
    free: free.length,
    held: held.length,
    waiting: inState('waiting').length,
    /** The reason given for those already held. */
    reason: holds[0]?.reason,
    holdRest: (reason: string) =>
      engine.submitEach(
        free.map(({ id: unitId, serial }): Intent => ({
          type: 'hold',
          id: newId(),
          unitId,
          title: serial,
          body: { reason, groupId }
        }))
      ),
    releaseAll: (note: string) =>
      engine.submitEach(holds.map(({ id, unitId }): Intent => ({ type: 'releaseHold', id, unitId, body: { note } })))
  };
}

export type Recall = ReturnType<typeof useRecall>;
