import type { Command } from '../api/commands';
import { refuse } from '../refusal';
import { changeShipment } from './delivery';
import { changeDamageCase } from './holds';
import { recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

interface NamesFreight {
  carrier?: string;
  trackingNo?: string;
}

const said = ({ carrier, trackingNo }: NamesFreight) => `${carrier} ${trackingNo}`;

/**
 * Puts right a mistyped carrier or tracking number wherever one shipment's records name it, or a claim would name the
 * wrong shipment. Records that name another truck, such as one that the oven was refused from, are left as they are.
 */
export function correctFreight(update: UnitUpdate, { body }: Command<'correctFreight'>): void {
  const { mistyped, carrier, trackingNo, note } = body;
  const task = update.task('shipping');
  const attempt = body.attempt ?? task.attempt;
  const shipment = recordsOfAttempt(task, attempt)?.shipment;
  if (!shipment?.dispatchedAt) throw refuse('not_dispatched');

  const right = { carrier, trackingNo };
  const isMistyped = (record: NamesFreight) =>
    record.carrier === mistyped.carrier && record.trackingNo === mistyped.trackingNo;
  if (isMistyped(right)) throw refuse('freight_unchanged');
  const cases = update.unit.damageCases.filter((damage) => damage.attempt === attempt && isMistyped(damage));
  if (!cases.length && ![shipment, ...(shipment.leftBehind ?? [])].some(isMistyped)) throw refuse('freight_changed');

  const leftBehind = shipment.leftBehind?.map((absence) => (isMistyped(absence) ? { ...absence, ...right } : absence));
  changeShipment(update, { ...(isMistyped(shipment) && right), ...(leftBehind && { leftBehind }) }, attempt);
  for (const { id } of cases) changeDamageCase(update, id, right);
  const params = { from: said(mistyped), to: said(right) };
  update.log('freight_corrected', { stage: 'shipping', audience: 'stage', params, detail: note });
}
