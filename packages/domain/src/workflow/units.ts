import { tasksIn, viewUnit } from '../access';
import type { Command } from '../api/commands';
import { carriesOver, isFailing, isOutOfRange } from '../checklist';
import { mergeFields, valuesOf } from '../merge';
import type { ChecklistItem, Unit } from '../model';
import { assertClear, assertVersion, conflict, invalidField, lastEditorOf, refuse } from '../refusal';
import { sameName } from '../text';
import { closed, isDispatched, reopenPayment } from './actions';
import { revisedBy, type Context } from './context';
import { UnitUpdate, type Effects } from './unit-update';
import { holdBlockers } from './gate';
import { freshChecklist, reach } from './lifecycle';
import { holdDroppedAnswer } from './news-holds';
import { assertSeen } from './seen';

/** Locked once the unit has had a verdict. */
export const IDENTITY_FIELDS = ['serial', 'model', 'fuel'] as const;
export const UNIT_FIELDS = [...IDENTITY_FIELDS, 'customer', 'site', 'contactName', 'contactPhone', 'dealerId'] as const;

/** Serials are unique by `identityKey`. Whoever stores units enforces that, with this refusal. */
export const serialTaken = (serial: string) => invalidField('serial', 'serial_taken', { serial });

export function createUnit({ id, body }: Command<'createUnit'>, context: Context): Effects {
  const { serial, model, customer, site, fuel = null, dealerId = null, contactName = null, contactPhone = null } = body;
  const unit: Unit = {
    id,
    serial,
    model,
    fuel,
    customer,
    site,
    contactName,
    contactPhone,
    dealerId,
    stages: {},
    delivery: null,
    holds: [],
    releasedHolds: [],
    damageCases: [],
    openItems: [],
    tested: false,
    finishedAt: null,
    createdAt: context.now,
    createdBy: context.actor.id,
    ...revisedBy(context, 1)
  };
  const update = new UnitUpdate({ unit, tasks: {} }, context, body.doneAt);
  update.log('unit_created');
  reach(update, 'production');
  return update.finish();
}

/** Moves the test to the checklist that now fits, keeping the answers that still apply. A failing one must not vanish. */
function refitTest(update: UnitUpdate): void {
  const task = update.task('production');
  const { template, items } = freshChecklist(update, 'production');
  if (template?.id === task.template?.id) return;
  const keep = (blank: ChecklistItem): ChecklistItem => {
    const old = task.items.find((item) => item.id === blank.id && carriesOver(item, blank));
    if (!old) return blank;
    const { value, doneAt, doneBy, comments, comment, replaced } = old;
    const outOfRange = isOutOfRange({ ...blank, value });
    return { ...blank, value, doneAt, doneBy, comments, comment, replaced, outOfRange };
  };
  const attachments = task.attachments.map((photo) =>
    items.some((item) => item.id === photo.itemId) ? photo : { ...photo, itemId: null }
  );
  const kept = items.map(keep);
  update.revise('production', { template, items: kept, attachments });
  for (const failing of task.items.filter(isFailing)) {
    if (!kept.some(({ id, value }) => id === failing.id && value === failing.value))
      holdDroppedAnswer(update, task, failing);
  }
}

export function editUnit(update: UnitUpdate, { body }: Command<'editUnit'>): void {
  const before = update.unit;
  assertVersion(before, body.version, viewUnit(update.context.actor, before));
  const { doneAt, version, was, ...fields } = body;
  const { merged, clashed } = mergeFields(before, fields, was);
  const changed = UNIT_FIELDS.filter((field) => merged[field] !== undefined && merged[field] !== before[field]);
  if (clashed.length) {
    update.declined = conflict(lastEditorOf(before), {
      fields: clashed,
      current: viewUnit(update.context.actor, before)
    });
    if (!changed.length) return;
  }
  const locked = IDENTITY_FIELDS.find((field) => before.tested && changed.includes(field));
  if (locked) throw invalidField(locked, 'field_locked');

  update.changeUnit(revisedBy(update.context, before.version + 1));
  for (const field of changed) {
    update.changeUnit({ [field]: body[field] });
    update.log('unit_changed', { params: { field, from: before[field] ?? '', to: body[field] ?? '' } });
  }
  if (before.dealerId && !sameName(before.dealerId, update.unit.dealerId)) {
    update.changeUnit({ formerDealerIds: [...new Set([...(before.formerDealerIds ?? []), before.dealerId])] });
  }
  const { unit } = update;
  if (changed.includes('serial'))
    for (const { stage } of tasksIn(update)) update.annotate(stage, { serial: unit.serial });
  if (changed.includes('model') || changed.includes('fuel')) refitTest(update);

  const newPayer = !sameName(unit.customer, before.customer) || !sameName(unit.dealerId, before.dealerId);
  const { accounting } = update.tasks;
  if (!newPayer || !accounting || isDispatched(unit)) return;
  // An open payment's version rises too, so that nobody verifies it for a payer whom they did not see.
  if (!closed(accounting)) return update.revise('accounting', {});
  reopenPayment(update);
  update.log('reopen', { stage: 'accounting' });
}

export function deleteUnit(unit: Unit, { body }: Command<'deleteUnit'>): Effects {
  assertVersion(unit, body.version);
  assertSeen(valuesOf(unit, UNIT_FIELDS), body.seen, lastEditorOf(unit));
  if (unit.tested) throw refuse('unit_tested');
  assertClear(holdBlockers(unit.holds));
  return { file: null, events: [], notices: [] };
}
