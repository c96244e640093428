import { Tag } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** Marks a result that the server has not confirmed. Unsent answers show only in the app bar's count. */
export function WaitingTag({ lane }: { lane: string }) {
  const { t } = useWords();
  const waiting = useRecords((_view, engine) => {
    const results = engine
      .queuedFor(lane)
      .map(({ command }) => (command.type === 'editTask' ? command.body.action?.type : command.type));
    return results.includes('dispatch') ? 'dispatch' : results.some((result) => result && result !== 'attach');
  });
  if (!waiting) return null;
  return (
    <Tag tone={waiting === 'dispatch' ? 'bad' : 'warn'} icon="cloud-upload-outline">
      {t(waiting === 'dispatch' ? 'sync.notCleared' : 'sync.waiting')}
    </Tag>
  );
}
