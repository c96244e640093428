import { blankItems, withComments } from '../checklist';
import type { ChecklistItem, Person, TemplateItem } from '../model';
import { digestOf } from '../text';

/** The questions of a checklist. Its id comes from them, so it never changes and is stored once for all its tasks. */
export interface Checklist {
  id: string;
  items: TemplateItem[];
}

/** What few answers have. `by` is there when it is not the usual author, and is null when there is none. */
type Extras = Partial<Pick<ChecklistItem, 'comments' | 'replaced' | 'outOfRange'>> & { by?: Person | null };

/** The time is in milliseconds since 1970. */
export type PackedAnswer = [value: string | null, doneAt: number | null, extras?: Extras];

export interface PackedItems {
  checklist: string;
  /** The usual author. */
  by?: Person;
  /** By item key, without the items that nobody has touched. */
  answers?: Record<string, PackedAnswer>;
}

function questionOf(item: ChecklistItem): TemplateItem {
  const { id, taskId, value, doneAt, doneBy, comments, comment, outOfRange, replaced, ...question } = item;
  return question;
}

/** Hashing a checklist costs more than saving an answer does, and a factory has few of them in use. */
const known = new Map<string, Checklist>();
const MOST_KNOWN = 200;

export function checklistOf(items: readonly ChecklistItem[]): Checklist {
  const questions = items.map(questionOf);
  const text = JSON.stringify(questions);
  const checklist = known.get(text) ?? { id: digestOf(questions).slice(0, 24), items: questions };
  if (known.size >= MOST_KNOWN) known.clear();
  known.set(text, checklist);
  return checklist;
}

export function packAnswer(item: ChecklistItem, usualAuthor: Person | undefined): PackedAnswer {
  const { value, doneAt, doneBy, comments, replaced, outOfRange } = item;
  const extras: Extras = {};
  if (doneBy?.id !== usualAuthor?.id || doneBy?.name !== usualAuthor?.name) extras.by = doneBy ?? null;
  if (comments) extras.comments = comments;
  if (replaced) extras.replaced = replaced;
  if (outOfRange) extras.outOfRange = true;
  const time = doneAt === null ? null : Date.parse(doneAt);
  return Object.keys(extras).length ? [value, time, extras] : [value, time];
}

export function unpackAnswer(item: ChecklistItem, packed: PackedAnswer, usualAuthor?: Person): ChecklistItem {
  const [value, time, { by = usualAuthor, comments = [], replaced, outOfRange = false } = {}] = packed;
  const doneAt = time === null ? null : new Date(time).toISOString();
  const answered: ChecklistItem = { ...questionOf(item), id: item.id, taskId: item.taskId, value, doneAt, outOfRange };
  if (by) answered.doneBy = by;
  if (replaced) answered.replaced = replaced;
  return withComments(answered, comments);
}

const isTouched = ({ value, doneBy, comments, replaced }: ChecklistItem) =>
  Boolean(value !== null || doneBy || comments || replaced);

export function packItems(items: readonly ChecklistItem[], checklist: Checklist): PackedItems {
  const touched = items.filter(isTouched);
  if (!touched.length) return { checklist: checklist.id };
  const by = touched.find((item) => item.doneBy)?.doneBy;
  const answers = Object.fromEntries(touched.map((item) => [item.key, packAnswer(item, by)]));
  return { checklist: checklist.id, by, answers };
}

export const answerIn = (answers: Record<string, PackedAnswer> | undefined, key: string) =>
  answers && Object.hasOwn(answers, key) ? answers[key] : undefined;

export function unpackItems(packed: PackedItems, checklist: Checklist, ownerId: string, taskId: string) {
  return blankItems(ownerId, taskId, checklist.items).map((item) => {
    const answer = answerIn(packed.answers, item.key);
    return answer ? unpackAnswer(item, answer, packed.by) : item;
  });
}
