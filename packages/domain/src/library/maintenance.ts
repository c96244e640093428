import { isAdmin } from '../access';
import type { MaintenanceCommand } from '../api';
import { assertNotFuture, latestDayAt } from '../calendar';
import { mergeFields, valuesOf } from '../merge';
import type { Actor, MaintenanceEntry } from '../model';
import { assertVersion, forbidden, invalidField, lastEditorOf, notFound, refuse } from '../refusal';
import { revisedBy, type Context } from '../workflow/context';
import { authorize } from '../workflow/execute';
import { assertSeen } from '../workflow/seen';
import { outcomeOfEdit, type LibraryOutcome } from './outcome';

export const MAINTENANCE_FIELDS = ['date', 'technicianId', 'work', 'parts'] as const;

export const canChangeEntry = (actor: Actor, entry: MaintenanceEntry) => entry.createdBy === actor.id || isAdmin(actor);

/** Sorts a log by date, and a day's entries as they were written. Those with no time of writing come first. */
export const placeInLog = ({ date, createdAt, id }: MaintenanceEntry) => date + (createdAt ? `~${createdAt}` : '') + id;

function technician({ actor, colleague }: Context, id: string) {
  const person = id === actor.id ? actor : colleague(id);
  if (!person) throw invalidField('technicianId', 'unknown_person');
  return { technicianId: person.id, technicianName: person.name };
}

/** The caller has checked that the unit exists. */
export function executeMaintenance(
  entry: MaintenanceEntry | null,
  command: MaintenanceCommand,
  context: Context
): LibraryOutcome<MaintenanceEntry> {
  const { actor } = context;
  authorize(actor, null, command);
  if (command.type === 'createMaintenance') {
    if (entry) throw refuse('id_taken');
    const { unitId, date, work, parts, technicianId } = command.body;
    assertNotFuture('date', date, latestDayAt(context.now));
    const who = technician(context, technicianId ?? actor.id);
    const record = {
      id: command.id,
      unitId,
      date,
      work,
      parts: parts ?? '',
      ...who,
      createdAt: command.body.doneAt ?? context.now,
      createdBy: actor.id,
      ...revisedBy(context, 1)
    };
    return { record, declined: null };
  }
  if (!entry) throw notFound();
  if (!canChangeEntry(actor, entry)) throw forbidden();
  assertVersion(entry, command.body.version);
  if (command.type === 'deleteMaintenance') {
    assertSeen(valuesOf(entry, MAINTENANCE_FIELDS), command.body.seen, lastEditorOf(entry));
    return { record: null, declined: null };
  }

  const { doneAt, version, was, ...changes } = command.body;
  const merge = mergeFields(entry, changes, was);
  const { date = entry.date, work = entry.work, parts = entry.parts, technicianId } = merge.merged;
  if (date !== entry.date) assertNotFuture('date', date, latestDayAt(context.now));
  const who = technicianId && technicianId !== entry.technicianId ? technician(context, technicianId) : {};
  const edited = { ...entry, date, work, parts: parts ?? '', ...who, ...revisedBy(context, entry.version + 1) };
  return outcomeOfEdit(entry, edited, merge);
}
