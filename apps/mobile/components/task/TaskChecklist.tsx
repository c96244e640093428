import { acceptsAnswers, isClosed, isFailing, isWorkable } from '@ovens/domain';
import { useShallow } from 'zustand/react/shallow';
import { Checklist, Meter, RecordedItems, SectionList } from '@/components/checklist';
import { Card, Fact, Muted, Section } from '@/components/common';
import { InstrumentsUsed } from '@/components/instruments/InstrumentsUsed';
import { AddPhotos, PhotoStrip } from '@/components/photos';
import { clashesOn, placeOf } from '@/components/sync';
import { useTask, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';
import { TaskInput } from './TaskInput';
import { useTaskSink, type TaskProps } from './edits';

export function TaskMeter({ unitId, stage }: TaskProps) {
  const task = useTask(unitId, stage);
  const clashes = useQueue(useShallow(({ notApplied }) => clashesOn(task?.id ?? '', notApplied).map(placeOf)));
  return task ? <Meter items={task.items} photos={task.attachments} clashes={clashes} /> : null;
}

export function TaskSections({ unitId, stage }: TaskProps) {
  const task = useTask(unitId, stage);
  return task ? <SectionList items={task.items} /> : null;
}

export function TaskChecklist({ besideLast, dense, ...props }: TaskProps & { besideLast?: boolean; dense?: boolean }) {
  const { t } = useWords();
  const task = useTask(props.unitId, props.stage);
  const sink = useTaskSink(props);
  if (!task) return null;
  if (!acceptsAnswers(task)) {
    const failing = task.items.filter(isFailing).map((item) => ({ ...item, section: t('task.failingItems') }));
    return (
      <>
        <RecordedItems items={failing} photos={task.attachments} />
        {task.sealed && task.calibration && (
          <InstrumentsUsed instruments={task.calibration.instruments} stage={task.stage} />
        )}
        <RecordedItems items={task.items} photos={task.attachments} />
      </>
    );
  }
  const lastItems = besideLast ? task.attempts.at(-1)?.items : undefined;
  return (
    <Checklist
      key={task.attempt}
      items={task.items}
      photos={task.attachments}
      lastItems={lastItems}
      sink={sink}
      dense={dense}
    />
  );
}

export function TaskNotes(props: TaskProps) {
  const { t, term } = useWords();
  const sink = useTaskSink(props);
  const task = useTaskPart(props.unitId, props.stage, (all) => ({
    notes: all.notes,
    attachments: all.attachments,
    closed: isClosed(all),
    workable: isWorkable(all, true)
  }));
  if (!task?.workable) return null;
  const { notes, attachments, closed } = task;
  return (
    <Section title={t('task.notesAndPhotos')}>
      <Card>
        {closed ? (
          <Fact label={term('field', 'notes')}>{notes}</Fact>
        ) : (
          <TaskInput {...props} multiline field="notes" saved={notes} />
        )}
        <PhotoStrip
          photos={attachments.filter(({ itemId, purpose, dealerId }) => !itemId && !dealerId && purpose === 'photo')}
          removal={sink.removal}
        />
        {closed && <Muted>{t('task.laterPhotos')}</Muted>}
        <AddPhotos onPhoto={(photo) => sink.attach(photo)} />
      </Card>
    </Section>
  );
}
