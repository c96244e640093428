import { stopwatchText, type Standing } from '@ovens/domain';
import { useSecondsRunning } from '@/components/checklist';
import { Tag } from '@/components/common';
import { useWords } from '@/hooks/useWords';

/** Lets a tester with several ovens on heat see which is ready, without opening each. */
export function TimerTag({ timer, timerSeconds }: Pick<Standing, 'timer' | 'timerSeconds'>) {
  const { t } = useWords();
  const seconds = useSecondsRunning(timer ?? null) ?? 0;
  const ready = seconds >= (timerSeconds ?? 0);
  return (
    <Tag tone={ready ? 'good' : 'info'} icon={ready ? 'timer-check-outline' : 'timer-outline'}>
      {t(ready ? 'timer.ready' : 'timer.running', { time: stopwatchText(seconds) })}
    </Tag>
  );
}
