import type { Body, Command } from '../api/commands';
import { wrongSerialOf } from '../damage';
import { mergeFields } from '../merge';
import { STAGE_RULES, TASK_FIELDS, type Stage, type Task, type TaskField } from '../model';
import { amountText, assertMoney } from '../money';
import { assertClear, conflict, lastEditorOf, refuse, type Refusal } from '../refusal';
import { act, changePayment, closed } from './actions';
import { giveAnswers } from './answers';
import { changeShipment } from './delivery';
import { shipmentGaps } from './gate';
import { takeIfUnassigned } from './lifecycle';
import { assertTaskSeen, fieldValuesOf } from './seen';
import type { UnitUpdate } from './unit-update';
import { assertCurrent } from './workable';

type Fields = Partial<Record<TaskField, string | null>>;

type FieldEdit = Pick<Body<'editTask'>, 'notes' | 'scannedSerial' | 'shipment' | 'payment'>;

export const fieldsIn = ({ notes, scannedSerial, shipment, payment }: FieldEdit): Fields => ({
  ...(notes !== undefined && { notes }),
  ...(scannedSerial !== undefined && { scannedSerial }),
  ...shipment,
  ...payment
});

/** The part of a task's edit that writes one field. */
export function fieldEdit(field: TaskField, text: string): FieldEdit {
  if (field === 'notes' || field === 'scannedSerial') return { [field]: text };
  return field === 'carrier' || field === 'trackingNo'
    ? { shipment: { [field]: text } }
    : { payment: { [field]: text } };
}

function writeShipment(update: UnitUpdate, stage: Stage, { carrier, trackingNo }: Fields): void {
  if (carrier === undefined && trackingNo === undefined) return;
  if (carrier !== undefined) changeShipment(update, { carrier: carrier ?? '' });
  if (trackingNo !== undefined) changeShipment(update, { trackingNo: trackingNo ?? '' });
  const task = update.task(stage);
  if (task.sealed) assertClear(shipmentGaps(task));
  const detail = `${task.shipment?.carrier} ${task.shipment?.trackingNo}`.trim();
  update.log('shipment_changed', { stage, audience: 'stage', detail });
}

function writePayment(update: UnitUpdate, stage: Stage, fields: Fields): void {
  const { notes, scannedSerial, carrier, trackingNo, ...invoice } = fields;
  if (!Object.keys(invoice).length) return;
  assertMoney(update.task(stage).payment ?? {}, invoice);
  changePayment(update, invoice);
  const { payment } = update.task(stage);
  const amount = payment?.amount && amountText(payment.amount, payment.currency);
  const detail = [payment?.invoiceNo, amount, payment?.currency].filter(Boolean).join(' ');
  update.log('payment_changed', { stage, audience: 'stage', detail });
}

/** Writes the fields that nobody else has changed, and gives the refusal of the others. */
function writeFields(update: UnitUpdate, task: Task, body: Body<'editTask'>): Refusal | null {
  const { stage } = task;
  if ((body.shipment && !task.shipment) || (body.payment && !task.payment)) throw refuse('wrong_stage', { stage });
  const { scannedSerial } = body;
  if (scannedSerial && !STAGE_RULES[stage].scansPlate) throw refuse('wrong_stage', { stage });
  // A scan of the wrong oven must stop this one, whatever a colleague has scanned meanwhile.
  const isWrong = wrongSerialOf(task.serial, scannedSerial) !== null;
  const was = body.was && isWrong ? { ...body.was, scannedSerial: task.scannedSerial } : body.was;
  const { merged, clashed } = mergeFields(fieldValuesOf(task), fieldsIn(body), was);
  const written = TASK_FIELDS.filter((field) => merged[field] !== undefined);
  if (written.length) {
    takeIfUnassigned(update, stage);
    const authors = Object.fromEntries(written.map((field) => [field, update.stamp.by]));
    update.revise(stage, { fieldsBy: { ...task.fieldsBy, ...authors } });
  }
  if (merged.notes != null) {
    update.revise(stage, { notes: merged.notes });
    update.log('notes_changed', { stage, audience: 'stage', detail: merged.notes });
  }
  if (merged.scannedSerial) {
    update.revise(stage, { scannedSerial: merged.scannedSerial });
    update.log('plate_scanned', { stage, audience: 'stage', detail: merged.scannedSerial });
  }
  writeShipment(update, stage, merged);
  writePayment(update, stage, merged);

  const first = TASK_FIELDS.find((field) => clashed.includes(field));
  return first ? conflict(task.fieldsBy[first] ?? lastEditorOf(task), { fields: clashed }) : null;
}

/** Applies the answers and fields, then the action. With answers or an action it is all or nothing. */
export function editTask(update: UnitUpdate, stage: Stage, { body }: Command<'editTask'>): void {
  const { answers = [], notes, scannedSerial, shipment, payment, action } = body;
  const task = update.task(stage);
  assertCurrent(update, task, body);
  if (action) assertTaskSeen(update.unit, task, update.stamp.by.id, action.type, body.seen);

  const writes = answers.length > 0 || notes !== undefined || scannedSerial || shipment || payment;
  const readOnly = closed(task);
  if (readOnly && (writes || !action)) assertClear([readOnly]);

  const refusedAnswers = answers.length ? giveAnswers(update, task, answers) : null;
  if (refusedAnswers) throw refusedAnswers;
  const clash = writeFields(update, task, body);
  if (clash && (action || answers.length)) throw clash;
  update.declined = clash;
  if (!action) return;
  takeIfUnassigned(update, stage);
  act(update, stage, action);
}
