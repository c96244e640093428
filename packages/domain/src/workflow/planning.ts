// The day and the person of a job, and of the return visit that open items make.
import { canWork, isAdmin, viewUnit } from '../access';
import type { Command } from '../api/commands';
import { jobOf, needsReturnVisit, returnVisitFrom, type Job } from '../jobs';
import { mergeFields } from '../merge';
import type { Actor, Instant, ReturnVisit } from '../model';
import { conflict, forbidden, lastEditorOf, refuse } from '../refusal';
import { assign } from './assignment';
import { believedTime } from './believed-time';
import { jobStageOf } from './standing';
import type { UnitUpdate } from './unit-update';

/** When a command was given at the site. A phone's clock is believed only between the dispatch and the arrival. */
export const timeAtSite = ({ context, unit }: UnitUpdate): Instant =>
  believedTime(context, unit.delivery?.dispatchedAt ?? unit.createdAt);

/** An admin plans any job. A technician plans their own, and those that are nobody's. */
export const canPlan = (actor: Actor, { assigneeId }: Pick<Job, 'assigneeId'>) =>
  isAdmin(actor) || (canWork(actor, 'commissioning') && (assigneeId === null || assigneeId === actor.id));

/**
 * A day and a person are one arrangement, so an edit of them stands or falls whole: half of it beside a colleague's
 * half would send someone out on a day that nobody agreed with them.
 */
function assertMayPlan<Plan extends { assigneeId?: string | null }>(
  { unit, context: { actor } }: UnitUpdate,
  job: Job,
  standing: Required<Plan>,
  plan: Plan,
  was?: Record<string, unknown>
): void {
  const { merged, clashed } = mergeFields(standing, plan, was);
  const fields = [...clashed, ...Object.keys(merged)];
  if (clashed.length) throw conflict(unit.plannedBy ?? lastEditorOf(unit), { fields, current: viewUnit(actor, unit) });
  if (!canPlan(actor, job)) throw refuse('already_taken', { name: job.assigneeName ?? '' });
  if (!isAdmin(actor) && plan.assigneeId && plan.assigneeId !== actor.id) throw forbidden();
}

export function planVisit(update: UnitUpdate, { body }: Command<'planVisit'>): void {
  const { visitOn, assigneeId, was } = body;
  const job = jobOf(update.unit);
  if (!job?.stage) throw refuse('no_job');
  const { stage, day } = job;
  assertMayPlan(update, job, { visitOn: day, assigneeId: job.assigneeId }, { visitOn, assigneeId }, was);

  const changesHands = assigneeId !== undefined && assigneeId !== job.assigneeId;
  const moves = visitOn !== undefined && visitOn !== day;
  if (changesHands) {
    assign(update, stage, { type: 'assign', id: update.task(stage).id, unitId: job.unit.id, body: { assigneeId } });
  }
  if (moves) {
    update.changeUnit({ visitOn });
    update.log(visitOn ? 'visit_planned' : 'visit_unplanned', { params: { day: visitOn ?? '' } });
  }
  if (moves && !changesHands && job.assigneeId) update.notify('visit_moved', { stage, userIds: [job.assigneeId] });
  if (moves || changesHands) update.changeUnit({ plannedBy: update.stamp.by });
}

function ownerNamed({ context }: UnitUpdate, id: string | null): Pick<ReturnVisit, 'assigneeId' | 'assigneeName'> {
  if (id === null) return { assigneeId: null, assigneeName: null };
  const person = id === context.actor.id ? context.actor : context.colleague(id);
  if (!person || !canWork({ role: person.role, dealerId: null }, 'commissioning')) throw refuse('unknown_person');
  return { assigneeId: id, assigneeName: person.name };
}

export function planReturn(update: UnitUpdate, { body }: Command<'planReturn'>): void {
  const { returnBy, assigneeId, was } = body;
  const [job, before] = [jobOf(update.unit), update.unit.returnVisit];
  if (!job || !before) throw refuse('no_return_visit');
  assertMayPlan(
    update,
    job,
    { returnBy: before.returnBy, assigneeId: before.assigneeId },
    { returnBy, assigneeId },
    was
  );

  const changesHands = assigneeId !== undefined && assigneeId !== before.assigneeId;
  const visit = {
    ...before,
    ...(changesHands && ownerNamed(update, assigneeId)),
    returnBy: returnBy ?? before.returnBy
  };
  if (!changesHands && visit.returnBy === before.returnBy) return;
  update.changeUnit({ returnVisit: visit, plannedBy: update.stamp.by });
  update.log('return_planned', { params: { day: visit.returnBy }, detail: visit.assigneeName });
  if (visit.assigneeId) update.notify('return_planned', { userIds: [visit.assigneeId] });
}

/** A job's day goes with the job. A return visit stands for as long as a signed-off oven has an open item. */
export function followVisits(update: UnitUpdate): void {
  const { unit, context, stamp } = update;
  if (unit.visitOn && !jobStageOf(unit)) update.changeUnit({ visitOn: null });
  const isDue = needsReturnVisit(unit);
  if (!isDue && unit.returnVisit) update.changeUnit({ returnVisit: undefined });
  if (!isDue || unit.returnVisit) return;
  // Whoever left the site with work open knows it best. An admin's item waits for someone to be named.
  const owner = isAdmin(context.actor) ? null : stamp.by;
  update.changeUnit({ returnVisit: returnVisitFrom(timeAtSite(update), owner, context.settings.timeZone) });
  update.notify('return_visit', { roles: ['admin'] });
}
