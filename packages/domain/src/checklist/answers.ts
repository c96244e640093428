import type { Answer } from '../api/commands';
import type { ChecklistItem, Stamp } from '../model';
import { invalid } from '../refusal';
import { parseAnswer, withValue } from './judge';

/**
 * The checklist with these answers given in order. Items that did not change are the same objects.
 * @param onChange hears of each change, with the item before and after it.
 */
export function applyAnswers(
  items: readonly ChecklistItem[],
  answers: readonly Answer[],
  stamp: Stamp,
  onChange?: (before: ChecklistItem, after: ChecklistItem, answer: Answer) => void
): ChecklistItem[] {
  const next = [...items];
  answers.forEach((answer, position) => {
    const index = next.findIndex((item) => item.id === answer.itemId);
    const before = next[index];
    if (!before) throw invalid({ field: `answers[${position}].itemId`, code: 'unknown_item' });

    let after = before;
    const field = `answers[${position}].value`;
    if (answer.value !== undefined) {
      const { value, problem } = parseAnswer(before, answer.value);
      if (problem) throw invalid({ field, ...problem });
      after = withValue(before, value, stamp.by, answer.doneAt ?? stamp.doneAt);
    } else if (answer.comment === undefined) {
      throw invalid({ field, code: 'required', params: { field: before.label } });
    }
    if (answer.comment !== undefined && answer.comment !== (before.comment ?? null)) {
      after = { ...after, comment: answer.comment ?? undefined };
    }
    next[index] = after;
    if (after !== before) onChange?.(before, after, answer);
  });
  return next;
}
