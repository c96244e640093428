// When an oven arrived, and whether it has. The delivery day is the earliest that anyone has shown.
import { businessDaysAfter, dayOf } from '../calendar';
import type { Attempt, Day, Instant, Shipment, Task } from '../model';
import { changeDamageCase } from './holds';
import { approve, openNext, recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

type ShipmentRecords = Pick<Task, 'shipment' | 'inspections' | 'attachments'>;

/** Evidence of a delivery. With `on`, only the day is known. */
export interface Arrival {
  at: Instant;
  on?: Day;
}

/** Changes one shipment's records, whether it is the present one or was frozen when the oven was sent back. */
export function changeRecords(
  update: UnitUpdate,
  attempt: number,
  change: (records: Task | Attempt) => Partial<ShipmentRecords>
): void {
  const task = update.task('shipping');
  if (attempt === task.attempt) return update.revise('shipping', change(task));
  const frozen = recordsOfAttempt(task, attempt);
  const attempts = task.attempts.map((earlier) => (earlier === frozen ? { ...earlier, ...change(earlier) } : earlier));
  update.annotate('shipping', { attempts });
}

export function changeShipment(
  update: UnitUpdate,
  changes: Partial<Shipment>,
  attempt = update.task('shipping').attempt
): void {
  changeRecords(update, attempt, ({ shipment }) => ({ shipment: shipment && { ...shipment, ...changes } }));
}

/** The carrier's periods now run from an earlier day, so a report that seemed to be on time may not have been. */
function bringDeadlinesForward(update: UnitUpdate, attempt: number, deliveredOn: Day): void {
  const { timeZone, claimBusinessDays } = update.context.settings;
  const tellCarrierBy = businessDaysAfter(deliveredOn, claimBusinessDays);
  for (const damage of update.unit.damageCases) {
    if (damage.attempt !== attempt || damage.deliveredOn <= deliveredOn) continue;
    const late = damage.damaged && dayOf(damage.doneAt, timeZone) > tellCarrierBy;
    changeDamageCase(update, damage.id, { deliveredOn, tellCarrierBy, late });
    changeRecords(update, attempt, ({ inspections }) => ({
      inspections: inspections?.map((report) => (report.id === damage.id ? { ...report, late } : report))
    }));
  }
}

/** Dates a shipment's delivery by this evidence, unless someone has shown an earlier time. */
export function showArrival(update: UnitUpdate, attempt: number, { at, on }: Arrival): void {
  const known = recordsOfAttempt(update.task('shipping'), attempt)?.shipment?.deliveredAt;
  if (known && known <= at) return;
  changeShipment(update, { deliveredAt: at, deliveredOn: on }, attempt);
  bringDeadlinesForward(update, attempt, dayOf(at, update.context.settings.timeZone));
}

/** Mark delivered or an inspection, whichever comes first, approves Shipping and opens Installation. */
export function deliver(update: UnitUpdate, arrival: Arrival = { at: update.stamp.doneAt }): void {
  showArrival(update, update.task('shipping').attempt, arrival);
  if (update.task('shipping').status === 'approved') return;
  changeShipment(update, { deliveryStatus: 'delivered', refusedAt: undefined });
  approve(update, 'shipping');
  openNext(update, 'shipping');
}

/**
 * The receiver does not have the oven. Mark delivered goes by the carrier's word, so it gives way to the receiver's.
 * If someone has accepted the oven in a report, or begun to install it, the delivery stands, and this gives false.
 */
export function takeDeliveryBack(update: UnitUpdate): boolean {
  const { status, inspections = [] } = update.task('shipping');
  if (status === 'approved') {
    const installation = update.tasks.installation;
    const isInstalling = installation !== undefined && installation.status !== 'pending';
    if (isInstalling || inspections.some(({ refused }) => !refused)) return false;
    update.revise('shipping', { status: 'in_progress' });
    if (installation) update.annotate('installation', { reach: 'ahead' });
  }
  changeShipment(update, { deliveryStatus: 'dispatched', deliveredAt: null, deliveredOn: undefined });
  return true;
}

/** The carrier has taken the oven away again. A delivery that stands all the same does so under its hold. */
export function refuseDelivery(update: UnitUpdate): void {
  const refusedAt = update.task('shipping').shipment?.refusedAt ?? update.stamp.doneAt;
  if (takeDeliveryBack(update)) changeShipment(update, { refusedAt });
}
