import { Refusal } from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { isOffline, useQueue } from '@/store/queue';
import { useLink } from './useRecords';

const PATIENCE_MS = 2_000;

/**
 * Queues a form's edit. With a connection it gives the server a moment to find fault with a field, such as a serial
 * that this phone has not heard of, so that the person hears of it with the form still open.
 */
export function useSave() {
  const { engine, sync } = useLink();
  return async (intent: Intent): Promise<void> => {
    const [editId] = await engine.submit(intent);
    if (isOffline(useQueue.getState())) return;
    await Promise.race([sync(), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    const setback = engine.status.notApplied.find(({ edits }) => edits.length === 1 && edits[0]?.id === editId);
    if (!setback?.error.issues) return;
    await engine.dismiss(setback.id);
    throw new Refusal(setback.status, setback.error, setback.error);
  };
}
