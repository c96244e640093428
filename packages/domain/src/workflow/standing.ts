import { canWork, isAdmin } from '../access';
import { daysBefore } from '../calendar';
import { LIMITS } from '../limits';
import type { Term } from '../messages';
import {
  isSiteStage,
  STAGES,
  type Actor,
  type Instant,
  type Stage,
  type StageCounts,
  type Status,
  type Unit
} from '../model';

/** A status in the words of its stage. */
export type State = Term<'state'>;

export const stateFor = (stage: Stage, status: Status): State =>
  stage === 'crating' && status === 'approved' ? 'confirmed' : status;

export function stateOf(unit: Pick<Unit, 'stages' | 'delivery'>, stage: Stage): State {
  const standing = unit.stages[stage];
  if (standing?.reach === 'ahead' && stage === 'installation' && standing.status === 'pending') return 'incoming';
  if (!standing || standing.reach === 'withdrawn' || (standing.reach === 'ahead' && stage !== 'installation')) {
    return 'not_reached';
  }
  const { status, sealed } = standing;
  if (stage === 'shipping' && unit.delivery?.status === 'dispatched') return 'dispatched';
  if (stage === 'shipping' && unit.delivery?.status === 'delivered') return 'awaiting_inspection';
  if (stage === 'shipping' && unit.delivery?.status === 'verified') return 'inspected';
  if (stage === 'installation' && status === 'in_progress' && sealed) return 'awaiting_handover';
  return status === 'rejected' && isSiteStage(stage) ? 'stopped' : stateFor(stage, status);
}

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
