import { canSeeInspection } from '../access';
import type { Command } from '../api/commands';
import { businessDaysAfter, dayOf } from '../calendar';
import { BLANK_CLAIM } from '../claims';
import { awaitsReinspection, checksAgainst, wrongSerialOf } from '../damage';
import { sayNews } from '../messages';
import type { DamageCase, Inspection } from '../model';
import { notFound, refuse } from '../refusal';
import { digestOf, sameName } from '../text';
import { damageNews } from './bad-news';
import { leftAt } from './believed-time';
import { canSendBack, changeDamageCase, liftHold, placeHold, sendBack } from './holds';
import { recordsOfAttempt } from './lifecycle';
import type { UnitUpdate } from './unit-update';

export function visibleCase(update: UnitUpdate, id: string): DamageCase {
  const damage = update.unit.damageCases.find((candidate) => candidate.id === id);
  if (!damage || !canSeeInspection(update.context.actor, update.unit, damage)) throw notFound();
  return damage;
}

/** Holds the oven for a report, once that report's own evidence of the delivery day has been taken in. */
export function openDamageCase(update: UnitUpdate, report: Omit<Inspection, 'late'>, attempt: number): DamageCase {
  const { unit, stamp } = update;
  const { timeZone, claimBusinessDays } = update.context.settings;
  const task = update.task('shipping');
  const records = recordsOfAttempt(task, attempt) ?? task;
  const { id, attachmentIds } = report;
  const damaged = report.condition === 'damaged';
  const reportedOn = dayOf(stamp.doneAt, timeZone);
  const deliveredOn = dayOf(records.shipment?.deliveredAt ?? stamp.doneAt, timeZone);
  const tellCarrierBy = businessDaysAfter(deliveredOn, claimBusinessDays);
  const damage: DamageCase = {
    id,
    dealerId: report.dealerId,
    holdId: `damage-${digestOf(id).slice(0, 24)}`,
    kind: report.kind,
    damaged,
    attempt,
    carrier: records.shipment?.carrier,
    trackingNo: records.shipment?.trackingNo,
    dispatchedOn: dayOf(leftAt(unit, records), timeZone),
    deliveredOn,
    wrongSerial: wrongSerialOf(unit.serial, report.scannedSerial),
    checks: checksAgainst(report.items),
    notes: report.notes,
    findings: report.findings,
    attachmentIds,
    refused: report.refused,
    concealed: report.concealed,
    late: damaged && reportedOn > tellCarrierBy,
    tellCarrierBy,
    ...BLANK_CLAIM,
    decision: null,
    reinspectedAt: null,
    releasedAt: null,
    sentBack: records !== task,
    ...stamp
  };
  update.changeUnit({ damageCases: [...unit.damageCases, damage] });
  const news = { ...damageNews(id, attempt, report, report.items, unit.serial), reporter: stamp.by.name };
  placeHold(update, { id: damage.holdId, reason: sayNews(news), news, source: 'damage', attachmentIds });
  return damage;
}

/** The repairs that the author of a report knows of. A dealer who has taken the oven over cannot vouch for one. */
export const repairsAwaited = ({ unit, context }: UnitUpdate) =>
  unit.damageCases.filter((damage) => awaitsReinspection(damage) && canSeeInspection(context.actor, unit, damage));

/** A sound check after a repair releases nothing by itself. It asks an admin to. */
export function recordRepairCheck(update: UnitUpdate): void {
  const repaired = repairsAwaited(update);
  for (const { id } of repaired) changeDamageCase(update, id, { reinspectedAt: update.stamp.at });
  if (repaired.length) update.notify('reinspected', { roles: ['admin', 'shipping'] });
}

/** A decision can be changed for as long as its hold is open. */
export function decideDamage(update: UnitUpdate, { id, body: { decision, note } }: Command<'decideDamage'>): void {
  const { holdId, dealerId } = visibleCase(update, id);
  if (!update.unit.holds.some((hold) => hold.id === holdId)) throw refuse('already_closed');
  changeDamageCase(update, id, { decision: { ...update.stamp, type: decision, note }, reinspectedAt: null });
  update.log('damage_decided', { audience: 'dealer', dealerId, params: { decision }, detail: note });
  const stillTheirs = sameName(dealerId, update.unit.dealerId);
  update.notify('damage_decided', { detail: note, roles: ['shipping'], dealerId: stillTheirs ? dealerId : null });
  if (decision === 'return' && canSendBack(update.unit)) sendBack(update, note);
  if (decision !== 'repair') liftHold(update, holdId, note);
}
