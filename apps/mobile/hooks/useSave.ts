import { Refusal } from '@ovens/domain';
import type { Intent, Unapplied } from '@ovens/sync';
import { isOffline, useQueue } from '@/store/queue';
import { toast, useToast } from '@/store/toast';
import { useLink } from './useRecords';
import { useWords } from './useWords';

const PATIENCE_MS = 2_000;

/** What had become of an edit by the time its person was told. */
export type SaveResult = 'applied' | 'waiting' | 'not applied';

/**
 * Queues a form's edit, and tells the person the truth about it: saved, waiting to sync, or not applied and why.
 * With a connection it gives the server a moment to answer. If the server finds fault with a field, such as a serial
 * that this phone has not heard of, this rejects, so that the person hears of it with the form still open.
 */
export function useSave() {
  const { engine, sync } = useLink();
  const { t, reason } = useWords();

  const refusedAmong = (ids: string[]) =>
    engine.status.notApplied.flatMap(({ entries }) => entries).find(({ edit }) => ids.includes(edit.id));
  const announce = ({ edit, error }: Unapplied) => {
    const cause = error ?? edit.setback?.error;
    toast(t('sync.refused', { title: edit.title, reason: cause && reason(cause) }));
  };

  /** The refusal may come while "saved" is still on screen. It then takes that message's place. */
  function sayWaiting(message: string, ids: string[]): void {
    toast(message);
    const unsubscribe = engine.subscribe(() => {
      if (useToast.getState().message !== message) return unsubscribe();
      const refused = refusedAmong(ids);
      if (refused) announce(refused);
    });
  }

  /** @param saved what to say if it is not refused. Left out, only a refusal is announced. */
  return async (given: Intent | Intent[], saved?: string): Promise<SaveResult> => {
    const intents = [given].flat();
    const ids = await engine.submit(...intents);
    if (!isOffline(useQueue.getState())) {
      await Promise.race([sync(), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    }

    const refused = refusedAmong(ids);
    if (refused) {
      const { setback, news } = refused.edit;
      // The form still holds what was typed. Bad news is never dropped, and neither is an edit that came with others.
      if (setback?.status === 422 && setback.error.issues && ids.length === 1 && !news) {
        await engine.dismiss(refused);
        throw new Refusal(setback.status, setback.error, setback.error);
      }
      announce(refused);
      return 'not applied';
    }

    const lane = intents[0]?.unitId ?? intents[0]?.id ?? '';
    const waiting = engine.queuedFor(lane).some(({ id }) => ids.includes(id));
    if (saved && waiting) sayWaiting(t('sync.savedWaiting', { saved }), ids);
    else if (saved) toast(saved);
    return waiting ? 'waiting' : 'applied';
  };
}
