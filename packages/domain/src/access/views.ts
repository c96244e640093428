import type {
  Actor,
  Attachment,
  DamageCase,
  Inspection,
  PaymentStatus,
  Stage,
  Task,
  TaskRow,
  TaskView,
  Unit,
  UnitFile
} from '../model';
import { canOpen, canWork, isOwnDealer, isStaff, seesPaymentStatus } from './scope';

/** Whether this reader gets every unit just as it is stored. */
export const seesWholeUnit = seesPaymentStatus;

/** Whether this reader opens every task of a stage, and `viewTaskWithPayment` gives it just as it is stored. */
export const seesWholeTask = (actor: Actor, stage: Stage) => canWork(actor, stage) && stage !== 'shipping';

/** A unit as this reader gets it. The caller has checked `canSeeUnit`. */
export function viewUnit(actor: Actor, unit: Unit): Unit {
  if (seesWholeUnit(actor)) return unit;
  const { accounting, ...stages } = unit.stages;
  if (isStaff(actor)) return accounting ? { ...unit, stages } : unit;
  return {
    ...unit,
    stages: stages.shipping ? { shipping: { ...stages.shipping, assigneeId: null, assigneeName: null } } : {},
    holds: [],
    releasedHolds: [],
    openItems: [],
    damageCases: unit.damageCases.filter((damage) => isOwnDealer(actor, damage.dealerId))
  };
}

/** A task as this reader gets it. The caller has checked `canOpen`. Dealers get the shipment and what is their own. */
export function viewTask(actor: Actor, task: Task): Task {
  if (isStaff(actor)) return task;
  const own = (record: { dealerId: string | null }) => isOwnDealer(actor, record.dealerId);
  return {
    ...task,
    assigneeId: null,
    assigneeName: null,
    authorId: null,
    updatedBy: '',
    updatedByName: '',
    reason: null,
    notes: '',
    items: [],
    attempts: [],
    attachments: task.attachments.filter(own),
    inspections: task.inspections?.filter(own)
  };
}

/** A task as the REST routes give it. */
export function viewTaskWithPayment(actor: Actor, unit: Unit, task: Task): TaskView {
  const view = viewTask(actor, task);
  if (task.stage !== 'shipping' || !seesPaymentStatus(actor)) return view;
  return { ...view, payment: { status: paymentStatusOf(unit) } };
}

export function paymentStatusOf({ stages }: Unit): PaymentStatus {
  const status = stages.accounting?.status;
  return status === 'approved' ? 'verified' : status === 'rejected' ? status : 'pending';
}

export const tasksIn = (file: Pick<UnitFile, 'tasks'>): Task[] => Object.values(file.tasks);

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

export const viewRow = (actor: Actor, row: TaskRow): TaskRow =>
  isStaff(actor) ? row : { ...row, assigneeId: null, held: false };

/** Every photo of a task, those of earlier attempts too. One may come twice. */
export const attachmentsOf = (task: Task): Attachment[] => [
  ...task.attachments,
  ...task.attempts.flatMap((attempt) => attempt.attachments)
];

/** Every inspection of a Shipping task, oldest first, those of earlier shipments too. */
export const inspectionsOf = (task: Task): Inspection[] =>
  [...task.attempts, task].flatMap((records) => records.inspections ?? []);

/** An installer is shown the damage that the factory decided to live with or repair. */
export const isDamageShownToInstaller = ({ decision }: DamageCase) => decision !== null && decision.type !== 'return';

/** Photos follow their task, but for those of such damage. */
export function canSeeAttachment(actor: Actor, unit: Unit, task: Pick<Task, 'stage'>, photo: Attachment): boolean {
  if (canOpen(actor, unit, task.stage)) return isStaff(actor) || isOwnDealer(actor, photo.dealerId);
  const shown = unit.damageCases.filter(isDamageShownToInstaller);
  return actor.role === 'technician' && shown.some(({ attachmentIds }) => attachmentIds.includes(photo.id));
}

export const canSeeInspection = (actor: Actor, unit: Unit, inspection: Pick<Inspection, 'dealerId'>) =>
  canOpen(actor, unit, 'shipping') && (isStaff(actor) || isOwnDealer(actor, inspection.dealerId));
