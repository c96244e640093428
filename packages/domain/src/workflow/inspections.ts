import { canSeeAttachment, inspectionsOf } from '../access';
import type { Body, Command } from '../api/commands';
import { assertNotFuture, dayOf, latestDayAt, startOf } from '../calendar';
import { applyAnswers, gapsIn, isNo } from '../checklist';
import { damageIn, mismatchesIn, sharedWithDealer, wrongSerialOf } from '../damage';
import { attachmentUrl } from '../ids';
import type { Attempt, ChecklistItem, Day, Inspection, ReportKind, Task } from '../model';
import { assertClear, invalidField, refuse, type Obstacle } from '../refusal';
import { timeBoundsOf } from './answers';
import { photoIdsIn } from './bad-news';
import { leftAt } from './believed-time';
import { openDamageCase, recordRepairCheck, repairsAwaited } from './damage-cases';
import { changeRecords, changeShipment, deliver, refuseDelivery, showArrival, type Arrival } from './delivery';
import { blankReport, recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';
import { serialScanned } from '../scans';

type Seen = Pick<Body<'inspect'>, 'refused' | 'scannedSerial'> & { findings?: readonly unknown[] };
type Shipped = Task | Attempt;

const HALF_A_DAY_MS = 12 * 3_600_000;

/** Whatever in a report rules out "ok". */
export function signsOfDamage(serial: string, items: readonly ChecklistItem[], seen: Seen): Obstacle[] {
  const signs = damageIn(items).map(({ id, label }): Obstacle => ({ code: 'not_ok', params: { label }, itemId: id }));
  const scanned = wrongSerialOf(serial, seen.scannedSerial);
  if (scanned) signs.unshift({ code: 'wrong_oven', params: { scanned, serial } });
  return seen.refused || seen.findings?.length ? [...signs, { code: 'not_ok_findings' }] : signs;
}

/** Whether anyone filled in the report's checklist. A report without it is valid, and says so. */
export const hasChecklist = ({ items }: Pick<Inspection, 'items'>) => items.some(({ value }) => value !== null);

/** The first report on a shipment is made at the dock. A later one is about what was found since. */
export const isFirstReport = (shipment: Pick<Task, 'inspections'>) => !shipment.inspections?.length;

/** The required answers and photos that a report's checklist lacks. Only the first report on a shipment needs them. */
export const reportGaps = (
  shipment: Pick<Task, 'inspections'>,
  items: readonly ChecklistItem[],
  photos: Parameters<typeof gapsIn>[1]
): Obstacle[] => (isFirstReport(shipment) ? items.flatMap((item) => gapsIn(item, photos)) : []);

/** What a report is. One whose sender does not say is placed by when it was made, never by when it arrived. */
function kindOf(update: UnitUpdate, { inspections = [] }: Shipped, body: Body<'inspect'>): ReportKind {
  const { stamp, context } = update;
  if (body.kind) return body.kind;
  if (body.condition === 'damaged' && body.concealed !== undefined) return body.concealed ? 'hidden' : 'arrival';
  const followsDecision = repairsAwaited(update).some(({ decision }) => decision && decision.doneAt <= stamp.doneAt);
  if (followsDecision && body.condition === 'ok') return 'after_repair';

  const day = (instant: string) => dayOf(instant, context.settings.timeZone);
  // The factory's report for a receiver does not make the receiver's own, on that same day, a second look.
  const cameBefore = ({ doneAt, onBehalf }: Inspection) =>
    onBehalf && context.actor.role === 'dealer' ? day(doneAt) < day(stamp.doneAt) : doneAt <= stamp.doneAt;
  return inspections.some((earlier) => !earlier.refused && cameBefore(earlier)) ? 'hidden' : 'arrival';
}

/** The report's checklist, once the report has been found sound. Damage is never turned away for a gap in it. */
function checkedItems(update: UnitUpdate, shipment: Shipped, body: Body<'inspect'>, kind: ReportKind): ChecklistItem[] {
  const { actor } = update.context;
  const task = update.task('shipping');
  // A report shows its photos to the dealer, so it cannot cite a claim's invoice.
  const photos = shipment.attachments.filter(
    (photo) => photo.purpose !== 'claim' && canSeeAttachment(actor, update.unit, task, photo)
  );
  const own = new Map(photos.map((photo) => [photo.id, photo]));
  const cited = photoIdsIn(body);
  if (cited.some((photoId) => !own.has(photoId))) throw invalidField('attachmentIds', 'unknown_photo');
  if (body.signatureId && !own.get(body.signatureId)?.inked) throw invalidField('signatureId', 'no_ink');

  // A shipment that 1.0.0 froze did not keep its blank checklist.
  const blank = shipment.inspectionItems ?? blankReport(update);
  // A wrong clock must not turn a damage report away.
  const bounds = body.condition === 'ok' ? timeBoundsOf(update, task) : undefined;
  const items = applyAnswers(blank, body.answers ?? [], update.stamp, bounds);
  if (body.condition === 'ok') {
    assertClear(signsOfDamage(update.unit.serial, items, body));
    const mustBeWhole = kind === 'arrival' && hasChecklist({ items }) && !mismatchesIn(items).length;
    if (mustBeWhole) assertClear(reportGaps(shipment, items, photos));
  } else if (cited.every((photoId) => own.get(photoId)?.purpose === 'signature')) {
    throw invalidField('attachmentIds', 'damage_needs_photo');
  }
  return items;
}

/** The day that a report states. Its author's phone refuses one that cannot be; the server only leaves it out of damage. */
function statedDay(
  update: UnitUpdate,
  shipment: Shipped,
  { deliveredOn, condition }: Body<'inspect'>
): Day | undefined {
  if (!deliveredOn) return undefined;
  const { settings, provisional } = update.context;
  const earliest = dayOf(leftAt(update.unit, shipment), settings.timeZone);
  const latest = latestDayAt(update.stamp.doneAt);
  if (deliveredOn >= earliest && deliveredOn <= latest) return deliveredOn;
  if (condition === 'damaged' && !provisional) return undefined;
  assertNotFuture('deliveredOn', deliveredOn, latest);
  throw invalidField('deliveredOn', 'before_dispatch', { day: earliest });
}

/** The earliest that a report shows the oven to have been there: by its own time, or by the day that it states. */
function arrivalShown(update: UnitUpdate, shipment: Shipped, stated: Day | undefined): Arrival {
  const { timeZone } = update.context.settings;
  const { doneAt } = update.stamp;
  const known = shipment.shipment?.deliveredAt;
  const earliest = known && known < doneAt ? known : doneAt;
  if (!stated || stated >= dayOf(earliest, timeZone)) return { at: doneAt };
  // Midday reads as the same day on a phone in a neighbouring zone.
  const midday = new Date(Date.parse(startOf(stated, timeZone)) + HALF_A_DAY_MS).toISOString();
  const left = leftAt(update.unit, shipment);
  return { at: midday > left ? midday : left, on: stated };
}

/** Takes in what a report says of the delivery itself. A refusal is no delivery. */
function recordDelivery(
  update: UnitUpdate,
  shipment: Shipped,
  attempt: number,
  report: Omit<Inspection, 'late'>
): void {
  const isPresent = attempt === update.task('shipping').attempt;
  if (report.refused) return isPresent ? refuseDelivery(update) : undefined;
  const refusedAt = shipment.shipment?.refusedAt;
  if (refusedAt && report.doneAt < refusedAt) return;
  const arrival = arrivalShown(update, shipment, report.deliveredOn);
  if (!isPresent) return showArrival(update, attempt, arrival);
  deliver(update, arrival);
  changeShipment(update, { deliveryStatus: 'verified' });
}

/** A No that holds nothing must still be read by someone. */
function passOnRemarks(update: UnitUpdate, { items }: Pick<Inspection, 'items'>): void {
  const labels = items.filter(isNo).map(({ label }) => label);
  if (labels.length) update.notify('answered_no', { detail: labels.join('\n'), roles: ['admin', 'shipping'] });
}

/**
 * Every inspection is kept, with the shipment that it was made on, even if the oven has been sent back since. Damage, or
 * an oven that is not what was ordered, holds the unit, and a later "ok" releases nothing.
 */
export function inspect(update: UnitUpdate, { id, body }: Command<'inspect'>): void {
  const { actor } = update.context;
  const { stamp, unit } = update;
  const task = update.task('shipping');
  const attempt = body.attempt ?? task.attempt;
  const shipment = recordsOfAttempt(task, attempt);
  if (!shipment?.shipment?.dispatchedAt) throw refuse('not_dispatched');
  if (inspectionsOf(task).some((earlier) => earlier.id === id)) throw refuse('id_taken');

  const kind = kindOf(update, shipment, body);
  const items = checkedItems(update, shipment, body, kind);
  const attachmentIds = photoIdsIn(body);
  const damaged = body.condition === 'damaged';
  const report: Omit<Inspection, 'late'> = {
    id,
    taskId: task.id,
    dealerId: unit.dealerId,
    kind,
    groupId: body.groupId,
    deliveredOn: statedDay(update, shipment, body),
    condition: body.condition,
    receiverName: body.receiverName,
    attachmentIds,
    photoUrls: attachmentIds.map(attachmentUrl),
    items,
    findings: (body.findings ?? []).map((finding) => ({ place: '', attachmentIds: [], ...finding })),
    notes: body.notes ?? '',
    signatureUrl: body.signatureId ? attachmentUrl(body.signatureId) : null,
    crateOpened: kind === 'hidden' && damaged ? true : (body.crateOpened ?? null),
    refused: body.refused ?? false,
    scannedSerial: body.scannedSerial ? serialScanned(body.scannedSerial, update.unit.serial) : null,
    concealed: damaged && kind === 'hidden',
    onBehalf: actor.role !== 'dealer',
    by: stamp.by,
    doneAt: stamp.doneAt,
    submittedAt: stamp.at
  };
  recordDelivery(update, shipment, attempt, report);
  update.log(report.refused ? 'delivery_refused' : 'inspected', {
    stage: 'shipping',
    audience: 'dealer',
    params: { condition: body.condition }
  });

  const damage = damaged || mismatchesIn(items).length ? openDamageCase(update, report, attempt) : null;
  changeRecords(update, attempt, ({ inspections = [], attachments }) => ({
    inspections: [...inspections, { ...report, late: damage?.late ?? false }],
    attachments: sharedWithDealer(attachments, [report])
  }));
  if (damage) return;
  passOnRemarks(update, report);
  if (kind === 'after_repair' && shipment === task) recordRepairCheck(update);
}
