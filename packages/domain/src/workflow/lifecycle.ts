import { blankItems, isFailing } from '../checklist';
import { reportIdOf, taskIdOf } from '../ids';
import {
  STAGE_RULES,
  type Attempt,
  type Outcome,
  type Stage,
  type Task,
  type Template,
  type TemplateRef,
  type TemplateStage
} from '../model';
import { calibrationOf } from '../register/calibration';
import { closestTemplate } from '../templates/templates';
import { revisedBy } from './context';
import type { UnitUpdate } from './unit-update';

function templateFor({ context, unit }: UnitUpdate, stage: TemplateStage) {
  return closestTemplate(context.templates, { stage, model: unit.model, fuel: unit.fuel });
}

export const referenceTo = ({ id, name, revision, starter }: Template): TemplateRef => ({
  id,
  name,
  revision,
  starter
});

/** A blank checklist on the newest revision that fits the unit. */
function freshChecklist(update: UnitUpdate, stage: Stage): Pick<Task, 'template' | 'items'> {
  const template = templateFor(update, stage);
  const taskId = taskIdOf(update.unit.id, stage);
  return {
    template: template ? referenceTo(template) : null,
    items: blankItems(taskId, taskId, template?.items ?? [])
  };
}

/** The delivery inspection's blank checklist, on the newest revision that fits the unit. */
export function blankReport(update: UnitUpdate) {
  const taskId = taskIdOf(update.unit.id, 'shipping');
  return blankItems(reportIdOf(taskId), taskId, templateFor(update, 'inspection')?.items ?? []);
}

/** Everything that belongs to one attempt, emptied. */
export const blankWork = (unitId: string, stage: Stage) => ({
  status: 'pending' as const,
  result: null,
  reason: null,
  notes: '',
  scannedSerial: undefined,
  fieldsBy: {},
  template: null,
  items: [],
  attachments: [],
  rework: null,
  sealed: null,
  calibration: undefined,
  assigneeId: null,
  assigneeName: null,
  ...STAGE_RULES[stage].records?.(taskIdOf(unitId, stage))
});

/** Gives a stage its checklist, ahead of the unit's arrival. A withdrawn task keeps its attempts. */
export function prepare(update: UnitUpdate, stage: Stage): void {
  const { id: unitId, serial } = update.unit;
  const withdrawn = update.tasks[stage];
  update.put({
    id: taskIdOf(unitId, stage),
    unitId,
    serial,
    stage,
    reach: 'ahead',
    ...blankWork(unitId, stage),
    ...freshChecklist(update, stage),
    authorId: null,
    progress: 0,
    attempt: withdrawn?.attempt ?? 1,
    attempts: withdrawn?.attempts ?? [],
    createdAt: update.stamp.at,
    ...revisedBy(update.context, (withdrawn?.version ?? 0) + 1)
  });
}

/** Puts a stage's task into its queue. One that was ahead keeps its version, so work done ahead still applies. */
export function reach(update: UnitUpdate, stage: Stage): void {
  if (update.tasks[stage]?.reach !== 'ahead') prepare(update, stage);
  update.annotate(stage, { reach: 'reached', authorId: update.stamp.by.id, createdAt: update.stamp.at });
  update.notify('task_new', { stage, roles: [STAGE_RULES[stage].role] });
}

/** Puts the stages that follow a finished one into their queues. One that a send-back kept is there already. */
export function openNext(update: UnitUpdate, finished: Stage): void {
  for (const stage of STAGE_RULES[finished].opens) {
    if (STAGE_RULES[stage].onSendBack !== 'kept' || !update.unit.stages[stage]) reach(update, stage);
  }
}

export function approve(update: UnitUpdate, stage: Stage, changes: Partial<Task> = {}): void {
  update.revise(stage, { status: 'approved', sealed: update.task(stage).sealed ?? update.stamp, ...changes });
}

/** Writes each instrument's due date onto the task, so that a later calibration cannot change what the record says. */
export function recordCalibration(update: UnitUpdate, stage: Stage): void {
  const task = update.task(stage);
  if (!task.sealed) update.annotate(stage, { calibration: calibrationOf(update.unit, task, update.context) });
}

/** Adds a copy of the task as it stands to its attempts. */
export function freeze(
  update: UnitUpdate,
  stage: Stage,
  outcome: Outcome,
  why: Partial<Pick<Attempt, 'reason' | 'category'>> = {}
) {
  const task = update.task(stage);
  const attempt: Attempt = {
    number: task.attempt,
    outcome,
    reason: why.reason ?? null,
    category: why.category ?? null,
    failingItemIds: task.items.filter(isFailing).map((item) => item.id),
    sealed: task.sealed,
    result: task.result,
    rework: task.rework,
    template: task.template,
    items: task.items,
    attachments: task.attachments,
    notes: task.notes,
    shipment: task.shipment,
    inspections: task.inspections,
    inspectionItems: task.inspectionItems,
    payment: task.payment,
    handover: task.handover,
    calibration: task.calibration,
    ...update.stamp
  };
  update.revise(stage, { attempts: [...task.attempts, attempt] });
}

/** The task, or the frozen copy of it, that holds the work of one attempt. */
export const recordsOfAttempt = (task: Task, number: number): Task | Attempt | undefined =>
  number === task.attempt ? task : task.attempts.findLast((earlier) => earlier.number === number);

/** Whether a test was opened by a send-back. Its `rework` then says why the oven came back, and not what was mended. */
export const followsSendBack = ({ attempts }: Pick<Task, 'attempts'>, number: number) =>
  attempts.some((earlier) => earlier.number === number - 1 && earlier.outcome === 'pass');

/** Opens the next Production attempt: blank, on the newest revision. */
export function reopenTest(update: UnitUpdate, rework: string | null): void {
  const { attempt, assigneeId, assigneeName } = update.task('production');
  update.revise('production', {
    ...blankWork(update.unit.id, 'production'),
    ...freshChecklist(update, 'production'),
    status: 'in_progress',
    attempt: attempt + 1,
    rework,
    assigneeId,
    assigneeName
  });
}

/** The first to act on a task becomes its assignee. */
export function takeIfUnassigned(update: UnitUpdate, stage: Stage): void {
  const { id, name } = update.stamp.by;
  if (!update.task(stage).assigneeId) update.annotate(stage, { assigneeId: id, assigneeName: name });
}
