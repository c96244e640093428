import { canWork } from '../access';
import type { Command } from '../api/commands';
import { isSiteStage, SITE_STAGES, type Person, type Stage, type Unit } from '../model';
import { forbidden, refuse } from '../refusal';
import type { UnitUpdate } from './unit-update';

export const canBeAssigned = (unit: Unit, stage: Stage) =>
  unit.stages[stage]?.reach !== 'withdrawn' && unit.stages[stage]?.status !== 'approved';

/** A job is one person's, so its installation and its commissioning change hands together. */
export function giveTo(update: UnitUpdate, stage: Stage, person: Person | null): void {
  const stages = isSiteStage(stage) ? SITE_STAGES.filter((site) => canBeAssigned(update.unit, site)) : [stage];
  for (const open of stages)
    update.annotate(open, { assigneeId: person?.id ?? null, assigneeName: person?.name ?? null });
}

/** Staff take unassigned work and give back their own. An admin assigns anyone who works the stage. */
export function assign(update: UnitUpdate, stage: Stage, { body: { assigneeId } }: Command<'assign'>): void {
  const { actor } = update.context;
  const task = update.task(stage);
  if (!canBeAssigned(update.unit, stage)) throw refuse('already_closed');
  if (actor.role !== 'admin') {
    if (assigneeId !== null && assigneeId !== actor.id) throw forbidden();
    if (task.assigneeId && task.assigneeId !== actor.id)
      throw refuse('already_taken', { name: task.assigneeName ?? '' });
  }
  if (assigneeId === null) {
    giveTo(update, stage, null);
    return update.log('unassigned', { stage });
  }
  const person = assigneeId === actor.id ? actor : update.context.colleague(assigneeId);
  if (!person || !canWork({ role: person.role, dealerId: null }, stage)) throw refuse('unknown_person');
  giveTo(update, stage, { id: assigneeId, name: person.name });
  update.log('assigned', { stage, params: { name: person.name } });
  if (assigneeId !== actor.id) update.notify('task_assigned', { stage, userIds: [assigneeId] });
}
