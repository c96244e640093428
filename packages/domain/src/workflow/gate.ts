import { doubtIn, faultIn, gapsIn } from '../checklist';
import { STAGE_RULES, STAGES, type Hold, type Stage, type Task, type Unit } from '../model';
import type { Obstacle } from '../refusal';
import { instrumentBlockers, type AtRegister } from '../register/calibration';
import type { Context } from './context';
import { fuelBlockers } from './fuel';
import { wrongPlate } from './plate';

/** Who stands at a gate. On a phone, an oven that is on its way counts as delivered, and the server judges again. */
export type AtGate = Pick<Context, 'actor' | 'hasHadFuel'> & AtRegister;

export const missing = (field: string): Obstacle => ({ code: 'required', params: { field } });

export const holdBlockers = (holds: readonly Hold[]): Obstacle[] =>
  holds.map(({ reason, news }) => ({ code: 'on_hold', params: { reason }, ...(news && { news }) }));

/** A sealed checklist takes no answers, so a question about one of its readings could never be settled. */
export const checklistBlockers = ({ items, attachments, sealed }: Task): Obstacle[] =>
  items.flatMap((item) => [...faultIn(item), ...(sealed ? [] : doubtIn(item)), ...gapsIn(item, attachments)]);

export const shipmentGaps = ({ shipment }: Task): Obstacle[] =>
  (['carrier', 'trackingNo'] as const).filter((field) => shipment && !shipment[field]).map(missing);

function isDone({ stages, delivery }: Unit, stage: Stage, provisional = false): boolean {
  const { signedAfterComplete, delivers } = STAGE_RULES[stage];
  const standing = stages[stage];
  if (signedAfterComplete && standing?.status === 'in_progress' && standing.sealed) return true;
  if (delivers && provisional && delivery?.status === 'dispatched') return true;
  return standing?.status === 'approved';
}

/**
 * A technician who marks an installation complete with no signal, and then finds a leak in commissioning, sends the leak
 * first. If its hold stopped Mark complete, commissioning would never open and the leak could never reach its task. So
 * that one step goes through, and the hold stays on until the leak is on the task.
 */
function opensItsTask({ quiet, by, news }: Hold, unit: Unit, task: Task, { actor, made }: AtGate): boolean {
  if (!news || by.id !== actor.id) return false;
  // The hold is not quiet if the phone had yet to hear of the delivery. Both times are then that one phone's.
  const cameAfter = made?.doneAt !== undefined && news.doneAt !== undefined && made.doneAt <= news.doneAt;
  if (!quiet && !cameAfter) return false;
  return STAGE_RULES[task.stage].opens.includes(news.stage) && unit.stages[news.stage]?.reach === 'ahead';
}

/** What is wrong on the oven's other open tasks. */
function troubleElsewhere({ stages }: Unit, task: Task): Obstacle[] {
  return STAGES.flatMap((stage): Obstacle[] => {
    const standing = stages[stage];
    const open = standing?.reach === 'reached' && standing.status !== 'approved';
    if (!open || stage === task.stage || STAGE_RULES[stage].aboutPayment) return [];
    const stopped: Obstacle[] = standing.status === 'rejected' ? [{ code: 'stage_stopped', params: { stage } }] : [];
    return standing.failing ? [{ code: 'stage_failing', params: { stage } }, ...stopped] : stopped;
  });
}

/**
 * The gate: all that stands between a task and Pass, Confirm, dispatch, Mark complete, handover or sign-off.
 * Nobody overrides it.
 */
export function gateBlockers(unit: Unit, task: Task, at: AtGate): Obstacle[] {
  const { after, waitsForPayment } = STAGE_RULES[task.stage];
  const unpaid = waitsForPayment && unit.stages.accounting?.status !== 'approved';
  const undone = after.filter((stage) => !isDone(unit, stage, at.provisional));
  return [
    ...(unpaid ? [{ code: 'payment_not_verified' } as const] : []),
    ...holdBlockers(unit.holds.filter((hold) => !opensItsTask(hold, unit, task, at))),
    ...undone.map((stage): Obstacle => ({ code: 'stage_undone', params: { stage } })),
    ...troubleElsewhere(unit, task),
    ...fuelBlockers(unit, task, at),
    ...wrongPlate(task),
    ...shipmentGaps(task),
    ...checklistBlockers(task),
    ...instrumentBlockers(unit, task, at)
  ];
}
