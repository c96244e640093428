import { progressOf } from '../checklist';
import type { Person, Task } from '../model';
import { lastEditorOf } from '../refusal';
import { answerIn, askTheSame, packAnswer, unpackAnswer, type PackedAnswer } from './items';

/** The fields that a patch can carry. A write that changes any other, such as a verdict, sends the task whole. */
const PATCHED = [
  'status',
  'assigneeId',
  'assigneeName',
  'notes',
  'scannedSerial',
  'fieldsBy',
  'shipment',
  'payment'
] as const;
/** The fields that follow from the rest of a patch. */
const DERIVED = ['items', 'progress', 'version', 'updatedAt', 'updatedBy', 'updatedByName'] as const;
const COVERED = new Set<string>([...PATCHED, ...DERIVED]);

/** What one write did to a task. Every phone at that stage receives it, so its names are short. */
export interface TaskPatch {
  task: string;
  /** The task's `seq` after the write, and before it. A patch fits only a task that stands at `after`. */
  seq: number;
  after: number;
  /** In milliseconds since 1970. */
  at: number;
  by: Person;
  answers?: Record<string, PackedAnswer>;
  fields?: Partial<Pick<Task, (typeof PATCHED)[number]>>;
}

/** The patch from one state of a task to the next, or null if only the whole task can say what changed. */
export function patchBetween(before: Task, next: Task, seqs: Pick<TaskPatch, 'seq' | 'after'>): TaskPatch | null {
  const earlier = new Map<string, unknown>(Object.entries(before));
  const changed = Object.entries(next).filter(([field, value]) => value !== earlier.get(field));
  if (next.version !== before.version + 1 || changed.some(([field]) => !COVERED.has(field))) return null;
  if (!askTheSame(next.items, before.items)) return null;

  const by = lastEditorOf(next);
  const patch: TaskPatch = { task: next.id, ...seqs, at: Date.parse(next.updatedAt), by };
  const answered = next.items.filter((item, index) => item !== before.items[index]);
  if (answered.length) patch.answers = Object.fromEntries(answered.map((item) => [item.key, packAnswer(item, by)]));
  const fields = PATCHED.filter((field) => next[field] !== before[field]);
  if (fields.length) patch.fields = Object.fromEntries(fields.map((field) => [field, next[field]]));
  return patch;
}

export function applyPatch(task: Task, { at, by, answers, fields }: TaskPatch): Task {
  const items = task.items.map((item) => {
    const answer = answerIn(answers, item.key);
    return answer ? unpackAnswer(item, answer, by) : item;
  });
  const patched = { ...task, ...fields };
  return {
    ...patched,
    items,
    progress: progressOf(items, patched.status === 'approved'),
    version: task.version + 1,
    updatedAt: new Date(at).toISOString(),
    updatedBy: by.id,
    updatedByName: by.name
  };
}
