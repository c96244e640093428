import type { InferType, AnySchema } from 'yup';
import { parseTaskId } from '../ids';
import * as input from '../input';
import type { Stage } from '../model';
import { notFound } from '../refusal';
import type { ApiRequest } from './protocol';
import type { Route } from './routes';

/** How a command travels. What it does is in `UNIT_COMMAND_RULES`, or in `library` for recipes and maintenance. */
interface CommandShape {
  route: Route;
  schema: AnySchema;
  /** The kind of record that it changes. Tasks, holds, photos and reports are parts of their unit. */
  changes: 'unit' | 'maintenance' | 'recipe';
  /** What `:id` in its route names, if that is a unit or a task. */
  pathNames?: 'unit' | 'task';
  /** It makes a record with the command's id. */
  creates?: true;
}

/** Every write that can wait in a phone's queue. */
export const COMMANDS = {
  createUnit: {
    route: 'POST /units',
    schema: input.createUnitSchema,
    changes: 'unit',
    pathNames: 'unit',
    creates: true
  },
  editUnit: { route: 'PATCH /units/:id', schema: input.editUnitSchema, changes: 'unit', pathNames: 'unit' },
  setFuel: { route: 'POST /units/:id/fuel', schema: input.fuelSchema, changes: 'unit', pathNames: 'unit' },
  deleteUnit: { route: 'DELETE /units/:id', schema: input.deleteSchema, changes: 'unit', pathNames: 'unit' },
  sendBack: { route: 'POST /units/:id/send-back', schema: input.noteSchema, changes: 'unit', pathNames: 'unit' },
  hold: { route: 'POST /units/:id/holds', schema: input.holdSchema, changes: 'unit', pathNames: 'unit', creates: true },
  releaseHold: { route: 'POST /holds/:id/release', schema: input.noteSchema, changes: 'unit' },
  addOpenItem: {
    route: 'POST /units/:id/open-items',
    schema: input.openItemSchema,
    changes: 'unit',
    pathNames: 'unit',
    creates: true
  },
  closeOpenItem: {
    route: 'POST /units/:id/open-items/:itemId/close',
    schema: input.noteSchema,
    changes: 'unit',
    pathNames: 'unit'
  },
  correctOpenItem: {
    route: 'PATCH /units/:id/open-items/:itemId',
    schema: input.correctOpenItemSchema,
    changes: 'unit',
    pathNames: 'unit'
  },
  planVisit: {
    route: 'PATCH /units/:id/visit',
    schema: input.planVisitSchema,
    changes: 'unit',
    pathNames: 'unit'
  },
  planReturn: {
    route: 'PATCH /units/:id/return-visit',
    schema: input.planReturnSchema,
    changes: 'unit',
    pathNames: 'unit'
  },
  mailCopy: {
    route: 'POST /units/:id/customer-copy',
    schema: input.mailCopySchema,
    changes: 'unit',
    pathNames: 'unit',
    creates: true
  },
  correctWarranty: {
    route: 'POST /units/:id/warranty-correction',
    schema: input.correctWarrantySchema,
    changes: 'unit',
    pathNames: 'unit'
  },
  answer: { route: 'PATCH /tasks/:id/items', schema: input.answerSchema, changes: 'unit', pathNames: 'task' },
  editTask: { route: 'PATCH /tasks/:id', schema: input.editTaskSchema, changes: 'unit', pathNames: 'task' },
  assign: { route: 'POST /tasks/:id/assign', schema: input.assignSchema, changes: 'unit', pathNames: 'task' },
  attach: { route: 'POST /attachments', schema: input.attachSchema, changes: 'unit', creates: true },
  detach: { route: 'DELETE /attachments/:id', schema: input.deleteSchema, changes: 'unit' },
  inspect: { route: 'POST /inspections', schema: input.inspectSchema, changes: 'unit', creates: true },
  markLeftBehind: {
    route: 'POST /tasks/:id/left-behind',
    schema: input.leftBehindSchema,
    changes: 'unit',
    pathNames: 'task'
  },
  correctFreight: {
    route: 'POST /tasks/:id/freight-correction',
    schema: input.correctFreightSchema,
    changes: 'unit',
    pathNames: 'task'
  },
  decideDamage: { route: 'POST /inspections/:id/decision', schema: input.decisionSchema, changes: 'unit' },
  recordClaim: { route: 'PATCH /inspections/:id/claim', schema: input.claimSchema, changes: 'unit' },
  handover: { route: 'POST /handovers', schema: input.handoverSchema, changes: 'unit', creates: true },
  createMaintenance: {
    route: 'POST /maintenance',
    schema: input.createMaintenanceSchema,
    changes: 'maintenance',
    creates: true
  },
  editMaintenance: { route: 'PATCH /maintenance/:id', schema: input.editMaintenanceSchema, changes: 'maintenance' },
  deleteMaintenance: { route: 'DELETE /maintenance/:id', schema: input.deleteSchema, changes: 'maintenance' },
  createRecipe: { route: 'POST /recipes', schema: input.createRecipeSchema, changes: 'recipe', creates: true },
  editRecipe: { route: 'PATCH /recipes/:id', schema: input.editRecipeSchema, changes: 'recipe' },
  deleteRecipe: { route: 'DELETE /recipes/:id', schema: input.deleteSchema, changes: 'recipe' }
} as const satisfies Record<string, CommandShape>;

export type CommandType = keyof typeof COMMANDS;
export type Body<T extends CommandType> = InferType<(typeof COMMANDS)[T]['schema']>;

/**
 * `id` is the record that the command makes or changes. `unitId` is the unit that it belongs to: null for a recipe,
 * and, straight from a request, for a hold, photo, inspection or maintenance entry that has yet to be looked up.
 */
export type Command<T extends CommandType = CommandType> = {
  [K in T]: { type: K; id: string; unitId: string | null; body: Body<K> };
}[T];

export type Answer = Body<'answer'>['answers'][number];
export type Action = NonNullable<Body<'editTask'>['action']>;
export type NewsReport = InferType<typeof input.newsReportSchema>;

type TypesThatChange<Kind> = {
  [T in CommandType]: (typeof COMMANDS)[T]['changes'] extends Kind ? T : never;
}[CommandType];

export type UnitCommandType = TypesThatChange<'unit'>;
export type UnitCommand = Command<UnitCommandType>;
export type MaintenanceCommand = Command<TypesThatChange<'maintenance'>>;
export type RecipeCommand = Command<TypesThatChange<'recipe'>>;

const shapeOf = (type: CommandType): CommandShape => COMMANDS[type];

export const isUnitCommand = (command: Command): command is UnitCommand => shapeOf(command.type).changes === 'unit';
export const isMaintenanceCommand = (command: Command): command is MaintenanceCommand =>
  shapeOf(command.type).changes === 'maintenance';
export const isRecipeCommand = (command: Command): command is RecipeCommand =>
  shapeOf(command.type).changes === 'recipe';

export const creates = (type: CommandType) => shapeOf(type).creates === true;

/** The task that a command names, if it names one. */
export function taskIdIn(command: Command): string | null {
  if (shapeOf(command.type).pathNames === 'task') return command.id;
  return 'taskId' in command.body ? command.body.taskId : null;
}

export const stageIn = (command: Command): Stage | null => parseTaskId(taskIdIn(command) ?? '')?.stage ?? null;

/** Builds a command of this type, with its body checked and cleaned by that type's schema. */
export function commandOf<T extends CommandType>(
  type: T,
  id: string,
  unitId: string | null,
  body: unknown
): Command<T> {
  return { type, id, unitId, body: input.parse(COMMANDS[type].schema, body) };
}

/** Reads a request's path parameters and body (for DELETE, its query) into a command, or refuses it. */
export function readCommand(
  type: CommandType,
  params: { id?: string; itemId?: string },
  sent: unknown,
  newId: () => string
): Command {
  const read: Command = commandOf(type, params.itemId ?? params.id ?? '', null, sent);
  const command = creates(type) ? { ...read, id: ('id' in read.body && read.body.id) || newId() } : read;
  const taskId = taskIdIn(command);
  if (taskId !== null) {
    const task = parseTaskId(taskId);
    if (!task) throw notFound();
    return { ...command, unitId: task.unitId };
  }
  if (shapeOf(type).pathNames === 'unit') return { ...command, unitId: params.id ?? command.id };
  return command.type === 'createMaintenance' ? { ...command, unitId: command.body.unitId } : command;
}

const METHODS = ['POST', 'PATCH', 'DELETE'] as const;

export function requestFor({ type, id, unitId, body }: Command): ApiRequest {
  const { route, pathNames } = shapeOf(type);
  const method = METHODS.find((name) => route.startsWith(name)) ?? 'POST';
  const pattern = route.slice(method.length + 1);
  const path = pattern.replace(':id', pathNames === 'unit' ? (unitId ?? id) : id).replace(':itemId', id);
  if (method !== 'DELETE') return { method, path, body: creates(type) ? { ...body, id } : body };
  return { method, path, query: Object.fromEntries(Object.entries(body).map(([name, value]) => [name, `${value}`])) };
}
