import { digestOfValues, forCustomer, type Values } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { useBlockers } from '@/components/checklist';
import { Button, useSheet } from '@/components/common';
import { blockersOf } from '@/components/task/steps';
import { valuesOf, VerdictSheet, type Review } from '@/components/task/VerdictSheet';
import { useEngine, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { signingStepOf, type SigningForm } from './useSigning';

interface SubmitProps {
  form: SigningForm;
  onSubmitted(): void;
}

/**
 * The technician reviewed each task on the way here, and the address has the digests of what they saw. If a task has
 * changed since, or they came by another way, they review it before the signature goes.
 */
export function SubmitSignature({ form: { shown, missing, submit }, onSubmitted }: SubmitProps) {
  const { t } = useWords();
  const engine = useEngine();
  const { id: userId } = useProfile();
  const { seen = '' } = useLocalSearchParams<{ seen?: string }>();
  const { guard, sheet } = useBlockers(forCustomer);
  const verdict = useSheet<Review[]>();
  const label = t(
    shown.some((oven) => signingStepOf(oven) === 'handover') ? 'handover.submit' : 'handover.submitSignOff'
  );

  const send = async (reviews: Review[]) => {
    if (missing.length) return missing;
    const reviewed = new Map<string, Values>(reviews.map((review) => [review.task.id, valuesOf(review, userId)]));
    const blockers = await submit(reviewed);
    if (!blockers.length) onSubmitted();
    return blockers;
  };
  const begin = (before: Review[] = []) =>
    guard(label, () => {
      verdict.close();
      const reviews = shown.map((oven): Review => {
        const earlier = before.find(({ task }) => task.id === oven.task.id);
        return {
          step: signingStepOf(oven),
          file: oven.file,
          task: oven.task,
          earlier: earlier && valuesOf(earlier, userId)
        };
      });
      const blockers = reviews.flatMap(({ step, file, task }) =>
        blockersOf(step, file, task, engine).map((blocker) => ({
          ...blocker,
          about: reviews.length > 1 ? task.serial : undefined
        }))
      );
      if (blockers.length || missing.length) return [...blockers, ...missing];
      const isSeen = (review: Review) => seen.split(',').includes(digestOfValues(valuesOf(review, userId)));
      return reviews.every(isSeen) ? send(reviews) : verdict.show(reviews);
    });
  const reviews = verdict.shown;
  return (
    <>
      <Button grow mode="filled" label={label} onPress={() => begin()} />
      {reviews && (
        <VerdictSheet
          reviews={reviews}
          signed
          onConfirm={() => guard(label, () => send(reviews)).then(verdict.close)}
          onReviewAgain={() => begin(reviews)}
          onClose={verdict.close}
        />
      )}
      {sheet}
    </>
  );
}
