import { canDetach, taskIdOf, type Action, type Stage, type Values } from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { useMemo } from 'react';
import type { TaskSink } from '@/components/checklist';
import { attachIntent } from '@/components/photos';
import { useEngine, useTaskPart } from '@/hooks/useRecords';

export interface TaskProps {
  unitId: string;
  stage: Stage;
}

/** @param shown the values that the person reviewed. The action is refused if they no longer stand. */
export const actionIntent = (
  { id, unitId, attempt }: { id: string; unitId: string; attempt: number },
  action: Action,
  shown?: Values
): Intent => ({ type: 'editTask', id, unitId, body: { attempt, action }, shown });

/** Where one task's answers and photos go. It stays the same object for as long as the attempt does. */
export function useTaskSink({ unitId, stage }: TaskProps) {
  const engine = useEngine();
  const attempt = useTaskPart(unitId, stage, (task) => task.attempt) ?? 1;
  return useMemo(() => {
    const id = taskIdOf(unitId, stage);
    return {
      taskId: id,
      attempt,
      answer: (answer) => engine.submit({ type: 'answer', id, unitId, body: { attempt, answers: [answer] } }),
      attach: (photo, item?: { id: string }) =>
        engine.submit(attachIntent({ id, unitId, attempt }, { ...photo, itemId: item?.id })),
      removal({ id: photoId }) {
        const task = engine.view.task(id);
        const photo = task?.attachments.find((candidate) => candidate.id === photoId);
        const allowed = task && photo && canDetach(engine.status.profile, task, photo);
        return allowed ? () => engine.submit({ type: 'detach', id: photoId, unitId, body: {} }) : undefined;
      }
    } satisfies TaskSink;
  }, [attempt, engine, stage, unitId]);
}
