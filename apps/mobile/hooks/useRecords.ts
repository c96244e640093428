import { taskIdOf, type Profile, type Stage, type Task, type Unit } from '@ovens/domain';
import type { SyncEngine } from '@ovens/sync';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsInFront } from '@/components/navigation/panes';
import type { Link } from '@/service/link';
import { useQueue } from '@/store/queue';
import { useSession } from '@/store/session';

function behindSignIn<T>(part: T | null): T {
  if (!part) throw new Error('This screen needs a signed-in user');
  return part;
}

export const useLink = (): Link => behindSignIn(useSession((session) => session.link));
export const useProfile = (): Profile => behindSignIn(useSession((session) => session.profile));
export const useEngine = () => useLink().engine;

/** Reads from the phone's records, and redraws only when the result, or one of its parts, is another object. */
export function useRecords<T>(select: (view: SyncEngine['view'], engine: SyncEngine) => T): T {
  const engine = useEngine();
  const stable = useShallow((from: SyncEngine) => select(from.view, from));
  return useSyncExternalStore(engine.subscribe, () => stable(engine));
}

const listenToNothing = () => () => undefined;

/** A hidden screen catches up when it is shown. Otherwise each would sort thousands of units for a tap on another. */
export function useUnits(): Unit[] {
  const engine = useEngine();
  const subscribe = useIsInFront() ? engine.subscribe : listenToNothing;
  return useSyncExternalStore(subscribe, () => engine.view.list('unit'));
}

export const useUnit = (unitId: string) => useRecords((view) => view.unit(unitId));

export const useTaskPart = <T>(unitId: string, stage: Stage, select: (task: Task) => T) =>
  useRecords((view) => {
    const task = view.task(taskIdOf(unitId, stage));
    return task && select(task);
  });

export const useTask = (unitId: string, stage: Stage) => useTaskPart(unitId, stage, (task) => task);

/**
 * Brings a unit's tasks into view: from storage, and from the server if the phone lacks what is needed.
 * @param has whether the phone has enough. Without it the server is always asked, in the background.
 */
export function useOpenedUnit(unitId: string, has?: (view: SyncEngine['view']) => boolean): { searching: boolean } {
  const engine = useEngine();
  const online = useQueue((queue) => queue.online);
  const opened = useRecords(() => engine.isOpened(unitId));
  const enough = useRecords((view) => has?.(view) ?? false);
  const [asked, setAsked] = useState<string | null>(null);

  useEffect(() => void engine.visit(unitId), [engine, unitId]);
  useEffect(() => {
    if (!opened) void engine.openUnit(unitId);
    else if (!enough) void engine.fetchUnit(unitId).finally(() => setAsked(unitId));
  }, [engine, unitId, opened, enough, online]);

  return { searching: !opened || (!enough && asked !== unitId) };
}
