import type { Body, Command } from '../api/commands';
import { STAGE_RULES, type Handover, type OpenItem, type Stage, type Task, type UnitFile } from '../model';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import { customerIdOf } from '../sites';
import { digestOf } from '../text';
import { closed } from './actions';
import { afterSigning } from './after-signing';
import { gateBlockers, type AtGate } from './gate';
import { approve, recordCalibration, takeIfUnassigned } from './lifecycle';
import { assertTaskSeen } from './seen';
import { tasksSignedWith, type AtSigning } from './shown';
import { earliestFormatFor, NEWEST_FORMAT, sayOpenItem, STATEMENT_FORMATS, wasShownAs } from './statement';
import type { UnitUpdate } from './unit-update';
import { assertCurrent } from './workable';

/** What stands between a task and the customer's signature. */
export function handoverBlockers({ unit }: UnitFile, task: Task, at: AtGate): Obstacle[] {
  const readOnly = closed(task);
  if (readOnly) return [readOnly];
  if (STAGE_RULES[task.stage].signedAfterComplete && !task.sealed) return [{ code: 'not_complete' }];
  return gateBlockers(unit, task, at);
}

type Signed = Pick<Body<'handover'>, 'statementFormat' | 'language' | 'shown' | 'digest'>;

/** The statement that the customer signed, made again from the record and from the parts that the phone sent. */
function statementSigned(file: UnitFile, stage: Stage, signed: Signed, at: AtSigning) {
  // A caller who sends a digest and names no format was written when there was only one.
  const unnamed = signed.digest || signed.shown ? earliestFormatFor(file, stage) : NEWEST_FORMAT;
  const { statementFormat = unnamed, language = 'en', shown } = signed;
  const format = STATEMENT_FORMATS[statementFormat];
  if (!format) throw invalidField('statementFormat', 'invalid');
  const statement = format.build(file, shown ?? format.shown(file, stage, at), language);
  return { statement, statementFormat, digest: digestOf(statement) };
}

/** Each line that was shown accounts for one open item, so a second one with the same words is still unseen. */
function openItemsUnseen({ unit }: UnitFile, listed: readonly string[]): OpenItem[] {
  const unseen = unit.openItems.filter(({ closed }) => !closed);
  for (const text of listed) {
    const index = unseen.findIndex((item) => wasShownAs(item, text));
    if (index >= 0) unseen.splice(index, 1);
  }
  return unseen;
}

/**
 * Why a signature no longer stands: an answer, the serial or the model differs from the record, or an open item was
 * added unseen. A corrected address, a comment, or an open item closed since leaves it standing.
 */
export function voidReasons(file: UnitFile, stage: Stage, signed: Signed, at: AtSigning): Obstacle[] {
  const { shown } = signed;
  const { digest, statementFormat } = statementSigned(file, stage, signed, at);
  const unseen = shown ? openItemsUnseen(file, shown.openItems) : [];
  const whole = !shown || tasksSignedWith(file, stage).every((closing) => shown.stages.includes(closing.stage));
  const showsAll = statementFormat >= earliestFormatFor(file, stage);
  if (!unseen.length && whole && showsAll && digest === (signed.digest ?? digest)) return [];
  const added = unseen.map((item): Obstacle => ({
    code: 'open_item_unseen',
    params: { label: sayOpenItem(item, signed.language ?? 'en') }
  }));
  return [{ code: 'record_changed' }, ...added];
}

export function handover(update: UnitUpdate, stage: Stage, { id, body }: Command<'handover'>): void {
  const { atSite, alsoSigns } = STAGE_RULES[stage];
  if (!atSite) throw refuse('wrong_stage', { stage });
  const task = update.task(stage);
  assertCurrent(update, task, body);
  assertClear(handoverBlockers(update, task, update.context));

  const usualName = alsoSigns && (update.tasks[alsoSigns]?.handover?.customerName ?? update.unit.customer);
  const customerName = body.customerName ?? usualName;
  if (!customerName) throw invalidField('customerName', 'required');
  const signature = task.attachments.find((photo) => photo.id === body.signatureId);
  if (!signature) throw invalidField('signatureId', 'unknown_photo');
  if (!signature.inked) throw invalidField('signatureId', 'no_ink');
  // The statement is built from these stages and shown to the technician, who may not open the others.
  if (body.shown?.stages.some((shown) => shown !== stage && shown !== alsoSigns)) {
    throw invalidField('shown.stages', 'invalid');
  }
  assertClear(voidReasons(update, stage, body, update.context));
  const signed = statementSigned(update, stage, body, update.context);
  assertTaskSeen(update.unit, task, update.stamp.by.id, 'handover', body.seen);

  takeIfUnassigned(update, stage);
  recordCalibration(update, stage);
  for (const closing of tasksSignedWith(update, stage)) {
    const record: Handover = {
      id,
      taskId: closing.id,
      groupId: body.groupId,
      customerName,
      customerRole: body.customerRole ?? null,
      signatureId: signature.id,
      signatureUrl: signature.url,
      onPaper: body.onPaper ?? false,
      ...signed,
      by: update.stamp.by,
      signedAt: update.stamp.doneAt,
      receivedAt: update.stamp.at
    };
    approve(update, closing.stage, { handover: record });
    update.log('signed', { stage: closing.stage, detail: customerName });
  }
  // The signature stands, since the change may be a corrected spelling. Only the office can tell.
  if (customerIdOf(signed.statement) !== customerIdOf(update.unit)) {
    update.notify('customer_differs', { roles: ['admin'], detail: signed.statement.customer });
  }
  // A caller who says nothing of what was shown is given the warranty that the settings make.
  afterSigning(update, { ...body, id, warrantyShown: body.shown && signed.statement.warrantyEndsOn });
}
