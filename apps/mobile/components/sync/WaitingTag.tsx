import { isEntry, type Edit } from '@ovens/sync';
import { Tag } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

const isDispatch = ({ command }: Edit) => command.type === 'editTask' && command.body.action?.type === 'dispatch';

/** Whether the unit's dispatch is still on this phone, so that the server has not checked its gate. */
export const useDispatchWaits = (lane: string) =>
  useRecords((_view, engine) => engine.queuedFor(lane).some(isDispatch));

/** Marks a result that the server has not confirmed. Unsent answers and photos show only in the app bar's count. */
export function WaitingTag({ lane }: { lane: string }) {
  const { t } = useWords();
  const waiting = useRecords((_view, engine) => {
    const results = engine.queuedFor(lane).filter(({ command, file }) => !isEntry(command) && !file);
    return results.some(isDispatch) ? 'dispatch' : results.length > 0;
  });
  if (!waiting) return null;
  return (
    <Tag tone={waiting === 'dispatch' ? 'bad' : 'warn'} icon="cloud-upload-outline">
      {t(waiting === 'dispatch' ? 'sync.notCleared' : 'sync.waiting')}
    </Tag>
  );
}
