import { attachmentsOf, inspectionsOf, viewTaskWithPayment, viewUnit } from '../access';
import { stageIn, type Command, type UnitCommandType } from '../api';
import { STAGE_RULES, type Actor, type Stage, type Task, type UnitFile } from '../model';
import { notFound, refuse } from '../refusal';
import { answer } from './answers';
import { assign } from './assignment';
import { handover } from './handover';
import { hold, releaseHold, sendBack } from './holds';
import { decideDamage, inspect, recordClaim } from './inspections';
import { addOpenItem, closeOpenItem } from './open-items';
import { attach, detach } from './photos';
import { editTask } from './task-edits';
import type { UnitUpdate } from './unit-update';
import { editUnit, setFuel } from './units';

/** What a command left, for its reply. `task` is the one that it names. */
interface Aftermath extends UnitFile {
  actor: Actor;
  id: string;
  task: Task | undefined;
}

export interface CommandRule<T extends UnitCommandType> {
  apply(update: UnitUpdate, command: Command<T>): void;
  /** The record that its reply shows. Where there is none, the reply is the id alone. */
  result(aftermath: Aftermath): object | null | undefined;
  /** It reads and changes only the task that it names, so storage need load no other, and no templates. */
  staysOnTask?(command: Command<T>): boolean;
}

/** Creating and deleting have no unit to change, so `execute` does those itself. */
export type ChangeType = Exclude<UnitCommandType, 'createUnit' | 'deleteUnit'>;

const onTask =
  <C extends Command>(apply: (update: UnitUpdate, stage: Stage, command: C) => void) =>
  (update: UnitUpdate, command: C) => {
    const stage = stageIn(command);
    if (!stage) throw notFound();
    apply(update, stage, command);
  };

const named = (id: string, records: { id: string }[]) => records.find((record) => record.id === id);

export const theUnit = ({ actor, unit }: Pick<Aftermath, 'actor' | 'unit'>) => viewUnit(actor, unit);
const theTask = ({ actor, unit, task }: Aftermath) => task && viewTaskWithPayment(actor, unit, task);
const theHold = ({ id, unit }: Aftermath) => named(id, [...unit.holds, ...unit.releasedHolds]);
const theOpenItem = ({ id, unit }: Aftermath) => named(id, unit.openItems);
const theDamageCase = (aftermath: Aftermath) => named(aftermath.id, theUnit(aftermath).damageCases);
const always = () => true;

export const UNIT_COMMAND_RULES: { [T in ChangeType]: CommandRule<T> } = {
  editUnit: { apply: editUnit, result: theUnit },
  setFuel: { apply: setFuel, result: theUnit },
  sendBack: { apply: (update, { body }) => sendBack(update, body.note), result: theUnit },
  hold: { apply: hold, result: theHold },
  releaseHold: { apply: releaseHold, result: theHold },
  addOpenItem: { apply: addOpenItem, result: theOpenItem },
  closeOpenItem: { apply: closeOpenItem, result: theOpenItem },
  answer: { apply: onTask(answer), result: theTask, staysOnTask: always },
  editTask: { apply: onTask(editTask), result: theTask, staysOnTask: ({ body }) => !body.action },
  assign: { apply: onTask(assign), result: theTask, staysOnTask: always },
  attach: {
    apply: onTask(attach),
    result: ({ id, task }) => task && named(id, attachmentsOf(task)),
    staysOnTask: always
  },
  detach: { apply: detach, result: () => null },
  inspect: {
    apply: onTask((update, stage, command) => {
      if (!STAGE_RULES[stage].delivers) throw refuse('wrong_stage', { stage });
      inspect(update, command);
    }),
    result: ({ id, task }) => task && named(id, inspectionsOf(task))
  },
  decideDamage: { apply: decideDamage, result: theDamageCase },
  recordClaim: { apply: recordClaim, result: theDamageCase },
  handover: { apply: onTask(handover), result: ({ task }) => task?.handover }
};
