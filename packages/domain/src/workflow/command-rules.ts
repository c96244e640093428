import { attachmentsOf, inspectionsOf, viewTaskWithPayment, viewUnit } from '../access';
import { stageIn, type Command, type UnitCommandType } from '../api';
import { isSiteStage, STAGE_RULES, type Actor, type Instant, type Stage, type Task, type UnitFile } from '../model';
import { notFound, refuse } from '../refusal';
import { answer } from './answers';
import { assign } from './assignment';
import { cratedAt, leftAt } from './believed-time';
import { recordClaim } from './claims';
import { mailCopy } from './customer-copy';
import { decideDamage } from './damage-cases';
import { correctFreight } from './freight';
import { handover } from './handover';
import { hold, releaseHold, sendBack } from './holds';
import { inspect } from './inspections';
import { markLeftBehind } from './left-behind';
import { recordsOfAttempt } from './lifecycle';
import { addOpenItem, closeOpenItem, correctOpenItem } from './open-items';
import { attach, detach } from './photos';
import { planReturn, planVisit } from './planning';
import { editTask } from './task-edits';
import type { UnitUpdate } from './unit-update';
import { editUnit, setFuel } from './units';
import { correctWarranty } from './warranty-correction';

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
  /** It makes a record that routes name without its unit, so its id must be new to the whole factory. */
  makesPart?: true;
  /**
   * For a command whose time a carrier may be shown: the time before which it cannot have been made. Other commands
   * keep their phone's own time, since that is what matches bad news with its edit.
   */
  stepBefore?(file: UnitFile, command: Command<T>): Instant | undefined;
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

const onDelivery = <C extends Command>(apply: (update: UnitUpdate, command: C) => void) =>
  onTask<C>((update, stage, command) => {
    if (!STAGE_RULES[stage].delivers) throw refuse('wrong_stage', { stage });
    apply(update, command);
  });

const named = (id: string, records: { id: string }[]) => records.find((record) => record.id === id);

export const theUnit = ({ actor, unit }: Pick<Aftermath, 'actor' | 'unit'>) => viewUnit(actor, unit);
const theTask = ({ actor, unit, task }: Aftermath) => task && viewTaskWithPayment(actor, unit, task);
const theHold = ({ id, unit }: Aftermath) => named(id, [...unit.holds, ...unit.releasedHolds]);
const theOpenItem = (aftermath: Aftermath) => named(aftermath.id, theUnit(aftermath).openItems);
const theDamageCase = (aftermath: Aftermath) => named(aftermath.id, theUnit(aftermath).damageCases);
const always = () => true;
const sinceCreation = ({ unit }: UnitFile) => unit.createdAt;

function sinceDispatch(
  { unit, tasks: { shipping } }: UnitFile,
  { body }: Command<'inspect' | 'editTask' | 'markLeftBehind'>
) {
  const records = shipping && recordsOfAttempt(shipping, body.attempt ?? shipping.attempt);
  return records && leftAt(unit, records);
}

function beforeAction(file: UnitFile, command: Command<'editTask'>): Instant | undefined {
  const type = command.body.action?.type;
  if (type === 'dispatch') return cratedAt(file);
  return type === 'deliver' ? sinceDispatch(file, command) : undefined;
}

export const UNIT_COMMAND_RULES: { [T in ChangeType]: CommandRule<T> } = {
  editUnit: { apply: editUnit, result: theUnit },
  setFuel: { apply: setFuel, result: theUnit },
  sendBack: { apply: (update, { body }) => sendBack(update, body.note), result: theUnit },
  hold: { makesPart: true, apply: hold, result: theHold },
  releaseHold: { apply: releaseHold, result: theHold },
  addOpenItem: { apply: addOpenItem, result: theOpenItem },
  closeOpenItem: { apply: closeOpenItem, result: theOpenItem },
  correctOpenItem: { apply: correctOpenItem, result: theOpenItem },
  planVisit: { apply: planVisit, result: theUnit },
  planReturn: { apply: planReturn, result: theUnit },
  mailCopy: { apply: mailCopy, result: ({ unit }) => unit.customerCopy },
  correctWarranty: { apply: correctWarranty, result: theUnit },
  answer: { apply: onTask(answer), result: theTask, staysOnTask: always },
  editTask: {
    apply: onTask(editTask),
    result: theTask,
    staysOnTask: ({ body }) => !body.action,
    stepBefore: beforeAction
  },
  assign: { apply: onTask(assign), result: theTask, staysOnTask: (command) => !isSiteStage(stageIn(command)) },
  attach: {
    makesPart: true,
    apply: onTask(attach),
    result: ({ id, task }) => task && named(id, attachmentsOf(task)),
    staysOnTask: always,
    stepBefore: sinceCreation
  },
  detach: { apply: detach, result: () => null },
  inspect: {
    makesPart: true,
    apply: onDelivery(inspect),
    result: ({ id, task }) => task && named(id, inspectionsOf(task)),
    stepBefore: sinceDispatch
  },
  markLeftBehind: { apply: onDelivery(markLeftBehind), result: theTask, stepBefore: sinceDispatch },
  correctFreight: { apply: onDelivery(correctFreight), result: theTask },
  decideDamage: { apply: decideDamage, result: theDamageCase, stepBefore: sinceCreation },
  recordClaim: { apply: recordClaim, result: theDamageCase, stepBefore: sinceCreation },
  handover: { apply: onTask(handover), result: ({ task }) => task?.handover }
};
