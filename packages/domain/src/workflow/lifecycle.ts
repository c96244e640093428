import { ROLE_OF } from '../access';
import { blankItems, isFailing } from '../checklist';
import { taskIdOf } from '../ids';
import type { Attempt, Outcome, Stage, StageRecords, Task, TemplateStage } from '../model';
import { closestTemplate } from '../templates/templates';
import { revisedBy } from './context';
import type { Draft } from './draft';

export function templateFor({ context, unit }: Draft, stage: TemplateStage) {
  return closestTemplate(context.templates, { stage, model: unit.model, fuel: unit.fuel });
}

/** A blank checklist on the newest revision that fits the unit. */
export function freshChecklist(draft: Draft, stage: Stage): Pick<Task, 'template' | 'items'> {
  const template = templateFor(draft, stage);
  const taskId = taskIdOf(draft.unit.id, stage);
  return {
    template: template ? { id: template.id, name: template.name, revision: template.revision } : null,
    items: blankItems(taskId, taskId, template?.items ?? [])
  };
}

function blankRecords(stage: Stage, taskId: string): StageRecords & Pick<Task, 'inspectionItems' | 'unsigned'> {
  switch (stage) {
    case 'shipping':
      return {
        shipment: {
          taskId,
          carrier: '',
          trackingNo: '',
          dispatchedAt: null,
          deliveredAt: null,
          deliveryStatus: 'queued'
        },
        inspections: [],
        inspectionItems: []
      };
    case 'accounting': {
      const review = { status: 'pending', note: null, reviewedBy: null, reviewedAt: null } as const;
      return { payment: { taskId, invoiceNo: null, amount: null, currency: null, ...review } };
    }
    case 'installation':
    case 'commissioning':
      return { handover: null, unsigned: [] };
    default:
      return {};
  }
}

/** Everything that belongs to one attempt, emptied. */
export const blankWork = (unitId: string, stage: Stage) => ({
  status: 'pending' as const,
  result: null,
  reason: null,
  notes: '',
  template: null,
  items: [],
  attachments: [],
  rework: null,
  sealed: null,
  assigneeId: null,
  assigneeName: null,
  ...blankRecords(stage, taskIdOf(unitId, stage))
});

/** Gives a stage its checklist, ahead of the unit's arrival. A withdrawn task keeps its attempts. */
export function prepare(draft: Draft, stage: Stage): void {
  const { id: unitId, serial } = draft.unit;
  const withdrawn = draft.tasks[stage];
  draft.put({
    id: taskIdOf(unitId, stage),
    unitId,
    serial,
    stage,
    reach: 'ahead',
    ...blankWork(unitId, stage),
    ...freshChecklist(draft, stage),
    authorId: null,
    progress: 0,
    attempt: withdrawn?.attempt ?? 1,
    attempts: withdrawn?.attempts ?? [],
    createdAt: draft.stamp.at,
    ...revisedBy(draft.context, (withdrawn?.version ?? 0) + 1)
  });
}

/** Puts a stage's task into its queue. One that was ahead keeps its version, so work done ahead still applies. */
export function reach(draft: Draft, stage: Stage): void {
  if (draft.tasks[stage]?.reach !== 'ahead') prepare(draft, stage);
  draft.annotate(stage, { reach: 'reached', authorId: draft.stamp.by.id, createdAt: draft.stamp.at });
  draft.notify('task_new', { stage, roles: [ROLE_OF[stage]] });
}

export function approve(draft: Draft, stage: Stage, changes: Partial<Task> = {}): void {
  draft.revise(stage, { status: 'approved', sealed: draft.task(stage).sealed ?? draft.stamp, ...changes });
}

/** Adds a copy of the task as it stands to its attempts. */
export function freeze(
  draft: Draft,
  stage: Stage,
  outcome: Outcome,
  why: Partial<Pick<Attempt, 'reason' | 'category'>> = {}
) {
  const task = draft.task(stage);
  const { result, rework, template, items, attachments, notes, shipment, inspections, payment, handover } = task;
  const attempt: Attempt = {
    number: task.attempt,
    outcome,
    reason: why.reason ?? null,
    category: why.category ?? null,
    failingItemIds: items.filter(isFailing).map((item) => item.id),
    sealed: task.sealed,
    ...{ result, rework, template, items, attachments, notes, shipment, inspections, payment, handover },
    ...draft.stamp
  };
  draft.revise(stage, { attempts: [...task.attempts, attempt] });
}

/** Opens the next Production attempt: blank, on the newest revision. */
export function reopenTest(draft: Draft, rework: string | null): void {
  const { attempt, assigneeId, assigneeName } = draft.task('production');
  draft.revise('production', {
    ...blankWork(draft.unit.id, 'production'),
    ...freshChecklist(draft, 'production'),
    ...{ status: 'in_progress', attempt: attempt + 1, rework, assigneeId, assigneeName }
  });
}

/** The first to act on a task becomes its assignee. */
export function claim(draft: Draft, stage: Stage): void {
  const { id, name } = draft.stamp.by;
  if (!draft.task(stage).assigneeId) draft.annotate(stage, { assigneeId: id, assigneeName: name });
}
