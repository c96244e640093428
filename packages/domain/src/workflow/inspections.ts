import { canSeeInspection, inspectionsOf, viewTask } from '../access';
import type { Body, Command } from '../api/commands';
import { claimDeadline, dayOf } from '../calendar';
import { applyAnswers, isFailing, isNo } from '../checklist';
import { attachmentUrl } from '../ids';
import { term } from '../messages';
import type { ChecklistItem, DamageCase, Day, Inspection } from '../model';
import { assertClear, invalidField, notFound, refuse, type Obstacle } from '../refusal';
import { digestOf, sameName } from '../text';
import { changeShipment, deliver, isDispatched } from './actions';
import type { Draft } from './draft';
import { awaitsReinspection, canSendBack, changeDamageCase, liftHold, placeHold, sendBack } from './holds';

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

/** The photos that a report cites, itself or in its findings. */
export const photoIdsIn = (report: Body<'inspect'>) => [
  ...new Set([report, ...(report.findings ?? [])].flatMap((part) => part.attachmentIds ?? []))
];

function describeDamage({ findings, notes }: Inspection): string {
  const listed = findings.map(({ kind, place }) => [term('finding', kind), place].filter(Boolean).join(': '));
  return ['Damaged on delivery', ...listed, notes].filter(Boolean).join('. ');
}

function openDamageCase(draft: Draft, inspection: Inspection, tellCarrierBy: Day): void {
  const { id, dealerId, notes, findings, attachmentIds, refused, concealed, late } = inspection;
  const holdId = `damage-${digestOf(id).slice(0, 24)}`;
  const damage: DamageCase = {
    ...{ id, dealerId, holdId, notes, findings, attachmentIds, refused, concealed, late, tellCarrierBy },
    ...{ carrierToldOn: null, claimReference: null, decision: null, reinspectedAt: null },
    ...draft.stamp
  };
  draft.changeUnit({ damageCases: [...draft.unit.damageCases, damage] });
  placeHold(draft, { id: holdId, reason: describeDamage(inspection), source: 'damage', attachmentIds });
}

/** Every inspection is kept. A damaged one holds the unit, and a later "ok" releases nothing. */
export function inspect(draft: Draft, { id, body }: Command<'inspect'>): void {
  const { actor, settings } = draft.context;
  const { stamp, unit } = draft;
  const task = draft.task('shipping');
  if (!isDispatched(unit)) throw refuse('not_dispatched');
  if (inspectionsOf(task).some((earlier) => earlier.id === id)) throw refuse('id_taken');

  const findings = (body.findings ?? []).map((finding) => ({ place: '', attachmentIds: [], ...finding }));
  const attachmentIds = photoIdsIn(body);
  const own = new Map(viewTask(actor, task).attachments.map((photo) => [photo.id, photo]));
  if (attachmentIds.some((photoId) => !own.has(photoId))) throw invalidField('attachmentIds', 'unknown_photo');
  if (body.signatureId && !own.get(body.signatureId)?.inked) throw invalidField('signatureId', 'no_ink');

  const items = applyAnswers(task.inspectionItems ?? [], body.answers ?? [], stamp);
  const damaged = body.condition === 'damaged';
  if (!damaged) assertClear(signsOfDamage(unit.serial, items, body));
  else if (attachmentIds.every((photoId) => own.get(photoId)?.purpose === 'signature')) {
    throw invalidField('attachmentIds', 'damage_needs_photo');
  }

  if (task.status !== 'approved') deliver(draft);
  const deliveredAt = draft.unit.delivery?.deliveredAt ?? stamp.at;
  const tellCarrierBy = claimDeadline(deliveredAt < stamp.at ? deliveredAt : stamp.at, settings);
  const earlier = task.inspections ?? [];
  const inspection: Inspection = {
    ...{ id, taskId: task.id, dealerId: unit.dealerId, condition: body.condition, receiverName: body.receiverName },
    ...{ attachmentIds, photoUrls: attachmentIds.map(attachmentUrl), items, findings },
    notes: body.notes ?? '',
    signatureUrl: body.signatureId ? attachmentUrl(body.signatureId) : null,
    crateOpened: body.crateOpened ?? null,
    refused: body.refused ?? false,
    scannedSerial: body.scannedSerial ?? null,
    concealed: damaged && (body.concealed ?? earlier.length > 0),
    late: damaged && dayOf(stamp.at, settings.timeZone) > tellCarrierBy,
    onBehalf: actor.role !== 'dealer',
    by: stamp.by,
    doneAt: stamp.doneAt,
    submittedAt: stamp.at
  };
  changeShipment(draft, { deliveryStatus: 'verified' });
  draft.revise('shipping', { inspections: [...earlier, inspection] });
  draft.log('inspected', { stage: 'shipping', audience: 'dealer', params: { condition: body.condition } });

  if (damaged) return openDamageCase(draft, inspection, tellCarrierBy);
  for (const repaired of unit.damageCases.filter(awaitsReinspection)) {
    changeDamageCase(draft, repaired.id, { reinspectedAt: stamp.at });
  }
}

function damageCase(draft: Draft, id: string): DamageCase {
  const damage = draft.unit.damageCases.find((candidate) => candidate.id === id);
  if (!damage || !canSeeInspection(draft.context.actor, draft.unit, damage)) throw notFound();
  return damage;
}

/** A decision can be changed for as long as its hold is open. */
export function decideDamage(draft: Draft, { id, body: { decision, note } }: Command<'decideDamage'>): void {
  const { holdId, dealerId } = damageCase(draft, id);
  if (!draft.unit.holds.some((hold) => hold.id === holdId)) throw refuse('already_closed');
  changeDamageCase(draft, id, { decision: { ...draft.stamp, type: decision, note }, reinspectedAt: null });
  draft.log('damage_decided', { audience: 'dealer', dealerId, params: { decision }, detail: note });
  const stillTheirs = sameName(dealerId, draft.unit.dealerId);
  draft.notify('damage_decided', { detail: note, roles: ['shipping'], dealerId: stillTheirs ? dealerId : null });
  if (decision === 'return' && canSendBack(draft.unit)) sendBack(draft, note);
  if (decision !== 'repair') liftHold(draft, holdId, note);
}

export function recordClaim(draft: Draft, { id, body: { doneAt, ...claim } }: Command<'recordClaim'>): void {
  const { dealerId } = damageCase(draft, id);
  changeDamageCase(draft, id, claim);
  draft.log('claim_recorded', { audience: 'dealer', dealerId, detail: claim.claimReference ?? null });
}
