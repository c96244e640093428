import {
  asText,
  CLAIM_FIELDS,
  fieldsIn,
  fieldValuesOf,
  jobOf,
  MAINTENANCE_FIELDS,
  photoIdsIn,
  RECIPE_FIELDS,
  UNIT_FIELDS,
  valuesCovered,
  valuesOf,
  type ActionType,
  type Command,
  type CommandType,
  type Task,
  type Values
} from '@ovens/domain';
import { taskIn, type LaneState } from './replay';

/** How the queue treats one type of command. */
interface EditRule<T extends CommandType> {
  /** The values that it writes and that merge, by field name or item id. */
  writes?(command: Command<T>): Values;
  /** The values that stand on its record, under the same keys. */
  standing?(state: LaneState, command: Command<T>): Values;
  /** The values that its author must have seen as they stand. */
  covers?(state: LaneState, command: Command<T>, readerId: string): Values | undefined;
  /** The ids of the photos that it cannot do without. */
  photos?(state: LaneState, command: Command<T>): string[];
  /** What to call its record, where the unit's serial does not say which one it is. */
  about?(state: LaneState, command: Command<T>): string | undefined;
  /** A carrier may be shown its time, so it carries the server's clock as this phone reckons it. */
  timed?(command: Command<T>): boolean;
  /** An `urgent` edit does not wait for earlier ones, and a `background` edit does not hold up later ones. */
  pace?: 'urgent' | 'background';
  /** It is work at the customer's site, although it names no task there. */
  atSite?: true;
}

const valuesIn = <T>(record: T | null | undefined, fields: readonly (keyof T & string)[]): Values =>
  record ? valuesOf(record, fields) : {};

const given = <T>(body: T, fields: readonly (keyof T & string)[]): Values =>
  valuesOf(
    body,
    fields.filter((field) => body[field] !== undefined)
  );

const always = () => true;
const unitValues = ({ file }: LaneState) => valuesIn(file?.unit, UNIT_FIELDS);
const recipeValues = ({ recipe }: LaneState) => valuesIn(recipe, RECIPE_FIELDS);
const entryValues = ({ entries }: LaneState, { id }: Command) => valuesIn(entries[id], MAINTENANCE_FIELDS);

function entryName({ entries }: LaneState, { id }: Command): string | undefined {
  const entry = entries[id];
  return entry ? `${entry.date} ${entry.work}` : undefined;
}

function covered(state: LaneState, taskId: string, readerId: string, step: ActionType | 'handover'): Values {
  const task = taskIn(state, taskId);
  return task && state.file ? valuesCovered(state.file.unit, task, readerId, step) : {};
}

function requiredPhotos(task: Task | undefined): string[] {
  const pictured = new Set(task?.items.filter(({ photo }) => photo === 'required').map(({ id }) => id));
  return task?.attachments.filter(({ itemId }) => pictured.has(itemId ?? '')).map(({ id }) => id) ?? [];
}

const EDIT_RULES: { [T in CommandType]: EditRule<T> } = {
  createUnit: {},
  editUnit: { writes: ({ body }) => given(body, UNIT_FIELDS), standing: unitValues },
  setFuel: {},
  deleteUnit: { covers: unitValues },
  sendBack: {},
  hold: { pace: 'urgent' },
  releaseHold: { about: ({ file }, { id }) => file?.unit.holds.find((hold) => hold.id === id)?.reason },
  addOpenItem: { atSite: true },
  closeOpenItem: {
    atSite: true,
    about: ({ file }, { id }) => file?.unit.openItems.find((item) => item.id === id)?.text
  },
  correctOpenItem: {
    atSite: true,
    writes: ({ body }) => given(body, ['text']),
    standing: ({ file }, { id }) =>
      valuesIn(
        file?.unit.openItems.find((item) => item.id === id),
        ['text']
      )
  },
  planVisit: {
    writes: ({ body }) => given(body, ['visitOn', 'assigneeId']),
    standing({ file }): Values {
      const job = file && jobOf(file.unit);
      return job?.stage ? { visitOn: job.day, assigneeId: job.assigneeId } : {};
    }
  },
  planReturn: {
    atSite: true,
    writes: ({ body }) => given(body, ['returnBy', 'assigneeId']),
    standing: ({ file }) => valuesIn(file?.unit.returnVisit, ['returnBy', 'assigneeId'])
  },
  mailCopy: { atSite: true },
  correctWarranty: {
    writes: ({ body }) => given(body, ['warrantyEndsOn']),
    standing: ({ file }) => valuesIn(file?.unit, ['warrantyEndsOn'])
  },
  answer: {
    writes: ({ body }) =>
      Object.fromEntries(body.answers.flatMap(({ itemId, value }) => (value === undefined ? [] : [[itemId, value]]))),
    standing: (state, { id }) => Object.fromEntries(taskIn(state, id)?.items.map((item) => [item.id, item.value]) ?? [])
  },
  editTask: {
    writes: ({ body }) =>
      Object.fromEntries(Object.entries(fieldsIn(body)).map(([key, value]) => [key, asText(value)])),
    standing(state, { id }) {
      const task = taskIn(state, id);
      return task ? fieldValuesOf(task) : {};
    },
    covers: (state, { id, body }, readerId) => body.action && covered(state, id, readerId, body.action.type),
    photos: (state, { id, body }) => (body.action ? requiredPhotos(taskIn(state, id)) : []),
    timed: ({ body }) => body.action?.type === 'deliver'
  },
  assign: {},
  attach: { pace: 'background', timed: always },
  detach: { photos: (_state, { id }) => [id] },
  inspect: { photos: (_state, { body }) => [...photoIdsIn(body), body.signatureId ?? ''], timed: always },
  markLeftBehind: { timed: always },
  correctFreight: {},
  decideDamage: {},
  recordClaim: {
    timed: always,
    writes: ({ body }) => given(body, CLAIM_FIELDS),
    standing({ file }, { id }) {
      const damage = file?.unit.damageCases.find((candidate) => candidate.id === id);
      return valuesIn(damage, CLAIM_FIELDS);
    }
  },
  handover: {
    covers: (state, { body }, readerId) => covered(state, body.taskId, readerId, 'handover'),
    photos: (state, { body }) => [...requiredPhotos(taskIn(state, body.taskId)), body.signatureId]
  },
  createMaintenance: {},
  editMaintenance: { writes: ({ body }) => given(body, MAINTENANCE_FIELDS), standing: entryValues, about: entryName },
  deleteMaintenance: { covers: entryValues, about: entryName },
  createRecipe: {},
  editRecipe: { writes: ({ body }) => given(body, RECIPE_FIELDS), standing: recipeValues },
  deleteRecipe: { covers: recipeValues }
};

export const ruleOf = <T extends CommandType>(command: Command<T>): EditRule<T> => EDIT_RULES[command.type];

export const valuesWritten = (command: Command): Values => ruleOf(command).writes?.(command) ?? {};
