import { isAdmin } from '../access';
import type { MaintenanceCommand } from '../api';
import type { Actor, MaintenanceEntry } from '../model';
import { assertVersion, forbidden, invalidField, notFound, refuse } from '../refusal';
import { revisedBy, type Context } from '../workflow/context';
import { authorize } from '../workflow/execute';

export const canChangeEntry = (actor: Actor, entry: MaintenanceEntry) => entry.createdBy === actor.id || isAdmin(actor);

function technician({ actor, colleague }: Context, id: string) {
  const person = id === actor.id ? actor : colleague(id);
  if (!person) throw invalidField('technicianId', 'unknown_person');
  return { technicianId: person.id, technicianName: person.name };
}

/** The entry after a command, or null once deleted. The caller has checked that the unit exists. */
export function executeMaintenance(
  entry: MaintenanceEntry | null,
  command: MaintenanceCommand,
  context: Context
): MaintenanceEntry | null {
  const { actor } = context;
  authorize(actor, null, command);
  if (command.type === 'createMaintenance') {
    if (entry) throw refuse('id_taken');
    const { unitId, date, work, parts, technicianId } = command.body;
    const who = technician(context, technicianId ?? actor.id);
    return {
      id: command.id,
      unitId,
      date,
      work,
      parts: parts ?? '',
      ...who,
      createdBy: actor.id,
      ...revisedBy(context, 1)
    };
  }
  if (!entry) throw notFound();
  if (!canChangeEntry(actor, entry)) throw forbidden();
  assertVersion(entry, command.body.version);
  if (command.type === 'deleteMaintenance') return null;

  const { date = entry.date, work = entry.work, parts = entry.parts, technicianId } = command.body;
  const who = technicianId && technicianId !== entry.technicianId ? technician(context, technicianId) : {};
  return { ...entry, date, work, parts: parts ?? '', ...who, ...revisedBy(context, entry.version + 1) };
}
