import { canWork } from '../access';
import type { Command } from '../api/commands';
import type { Stage, Unit } from '../model';
import { forbidden, refuse } from '../refusal';
import type { UnitUpdate } from './unit-update';

export const canBeAssigned = (unit: Unit, stage: Stage) =>
  unit.stages[stage]?.reach !== 'withdrawn' && unit.stages[stage]?.status !== 'approved';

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
    update.annotate(stage, { assigneeId, assigneeName: null });
    return update.log('unassigned', { stage });
  }
  const person = assigneeId === actor.id ? actor : update.context.colleague(assigneeId);
  if (!person || !canWork({ role: person.role, dealerId: null }, stage)) throw refuse('unknown_person');
  update.annotate(stage, { assigneeId, assigneeName: person.name });
  update.log('assigned', { stage, params: { name: person.name } });
  if (assigneeId !== actor.id) update.notify('task_assigned', { stage, userIds: [assigneeId] });
}
