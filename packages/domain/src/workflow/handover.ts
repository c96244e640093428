import type { Command } from '../api/commands';
import { declaration } from '../messages';
import {
  isSiteStage,
  type Handover,
  type Language,
  type Stage,
  type Statement,
  type Task,
  type UnitFile
} from '../model';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import { digestOf } from '../text';
import { closed } from './actions';
import type { Draft } from './draft';
import { assertCurrent } from './edit-task';
import { gateBlockers } from './gate';
import { approve, claim } from './lifecycle';

/** The tasks that one signature on this stage closes. Sign-off takes in a handover that is still due. */
export function tasksSignedWith({ tasks }: UnitFile, stage: Stage): Task[] {
  const due = stage === 'commissioning' && tasks.installation?.status !== 'approved';
  return [due ? tasks.installation : undefined, tasks[stage]].filter((task) => task !== undefined);
}

export function statementFor(file: UnitFile, stage: Stage, language: Language): Statement {
  const { serial, model, customer, site, openItems } = file.unit;
  const tasks = tasksSignedWith(file, stage);
  const trained = tasks.flatMap((task) => task.items).find((item) => item.use === 'trained' && item.value);
  return {
    ...{ serial, model, customer, site, language },
    checklists: tasks.map((task) => ({
      stage: task.stage,
      items: task.items
        .filter((item) => item.value !== null || item.comment)
        .map(({ label, kind, value, section = null, unit = null, min = null, max = null, comment = null }) => ({
          ...{ label, kind, value, section, unit, min, max, comment }
        }))
    })),
    // Sorted, because they may reach the server in another order than they were made in.
    openItems: openItems
      .filter((item) => !item.closed)
      .map((item) => item.text)
      .sort(),
    trained: trained?.value ?? null,
    declaration: declaration(language)
  };
}

/** What stands between a task and the customer's signature. */
export function handoverBlockers({ unit }: UnitFile, task: Task, provisional = false): Obstacle[] {
  const readOnly = closed(task);
  if (readOnly) return [readOnly];
  if (task.stage === 'installation' && !task.sealed) return [{ code: 'not_complete' }];
  return gateBlockers(unit, task, provisional);
}

export function handover(draft: Draft, stage: Stage, { id, body }: Command<'handover'>): void {
  if (!isSiteStage(stage)) throw refuse('wrong_stage', { stage });
  const task = draft.task(stage);
  assertCurrent(draft, task, body.version);
  assertClear(handoverBlockers(draft, task, draft.context.provisional));

  const usual = draft.tasks.installation?.handover?.customerName ?? draft.unit.customer;
  const customerName = body.customerName ?? (stage === 'commissioning' ? usual : undefined);
  if (!customerName) throw invalidField('customerName', 'required');
  const signature = task.attachments.find((photo) => photo.id === body.signatureId);
  if (!signature) throw invalidField('signatureId', 'unknown_photo');
  if (!signature.inked) throw invalidField('signatureId', 'no_ink');
  const statement = statementFor(draft, stage, body.language ?? 'en');
  const digest = digestOf(statement);
  if (body.digest !== undefined && body.digest !== digest) throw refuse('record_changed');

  claim(draft, stage);
  for (const signed of tasksSignedWith(draft, stage)) {
    const record: Handover = {
      ...{ id, taskId: signed.id, customerName, statement, digest },
      customerRole: body.customerRole ?? null,
      signatureId: signature.id,
      signatureUrl: signature.url,
      onPaper: body.onPaper ?? false,
      by: draft.stamp.by,
      signedAt: draft.stamp.doneAt,
      receivedAt: draft.stamp.at
    };
    approve(draft, signed.stage, { handover: record });
    draft.log('signed', { stage: signed.stage, detail: customerName });
  }
}
