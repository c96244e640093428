import { acceptsAnswers, isClosed, isWorkable } from '@ovens/domain';
import { Checklist, Meter, RecordedItems } from '@/components/checklist';
import { Card, Fact, Muted, Section } from '@/components/common';
import { TypedInput } from '@/components/form';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { useTask, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { useTaskEdits, type TaskProps } from './useTaskEdits';

export function TaskMeter({ unitId, stage }: TaskProps) {
  const task = useTask(unitId, stage);
  return task ? <Meter items={task.items} photos={task.attachments} /> : null;
}

export function TaskChecklist(props: TaskProps) {
  const task = useTask(props.unitId, props.stage);
  const { sink } = useTaskEdits(props);
  if (!task) return null;
  if (!acceptsAnswers(task)) return <RecordedItems items={task.items} photos={task.attachments} />;
  const lastItems = task.stage === 'production' ? task.attempts.at(-1)?.items : undefined;
  return (
    <Checklist key={sink.draftKey} items={task.items} photos={task.attachments} lastItems={lastItems} sink={sink} />
  );
}

export function TaskNotes(props: TaskProps) {
  const { t, term } = useWords();
  const { edit, sink } = useTaskEdits(props);
  const task = useTaskPart(props.unitId, props.stage, (all) => ({
    notes: all.notes,
    attachments: all.attachments,
    closed: isClosed(all),
    workable: isWorkable(all, true)
  }));
  if (!task?.workable) return null;
  const { notes, attachments, closed } = task;
  const label = term('field', 'notes');
  return (
    <Section title={t('task.notesAndPhotos')}>
      <Card>
        {closed ? (
          <Fact label={label}>{notes}</Fact>
        ) : (
          <TypedInput
            key={sink.draftKey}
            id="notes"
            multiline
            label={label}
            draftKey={`${sink.draftKey}/notes`}
            saved={notes}
            onSave={(text) => edit({ notes: text })}
          />
        )}
        <PhotoStrip
          photos={attachments.filter(({ itemId, purpose, dealerId }) => !itemId && !dealerId && purpose === 'photo')}
          removal={sink.removal}
        />
        {closed && <Muted>{t('task.laterPhotos')}</Muted>}
        <AddPhotos onPhoto={sink.attach} />
      </Card>
    </Section>
  );
}
