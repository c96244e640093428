import type { Body, Command } from '../api/commands';
import { STAGE_RULES, type Handover, type Stage, type Task, type UnitFile } from '../model';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import { digestOf } from '../text';
import { closed } from './actions';
import { afterSigning } from './after-signing';
import { gateBlockers, type AtGate } from './gate';
import { approve, recordCalibration, takeIfUnassigned } from './lifecycle';
import { assertTaskSeen } from './seen';
import { shownNow, STATEMENT_FORMATS, statementFormatFor, tasksSignedWith } from './statement';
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
function statementSigned(file: UnitFile, stage: Stage, signed: Signed) {
  const { statementFormat = statementFormatFor(file, stage), language = 'en', shown } = signed;
  const build = STATEMENT_FORMATS[statementFormat];
  if (!build) throw invalidField('statementFormat', 'invalid');
  const statement = build(file, shown ?? shownNow(file, stage), language);
  return { statement, statementFormat, digest: digestOf(statement) };
}

/**
 * Why a signature no longer stands: an answer, the serial or the model differs from the record, or an open item was
 * added unseen. A corrected address, a comment, or an open item closed since leaves it standing.
 */
export function voidReasons(file: UnitFile, stage: Stage, signed: Signed): Obstacle[] {
  const now = shownNow(file, stage);
  const shown = signed.shown ?? now;
  const { digest, statementFormat } = statementSigned(file, stage, signed);
  const unseen = [...now.openItems];
  for (const text of shown.openItems) if (unseen.includes(text)) unseen.splice(unseen.indexOf(text), 1);
  const whole = now.stages.every((closing) => shown.stages.includes(closing));
  const showsAll = statementFormat >= statementFormatFor(file, stage);
  if (!unseen.length && whole && showsAll && digest === (signed.digest ?? digest)) return [];
  const added = unseen.map((label): Obstacle => ({ code: 'open_item_unseen', params: { label } }));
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
  assertClear(voidReasons(update, stage, body));
  const signed = statementSigned(update, stage, body);
  assertTaskSeen(update.unit, task, update.stamp.by.id, 'handover', body.seen);

  takeIfUnassigned(update, stage);
  recordCalibration(update, stage);
  for (const closing of tasksSignedWith(update, stage)) {
    const record: Handover = {
      id,
      taskId: closing.id,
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
  afterSigning(update, { ...body, id });
}
