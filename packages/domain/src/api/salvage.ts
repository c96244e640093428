// A request that is not valid is refused whole, but the bad news in it must still hold the unit.
import type { AnySchema, InferType } from 'yup';
import { parseTaskId } from '../ids';
import { badNewsSchema, categorySchema, check, fields, findingSchema, newsReportSchema } from '../input';
import { excessIn } from '../input/size';
import { LIMITS } from '../limits';
import { ACTIONS, CONDITIONS, REPORT_KINDS } from '../model';
import { invalid, type Refusal } from '../refusal';
import type { Answer, Command, CommandType, NewsReport } from './commands';

type Sent = Partial<Record<string, unknown>>;

const ifValid = <S extends AnySchema>(schema: S, sent: unknown): InferType<S> | undefined =>
  check(schema, sent, { abortEarly: true }).value;
const isFields = (sent: unknown): sent is Sent => typeof sent === 'object' && sent !== null && !Array.isArray(sent);
const fieldsOf = (sent: unknown): Sent => (isFields(sent) ? sent : {});
const entriesOf = (sent: unknown, max: number): unknown[] => (Array.isArray(sent) ? sent.slice(0, max) : []);
const validEntries = <S extends AnySchema>(schema: S, sent: unknown, max: number) =>
  entriesOf(sent, max).flatMap((entry): NonNullable<InferType<S>>[] => ifValid(schema, entry) ?? []);

const wordsIn = (sent: unknown) => (typeof sent === 'string' ? sent.trim().slice(0, LIMITS.notes) : null);

const instantSchema = fields.instant();

const whenIn = ({ attempt, doneAt }: Sent) => ({
  attempt: ifValid(fields.whole(1), attempt),
  doneAt: ifValid(instantSchema, doneAt)
});

type SentAnswer = Sent & { itemId: string };

/** A reading sent as a JSON number, or a No sent as `false`, says plainly what was found. */
const isAnswer = (sent: unknown): sent is SentAnswer =>
  isFields(sent) &&
  typeof sent.itemId === 'string' &&
  (sent.value === null || ['string', 'number', 'boolean'].includes(typeof sent.value));

const answerIn = ({ itemId, value, doneAt, superseded }: SentAnswer): Answer => ({
  itemId,
  value: value === null ? null : String(value),
  doneAt: ifValid(instantSchema, doneAt),
  superseded: superseded === true
});

/** Room for a whole checklist, and for as many items that have left it. */
const MOST_ITEMS = 2 * LIMITS.templateItems;

/** Reading each answer of a list that is too long would keep other people waiting, and only the last for an item counts. */
function lastWordsIn(answers: unknown[]): SentAnswer[] {
  const byItem = new Map<string, SentAnswer>();
  for (const answer of answers) {
    if (!isAnswer(answer)) continue;
    if (byItem.size < MOST_ITEMS || byItem.has(answer.itemId)) byItem.set(answer.itemId, answer);
  }
  return [...byItem.values()];
}

function answersIn({ answers }: Sent): Answer[] {
  if (!Array.isArray(answers)) return [];
  return (answers.length > LIMITS.answersPerEdit ? lastWordsIn(answers) : answers.filter(isAnswer)).map(answerIn);
}

function taskEditIn(id: string, unitId: string, sent: Sent): Command<'editTask'> {
  const answers = answersIn(sent);
  const action = fieldsOf(sent.action);
  const type = ifValid(fields.choice(ACTIONS), action.type);
  const category = ifValid(categorySchema, action.category);
  const body = { ...whenIn(sent), answers, action: type && { type, reason: wordsIn(action.reason), category } };
  return { type: 'editTask', id, unitId, body };
}

function reportIn(taskId: string, unitId: string, sent: Sent): Command<'inspect'> | undefined {
  const condition = ifValid(fields.choice(CONDITIONS), sent.condition);
  if (!condition) return undefined;
  const id = ifValid(fields.id(), sent.id);
  const body = {
    ...whenIn(sent),
    id,
    taskId,
    condition,
    kind: ifValid(fields.choice(REPORT_KINDS), sent.kind),
    receiverName: '',
    refused: sent.refused === true,
    scannedSerial: ifValid(fields.optionalText(), sent.scannedSerial),
    answers: answersIn(sent),
    notes: wordsIn(sent.notes),
    attachmentIds: validEntries(fields.id(), sent.attachmentIds, LIMITS.photosPerReport),
    findings: validEntries(findingSchema, sent.findings, LIMITS.findings)
  };
  return { type: 'inspect', id: id ?? '', unitId, body };
}

const SALVAGE: Partial<Record<CommandType, (taskId: string, unitId: string, sent: Sent) => Command | undefined>> = {
  answer: taskEditIn,
  editTask: taskEditIn,
  inspect: reportIn
};

export const mayCarryNews = (type: CommandType) => Object.hasOwn(SALVAGE, type);

/** The parts of a request that could be bad news, each read by itself. Never apply this command: only refuse it. */
export function salvageCommand(type: CommandType, params: { id?: string }, body: unknown): Command | undefined {
  const sent = fieldsOf(body);
  const taskId = params.id ?? ifValid(fields.reference(), sent.taskId) ?? '';
  const unitId = parseTaskId(taskId)?.unitId;
  return unitId ? SALVAGE[type]?.(taskId, unitId, sent) : undefined;
}

/** Naming every fault among more values than this would keep other people waiting. */
const MANY_VALUES = 3_000;
/** How many findings and checks each report keeps when a request that large is not valid. They only word its hold. */
const FEW_DETAILS = 5;

function inBrief(report: unknown): Sent {
  const sent = fieldsOf(report);
  const brief = Object.fromEntries(Object.keys(newsReportSchema.fields).map((name) => [name, sent[name]]));
  return { ...brief, findings: entriesOf(sent.findings, FEW_DETAILS), checks: entriesOf(sent.checks, FEW_DETAILS) };
}

function reportsAmong(body: unknown, isLarge: boolean): NewsReport[] {
  const sent = entriesOf(fieldsOf(body).reports, LIMITS.badNewsReports);
  return validEntries(newsReportSchema, isLarge ? sent.map(inBrief) : sent, LIMITS.badNewsReports);
}

/** The valid reports in a `/bad-news` body, and the refusal that names the others. */
export function readNewsReports(body: unknown): { reports: NewsReport[]; refusal: Refusal | null } {
  const isLarge = excessIn(body, MANY_VALUES) !== undefined;
  const { value, issues } = check(badNewsSchema, body, { abortEarly: isLarge });
  const [first, ...rest] = issues;
  const reports = value?.reports ?? reportsAmong(body, isLarge);
  return { reports, refusal: first ? invalid(first, ...rest) : null };
}
