import {
  STAGE_RULES,
  type Actor,
  type Attachment,
  type Hold,
  type Inspection,
  type PaymentStatus,
  type Task,
  type TaskRow,
  type TaskView,
  type Unit,
  type UnitFile
} from '../model';
import { TASK, TASK_ROW, UNIT, viewFields } from './fields';
import { tasksIn } from './parts';
import { canOpen, canWork, isOwnDealer, isStaff, seesPaymentStatus } from './scope';

/** A unit as this reader gets it. The caller has checked `canSeeUnit`. */
export function viewUnit(actor: Actor, unit: Unit): Unit {
  // A dealer must not pass on an oven that is held. Why it is, and what happened before it left, is not their business.
  const warned = !isStaff(actor) && unit.holds.length > 0 && Boolean(unit.delivery?.dispatchedAt);
  return viewFields(UNIT, warned ? { ...unit, held: true } : unit, actor);
}

/** A task as this reader gets it. The caller has checked `canOpen`. Dealers get the shipment and what is their own. */
export const viewTask = (actor: Actor, task: Task): Task => viewFields(TASK, task, actor);

/** A task as the REST routes give it. */
export function viewTaskWithPayment(actor: Actor, unit: Unit, task: Task): TaskView {
  const view = viewTask(actor, task);
  if (!STAGE_RULES[task.stage].waitsForPayment || !seesPaymentStatus(actor)) return view;
  return { ...view, payment: { status: paymentStatusOf(unit) } };
}

export function paymentStatusOf({ stages }: Unit): PaymentStatus {
  const status = stages.accounting?.status;
  return status === 'approved' ? 'verified' : status === 'rejected' ? status : 'pending';
}

export function viewFile(actor: Actor, file: UnitFile): UnitFile {
  const open = tasksIn(file).filter((task) => canOpen(actor, file.unit, task.stage));
  return {
    unit: viewUnit(actor, file.unit),
    tasks: Object.fromEntries(open.map((task) => [task.stage, viewTask(actor, task)]))
  };
}

export function rowOf(unit: Unit, task: Task): TaskRow {
  const { id, unitId, serial, stage, status, result, assigneeId, progress, createdAt, updatedAt, version } = task;
  const held = unit.holds.length > 0;
  return { id, unitId, serial, stage, status, result, assigneeId, progress, createdAt, updatedAt, version, held };
}

export const viewRow = (actor: Actor, row: TaskRow): TaskRow => viewFields(TASK_ROW, row, actor);

/**
 * Photos follow their task, but all staff see those of a hold, also after its release, when the rework begins. A hold
 * that a person placed shows only their own photos, or naming another's would open a task that is closed to them.
 */
export function canSeeAttachment(actor: Actor, unit: Unit, task: Pick<Task, 'stage'>, photo: Attachment): boolean {
  if (photo.purpose === 'claim') return canWork(actor, 'shipping');
  if (!isStaff(actor)) return canOpen(actor, unit, task.stage) && isOwnDealer(actor, photo.dealerId);
  const shows = ({ attachmentIds, source, by }: Hold) =>
    attachmentIds.includes(photo.id) && (source === 'damage' || by.id === photo.by.id);
  return canOpen(actor, unit, task.stage) || unit.holds.some(shows) || unit.releasedHolds.some(shows);
}

export const canSeeInspection = (actor: Actor, unit: Unit, inspection: Pick<Inspection, 'dealerId'>) =>
  canOpen(actor, unit, 'shipping') && (isStaff(actor) || isOwnDealer(actor, inspection.dealerId));
