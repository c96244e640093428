import { dayOf } from '../calendar';
import { firstTimerDue, isFailing, progressOf } from '../checklist';
import { isClaimOpen } from '../claims';
import type { HistoryCode, NoticeCode } from '../messages';
import {
  STAGE_RULES,
  type Finish,
  type HistoryEvent,
  type Instant,
  type Notice,
  type Stage,
  type Stamp,
  type Standing,
  type Task,
  type Unit,
  type UnitFile
} from '../model';
import { notFound, type Refusal } from '../refusal';
import { revisedBy, stampOf, type Context } from './context';
import { wrongPlate } from './plate';
import { stallOf } from './stall';

export interface Effects {
  /** Records that did not change are the same objects as before. Null once the unit is deleted. */
  file: UnitFile | null;
  events: HistoryEvent[];
  notices: Notice[];
}

const standingOf = (task: Task, finished: Finish | undefined): Standing => ({
  reach: task.reach,
  status: task.status,
  sealed: task.sealed !== null,
  failing: task.items.some(isFailing) || wrongPlate(task).length > 0,
  ...firstTimerDue(task.items),
  assigneeId: task.assigneeId,
  assigneeName: task.assigneeName,
  since: task.createdAt,
  ...stallOf(task),
  ...(finished && { finished })
});

function deliveryOf({ reach, shipment }: Task): Unit['delivery'] {
  if (reach !== 'reached' || !shipment) return null;
  const { deliveryStatus, dispatchedAt, deliveredAt, refusedAt, carrier, trackingNo } = shipment;
  const leftBehindAt = shipment.leftBehind?.at(-1)?.doneAt;
  return { status: deliveryStatus, dispatchedAt, deliveredAt, refusedAt, leftBehindAt, carrier, trackingNo };
}

function differs<T extends object>(a: T | null | undefined, b: T | null): boolean {
  if (!a || !b) return Boolean(a) !== Boolean(b);
  for (const key in { ...a, ...b }) if (a[key] !== b[key]) return true;
  return false;
}

/** A unit's records while one command changes them. It keeps the unit's summary of its tasks true at every step. */
export class UnitUpdate {
  unit: Unit;
  readonly tasks: UnitFile['tasks'];
  readonly stamp: Stamp;
  /** Why a part of the command was not applied. The rest of it stands. */
  declined: Refusal | null = null;
  private readonly events: HistoryEvent[] = [];
  private readonly notices: Notice[] = [];

  constructor(
    private readonly before: UnitFile,
    readonly context: Context,
    doneAt?: Instant
  ) {
    this.unit = before.unit;
    this.tasks = { ...before.tasks };
    this.stamp = stampOf(context, doneAt);
  }

  task(stage: Stage): Task {
    const task = this.tasks[stage];
    if (!task) throw notFound();
    return task;
  }

  changeUnit(changes: Partial<Unit>): void {
    this.unit = { ...this.unit, ...changes };
  }

  /** Changes a task and leaves its version, as photos and assignment do. */
  annotate(stage: Stage, changes: Partial<Task>): void {
    this.put({ ...this.task(stage), ...changes });
  }

  /** Changes a task and raises its version, once however often one command calls this. */
  revise(stage: Stage, changes: Partial<Task>): void {
    this.annotate(stage, { ...changes, ...revisedBy(this.context, (this.before.tasks[stage]?.version ?? 0) + 1) });
  }

  put(changed: Task): void {
    const task = { ...changed, progress: progressOf(changed.items, changed.status === 'approved') };
    this.tasks[task.stage] = task;
    const standing = standingOf(task, this.finishOf(task));
    if (differs(this.unit.stages[task.stage], standing)) {
      this.changeUnit({ stages: { ...this.unit.stages, [task.stage]: standing } });
    }
    if (STAGE_RULES[task.stage].delivers && differs(this.unit.delivery, deliveryOf(task))) {
      this.changeUnit({ delivery: deliveryOf(task) });
    }
  }

  /** The command that approves a task is what finishes it. Later ones, such as a second report, leave that alone. */
  private finishOf({ stage, status }: Task): Finish | undefined {
    if (status !== 'approved') return undefined;
    const standing = this.unit.stages[stage];
    if (standing?.status === 'approved') return standing.finished;
    const { role, dealerId } = this.context.actor;
    return { by: this.stamp.by, doneAt: this.stamp.doneAt, ...(role === 'dealer' && dealerId && { dealerId }) };
  }

  log(code: HistoryCode, event: Partial<HistoryEvent> = {}): void {
    const { stage = null, audience = 'staff' } = event;
    // Where a device's clock was corrected or not believed, what it said is kept as evidence.
    const deviceTime = this.context.made?.doneAt;
    const corrected = deviceTime && deviceTime !== this.stamp.doneAt && { deviceTime };
    this.events.push({
      unitId: this.unit.id,
      code,
      detail: null,
      dealerId: audience === 'dealer' ? this.unit.dealerId : null,
      ...this.stamp,
      ...event,
      stage,
      audience,
      params: { ...(stage && { stage }), ...corrected, ...event.params }
    });
  }

  notify(code: NoticeCode, notice: Partial<Notice>): void {
    const { id: unitId, serial } = this.unit;
    this.notices.push({
      code,
      unitId,
      serial,
      stage: null,
      detail: null,
      roles: [],
      userIds: [],
      dealerId: null,
      ...notice
    });
  }

  finish(): Effects {
    const { stages, holds, openItems, damageCases, finishedAt } = this.unit;
    const { settings, now } = this.context;
    // A finished oven leaves the phones, and with it would go the deadlines of its claim.
    const claiming = damageCases.some((damage) => isClaimOpen(damage, settings, dayOf(now, settings.timeZone)));
    const finished =
      stages.commissioning?.status === 'approved' &&
      !holds.length &&
      !claiming &&
      openItems.every((item) => item.closed);
    if (finished !== (finishedAt !== null)) this.changeUnit({ finishedAt: finished ? this.stamp.at : null });
    return { file: { unit: this.unit, tasks: this.tasks }, events: this.events, notices: this.notices };
  }
}
