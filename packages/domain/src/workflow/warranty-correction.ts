import { viewUnit } from '../access';
import type { Command } from '../api/commands';
import { dayOf } from '../calendar';
import { mergeFields } from '../merge';
import { conflict, invalidField, lastEditorOf, refuse } from '../refusal';
import type { UnitUpdate } from './unit-update';

/** Puts right a warranty's last day, such as one that a phone's wrong clock gave. What was signed stays as it is. */
export function correctWarranty(update: UnitUpdate, { body }: Command<'correctWarranty'>): void {
  const { unit, context, stamp } = update;
  const { warrantyEndsOn: to, reason, was } = body;
  const { warrantyEndsOn: from = null, warrantyCorrections: earlier = [], delivery } = unit;
  if (unit.stages.commissioning?.status !== 'approved') throw refuse('not_signed_off');
  const { clashed: fields } = mergeFields({ warrantyEndsOn: from }, { warrantyEndsOn: to }, was);
  if (fields.length) {
    throw conflict(earlier.at(-1)?.by ?? lastEditorOf(unit), { fields, current: viewUnit(context.actor, unit) });
  }
  if (to === from) throw invalidField('warrantyEndsOn', 'warranty_unchanged');
  const dispatchedOn = delivery?.dispatchedAt && dayOf(delivery.dispatchedAt, context.settings.timeZone);
  if (dispatchedOn && to < dispatchedOn) throw invalidField('warrantyEndsOn', 'before_dispatch', { day: dispatchedOn });

  update.changeUnit({ warrantyEndsOn: to, warrantyCorrections: [...earlier, { from, to, reason, ...stamp }] });
  update.log('warranty_corrected', { params: { from: from ?? '—', to }, detail: reason });
}
