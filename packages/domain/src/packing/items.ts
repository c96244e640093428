import { blankItem, blankItems, withComments } from '../checklist';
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

type AnswerField = Exclude<keyof ChecklistItem, keyof TemplateItem>;
const ANSWER_FIELDS: Record<AnswerField, true> = {
  id: true,
  taskId: true,
  value: true,
  doneAt: true,
  doneBy: true,
  comments: true,
  comment: true,
  outOfRange: true,
  replaced: true
};
const NOT_ASKED = new Set(Object.keys(ANSWER_FIELDS));
const isQuestionField = (field: string): field is keyof TemplateItem => !NOT_ASKED.has(field);

function questionOf(item: ChecklistItem): TemplateItem {
  const { key, label, kind, required } = item;
  const fields = Object.entries(item).filter(([field]) => isQuestionField(field));
  return { ...Object.fromEntries(fields), key, label, kind, required };
}

function hasFieldsOf(item: TemplateItem, other: TemplateItem): boolean {
  for (const field in other) {
    if (!isQuestionField(field) || item[field] === other[field]) continue;
    if (JSON.stringify(item[field]) !== JSON.stringify(other[field])) return false;
  }
  return true;
}

const isSameQuestion = (item: TemplateItem, other: TemplateItem | undefined) =>
  item === other || (other !== undefined && hasFieldsOf(item, other) && hasFieldsOf(other, item));

/** Whether two lists have the very same questions, whatever their answers. */
export const askTheSame = (items: readonly TemplateItem[], others: readonly TemplateItem[], isSame = isSameQuestion) =>
  items.length === others.length && items.every((item, index) => isSame(item, others[index]));

/** Hashing a checklist costs more than saving an answer does, and a factory has few of them in use. */
const known: Checklist[] = [];
const MOST_KNOWN = 200;

/** The question that each item was last found to ask. An answer leaves the other items the objects that they were. */
const lastFound = new WeakMap<TemplateItem, TemplateItem>();

function asks(item: TemplateItem, question: TemplateItem | undefined): boolean {
  if (!question) return false;
  if (lastFound.get(item) === question) return true;
  const isSame = isSameQuestion(item, question);
  if (isSame) lastFound.set(item, question);
  return isSame;
}

export function checklistOf(items: readonly ChecklistItem[]): Checklist {
  const found = known.find((checklist) => askTheSame(items, checklist.items, asks));
  if (found) return found;
  const questions = items.map(questionOf);
  const checklist = { id: digestOf(questions).slice(0, 24), items: questions };
  if (known.unshift(checklist) > MOST_KNOWN) known.pop();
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

/** Writes into an item that has just been made, since copying each would be most of the cost of reading a task. */
function filledIn(blank: ChecklistItem, packed: PackedAnswer, usualAuthor?: Person): ChecklistItem {
  const [value, time, { by = usualAuthor, comments, replaced, outOfRange = false } = {}] = packed;
  blank.value = value;
  blank.doneAt = time === null ? null : new Date(time).toISOString();
  blank.outOfRange = outOfRange;
  if (by) blank.doneBy = by;
  if (replaced) blank.replaced = replaced;
  return comments ? withComments(blank, comments) : blank;
}

export const unpackAnswer = (item: ChecklistItem, packed: PackedAnswer, usualAuthor?: Person): ChecklistItem =>
  filledIn(blankItem(item.id, item.taskId, questionOf(item)), packed, usualAuthor);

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
    return answer ? filledIn(item, answer, packed.by) : item;
  });
}
