import { tasksIn, viewUnit } from '../access';
import type { Command } from '../api/commands';
import { mergeFields, valuesOf } from '../merge';
import type { Unit } from '../model';
import { assertClear, assertVersion, conflict, invalid, invalidField, lastEditorOf, refuse } from '../refusal';
import { sameName } from '../text';
import { closed, isDispatched, reopenPayment } from './actions';
import { revisedBy, type Context } from './context';
import { UnitUpdate, type Effects } from './unit-update';
import { fuelRequired, needsFuel } from './fuel';
import { holdBlockers } from './gate';
import { reach } from './lifecycle';
import { refitTest } from './refit';
import { assertSeen } from './seen';

const IDENTITY_FIELDS = ['serial', 'model', 'fuel'] as const;
export const UNIT_FIELDS = [...IDENTITY_FIELDS, 'customer', 'site', 'contactName', 'contactPhone', 'dealerId'] as const;

/** A verdict locks what the oven is. While a send-back or a retest has its test open, the model and fuel can be corrected. */
export function lockedFields({ tested, stages }: Unit): readonly (typeof IDENTITY_FIELDS)[number][] {
  if (!tested) return [];
  return stages.production?.sealed ? IDENTITY_FIELDS : ['serial'];
}

function assertFuel(unit: Unit, context: Context): void {
  if (needsFuel(unit, context)) throw invalid(fuelRequired(unit));
}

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
  assertFuel(unit, context);
  const update = new UnitUpdate({ unit, tasks: {} }, context, body.doneAt);
  update.log('unit_created');
  reach(update, 'production');
  return update.finish();
}

function changeFields(update: UnitUpdate, changes: Partial<Unit>, fields: readonly (typeof UNIT_FIELDS)[number][]) {
  const before = update.unit;
  update.changeUnit(revisedBy(update.context, before.version + 1));
  for (const field of fields) {
    update.changeUnit({ [field]: changes[field] });
    update.log('unit_changed', { params: { field, from: before[field] ?? '', to: changes[field] ?? '' } });
  }
  if (!fields.includes('model') && !fields.includes('fuel')) return;
  assertFuel(update.unit, update.context);
  refitTest(update);
}

/** A tester reads a missing fuel from the data plate. Only an admin changes one that is set. */
export function setFuel(update: UnitUpdate, { body: { fuel } }: Command<'setFuel'>): void {
  const { unit } = update;
  if (unit.fuel === fuel) return;
  if (unit.fuel) throw refuse('fuel_set', { fuel: unit.fuel });
  const readOnly = closed(update.task('production'));
  if (readOnly) assertClear([readOnly]);
  changeFields(update, { fuel }, ['fuel']);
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
  const locked = lockedFields(before).find((field) => changed.includes(field));
  if (locked) throw invalidField(locked, 'field_locked');

  changeFields(update, fields, changed);
  if (before.dealerId && !sameName(before.dealerId, update.unit.dealerId)) {
    update.changeUnit({ formerDealerIds: [...new Set([...(before.formerDealerIds ?? []), before.dealerId])] });
  }
  const { unit } = update;
  if (changed.includes('serial'))
    for (const { stage } of tasksIn(update)) update.annotate(stage, { serial: unit.serial });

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
