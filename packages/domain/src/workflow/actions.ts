import type { Action } from '../api/commands';
import { blankItems } from '../checklist';
import type { NoticeCode } from '../messages';
import {
  SITE_STAGES,
  ACTION_CATEGORIES,
  type ActionType,
  type Category,
  type HistoryEvent,
  type Payment,
  type Role,
  type Shipment,
  type Stage,
  type Task,
  type Unit
} from '../model';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import type { Draft } from './draft';
import { checklistBlockers, gateBlockers, missing } from './gate';
import { approve, freeze, prepare, reach, reopenTest, templateFor } from './lifecycle';

interface Why {
  reason: string | null;
  category: Category | null;
}

interface ActionRule {
  stages: readonly Stage[];
  /** Why the task, as it stands, does not take this action at all. */
  unavailable(task: Task, unit: Unit): Obstacle | null;
  /** What must be put right first. */
  blockers?(unit: Unit, task: Task, provisional?: boolean): Obstacle[];
  /** The field name under which a reason is required. */
  needs?: 'reason' | 'note';
  audience?: HistoryEvent['audience'];
  apply(draft: Draft, task: Task, why: Why): void;
}

/** Approved records are read-only, and a rejected task takes only retest, reopen or resume. */
export function closed({ status }: Task): Obstacle | null {
  if (status === 'approved') return { code: 'task_approved' };
  return status === 'rejected' ? { code: 'task_rejected' } : null;
}

export const isClosed = (task: Task) => closed(task) !== null;

const notRejected = ({ status }: Task): Obstacle | null => (status === 'rejected' ? null : { code: 'not_rejected' });
export const isDispatched = (unit: Unit) => unit.delivery !== null && unit.delivery.status !== 'queued';

function rejectTask(draft: Draft, { stage, authorId }: Task, notice: NoticeCode, why: Why, also: Role[] = []): void {
  draft.revise(stage, { status: 'rejected', reason: why.reason });
  draft.notify(notice, { stage, detail: why.reason, roles: ['admin', ...also], userIds: authorId ? [authorId] : [] });
}

export function changeShipment(draft: Draft, changes: Partial<Shipment>): void {
  const { shipment } = draft.task('shipping');
  if (shipment) draft.revise('shipping', { shipment: { ...shipment, ...changes } });
}

export function changePayment(draft: Draft, changes: Partial<Payment>): void {
  const { payment } = draft.task('accounting');
  if (payment) draft.revise('accounting', { payment: { ...payment, ...changes } });
}

function reviewPayment(draft: Draft, status: 'verified' | 'rejected', why: Why): void {
  changePayment(draft, { status, note: why.reason, reviewedBy: draft.stamp.by.id, reviewedAt: draft.stamp.doneAt });
  freeze(draft, 'accounting', status, why);
}

export function reopenPayment(draft: Draft): void {
  changePayment(draft, { status: 'pending', note: null, reviewedBy: null, reviewedAt: null });
  draft.revise('accounting', { status: 'pending', reason: null, sealed: null });
  draft.notify('payment_reopened', { stage: 'accounting', roles: ['accounting', 'shipping'] });
}

/** Mark delivered or an inspection, whichever comes first, approves Shipping and opens Installation. */
export function deliver(draft: Draft): void {
  changeShipment(draft, { deliveryStatus: 'delivered', deliveredAt: draft.stamp.doneAt });
  approve(draft, 'shipping');
  reach(draft, 'installation');
}

export const ACTION_RULES: Record<ActionType, ActionRule> = {
  pass: {
    stages: ['production'],
    unavailable: closed,
    blockers: gateBlockers,
    apply(draft, _task, why) {
      approve(draft, 'production', { result: 'pass' });
      freeze(draft, 'production', 'pass', why);
      draft.changeUnit({ tested: true });
      reach(draft, 'crating');
    }
  },
  fail: {
    stages: ['production'],
    unavailable: closed,
    needs: 'reason',
    apply(draft, task, why) {
      rejectTask(draft, task, 'failed', why);
      draft.revise('production', { result: 'fail', sealed: draft.stamp });
      freeze(draft, 'production', 'fail', why);
      draft.changeUnit({ tested: true });
    }
  },
  retest: {
    stages: ['production'],
    unavailable: notRejected,
    apply: (draft, _task, why) => reopenTest(draft, why.reason)
  },
  start: {
    stages: ['crating'],
    unavailable: closed,
    apply: (draft) => draft.revise('crating', { status: 'in_progress' })
  },
  confirm: {
    stages: ['crating'],
    unavailable: (task) => closed(task) ?? (task.status === 'pending' ? { code: 'start_first' } : null),
    blockers: gateBlockers,
    apply(draft) {
      approve(draft, 'crating');
      reach(draft, 'shipping');
      if (!draft.unit.stages.accounting) reach(draft, 'accounting');
    }
  },
  verify: {
    stages: ['accounting'],
    unavailable: closed,
    blockers: (_unit, task) => [
      ...(['invoiceNo', 'amount', 'currency'] as const).filter((field) => !task.payment?.[field]).map(missing),
      ...checklistBlockers(task)
    ],
    apply(draft, _task, why) {
      approve(draft, 'accounting');
      reviewPayment(draft, 'verified', why);
      draft.notify('payment_verified', { stage: 'accounting', roles: ['shipping'] });
    }
  },
  reject: {
    stages: ['accounting'],
    unavailable: closed,
    needs: 'note',
    apply(draft, task, why) {
      rejectTask(draft, task, 'payment_rejected', why, ['shipping']);
      reviewPayment(draft, 'rejected', why);
    }
  },
  reopen: {
    stages: ['accounting'],
    unavailable(task, unit) {
      if (isDispatched(unit)) return { code: 'already_dispatched' };
      return closed(task) ? null : { code: 'not_reviewed' };
    },
    needs: 'reason',
    apply: reopenPayment
  },
  dispatch: {
    stages: ['shipping'],
    unavailable: (task) => (task.sealed ? { code: 'already_dispatched' } : null),
    blockers: gateBlockers,
    audience: 'dealer',
    apply(draft, task) {
      const inspectionItems = blankItems(`${task.id}~report`, task.id, templateFor(draft, 'inspection')?.items ?? []);
      changeShipment(draft, { deliveryStatus: 'dispatched', dispatchedAt: draft.stamp.doneAt });
      draft.revise('shipping', { status: 'in_progress', sealed: draft.stamp, inspectionItems });
      for (const stage of SITE_STAGES) prepare(draft, stage);
      draft.notify('dispatched', { stage: 'shipping', dealerId: draft.unit.dealerId });
    }
  },
  deliver: {
    stages: ['shipping'],
    unavailable: (task) => closed(task) ?? (task.sealed ? null : { code: 'not_dispatched' }),
    audience: 'dealer',
    apply: deliver
  },
  complete: {
    stages: ['installation'],
    unavailable: (task) => closed(task) ?? (task.sealed ? { code: 'checklist_locked' } : null),
    blockers: gateBlockers,
    apply(draft, { assigneeId, assigneeName }) {
      draft.revise('installation', { status: 'in_progress', sealed: draft.stamp });
      reach(draft, 'commissioning');
      if (!draft.task('commissioning').assigneeId) draft.annotate('commissioning', { assigneeId, assigneeName });
    }
  },
  stop: {
    stages: SITE_STAGES,
    unavailable: closed,
    needs: 'reason',
    apply(draft, task, why) {
      rejectTask(draft, task, 'stopped', why);
      freeze(draft, task.stage, 'stopped', why);
    }
  },
  resume: {
    stages: SITE_STAGES,
    unavailable: notRejected,
    apply: (draft, { stage }) => draft.revise(stage, { status: 'in_progress', reason: null })
  },
  unsigned: {
    stages: SITE_STAGES,
    unavailable: (task) =>
      closed(task) ?? (task.stage === 'installation' && !task.sealed ? { code: 'not_complete' } : null),
    needs: 'reason',
    apply(draft, { stage, unsigned = [] }, why) {
      draft.revise(stage, { unsigned: [...unsigned, { ...draft.stamp, ...why }] });
      draft.notify('unsigned', { stage, detail: why.reason, roles: ['admin'] });
    }
  }
};

export const categoriesOf = (type: ActionType): readonly Category[] =>
  (ACTION_CATEGORIES as Partial<Record<ActionType, readonly Category[]>>)[type] ?? [];

/** Whether the task takes this action now. Its gate may still block it. */
export const takesAction = (unit: Unit, task: Task, type: ActionType) =>
  ACTION_RULES[type].stages.includes(task.stage) && !ACTION_RULES[type].unavailable(task, unit);

export function act(draft: Draft, stage: Stage, { type, reason = null, category = null }: Action): void {
  const rule = ACTION_RULES[type];
  const task = draft.task(stage);
  if (!rule.stages.includes(stage)) throw refuse('wrong_stage', { stage });
  const unavailable = rule.unavailable(task, draft.unit);
  if (unavailable) assertClear([unavailable]);
  if (rule.needs && !reason) throw invalidField('action.reason', 'required', { field: rule.needs });
  if (category && !categoriesOf(type).includes(category)) throw invalidField('action.category', 'invalid');
  assertClear(rule.blockers?.(draft.unit, task, draft.context.provisional) ?? []);

  draft.log(type, { stage, detail: reason, audience: rule.audience });
  rule.apply(draft, task, { reason, category });
}
