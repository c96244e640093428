import {
  ACTION_RULES,
  categoriesOf,
  fields,
  isFailing,
  LIMITS,
  type Action,
  type Category,
  type Task
} from '@ovens/domain';
import { reasonKeyOf } from '@ovens/sync';
import { useEffect, useState } from 'react';
import { Callout } from '@/components/common';
import { ChoiceField, Field, FormSheet } from '@/components/form';
import { useEngine, useProfile } from '@/hooks/useRecords';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { STEP_VIEWS, type AskingAction } from './steps';

const schema = fields.form({ reason: fields.optionalText(LIMITS.notes) });
/** A second test with no word of what changed would be no evidence that the fault was put right. */
const reworkSchema = fields.form({
  reason: fields.optionalText(LIMITS.notes).required(fields.because('required', { field: 'rework' }))
});

interface ReasonSheetProps {
  /** One task, or those of a site that are all given the same reason. */
  tasks: readonly Task[];
  siteId?: string;
  type: AskingAction;
  onAct(action: Action): Promise<unknown>;
  onClose(): void;
}

/** Asks for an action's reason. Except for a Fail, picking one of the usual reasons does instead of typing one. */
export function ReasonSheet({ tasks, siteId, type, onAct, onClose }: ReasonSheetProps) {
  const { t, term, answer } = useWords();
  const { name } = useProfile();
  const { view, reasons } = useEngine();
  const toastOnFailure = useToastOnFailure();
  const [taskIds] = useState(() => tasks.map(({ id }) => id));
  const [draftKey] = useState(() => reasonKeyOf(siteId ?? taskIds.join(), type));
  useEffect(() => {
    void toastOnFailure(() => reasons.open(draftKey, type, taskIds));
    return () => void toastOnFailure(() => reasons.close(draftKey));
  }, [draftKey, reasons, taskIds, toastOnFailure, type]);
  const isTest = type === 'fail' || type === 'retest';
  const failing = isTest ? taskIds.flatMap((id) => view.task(id)?.items.filter(isFailing) ?? []) : [];
  const categories = categoriesOf(type);
  const { needs } = ACTION_RULES[type];

  const submit = (typed: string | null | undefined, category: Category | null) => {
    const picked = category && type !== 'fail' ? term('category', category) : null;
    return onAct({ type, category, reason: typed ?? picked });
  };
  return (
    <FormSheet
      title={t(`actions.${type}`)}
      intro={t(`why.${type}`)}
      action={t(`submits.${type}`)}
      caption={type === 'fail' ? name : undefined}
      tone={STEP_VIEWS[type].tone}
      schema={type === 'retest' ? reworkSchema : schema}
      initial={{ reason: '', category: null as Category | null }}
      draftKey={draftKey}
      onSubmit={({ reason }, { values }) => submit(reason, values.category)}
      onClose={onClose}
    >
      {failing.length > 0 && (
        <Callout
          tone="warn"
          title={t(type === 'fail' ? 'task.failingAttached' : 'checklist.failedLastTime')}
          body={failing.map((item) => `${item.label}: ${answer(item)}`).join('\n')}
        />
      )}
      {categories.length > 0 && (
        <ChoiceField
          name="category"
          label={t(type === 'fail' ? 'task.defect' : 'task.whatHappened')}
          options={categories.map((value) => ({ value, label: term('category', value) }))}
        />
      )}
      <Field name="reason" multiline label={needs ? term('field', needs) : t('task.rework')} />
    </FormSheet>
  );
}
