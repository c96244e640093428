import type { Action } from '../api/commands';
import { dayOf } from '../calendar';
import type { NoticeCode } from '../messages';
import {
  ACTION_CATEGORIES,
  SITE_STAGES,
  STAGE_RULES,
  type ActionType,
  type Category,
  type HistoryEvent,
  type NewsKind,
  type Payment,
  type Role,
  type Stage,
  type Task,
  type Unit
} from '../model';
import { piecesIn } from '../loads';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import { giveTo } from './assignment';
import { changeShipment, deliver } from './delivery';
import type { UnitUpdate } from './unit-update';
import { checklistBlockers, gateBlockers, missing, type AtGate } from './gate';
import { approve, blankReport, freeze, openNext, prepare, recordCalibration, reopenTest } from './lifecycle';

interface Why {
  reason: string | null;
  category: Category | null;
}

interface ActionRule {
  /**
   * What its author must have seen as it stands: all that the task shows, its last decision, or nothing. A verdict
   * covers everything. Taking a task up again covers the decision that it undoes.
   */
  covers: 'everything' | 'outcome' | 'nothing';
  /** It freezes the task's record, so the person's own entries must all be on the record first. */
  isVerdict?: true;
  /** It leaves the task rejected. */
  rejects?: true;
  /** The bad news that it is. */
  news?: NewsKind;
  /** The oven moves on by it, so a gate that stops it leaves a line in the history. */
  logsRefusal?: true;
  /** Why the task, as it stands, does not take this action at all. */
  unavailable(task: Task, unit: Unit): Obstacle | null;
  /** Although the task is past it, it was made earlier and still has something to add. */
  stillCounts?(update: UnitUpdate, task: Task): boolean;
  /** What must be put right first. */
  blockers?(unit: Unit, task: Task, at: AtGate): Obstacle[];
  /** The field name under which a reason is required. */
  needs?: 'reason' | 'note';
  audience?: HistoryEvent['audience'];
  apply(update: UnitUpdate, task: Task, why: Why): void;
}

/** Approved records are read-only, and a rejected task takes only retest, reopen or resume. */
export function closed({ status }: Task): Obstacle | null {
  if (status === 'approved') return { code: 'task_approved' };
  return status === 'rejected' ? { code: 'task_rejected' } : null;
}

export const isClosed = (task: Task) => closed(task) !== null;

const notRejected = ({ status }: Task): Obstacle | null => (status === 'rejected' ? null : { code: 'not_rejected' });
export const isDispatched = (unit: Unit) => unit.delivery !== null && unit.delivery.status !== 'queued';

function rejectTask(
  update: UnitUpdate,
  { stage, authorId }: Task,
  notice: NoticeCode,
  why: Why,
  also: Role[] = []
): void {
  update.revise(stage, { status: 'rejected', reason: why.reason });
  update.notify(notice, { stage, detail: why.reason, roles: ['admin', ...also], userIds: authorId ? [authorId] : [] });
}

export function changePayment(update: UnitUpdate, changes: Partial<Payment>): void {
  const { payment } = update.task('accounting');
  if (payment) update.revise('accounting', { payment: { ...payment, ...changes } });
}

function reviewPayment(update: UnitUpdate, status: 'verified' | 'rejected', why: Why): void {
  changePayment(update, { status, note: why.reason, reviewedBy: update.stamp.by.id, reviewedAt: update.stamp.doneAt });
  freeze(update, 'accounting', status, why);
}

export function reopenPayment(update: UnitUpdate): void {
  changePayment(update, { status: 'pending', note: null, reviewedBy: null, reviewedAt: null });
  update.revise('accounting', { status: 'pending', reason: null, sealed: null });
  update.notify('payment_reopened', { stage: 'accounting', roles: ['accounting', 'shipping'] });
}

/** A refused oven can be delivered again only once the factory has decided what is to become of it. */
const refusalStands = ({ damageCases, delivery }: Unit): Obstacle | null =>
  delivery?.refusedAt && damageCases.some(({ refused, decision }) => refused && !decision)
    ? { code: 'delivery_refused' }
    : null;

export const ACTION_RULES: Record<ActionType, ActionRule> = {
  pass: {
    covers: 'everything',
    isVerdict: true,
    unavailable: closed,
    blockers: gateBlockers,
    apply(update, _task, why) {
      approve(update, 'production', { result: 'pass' });
      freeze(update, 'production', 'pass', why);
      update.changeUnit({ tested: true });
      openNext(update, 'production');
    }
  },
  fail: {
    covers: 'nothing',
    rejects: true,
    isVerdict: true,
    news: 'fail',
    unavailable: closed,
    needs: 'reason',
    apply(update, task, why) {
      rejectTask(update, task, 'failed', why);
      update.revise('production', { result: 'fail', sealed: update.stamp });
      freeze(update, 'production', 'fail', why);
      update.changeUnit({ tested: true });
    }
  },
  retest: {
    covers: 'outcome',
    unavailable: notRejected,
    apply: (update, _task, why) => reopenTest(update, why.reason)
  },
  start: {
    covers: 'nothing',
    unavailable: closed,
    apply: (update) => update.revise('crating', { status: 'in_progress' })
  },
  confirm: {
    covers: 'everything',
    isVerdict: true,
    unavailable: (task) => closed(task) ?? (task.status === 'pending' ? { code: 'start_first' } : null),
    blockers: gateBlockers,
    apply(update) {
      approve(update, 'crating');
      openNext(update, 'crating');
    }
  },
  verify: {
    covers: 'everything',
    isVerdict: true,
    unavailable: closed,
    blockers: (_unit, task) => [
      ...(['invoiceNo', 'amount', 'currency'] as const).filter((field) => !task.payment?.[field]).map(missing),
      ...checklistBlockers(task)
    ],
    apply(update, _task, why) {
      approve(update, 'accounting');
      reviewPayment(update, 'verified', why);
      update.notify('payment_verified', { stage: 'accounting', roles: ['shipping'] });
    }
  },
  reject: {
    covers: 'nothing',
    rejects: true,
    isVerdict: true,
    unavailable: closed,
    needs: 'note',
    apply(update, task, why) {
      rejectTask(update, task, 'payment_rejected', why, ['shipping']);
      reviewPayment(update, 'rejected', why);
    }
  },
  reopen: {
    covers: 'outcome',
    unavailable(task, unit) {
      if (isDispatched(unit)) return { code: 'already_dispatched' };
      return closed(task) ? null : { code: 'not_reviewed' };
    },
    needs: 'reason',
    apply: reopenPayment
  },
  dispatch: {
    covers: 'everything',
    isVerdict: true,
    logsRefusal: true,
    unavailable: (task) => (task.sealed ? { code: 'already_dispatched' } : null),
    blockers: gateBlockers,
    audience: 'dealer',
    apply(update) {
      const pieces = piecesIn(update.tasks.crating?.items ?? []);
      changeShipment(update, { deliveryStatus: 'dispatched', dispatchedAt: update.stamp.doneAt, pieces });
      update.revise('shipping', { status: 'in_progress', sealed: update.stamp, inspectionItems: blankReport(update) });
      for (const stage of SITE_STAGES) prepare(update, stage);
      update.notify('dispatched', { stage: 'shipping', dealerId: update.unit.dealerId });
    }
  },
  deliver: {
    covers: 'nothing',
    unavailable: (task, unit) => closed(task) ?? (task.sealed ? refusalStands(unit) : { code: 'not_dispatched' }),
    stillCounts({ stamp, context: { settings } }, { shipment }) {
      const known = shipment?.deliveredAt;
      return Boolean(known && dayOf(stamp.doneAt, settings.timeZone) < dayOf(known, settings.timeZone));
    },
    audience: 'dealer',
    apply: (update) => deliver(update)
  },
  complete: {
    covers: 'everything',
    isVerdict: true,
    logsRefusal: true,
    unavailable: (task) => closed(task) ?? (task.sealed ? { code: 'checklist_locked' } : null),
    blockers: gateBlockers,
    apply(update, { assigneeId, assigneeName }) {
      update.revise('installation', { status: 'in_progress', sealed: update.stamp });
      // After a reopening, commissioning is in its queue already, and opening it again would wipe its answers.
      if (update.task('commissioning').reach !== 'reached') openNext(update, 'installation');
      if (!update.task('commissioning').assigneeId) update.annotate('commissioning', { assigneeId, assigneeName });
    }
  },
  unlock: {
    covers: 'nothing',
    unavailable: (task) => closed(task) ?? (task.sealed ? null : { code: 'not_complete' }),
    needs: 'reason',
    apply: (update) => update.revise('installation', { sealed: null, calibration: undefined })
  },
  stop: {
    covers: 'nothing',
    rejects: true,
    isVerdict: true,
    news: 'stop',
    unavailable: closed,
    needs: 'reason',
    apply(update, task, why) {
      rejectTask(update, task, 'stopped', why);
      freeze(update, task.stage, 'stopped', why);
    }
  },
  resume: {
    covers: 'outcome',
    unavailable: notRejected,
    apply(update, { stage }) {
      update.revise(stage, { status: 'in_progress', reason: null });
      const { actor } = update.context;
      // An admin who lets a job go on is not the one who will do it.
      if (actor.role === STAGE_RULES[stage].role) giveTo(update, stage, actor);
    }
  },
  unsigned: {
    covers: 'nothing',
    unavailable: (task) =>
      closed(task) ?? (STAGE_RULES[task.stage].signedAfterComplete && !task.sealed ? { code: 'not_complete' } : null),
    needs: 'reason',
    apply(update, { stage, unsigned = [] }, why) {
      update.revise(stage, { unsigned: [...unsigned, { ...update.stamp, ...why }] });
      update.notify('unsigned', { stage, detail: why.reason, roles: ['admin'] });
    }
  }
};

const CATEGORIES: Partial<Record<ActionType, readonly Category[]>> = ACTION_CATEGORIES;
export const categoriesOf = (type: ActionType) => CATEGORIES[type] ?? [];

/** Whether the task takes this action now. Its gate may still block it. */
export const takesAction = (unit: Unit, task: Task, type: ActionType) =>
  STAGE_RULES[task.stage].steps.includes(type) && !ACTION_RULES[type].unavailable(task, unit);

export function act(update: UnitUpdate, stage: Stage, { type, reason = null, category = null }: Action): void {
  const rule = ACTION_RULES[type];
  const task = update.task(stage);
  if (!STAGE_RULES[stage].steps.includes(type)) throw refuse('wrong_stage', { stage });
  const unavailable = rule.unavailable(task, update.unit);
  if (unavailable && !rule.stillCounts?.(update, task)) assertClear([unavailable]);
  if (rule.needs && !reason) throw invalidField('action.reason', 'required', { field: rule.needs });
  if (category && !categoriesOf(type).includes(category)) throw invalidField('action.category', 'invalid');
  assertClear(rule.blockers?.(update.unit, task, update.context) ?? []);

  update.log(type, { stage, detail: reason, audience: rule.audience });
  if (rule.isVerdict) recordCalibration(update, stage);
  rule.apply(update, task, { reason, category });
}
