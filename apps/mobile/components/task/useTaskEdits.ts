import { canDetach, taskIdOf, type Body, type Stage } from '@ovens/domain';
import { useMemo } from 'react';
import type { AnswerSink, ItemPhoto } from '@/components/checklist';
import { attachIntent } from '@/components/photos';
import { useEngine, useTaskPart } from '@/hooks/useRecords';
import type { KeptPhoto } from '@/service/photos';

export interface TaskProps {
  unitId: string;
  stage: Stage;
}

/** The ways to change one task. They stay the same objects for as long as its attempt does. */
export function useTaskEdits({ unitId, stage }: TaskProps) {
  const engine = useEngine();
  const attempt = useTaskPart(unitId, stage, (task) => task.attempt) ?? 1;
  return useMemo(() => {
    const id = taskIdOf(unitId, stage);
    const edit = (body: Omit<Body<'editTask'>, 'version'>) => engine.submit({ type: 'editTask', id, unitId, body });
    const attach = (photo: KeptPhoto, item?: { id: string }) =>
      engine.submit(attachIntent({ id, unitId, attempt }, { ...photo, itemId: item?.id }));
    const removal = ({ id: photoId }: ItemPhoto) => {
      const task = engine.view.task(id);
      const photo = task?.attachments.find((candidate) => candidate.id === photoId);
      const allowed = task && photo && canDetach(engine.status.profile, task, photo);
      return allowed ? () => engine.submit({ type: 'detach', id: photoId, unitId, body: {} }) : undefined;
    };
    const sink = {
      draftKey: `task/${id}/${attempt}`,
      answer: (answer) => engine.submit({ type: 'answer', id, unitId, body: { answers: [answer] } }),
      attach,
      removal
    } satisfies AnswerSink;
    return { edit, sink };
  }, [attempt, engine, stage, unitId]);
}
