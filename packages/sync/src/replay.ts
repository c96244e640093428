import {
  execute,
  executeMaintenance,
  executeRecipe,
  isMaintenanceCommand,
  isUnitCommand,
  parseTaskId,
  Refusal,
  type Command,
  type Context,
  type MaintenanceEntry,
  type Recipe,
  type Task,
  type UnitFile
} from '@ovens/domain';
import { subjectOf } from './edit';

/** Everything in one lane that an edit can change. In `entries` and `recipe`, null is deleted. */
export interface LaneState {
  file: UnitFile | null;
  entries: Readonly<Record<string, MaintenanceEntry | null>>;
  recipe: Recipe | null;
}

export function taskIn({ file }: LaneState, taskId: string): Task | undefined {
  const stage = parseTaskId(taskId)?.stage;
  return stage && file?.tasks[stage];
}

export function versionIn(state: LaneState, subject: string): number | undefined {
  const { file, entries, recipe } = state;
  if (parseTaskId(subject)) return taskIn(state, subject)?.version;
  return (entries[subject] ?? recipe ?? (file?.unit.id === subject ? file.unit : null))?.version;
}

export const carriesVersion = ({ type }: Pick<Command, 'type'>) => /^(edit|delete|handover)/.test(type);

export const withVersion = (command: Command, version: number | undefined) =>
  (carriesVersion(command) ? { ...command, body: { ...command.body, version } } : command) as Command;

export interface Step {
  state: LaneState;
  /** With a refusal the state is as it was. */
  refusal: Refusal | null;
  /** It is bad news that comes too late: the server will refuse it, and hold the unit for it. */
  tooLate?: boolean;
}

/** One command on top of a lane, through the rulebook. */
export function step(state: LaneState, queued: Command, context: Context): Step {
  const command = withVersion(queued, versionIn(state, subjectOf(queued)));
  const at: Context = { ...context, now: command.body.doneAt ?? context.now };
  if (isUnitCommand(command)) {
    const inked = command.type === 'attach' && command.body.purpose === 'signature';
    const { file, refusal, events } = execute(state.file, command, { ...at, inked });
    if (refusal) return { state, refusal, tooLate: events.some(({ code }) => code === 'held') };
    return { state: { ...state, file }, refusal };
  }
  try {
    if (!isMaintenanceCommand(command)) {
      return { state: { ...state, recipe: executeRecipe(state.recipe, command, at) }, refusal: null };
    }
    const entry = executeMaintenance(state.entries[command.id] ?? null, command, at);
    return { state: { ...state, entries: { ...state.entries, [command.id]: entry } }, refusal: null };
  } catch (refusal) {
    if (refusal instanceof Refusal) return { state, refusal };
    throw refusal;
  }
}
