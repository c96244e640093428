import type { InferType, AnySchema } from 'yup';
import { parseTaskId } from '../ids';
import * as input from '../input';
import type { Stage } from '../model';
import { notFound } from '../refusal';
import type { ApiRequest } from './protocol';
import type { Route } from './routes';

/** Every write that can wait in a phone's queue. One that `creates` makes a record with the command's id. */
export const COMMANDS = {
  createUnit: { route: 'POST /units', schema: input.createUnitSchema, creates: true },
  editUnit: { route: 'PATCH /units/:id', schema: input.editUnitSchema },
  deleteUnit: { route: 'DELETE /units/:id', schema: input.deleteSchema },
  sendBack: { route: 'POST /units/:id/send-back', schema: input.noteSchema },
  hold: { route: 'POST /units/:id/holds', schema: input.holdSchema, creates: true },
  releaseHold: { route: 'POST /holds/:id/release', schema: input.noteSchema },
  addOpenItem: { route: 'POST /units/:id/open-items', schema: input.openItemSchema, creates: true },
  closeOpenItem: { route: 'POST /units/:id/open-items/:itemId/close', schema: input.noteSchema },
  editTask: { route: 'PATCH /tasks/:id', schema: input.editTaskSchema },
  assign: { route: 'POST /tasks/:id/assign', schema: input.assignSchema },
  attach: { route: 'POST /attachments', schema: input.attachSchema, creates: true },
  detach: { route: 'DELETE /attachments/:id', schema: input.deleteSchema },
  inspect: { route: 'POST /inspections', schema: input.inspectSchema, creates: true },
  decideDamage: { route: 'POST /inspections/:id/decision', schema: input.decisionSchema },
  recordClaim: { route: 'PATCH /inspections/:id/claim', schema: input.claimSchema },
  handover: { route: 'POST /handovers', schema: input.handoverSchema, creates: true },
  createMaintenance: { route: 'POST /maintenance', schema: input.createMaintenanceSchema, creates: true },
  editMaintenance: { route: 'PATCH /maintenance/:id', schema: input.editMaintenanceSchema },
  deleteMaintenance: { route: 'DELETE /maintenance/:id', schema: input.deleteSchema },
  createRecipe: { route: 'POST /recipes', schema: input.createRecipeSchema, creates: true },
  editRecipe: { route: 'PATCH /recipes/:id', schema: input.editRecipeSchema },
  deleteRecipe: { route: 'DELETE /recipes/:id', schema: input.deleteSchema }
} as const satisfies Record<string, { route: Route; schema: AnySchema; creates?: true }>;

export type CommandType = keyof typeof COMMANDS;
export type Body<T extends CommandType> = InferType<(typeof COMMANDS)[T]['schema']>;

/**
 * `id` is the record that the command makes or changes. `unitId` is the unit that it belongs to: null for a recipe,
 * and, straight from a request, for a hold, photo, inspection or maintenance entry that has yet to be looked up.
 */
export type Command<T extends CommandType = CommandType> = {
  [K in T]: { type: K; id: string; unitId: string | null; body: Body<K> };
}[T];

export type Answer = NonNullable<Body<'editTask'>['answers']>[number];
export type Action = NonNullable<Body<'editTask'>['action']>;

export type MaintenanceCommand = Command<'createMaintenance' | 'editMaintenance' | 'deleteMaintenance'>;
export type RecipeCommand = Command<'createRecipe' | 'editRecipe' | 'deleteRecipe'>;
export type UnitCommand = Exclude<Command, MaintenanceCommand | RecipeCommand>;

export const isMaintenanceCommand = (command: Command): command is MaintenanceCommand =>
  command.type.endsWith('Maintenance');
export const isRecipeCommand = (command: Command): command is RecipeCommand => command.type.endsWith('Recipe');
export const isUnitCommand = (command: Command): command is UnitCommand =>
  !isMaintenanceCommand(command) && !isRecipeCommand(command);

export const creates = (type: CommandType) => 'creates' in COMMANDS[type];

/** The task that a command names, if it names one. */
export function taskIdIn(command: Command): string | null {
  if (command.type === 'editTask' || command.type === 'assign') return command.id;
  return 'taskId' in command.body ? command.body.taskId : null;
}

export const stageIn = (command: Command): Stage | null => parseTaskId(taskIdIn(command) ?? '')?.stage ?? null;

const namesUnit = (type: CommandType) => COMMANDS[type].route.includes(' /units');

/** Reads a request's path parameters and body (for DELETE, its query) into a command, or refuses it. */
export function readCommand(
  type: CommandType,
  params: { id?: string; itemId?: string },
  sent: unknown,
  newId: () => string
): Command {
  const body: { id?: string; unitId?: string | null } = input.parse<AnySchema>(COMMANDS[type].schema, sent);
  const id = creates(type) ? (body.id ?? newId()) : (params.itemId ?? params.id ?? '');
  const command = { type, id, unitId: null, body } as Command;
  const taskId = taskIdIn(command);
  if (taskId !== null) {
    const task = parseTaskId(taskId);
    if (!task) throw notFound();
    return { ...command, unitId: task.unitId };
  }
  if (namesUnit(type)) return { ...command, unitId: params.id ?? id };
  return command.type === 'createMaintenance' ? { ...command, unitId: command.body.unitId } : command;
}

export function requestFor({ type, id, unitId, body }: Command): ApiRequest {
  const [method, pattern] = COMMANDS[type].route.split(' ') as [ApiRequest['method'], string];
  const path = pattern.replace(':id', namesUnit(type) ? (unitId ?? id) : id).replace(':itemId', id);
  if (method === 'DELETE') return { method, path, query: body as ApiRequest['query'] };
  return { method, path, body: creates(type) ? { ...body, id } : body };
}
