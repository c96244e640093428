import type { Command } from '../api/commands';
import { dayOf } from '../calendar';
import { refuse } from '../refusal';
import { changeShipment, takeDeliveryBack } from './delivery';
import { recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

/** The receiver says that this oven was not on the truck that brought its load. It stays awaited. */
export function markLeftBehind(update: UnitUpdate, { body }: Command<'markLeftBehind'>): void {
  const { stamp, unit, context } = update;
  const task = update.task('shipping');
  const attempt = body.attempt ?? task.attempt;
  const { shipment, inspections = [] } = recordsOfAttempt(task, attempt) ?? {};
  if (!shipment?.dispatchedAt) throw refuse('not_dispatched');

  const { groupId, receiverName } = body;
  const earlier = shipment.leftBehind ?? [];
  if (groupId && earlier.some((absence) => absence.groupId === groupId)) return;
  const carrier = body.shipment?.carrier || shipment.carrier;
  const trackingNo = body.shipment?.trackingNo || shipment.trackingNo;
  const absence = { groupId, dealerId: unit.dealerId, carrier, trackingNo, receiverName, ...stamp };
  changeShipment(update, { leftBehind: [...earlier, absence] }, attempt);
  update.log('left_behind', { stage: 'shipping', audience: 'dealer' });

  // This may sync days late. An oven that someone has reported on, or that came on a later day, needs no tracing.
  const day = (instant: string) => dayOf(instant, context.settings.timeZone);
  const cameLater = shipment.deliveredAt !== null && day(shipment.deliveredAt) > day(stamp.doneAt);
  if (attempt !== task.attempt || inspections.length || cameLater) return;
  takeDeliveryBack(update);
  update.notify('left_behind', { stage: 'shipping', roles: ['shipping', 'admin'] });
}
