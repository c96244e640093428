// What counts as bad news, and when it has reached its task.
import type { Answer, Body, Command } from '../api/commands';
import { stageIn } from '../api/commands';
import { isFailing, parseAnswer, wouldFail } from '../checklist';
import { checksAgainst, mismatchesIn, wrongSerialOf } from '../damage';
import { meaningsOf } from '../input/decimal';
import { STAGE_RULES, type BadNews, type ChecklistItem, type NewsKind, type Task, type UnitFile } from '../model';
import { ACTION_RULES } from './actions';
import { recordsOfAttempt } from './lifecycle';

/** The photos that a report cites, itself or in its findings. */
export const photoIdsIn = (report: Body<'inspect'>) => [
  ...new Set([report, ...(report.findings ?? [])].flatMap((part) => part.attachmentIds ?? []))
];

type Report = Pick<
  Body<'inspect'>,
  'kind' | 'condition' | 'notes' | 'findings' | 'doneAt' | 'refused' | 'scannedSerial'
>;

export function damageNews(
  inspectionId: string,
  attempt: number,
  { kind, condition, notes, findings = [], doneAt, refused, scannedSerial }: Report,
  items: readonly ChecklistItem[],
  serial: string | undefined
): BadNews {
  const wrongSerial = serial && wrongSerialOf(serial, scannedSerial);
  const checks = checksAgainst(items);
  return {
    kind: 'damage',
    stage: 'shipping',
    attempt,
    doneAt,
    inspectionId,
    reason: notes || null,
    findings: findings.map((finding) => ({ kind: finding.kind, place: finding.place })),
    ...(kind && { report: kind }),
    ...(refused && { refused }),
    ...(wrongSerial && { wrongSerial }),
    ...(checks.length > 0 && { checks }),
    ...(condition === 'ok' && { mismatch: true })
  };
}

export function answerNews(
  about: Pick<BadNews, 'stage' | 'attempt' | 'doneAt'>,
  item: ChecklistItem,
  value: string
): BadNews {
  const { id: itemId, label, kind, unit = null } = item;
  return { kind: 'answer', ...about, answer: { itemId, label, kind, unit, value } };
}

/** Finds the item that an answer was for, even if its checklist has changed since. */
export type ItemFinder = (itemId: string, attempt: number) => ChecklistItem | undefined;

export interface NewsInEdit {
  news: BadNews;
  /** Its author has answered the item again since. */
  superseded: boolean;
}

/**
 * The value with which an answer fails its item, if it does. An answer that waited in a queue was made too long ago for
 * its author to be asked what 1.250 meant, so it is bad news if either meaning is.
 */
function failingValue(item: ChecklistItem, typed: string | null, hasWaited: boolean): string | undefined {
  const meanings = hasWaited && item.kind === 'number' && meaningsOf(typed ?? '');
  const values = meanings ? [meanings.decimal, meanings.whole] : [parseAnswer(item, typed).value];
  return values.find((value) => value && wouldFail(item, value)) ?? undefined;
}

function newsInAnswers(about: Pick<BadNews, 'stage' | 'attempt' | 'doneAt'>, answers: Answer[], find: ItemFinder) {
  const given = answers.filter(({ value }) => value !== undefined);
  const lastWords = new Map(given.map((answer) => [answer.itemId, answer]));
  return given.flatMap((answer): NewsInEdit[] => {
    const item = find(answer.itemId, about.attempt);
    const value = item && failingValue(item, answer.value ?? null, about.doneAt !== undefined);
    if (!item || !value) return [];
    const news = answerNews({ ...about, doneAt: answer.doneAt ?? about.doneAt }, item, value);
    return [{ news, superseded: answer.superseded === true || lastWords.get(item.id) !== answer }];
  });
}

function newsInReport({ id, body }: Command<'inspect'>, attempt: number, find: ItemFinder, serial?: string) {
  const lastWords = new Map(
    body.answers?.flatMap(({ itemId, value }) => (value === undefined ? [] : [[itemId, value]]))
  );
  const items = [...lastWords].flatMap(([itemId, value]) => {
    const item = find(itemId, attempt);
    return item ? { ...item, value: parseAnswer(item, value).value ?? null } : [];
  });
  const isNews = body.condition === 'damaged' ? photoIdsIn(body).length > 0 : mismatchesIn(items).length > 0;
  return isNews ? [{ news: damageNews(id, attempt, body, items, serial), superseded: false }] : [];
}

/**
 * The bad news in a command. A Fail with no reason, or a damage report with no photo, is a form that is not finished:
 * its sender is told so at once, and it is not news yet.
 * @param attemptInHand the attempt that the command is for if it names none.
 * @param serial the oven's, to tell whether a report scanned another's label.
 */
export function badNewsIn(command: Command, attemptInHand: number, find: ItemFinder, serial?: string): NewsInEdit[] {
  const stage = stageIn(command);
  if (!stage) return [];
  if (command.type === 'inspect') {
    return STAGE_RULES[stage].delivers
      ? newsInReport(command, command.body.attempt ?? attemptInHand, find, serial)
      : [];
  }
  if (command.type !== 'answer' && command.type !== 'editTask') return [];

  const about = { stage, attempt: command.body.attempt ?? attemptInHand, doneAt: command.body.doneAt };
  const found = newsInAnswers(about, command.body.answers ?? [], find);
  const action = command.type === 'editTask' ? command.body.action : undefined;
  const kind = action && STAGE_RULES[stage].steps.includes(action.type) && ACTION_RULES[action.type].news;
  if (!kind || !action.reason) return found;
  const news: BadNews = { kind, ...about, reason: action.reason, category: action.category ?? null };
  return [...found, { news, superseded: false }];
}

type LandedTest = (news: BadNews, authorId: string, task: Task, file: UnitFile) => boolean;

/** An answer or a stop must be the author's own. A colleague's like finding is theirs to take back, and this is not. */
const HAS_LANDED: Record<NewsKind, LandedTest> = {
  answer({ answer, attempt, doneAt }, authorId, task) {
    const item = recordsOfAttempt(task, attempt)?.items.find(({ id }) => id === answer?.itemId);
    if (!item || !answer) return false;
    const givenSince = item.doneBy?.id === authorId && (item.doneAt ?? '') >= (doneAt ?? '');
    if (item.value === answer.value && (givenSince || !isFailing(item))) return true;
    const replaced = item.replaced ?? [];
    return replaced.some((old) => old.value === answer.value && old.by?.id === authorId && old.doneAt === doneAt);
  },
  fail: ({ attempt, reason }, _authorId, { attempts }) =>
    attempts.some((frozen) => frozen.number === attempt && frozen.outcome === 'fail' && frozen.reason === reason),
  stop({ attempt, reason, doneAt }, authorId, { attempts, status }) {
    const stands = (index: number) => status === 'rejected' && index === attempts.length - 1;
    return attempts.some((frozen, index) => {
      const same = frozen.outcome === 'stopped' && frozen.by.id === authorId && frozen.reason === reason;
      return same && frozen.number === attempt && (doneAt ? frozen.doneAt >= doneAt : stands(index));
    });
  },
  damage: ({ inspectionId }, _authorId, _task, { unit }) => unit.damageCases.some(({ id }) => id === inspectionId)
};

export function hasLanded(news: BadNews, authorId: string, file: UnitFile): boolean {
  const task = file.tasks[news.stage];
  return task !== undefined && HAS_LANDED[news.kind](news, authorId, task, file);
}
