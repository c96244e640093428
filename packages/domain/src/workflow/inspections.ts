import { canSeeAttachment, canSeeInspection, inspectionsOf } from '../access';
import type { Body, Command } from '../api/commands';
import { assertNotFuture, claimDeadline, dayOf, latestDayAt } from '../calendar';
import { applyAnswers, gapsIn, isFailing, isNo } from '../checklist';
import { attachmentUrl } from '../ids';
import { mergeFields } from '../merge';
import { sayNews } from '../messages';
import type { Attempt, ChecklistItem, DamageCase, Day, Inspection, Task } from '../model';
import { assertClear, conflict, invalidField, notFound, refuse, type Obstacle } from '../refusal';
import { digestOf, sameName } from '../text';
import { changeShipment, deliver } from './actions';
import { timeBoundsOf } from './answers';
import { damageNews, photoIdsIn } from './bad-news';
import { awaitsReinspection, canSendBack, changeDamageCase, liftHold, placeHold, sendBack } from './holds';
import { blankReport, recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

type Seen = Pick<Body<'inspect'>, 'refused' | 'scannedSerial'> & { findings?: readonly unknown[] };

/** Whatever in a report rules out "ok". */
export function signsOfDamage(serial: string, items: readonly ChecklistItem[], seen: Seen): Obstacle[] {
  const signs = items
    .filter((item) => isFailing(item) || (item.use === 'damage' && isNo(item)))
    .map(({ id, label }): Obstacle => ({ code: 'not_ok', params: { label }, itemId: id }));
  if (seen.scannedSerial && !sameName(seen.scannedSerial, serial)) {
    signs.unshift({ code: 'wrong_oven', params: { scanned: seen.scannedSerial, serial } });
  }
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

function openDamageCase(update: UnitUpdate, inspection: Inspection, attempt: number, tellCarrierBy: Day): void {
  const { id, attachmentIds, findings, notes } = inspection;
  const holdId = `damage-${digestOf(id).slice(0, 24)}`;
  const damage: DamageCase = {
    id,
    dealerId: inspection.dealerId,
    holdId,
    notes,
    findings,
    attachmentIds,
    refused: inspection.refused,
    concealed: inspection.concealed,
    late: inspection.late,
    tellCarrierBy,
    carrierToldOn: null,
    claimReference: null,
    decision: null,
    reinspectedAt: null,
    ...update.stamp
  };
  update.changeUnit({ damageCases: [...update.unit.damageCases, damage] });
  const news = { ...damageNews(id, attempt, inspection), reporter: update.stamp.by.name };
  placeHold(update, { id: holdId, reason: sayNews(news), news, source: 'damage', attachmentIds });
}

/** The report's checklist, once the report has been found sound. Damage is never turned away for a gap in it. */
function checkedItems(update: UnitUpdate, shipment: Task | Attempt, body: Body<'inspect'>): ChecklistItem[] {
  const { actor } = update.context;
  const task = update.task('shipping');
  const photos = shipment.attachments.filter((photo) => canSeeAttachment(actor, update.unit, task, photo));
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
    if (hasChecklist({ items })) assertClear(reportGaps(shipment, items, photos));
  } else if (cited.every((photoId) => own.get(photoId)?.purpose === 'signature')) {
    throw invalidField('attachmentIds', 'damage_needs_photo');
  }
  return items;
}

/**
 * Every inspection is kept, with the shipment that it was made on, even if the oven has been sent back since. A damaged
 * one holds the unit, and a later "ok" releases nothing.
 */
export function inspect(update: UnitUpdate, { id, body }: Command<'inspect'>): void {
  const { actor, settings } = update.context;
  const { stamp, unit } = update;
  const task = update.task('shipping');
  const attempt = body.attempt ?? task.attempt;
  const shipment = recordsOfAttempt(task, attempt);
  if (!shipment?.shipment?.dispatchedAt) throw refuse('not_dispatched');
  if (inspectionsOf(task).some((earlier) => earlier.id === id)) throw refuse('id_taken');

  const items = checkedItems(update, shipment, body);
  const attachmentIds = photoIdsIn(body);
  const damaged = body.condition === 'damaged';
  const deliveredAt = shipment.shipment.deliveredAt ?? stamp.doneAt;
  const tellCarrierBy = claimDeadline(deliveredAt < stamp.at ? deliveredAt : stamp.at, settings);
  const inspection: Inspection = {
    id,
    taskId: task.id,
    dealerId: unit.dealerId,
    condition: body.condition,
    receiverName: body.receiverName,
    attachmentIds,
    photoUrls: attachmentIds.map(attachmentUrl),
    items,
    findings: (body.findings ?? []).map((finding) => ({ place: '', attachmentIds: [], ...finding })),
    notes: body.notes ?? '',
    signatureUrl: body.signatureId ? attachmentUrl(body.signatureId) : null,
    crateOpened: body.crateOpened ?? null,
    refused: body.refused ?? false,
    scannedSerial: body.scannedSerial ?? null,
    concealed: damaged && (body.concealed ?? !isFirstReport(shipment)),
    late: damaged && dayOf(stamp.at, settings.timeZone) > tellCarrierBy,
    onBehalf: actor.role !== 'dealer',
    by: stamp.by,
    doneAt: stamp.doneAt,
    submittedAt: stamp.at
  };
  const inspections = [...(shipment.inspections ?? []), inspection];
  if (shipment === task) {
    if (task.status !== 'approved') deliver(update);
    changeShipment(update, { deliveryStatus: 'verified' });
    update.revise('shipping', { inspections });
  } else {
    const attempts = task.attempts.map((earlier) => (earlier === shipment ? { ...earlier, inspections } : earlier));
    update.annotate('shipping', { attempts });
  }
  update.log('inspected', { stage: 'shipping', audience: 'dealer', params: { condition: body.condition } });

  if (damaged) return openDamageCase(update, inspection, attempt, tellCarrierBy);
  if (shipment !== task) return;
  for (const repaired of unit.damageCases.filter(awaitsReinspection)) {
    changeDamageCase(update, repaired.id, { reinspectedAt: stamp.at });
  }
}

function damageCase(update: UnitUpdate, id: string): DamageCase {
  const damage = update.unit.damageCases.find((candidate) => candidate.id === id);
  if (!damage || !canSeeInspection(update.context.actor, update.unit, damage)) throw notFound();
  return damage;
}

/** A decision can be changed for as long as its hold is open. */
export function decideDamage(update: UnitUpdate, { id, body: { decision, note } }: Command<'decideDamage'>): void {
  const { holdId, dealerId } = damageCase(update, id);
  if (!update.unit.holds.some((hold) => hold.id === holdId)) throw refuse('already_closed');
  changeDamageCase(update, id, { decision: { ...update.stamp, type: decision, note }, reinspectedAt: null });
  update.log('damage_decided', { audience: 'dealer', dealerId, params: { decision }, detail: note });
  const stillTheirs = sameName(dealerId, update.unit.dealerId);
  update.notify('damage_decided', { detail: note, roles: ['shipping'], dealerId: stillTheirs ? dealerId : null });
  if (decision === 'return' && canSendBack(update.unit)) sendBack(update, note);
  if (decision !== 'repair') liftHold(update, holdId, note);
}

export const CLAIM_FIELDS = ['carrierToldOn', 'claimReference'] as const;

export function recordClaim(update: UnitUpdate, { id, body: { doneAt, was, ...claim } }: Command<'recordClaim'>): void {
  const damage = damageCase(update, id);
  const { merged, clashed } = mergeFields(damage, claim, was);
  if (merged.carrierToldOn !== damage.carrierToldOn) {
    assertNotFuture('carrierToldOn', merged.carrierToldOn, latestDayAt(update.context.now));
  }
  if (clashed.length) update.declined = conflict(damage.claimBy ?? damage.by, { fields: clashed });
  if (clashed.length && !Object.keys(merged).length) return;
  changeDamageCase(update, id, { ...merged, claimBy: update.stamp.by });
  update.log('claim_recorded', {
    audience: 'dealer',
    dealerId: damage.dealerId,
    detail: merged.claimReference ?? null
  });
}
