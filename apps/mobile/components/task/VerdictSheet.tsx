import {
  amountText,
  colleagueEntries,
  digestOfValues,
  fieldValuesOf,
  isAction,
  isUntimed,
  tally,
  tasksSignedWith,
  valuesCovered,
  type Step,
  type Task,
  type UnitFile,
  type Values
} from '@ovens/domain';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, dotted, Fact, Mono, Muted, Sheet } from '@/components/common';
import { useEditWords } from '@/components/sync';
import { useUnitLine } from '@/components/unit';
import { useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { isOffline, useQueue } from '@/store/queue';
import { ColleagueEntries } from './ColleagueEntries';
import { STEP_VIEWS, type ReviewedStep } from './steps';

/** A task as it stood when a step was tapped. A sheet draws this, so that nothing in it changes under the reader. */
export interface Review<S extends Step = ReviewedStep> {
  step: S;
  file: UnitFile;
  task: Task;
  /** The values of the review before this one, if they changed while it was open. */
  earlier?: Values;
}

export const valuesOf = ({ step, file, task }: Review<Step>, readerId: string) =>
  valuesCovered(file.unit, task, readerId, isAction(step) ? step : 'handover');

function Summary({ file: { unit }, task }: Review) {
  const { t, term, time, decimal } = useWords();
  const { id: userId } = useProfile();
  const { fieldName, fieldValue } = useEditWords();
  const line = useUnitLine();
  const { answered, required } = tally(task.items);
  const last = task.attempts.at(-1);
  const isOwn = (field: string) =>
    Object.entries(task.fieldsBy).every(([name, by]) => name !== field || by.id === userId);
  const said = (field: string, value: string) =>
    field === 'amount' ? decimal(amountText(value, task.payment?.currency ?? null)) : fieldValue(field, value);
  return (
    <Card>
      <Mono>{unit.serial}</Mono>
      <Muted>
        {dotted(
          line(unit),
          task.payment && unit.dealerId,
          required > 0 && t('checklist.answered', { answered, required })
        )}
      </Muted>
      {Object.entries(fieldValuesOf(task)).map(([field, value]) => (
        <Fact key={field} label={fieldName(field)}>
          {value && isOwn(field) ? said(field, value) : null}
        </Fact>
      ))}
      {last && (
        <Fact label={dotted(term('field', 'outcome'), last.by.name, time(last.doneAt))}>
          {dotted(term('outcome', last.outcome), last.reason)}
        </Fact>
      )}
    </Card>
  );
}

function Reviewed({ review }: { review: Review }) {
  const { t } = useWords();
  const { id: userId } = useProfile();
  const { step, file, task, earlier } = review;
  const shown = valuesOf(review, userId);
  const tasks = isAction(step) ? [task] : tasksSignedWith(file, task.stage);
  const untimed = task.items.filter(isUntimed).map(({ label }) => label);
  const changedKeys = earlier ? Object.keys(shown).filter((key) => shown[key] !== (earlier[key] ?? null)) : [];
  return (
    <>
      <Summary {...review} />
      {untimed.length > 0 && <Callout tone="warn" title={t('timer.untimed')} body={untimed.join('\n')} />}
      <ColleagueEntries entries={tasks.flatMap((each) => colleagueEntries(each, userId))} changedKeys={changedKeys} />
    </>
  );
}

interface VerdictSheetProps {
  /** One for each oven, all of the same step. Their `valuesOf` are all that the verdict may cover. */
  reviews: readonly Review[];
  /** The customer has signed already, so confirming submits the signature. */
  signed?: boolean;
  /** What stands under the tasks, such as the ovens that are left out. */
  children?: ReactNode;
  onConfirm(): Promise<unknown>;
  /** A task has changed, and the person asks to see it again. */
  onReviewAgain(): Promise<unknown>;
  onClose(): void;
}

/** Puts tasks before the person who is about to close them, with all that colleagues have put on them. */
export function VerdictSheet({ reviews, signed, children, onConfirm, onReviewAgain, onClose }: VerdictSheetProps) {
  const { t } = useWords();
  const { id: userId, name } = useProfile();
  const offline = useQueue(isOffline);
  const [confirming, setConfirming] = useState(false);
  const digestOf = (review: Review) => digestOfValues(valuesOf(review, userId));
  const stand = useRecords((view) =>
    reviews.every((review) => {
      const file = view.file(review.task.unitId);
      const task = file?.tasks[review.task.stage];
      return file && task && digestOf({ ...review, file, task }) === digestOf(review);
    })
  );
  // The verdict itself changes the task, while the sheet waits for the server's answer.
  const changed = !confirming && !stand;
  const step = reviews[0]?.step;
  if (!step) return null;

  const confirm = async () => {
    setConfirming(true);
    await onConfirm().finally(() => setConfirming(false));
  };
  return (
    <Sheet title={t(`actions.${step}`)} onClose={onClose}>
      {reviews.map((review) => (
        <Reviewed key={review.task.id} review={review} />
      ))}
      {children}
      <Text variant="bodyLarge">{t(signed ? 'verdict.signed' : `outcomes.${step}`)}</Text>
      {step === 'dispatch' && offline && (
        <Callout tone="bad" title={t('sync.notCleared')} body={t('verdict.noSignal')} />
      )}
      {changed && <Callout tone="bad" icon="account-multiple" title={t('verdict.changed')} />}
      {/* Each button has a key of its own, so that a press which began on one cannot end on the other. */}
      {changed ? (
        <Button key="again" mode="filled" label={t('verdict.again')} onPress={onReviewAgain} />
      ) : (
        <Button
          key="yes"
          mode="filled"
          tone={STEP_VIEWS[step].tone}
          label={t(signed ? 'verdict.submitSigned' : `confirms.${step}`)}
          caption={name}
          onPress={confirm}
        />
      )}
      <Button label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
