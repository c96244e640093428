import {
  commentKeyOf,
  rivalOf,
  TASK_FIELDS,
  type Attachment,
  type Attempt,
  type Person,
  type Values
} from '@ovens/domain';
import type { Edit, Question } from './edit';
import { taskIn, type LaneState } from './replay';

interface BothValues {
  /** What this person wrote or, under a verdict, saw. */
  mine: string | null;
  theirs: string | null;
  by?: Person;
}

/** Something that others changed under an edit. */
export type Difference =
  | ({ is: 'answer' | 'comment'; question: Question; /** It has left the checklist. */ removed: boolean } & BothValues)
  | ({ is: 'field'; field: string } & BothValues)
  | { is: 'outcome'; attempt: Attempt }
  | { is: 'photos'; added: Attachment[] };

function differenceAt(key: string, values: BothValues, edit: Edit, state: LaneState, reader: Person): Difference[] {
  const task = taskIn(state, edit.subject);
  if (task && key === 'outcome') {
    // The reader's own decision may have come after the one that they did not see.
    const attempt = task.attempts.findLast(({ by }) => by.id !== reader.id) ?? task.attempts.at(-1);
    return attempt ? [{ is: 'outcome', attempt }] : [];
  }
  if (task && key === 'attachments') {
    const added = task.attachments.filter(({ id }) => values.theirs?.includes(id) && !values.mine?.includes(id));
    return [{ is: 'photos', added }];
  }
  const isAbout = ({ id }: Question) => id === key || commentKeyOf(id) === key;
  const item = task?.items.find(isAbout);
  const question = item ?? edit.questions.find(isAbout);
  if (!question) {
    const field = TASK_FIELDS.find((name) => name === key);
    return [{ is: 'field', field: key, ...values, by: field && task?.fieldsBy[field] }];
  }
  const is = question.id === key ? 'answer' : 'comment';
  const commenter = item?.comments?.findLast(({ by }) => by?.id !== reader.id)?.by ?? undefined;
  const by = is === 'answer' ? item && rivalOf(item, reader) : commenter;
  return [{ is, question, removed: !item, ...values, by }];
}

/** How the values under these keys stand, beside this person's. */
export const differencesAt = (
  keys: string[],
  mine: Values,
  theirs: Values,
  edit: Edit,
  state: LaneState,
  reader: Person
) =>
  keys.flatMap((key) =>
    differenceAt(key, { mine: mine[key] ?? null, theirs: theirs[key] ?? null }, edit, state, reader)
  );

export const keysThatDiffer = (a: Values, b: Values) =>
  Object.keys({ ...a, ...b }).filter((key) => (a[key] ?? null) !== (b[key] ?? null));
