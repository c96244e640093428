import { canOpen, canSeeUnit } from '../access';
import { COMMANDS, mayCall, stageIn, type Command, type NewsReport, type UnitCommand } from '../api';
import { STAGES, type Actor, type Stage, type UnitFile } from '../model';
import { forbidden, notFound, Refusal, refuse } from '../refusal';
import { believedTime } from './believed-time';
import { theUnit, UNIT_COMMAND_RULES, type ChangeType, type CommandRule } from './command-rules';
import type { Context } from './context';
import { liftLandedHolds, takeBadNews } from './news-holds';
import { followOpenPoints } from './open-items';
import { followVisits } from './planning';
import { recordRefusal } from './refused';
import { UnitUpdate, type Effects } from './unit-update';
import { createUnit, deleteUnit } from './units';

/** With a refusal, the effects are what it leaves behind (most leave nothing), and they must be saved all the same. */
export interface Execution extends Effects {
  refusal: Refusal | null;
  /** The refusal is of some answers or fields only, and the others were applied. */
  partly: boolean;
}

const ruleOf = <T extends ChangeType>(command: Command<T>): CommandRule<T> => UNIT_COMMAND_RULES[command.type];

const isChange = (command: UnitCommand): command is Command<ChangeType> =>
  Object.hasOwn(UNIT_COMMAND_RULES, command.type);

/** The tasks that a command can read or change. Storage need load no others. */
export function stagesNeeded(command: UnitCommand): readonly Stage[] {
  const stage = stageIn(command);
  return stage && isChange(command) && ruleOf(command).staysOnTask?.(command) ? [stage] : STAGES;
}

export const makesPart = (command: UnitCommand) => isChange(command) && ruleOf(command).makesPart === true;

/** Checks role and scope alone. It comes before a receipt is read; `execute` checks again. */
export function authorize(actor: Actor, file: UnitFile | null, command: Command): void {
  if (!mayCall(actor.role, COMMANDS[command.type].route)) throw forbidden();
  if (!file) return;
  if (!canSeeUnit(actor, file.unit)) throw notFound();
  const stage = stageIn(command);
  if (stage && !canOpen(actor, file.unit, stage)) throw forbidden();
}

function change(file: UnitFile, command: Command<ChangeType>, context: Context): Execution {
  const dated = { ...context, made: command.body };
  const stepBefore = ruleOf(command).stepBefore?.(file, command);
  const update = new UnitUpdate(file, dated, stepBefore ? believedTime(dated, stepBefore) : command.body.doneAt);
  ruleOf(command).apply(update, command);
  liftLandedHolds(update);
  followOpenPoints(update);
  followVisits(update);
  const refusal = update.declined;
  if (refusal) recordRefusal(update, command, refusal);
  return { ...update.finish(), refusal, partly: refusal !== null };
}

function apply(file: UnitFile | null, command: UnitCommand, context: Context): Execution {
  authorize(context.actor, file, command);
  if (command.type === 'createUnit') {
    if (file) throw refuse('id_taken');
    return { ...createUnit(command, context), refusal: null, partly: false };
  }
  if (!file) throw notFound();
  if (command.type === 'deleteUnit') return { ...deleteUnit(file.unit, command), refusal: null, partly: false };
  return change(file, command, context);
}

/** What a command leaves behind when it is refused, by the rulebook or before it gets there. */
export function executeRefused(
  file: UnitFile | null,
  command: UnitCommand,
  context: Context,
  refusal: Refusal
): Execution {
  if (!file) return { file, events: [], notices: [], refusal, partly: false };
  const update = new UnitUpdate(file, context, command.body.doneAt);
  recordRefusal(update, command, refusal);
  return { ...update.finish(), refusal, partly: false };
}

/**
 * The rulebook: a unit's records, a command and an actor in; changed records, history and notices, or a refusal, out.
 * The server runs it in a transaction, the phone to show an edit at once, and the fake in memory.
 */
export function execute(file: UnitFile | null, command: UnitCommand, context: Context): Execution {
  try {
    return apply(file, command, context);
  } catch (refusal) {
    if (refusal instanceof Refusal) return executeRefused(file, command, context, refusal);
    throw refusal;
  }
}

/** The one command that has no refusal. It needs the unit with the report's task. */
export function reportBadNews(file: UnitFile, report: NewsReport, context: Context): Effects {
  const update = new UnitUpdate(file, context, report.doneAt);
  takeBadNews(update, report);
  return update.finish();
}

/** The body of the reply to a command that was applied. */
export function resultOf(actor: Actor, file: UnitFile | null, command: UnitCommand): object {
  const { id } = command;
  if (!file) return { id };
  if (!isChange(command)) return theUnit({ actor, unit: file.unit });
  const stage = stageIn(command);
  return ruleOf(command).result({ ...file, actor, id, task: stage ? file.tasks[stage] : undefined }) ?? { id };
}
