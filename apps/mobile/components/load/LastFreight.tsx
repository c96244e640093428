import { lastDispatched, type Task } from '@ovens/domain';
import { Button, dotted } from '@/components/common';
import { useEngine, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** Offers the carrier and tracking number of the oven that left last, so that ovens on one truck make one load. */
export function LastFreight({ id: taskId, attempt }: Pick<Task, 'id' | 'attempt'>) {
  const { t, time } = useWords();
  const { typing } = useEngine();
  const last = useRecords((view) => lastDispatched(view.list('unit')));
  const { carrier, trackingNo, dispatchedAt } = last?.delivery ?? {};
  if (!last || !carrier || !trackingNo || !dispatchedAt) return null;
  // As typing, it replaces whatever is half typed in the two fields, and merges with a colleague's entry as typing does.
  const fill = async () => {
    await typing.set({ taskId, attempt, field: 'carrier' }, carrier);
    await typing.set({ taskId, attempt, field: 'trackingNo' }, trackingNo);
    await typing.saveAll(taskId);
  };
  return (
    <Button
      icon="truck-plus-outline"
      label={t('load.useLast', { freight: dotted(carrier, trackingNo) })}
      caption={dotted(last.serial, time(dispatchedAt))}
      onPress={fill}
    />
  );
}
