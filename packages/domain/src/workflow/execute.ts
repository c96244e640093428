import { canOpen, canSeeUnit, inspectionsOf, attachmentsOf, tasksIn, viewTaskWithPayment, viewUnit } from '../access';
import { COMMANDS, mayCall, stageIn, type Command, type UnitCommand } from '../api';
import { STAGES, type Actor, type Stage, type UnitFile } from '../model';
import { forbidden, notFound, Refusal, refuse } from '../refusal';
import { recordRefusal } from './bad-news';
import type { Context } from './context';
import { Draft, type Effects } from './draft';
import { assign, editTask } from './edit-task';
import { handover } from './handover';
import { hold, releaseHold, sendBack } from './holds';
import { decideDamage, inspect, recordClaim } from './inspections';
import { addOpenItem, closeOpenItem } from './open-items';
import { attach, detach } from './photos';
import { createUnit, deleteUnit, editUnit } from './units';

/** With a refusal, the effects are what it leaves behind (most leave nothing), and they must be saved all the same. */
export interface Execution extends Effects {
  refusal: Refusal | null;
}

/** The tasks that a command can read or change. Storage need load no others, nor templates unless it is all of them. */
export function stagesNeeded(command: UnitCommand): readonly Stage[] {
  const stage = stageIn(command);
  const local =
    command.type === 'attach' || command.type === 'assign' || (command.type === 'editTask' && !command.body.action);
  return stage && local ? [stage] : STAGES;
}

/** Checks role and scope alone. It comes before a receipt is read; `execute` checks again. */
export function authorize(actor: Actor, file: UnitFile | null, command: Command): void {
  if (!mayCall(actor.role, COMMANDS[command.type].route)) throw forbidden();
  if (!file) return;
  if (!canSeeUnit(actor, file.unit)) throw notFound();
  const stage = stageIn(command);
  if (stage && !canOpen(actor, file.unit, stage)) throw forbidden();
}

function run(draft: Draft, command: Exclude<UnitCommand, Command<'createUnit' | 'deleteUnit'>>): void {
  const stage = (): Stage => {
    const named = stageIn(command);
    if (!named) throw notFound();
    return named;
  };
  switch (command.type) {
    case 'editUnit':
      return editUnit(draft, command);
    case 'sendBack':
      return sendBack(draft, command.body.note);
    case 'hold':
      return hold(draft, command);
    case 'releaseHold':
      return releaseHold(draft, command);
    case 'addOpenItem':
      return addOpenItem(draft, command);
    case 'closeOpenItem':
      return closeOpenItem(draft, command);
    case 'editTask':
      return editTask(draft, stage(), command);
    case 'assign':
      return assign(draft, stage(), command);
    case 'attach':
      return attach(draft, stage(), command);
    case 'detach':
      return detach(draft, command);
    case 'inspect':
      if (stage() !== 'shipping') throw refuse('wrong_stage', { stage: stage() });
      return inspect(draft, command);
    case 'decideDamage':
      return decideDamage(draft, command);
    case 'recordClaim':
      return recordClaim(draft, command);
    case 'handover':
      return handover(draft, stage(), command);
  }
}

function attempt(file: UnitFile | null, command: UnitCommand, context: Context): Effects {
  authorize(context.actor, file, command);
  if (command.type === 'createUnit') {
    if (file) throw refuse('id_taken');
    return createUnit(command, context);
  }
  if (!file) throw notFound();
  if (command.type === 'deleteUnit') return deleteUnit(file.unit, command);
  const draft = new Draft(file, context, command.body.doneAt);
  run(draft, command);
  return draft.finish();
}

/**
 * The rulebook: a unit's records, a command and an actor in; changed records, history and notices, or a refusal, out.
 * The server runs it in a transaction, the phone to show an edit at once, and the fake in memory.
 */
export function execute(file: UnitFile | null, command: UnitCommand, context: Context): Execution {
  try {
    return { ...attempt(file, command, context), refusal: null };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    if (!file) return { file, events: [], notices: [], refusal };
    const draft = new Draft(file, context, command.body.doneAt);
    recordRefusal(draft, command, refusal);
    return { ...draft.finish(), refusal };
  }
}

/** The versions that a command produced, by record id. */
export function versionsMade(before: UnitFile | null, after: UnitFile | null): Record<string, number> {
  const records = (file: UnitFile | null) => (file ? [file.unit, ...tasksIn(file)] : []);
  const known = new Map(records(before).map(({ id, version }) => [id, version]));
  const raised = records(after).filter(({ id, version }) => known.get(id) !== version);
  return Object.fromEntries(raised.map(({ id, version }) => [id, version]));
}

/** The body of the reply to a command that was applied. */
export function resultOf(actor: Actor, file: UnitFile | null, command: UnitCommand): object {
  const { type, id } = command;
  if (!file || type === 'detach') return { id };
  const { unit } = file;
  const stage = stageIn(command);
  const task = stage && file.tasks[stage];
  const withId = (records: { id: string }[]) => records.find((record) => record.id === id) ?? { id };

  if (type === 'hold' || type === 'releaseHold') return withId([...unit.holds, ...unit.releasedHolds]);
  if (type === 'addOpenItem' || type === 'closeOpenItem') return withId(unit.openItems);
  if (type === 'decideDamage' || type === 'recordClaim') return withId(unit.damageCases);
  if (!task) return viewUnit(actor, unit);
  if (type === 'attach') return withId(attachmentsOf(task));
  if (type === 'inspect') return withId(inspectionsOf(task));
  return type === 'handover' ? (task.handover ?? { id }) : viewTaskWithPayment(actor, unit, task);
}

/** The ids of the holds, inspections and photos in a file: routes name these without their unit. */
export function partIdsOf(file: UnitFile): string[] {
  const { holds, releasedHolds } = file.unit;
  const ofTasks = tasksIn(file).flatMap((task) => [...attachmentsOf(task), ...inspectionsOf(task)]);
  return [...new Set([...holds, ...releasedHolds, ...ofTasks].map(({ id }) => id))];
}
