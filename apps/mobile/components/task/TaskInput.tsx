import { taskIdOf, type TaskField } from '@ovens/domain';
import { useMemo } from 'react';
import { taskTyping } from '@/components/checklist';
import { Stack } from '@/components/common';
import { TypedInput, TypedNumber, type InputProps, type NumberParser } from '@/components/form';
import { Place } from '@/components/navigation';
import { ClashAt } from '@/components/sync';
import { useEngine, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import type { TaskProps } from './edits';

export interface TaskInputProps extends TaskProps, Omit<InputProps, 'label' | 'value'> {
  field: TaskField;
  saved: string | null;
  /** Given for a field that holds a number. */
  parse?: NumberParser;
}

/** One of a task's own fields, with its conflict notice under it. */
export function TaskInput({ unitId, stage, field, saved, parse, ...input }: TaskInputProps) {
  const { term } = useWords();
  const engine = useEngine();
  const taskId = taskIdOf(unitId, stage);
  const attempt = useTaskPart(unitId, stage, (task) => task.attempt) ?? 1;
  const store = useMemo(() => taskTyping(engine, { taskId, attempt, field }), [attempt, engine, field, taskId]);
  const typed = { ...input, id: field, label: term('field', field), store, saved: saved ?? '' };
  return (
    <Place id={field}>
      <Stack gap="s">
        {parse ? <TypedNumber key={attempt} {...typed} parse={parse} /> : <TypedInput key={attempt} {...typed} />}
        <ClashAt taskId={taskId} place={field} />
      </Stack>
    </Place>
  );
}
