import { tasksIn, viewUnit } from '../access';
import type { Command } from '../api/commands';
import { isOutOfRange } from '../checklist';
import type { ChecklistItem, Unit } from '../model';
import { assertVersion, invalidField, refuse } from '../refusal';
import { sameName } from '../text';
import { closed, isDispatched, reopenPayment } from './actions';
import { revisedBy, type Context } from './context';
import { Draft, type Effects } from './draft';
import { freshChecklist, reach } from './lifecycle';

/** Locked once the unit has had a verdict. */
export const IDENTITY_FIELDS = ['serial', 'model', 'fuel'] as const;
export const UNIT_FIELDS = [...IDENTITY_FIELDS, 'customer', 'site', 'contactName', 'contactPhone', 'dealerId'] as const;

/** Serials are unique by `identityKey`. Whoever stores units enforces that, with this refusal. */
export const serialTaken = (serial: string) => invalidField('serial', 'serial_taken', { serial });

export function createUnit({ id, body }: Command<'createUnit'>, context: Context): Effects {
  const { serial, model, customer, site, fuel = null, dealerId = null, contactName = null, contactPhone = null } = body;
  const unit: Unit = {
    ...{ id, serial, model, fuel, customer, site, contactName, contactPhone, dealerId },
    ...{ stages: {}, delivery: null, holds: [], releasedHolds: [], damageCases: [], openItems: [] },
    tested: false,
    finishedAt: null,
    createdAt: context.now,
    createdBy: context.actor.id,
    ...revisedBy(context, 1)
  };
  const draft = new Draft({ unit, tasks: {} }, context, body.doneAt);
  draft.log('unit_created');
  reach(draft, 'production');
  return draft.finish();
}

/** Moves the test to the checklist that now fits, keeping the answers that still apply. */
function refitTest(draft: Draft): void {
  const task = draft.task('production');
  const { template, items } = freshChecklist(draft, 'production');
  if (template?.id === task.template?.id) return;
  const keep = (blank: ChecklistItem): ChecklistItem => {
    const old = task.items.find((item) => item.id === blank.id && item.kind === blank.kind && item.unit === blank.unit);
    if (!old) return blank;
    const { value, doneAt, doneBy, comment, replaced } = old;
    return { ...blank, value, doneAt, doneBy, comment, replaced, outOfRange: isOutOfRange({ ...blank, value }) };
  };
  const attachments = task.attachments.map((photo) =>
    items.some((item) => item.id === photo.itemId) ? photo : { ...photo, itemId: null }
  );
  draft.revise('production', { template, items: items.map(keep), attachments });
}

export function editUnit(draft: Draft, { body }: Command<'editUnit'>): void {
  const before = draft.unit;
  assertVersion(before, body.version, viewUnit(draft.context.actor, before));
  const changed = UNIT_FIELDS.filter((field) => body[field] !== undefined && body[field] !== before[field]);
  const locked = IDENTITY_FIELDS.find((field) => before.tested && changed.includes(field));
  if (locked) throw invalidField(locked, 'field_locked');

  draft.changeUnit(revisedBy(draft.context, before.version + 1));
  for (const field of changed) {
    draft.changeUnit({ [field]: body[field] });
    draft.log('unit_changed', { params: { field, from: before[field] ?? '', to: body[field] ?? '' } });
  }
  const { unit } = draft;
  if (changed.includes('serial'))
    for (const { stage } of tasksIn(draft)) draft.annotate(stage, { serial: unit.serial });
  if (changed.includes('model') || changed.includes('fuel')) refitTest(draft);

  const newPayer = !sameName(unit.customer, before.customer) || !sameName(unit.dealerId, before.dealerId);
  const { accounting } = draft.tasks;
  if (!newPayer || !accounting || isDispatched(unit)) return;
  // An open payment's version rises too, so that nobody verifies it for a payer whom they did not see.
  if (!closed(accounting)) return draft.revise('accounting', {});
  reopenPayment(draft);
  draft.log('reopen', { stage: 'accounting' });
}

export function deleteUnit(unit: Unit, { body }: Command<'deleteUnit'>): Effects {
  assertVersion(unit, body.version);
  if (unit.tested) throw refuse('unit_tested');
  return { file: null, events: [], notices: [] };
}
