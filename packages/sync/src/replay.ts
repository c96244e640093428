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

export interface Replayed {
  /** With a refusal the state is as it was, but for the fields of a form that did not clash. */
  state: LaneState;
  refusal: Refusal | null;
}

/** One command on top of a lane, through the rulebook. */
export function replay(state: LaneState, command: Command, context: Context): Replayed {
  const at: Context = { ...context, now: command.body.doneAt ?? context.now };
  if (isUnitCommand(command)) {
    const inked = command.type === 'attach' && command.body.purpose === 'signature';
    const { file, refusal, partly } = execute(state.file, command, { ...at, inked });
    return { state: refusal && (!partly || command.type === 'answer') ? state : { ...state, file }, refusal };
  }
  try {
    if (!isMaintenanceCommand(command)) {
      const { record, declined } = executeRecipe(state.recipe, command, at);
      return { state: { ...state, recipe: record }, refusal: declined };
    }
    const { record, declined } = executeMaintenance(state.entries[command.id] ?? null, command, at);
    return { state: { ...state, entries: { ...state.entries, [command.id]: record } }, refusal: declined };
  } catch (refusal) {
    if (refusal instanceof Refusal) return { state, refusal };
    throw refusal;
  }
}
