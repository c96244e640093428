import { canWork, viewTaskWithPayment } from '../access';
import type { Answer, Body, Command } from '../api/commands';
import { applyAnswers } from '../checklist';
import type { ChecklistItem, Stage, Task, Unit } from '../model';
import { assertClear, assertVersion, forbidden, refuse } from '../refusal';
import { act, changePayment, changeShipment, closed } from './actions';
import { condemns, liftOwnLateHold } from './bad-news';
import type { Draft } from './draft';
import { shipmentGaps } from './gate';
import { claim } from './lifecycle';
import { trackOpenPoint } from './open-items';

/** An installation may be worked on a phone while its oven is still on the way. */
export const isWorkable = (task: Task, provisional = false) =>
  task.reach === 'reached' || (provisional && task.reach === 'ahead' && task.stage === 'installation');

export function assertWorkable(draft: Draft, task: Task): void {
  if (!isWorkable(task, draft.context.provisional)) throw refuse('not_reached', { stage: task.stage });
}

/** The version comes before any rule. */
export function assertCurrent(draft: Draft, task: Task, version: number): void {
  assertVersion(task, version, viewTaskWithPayment(draft.context.actor, draft.unit, task));
  assertWorkable(draft, task);
}

export const acceptsAnswers = (task: Task) => isWorkable(task, true) && !closed(task) && !task.sealed;

function logAnswer(draft: Draft, stage: Stage, before: ChecklistItem, after: ChecklistItem, answer: Answer): void {
  const line = { stage, audience: 'stage', doneAt: answer.doneAt ?? draft.stamp.doneAt } as const;
  const { label } = after;
  if (after.comment !== before.comment)
    draft.log('commented', { ...line, params: { label }, detail: after.comment ?? null });
  if (after.value === before.value) return;
  const params = { label, answer: after.value ?? '—' };
  if (before.value === null) draft.log('answered', { ...line, params });
  else draft.log('answer_changed', { ...line, params: { ...params, from: before.value } });
  trackOpenPoint(draft, stage, after);
}

function answer(draft: Draft, task: Task, answers: Answer[]): void {
  if (task.sealed) throw refuse('checklist_locked');
  const items = applyAnswers(task.items, answers, draft.stamp, (...change) => logAnswer(draft, task.stage, ...change));
  const started = task.status === 'pending' && items.some((item) => item.value !== null);
  draft.revise(task.stage, { items, status: started ? 'in_progress' : task.status });
}

function editShipment(draft: Draft, stage: Stage, changes: NonNullable<Body<'editTask'>['shipment']>): void {
  if (stage !== 'shipping') throw refuse('wrong_stage', { stage });
  changeShipment(draft, Object.fromEntries(Object.entries(changes).map(([field, value]) => [field, value ?? ''])));
  const task = draft.task(stage);
  if (task.sealed) assertClear(shipmentGaps(task));
  const detail = `${task.shipment?.carrier} ${task.shipment?.trackingNo}`.trim();
  draft.log('shipment_changed', { stage, audience: 'stage', detail });
}

function editPayment(draft: Draft, stage: Stage, changes: NonNullable<Body<'editTask'>['payment']>): void {
  if (stage !== 'accounting') throw refuse('wrong_stage', { stage });
  changePayment(draft, changes);
  const { payment } = draft.task(stage);
  const detail = [payment?.invoiceNo, payment?.amount, payment?.currency].filter(Boolean).join(' ');
  draft.log('payment_changed', { stage, audience: 'stage', detail });
}

/** Applies the fields, then the action. */
export function editTask(draft: Draft, stage: Stage, { body }: Command<'editTask'>): void {
  const { answers = [], notes, shipment, payment, action } = body;
  const task = draft.task(stage);
  assertCurrent(draft, task, body.version);
  if (body.attempt !== undefined && body.attempt !== task.attempt) throw refuse('other_attempt');

  const editsFields = answers.length > 0 || notes !== undefined || shipment || payment;
  const readOnly = closed(task);
  if (readOnly && (editsFields || !action)) assertClear([readOnly]);
  if (!editsFields && !action) return;

  claim(draft, stage);
  if (answers.length) answer(draft, task, answers);
  if (notes !== undefined) {
    draft.revise(stage, { notes });
    draft.log('notes_changed', { stage, audience: 'stage', detail: notes });
  }
  if (shipment) editShipment(draft, stage, shipment);
  if (payment) editPayment(draft, stage, payment);
  if (action) act(draft, stage, action);
  if (condemns(task, action)) liftOwnLateHold(draft, task);
}

export const canBeAssigned = (unit: Unit, stage: Stage) =>
  unit.stages[stage]?.reach !== 'withdrawn' && unit.stages[stage]?.status !== 'approved';

/** Staff take unassigned work and give back their own. An admin assigns anyone who works the stage. */
export function assign(draft: Draft, stage: Stage, { body: { assigneeId } }: Command<'assign'>): void {
  const { actor } = draft.context;
  const task = draft.task(stage);
  if (!canBeAssigned(draft.unit, stage)) throw refuse('already_closed');
  if (actor.role !== 'admin') {
    if (assigneeId !== null && assigneeId !== actor.id) throw forbidden();
    if (task.assigneeId && task.assigneeId !== actor.id)
      throw refuse('already_taken', { name: task.assigneeName ?? '' });
  }
  if (assigneeId === null) {
    draft.annotate(stage, { assigneeId, assigneeName: null });
    return draft.log('unassigned', { stage });
  }
  const person = assigneeId === actor.id ? actor : draft.context.colleague(assigneeId);
  if (!person || !canWork({ role: person.role, dealerId: null }, stage)) throw refuse('unknown_person');
  draft.annotate(stage, { assigneeId, assigneeName: person.name });
  draft.log('assigned', { stage, params: { name: person.name } });
  if (assigneeId !== actor.id) draft.notify('task_assigned', { stage, userIds: [assigneeId] });
}
