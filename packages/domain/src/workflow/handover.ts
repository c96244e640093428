import type { Body, Command } from '../api/commands';
import { STAGE_RULES, type Handover, type Stage, type Task, type UnitFile } from '../model';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import { digestOf } from '../text';
import { closed } from './actions';
import { gateBlockers, type AtGate } from './gate';
import { approve, takeIfUnassigned } from './lifecycle';
import { assertTaskSeen } from './seen';
import { shownNow, STATEMENT_FORMATS, tasksSignedWith } from './statement';
import type { UnitUpdate } from './unit-update';
import { assertCurrent } from './workable';

/** What stands between a task and the customer's signature. */
export function handoverBlockers({ unit }: UnitFile, task: Task, at: AtGate): Obstacle[] {
  const readOnly = closed(task);
  if (readOnly) return [readOnly];
  if (STAGE_RULES[task.stage].signedAfterComplete && !task.sealed) return [{ code: 'not_complete' }];
  return gateBlockers(unit, task, at);
}

/**
 * The statement that the customer signed. It is void if an answer, the serial or the model differs from the record, or
 * if an open item was added unseen. A corrected address, a comment, or an open item closed since leaves it standing.
 */
function statementSigned(file: UnitFile, stage: Stage, body: Body<'handover'>) {
  const { statementFormat = 1, language = 'en' } = body;
  const build = STATEMENT_FORMATS[statementFormat];
  if (!build) throw invalidField('statementFormat', 'invalid');
  const now = shownNow(file, stage);
  const shown = body.shown ?? now;
  const statement = build(file, shown, language);
  const digest = digestOf(statement);

  const unseen = [...now.openItems];
  for (const text of shown.openItems) if (unseen.includes(text)) unseen.splice(unseen.indexOf(text), 1);
  const whole = now.stages.every((signed) => shown.stages.includes(signed));
  if (unseen.length || !whole || digest !== (body.digest ?? digest)) {
    const added = unseen.map((label): Obstacle => ({ code: 'open_item_unseen', params: { label } }));
    assertClear([{ code: 'record_changed' }, ...added]);
  }
  return { statement, statementFormat, digest };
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
  const signed = statementSigned(update, stage, body);
  assertTaskSeen(update.unit, task, update.stamp.by.id, 'handover', body.seen);

  takeIfUnassigned(update, stage);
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
}
