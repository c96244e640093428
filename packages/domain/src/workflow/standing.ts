import { canWork, isAdmin } from '../access';
import { daysBefore } from '../calendar';
import { LIMITS } from '../limits';
import type { Term } from '../messages';
import {
  ACTIONS,
  STAGE_RULES,
  STAGES,
  type Actor,
  type DeliveryStatus,
  type Instant,
  type Stage,
  type StageCounts,
  type Status,
  type Unit
} from '../model';
import { ACTION_RULES } from './actions';

/** A status in the words of its stage. */
export type State = Term<'state'>;

export const stateFor = (stage: Stage, status: Status): State =>
  status === 'approved' ? (STAGE_RULES[stage].states?.approved ?? status) : status;

const DELIVERY_STATES: Record<DeliveryStatus, State | null> = {
  queued: null,
  dispatched: 'dispatched',
  delivered: 'awaiting_inspection',
  verified: 'inspected'
};

export function stateOf(unit: Pick<Unit, 'stages' | 'delivery'>, stage: Stage): State {
  const standing = unit.stages[stage];
  const { workedAhead, delivers, signedAfterComplete, states } = STAGE_RULES[stage];
  if (!standing || standing.reach === 'withdrawn' || (standing.reach === 'ahead' && !workedAhead)) return 'not_reached';
  const { reach, status, sealed, stalledAt, failing } = standing;
  if (reach === 'ahead' && status === 'pending') return 'incoming';
  // Commissioning has no Mark complete. It waits once it was ready to be signed and nobody did.
  const isUnsigned = stalledAt !== undefined && !failing && unit.stages.installation?.sealed;
  if (status === 'in_progress' && (signedAfterComplete ? sealed : isUnsigned)) return 'awaiting_handover';
  if (delivers && unit.delivery?.refusedAt) return 'refused';
  const onTheRoad = delivers && unit.delivery ? DELIVERY_STATES[unit.delivery.status] : null;
  return onTheRoad ?? states?.[status] ?? status;
}

/** Every state that a task in this stage's queue can be in, in the order of the work. */
export function statesOf(stage: Stage): State[] {
  const { steps, delivers, atSite, states } = STAGE_RULES[stage];
  const found: State[] = ['pending', 'in_progress'];
  if (delivers) return [...found, ...Object.values(DELIVERY_STATES).filter((state) => state !== null), 'refused'];
  if (atSite) found.push('awaiting_handover');
  found.push(stateFor(stage, 'approved'));
  if (ACTIONS.some((action) => ACTION_RULES[action].rejects && steps.includes(action)))
    found.push(states?.rejected ?? 'rejected');
  return found;
}

/** A job is one oven's work at the site. This is the stage that it is at, or null if there is no job to do. */
export function jobStageOf({ stages }: Pick<Unit, 'stages'>): Stage | null {
  const { installation, commissioning } = stages;
  if (!installation || installation.reach === 'withdrawn' || commissioning?.status === 'approved') return null;
  const begun = installation.sealed && commissioning?.reach === 'reached' && commissioning.status !== 'pending';
  return installation.status === 'approved' || begun ? 'commissioning' : 'installation';
}

/** The stage that an oven is at: the furthest that it has reached, leaving aside its payment. */
export const currentStageOf = ({ stages }: Pick<Unit, 'stages'>): Stage | undefined =>
  STAGES.findLast((stage) => !STAGE_RULES[stage].aboutPayment && stages[stage]?.reach === 'reached');

/** The status under which a unit is queued and counted in a stage, or null if it is not there. */
export const countedStatus = (unit: Pick<Unit, 'stages'> | null | undefined, stage: Stage): Status | null =>
  unit?.stages[stage]?.reach === 'reached' ? unit.stages[stage].status : null;

export const zeroCounts = (stage: Stage): StageCounts => ({
  stage,
  pending: 0,
  in_progress: 0,
  approved: 0,
  rejected: 0
});

/** Adds a unit's tasks to the counts, or with -1 takes them off. */
export function countUnit(counts: StageCounts[], unit: Pick<Unit, 'stages'> | null | undefined, sign: 1 | -1): void {
  for (const row of counts) {
    const status = countedStatus(unit, row.stage);
    if (status) row[status] += sign;
  }
}

/** My queue: open work that is mine or unassigned. An admin also keeps every held unit, under its furthest stage. */
export function myStages(actor: Actor, unit: Unit): Stage[] {
  const mine = STAGES.filter((stage) => {
    const status = countedStatus(unit, stage);
    const assigneeId = unit.stages[stage]?.assigneeId;
    return status && status !== 'approved' && canWork(actor, stage) && (!assigneeId || assigneeId === actor.id);
  });
  if (mine.length || !isAdmin(actor) || !unit.holds.length) return mine;
  return STAGES.filter((stage) => countedStatus(unit, stage)).slice(-1);
}

/** Units finished before this are not kept on a phone. */
export const recentSince = (now: Instant) => daysBefore(now, LIMITS.recentDays);
export const isOpenOrRecent = (unit: Unit, since: Instant) => unit.finishedAt === null || unit.finishedAt >= since;
