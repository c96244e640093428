import type { Command } from '../api/commands';
import { awaitsReinspection } from '../damage';
import type { NoticeCode } from '../messages';
import { STAGE_RULES, STAGES, type DamageCase, type Hold, type Role, type Unit } from '../model';
import { holdOfGroup } from '../recall';
import { notFound, refuse } from '../refusal';
import type { UnitUpdate } from './unit-update';
import { blankWork, freeze, reopenTest } from './lifecycle';

/** Those with open work on the unit. */
const rolesAtWork = ({ stages }: Unit): Role[] =>
  STAGES.filter((stage) => stages[stage]?.reach === 'reached' && stages[stage].status !== 'approved').map(
    (stage) => STAGE_RULES[stage].role
  );

type NewHold = Pick<Hold, 'id' | 'reason' | 'source' | 'attachmentIds' | 'news' | 'quiet' | 'groupId'>;

export const everHeld = (unit: Unit, id: string) =>
  [...unit.holds, ...unit.releasedHolds].some((hold) => hold.id === id);

function damageNotice({ news }: NewHold): NoticeCode {
  if (news?.refused) return 'delivery_refused';
  if (news?.wrongSerial) return 'wrong_oven';
  if (news?.mismatch) return 'not_as_ordered';
  return news?.report && news.report !== 'arrival' ? 'damage_found' : 'damaged';
}

export function announceHold(update: UnitUpdate, hold: NewHold): void {
  const { reason: detail, news, source } = hold;
  const roles: Role[] = ['admin', ...rolesAtWork(update.unit)];
  update.log('held', { detail, news });
  if (source !== 'damage') return update.notify('held', { detail, news, roles });
  update.notify(damageNotice(hold), { detail, news, roles: [...roles, 'shipping'], dealerId: update.unit.dealerId });
}

export function placeHold(update: UnitUpdate, hold: NewHold): void {
  const { unit } = update;
  if (everHeld(unit, hold.id)) throw refuse('id_taken');
  update.changeUnit({ holds: [...unit.holds, { ...hold, unitId: unit.id, released: null, ...update.stamp }] });
  if (!hold.quiet) announceHold(update, hold);
}

/** A hold does not wait for its photos, so they need not have arrived. */
export function hold(update: UnitUpdate, { id, body }: Command<'hold'>): void {
  const { reason, attachmentIds = [], groupId } = body;
  // A recall that is taken up again, or that two people make at once, holds each oven once.
  if (groupId && holdOfGroup(update.unit, groupId)) return;
  placeHold(update, { id, reason, attachmentIds, source: 'staff', ...(groupId && { groupId }) });
}

/** @param landed nobody released it: its news has reached the task. */
export function liftHold(update: UnitUpdate, id: string, note: string, landed = false): void {
  const { holds, releasedHolds } = update.unit;
  const open = holds.find((candidate) => candidate.id === id);
  if (!open) throw everHeld(update.unit, id) ? refuse('already_closed') : notFound();
  update.changeUnit({
    holds: holds.filter((other) => other !== open),
    releasedHolds: [...releasedHolds, { ...open, released: { ...update.stamp, note, ...(landed && { landed }) } }]
  });
  if (landed) return update.log('news_landed', { detail: open.reason, news: open.news });
  // A quiet hold has no line of its own yet, so the history would not say what was released.
  if (open.quiet) update.log('held', { detail: open.reason, news: open.news, by: open.by, doneAt: open.doneAt });
  update.log('released', { detail: note });
  update.notify('released', { detail: note, roles: rolesAtWork(update.unit) });
  const damage = update.unit.damageCases.find(({ holdId }) => holdId === id);
  if (damage) changeDamageCase(update, damage.id, { releasedAt: update.stamp.at });
}

export function changeDamageCase(update: UnitUpdate, id: string, changes: Partial<DamageCase>): void {
  const damageCases = update.unit.damageCases.map((damage) => (damage.id === id ? { ...damage, ...changes } : damage));
  update.changeUnit({ damageCases });
}

/** Releasing a damage hold with no decision accepts the damage. The note stays inside the factory. */
export function releaseHold(update: UnitUpdate, { id, body: { note } }: Command<'releaseHold'>): void {
  const damage = update.unit.damageCases.find(({ holdId }) => holdId === id);
  liftHold(update, id, note);
  if (damage && awaitsReinspection(damage)) throw refuse('needs_reinspection');
  const { holds, delivery, dealerId } = update.unit;
  if (!holds.length && delivery?.dispatchedAt) update.notify('cleared', { dealerId });
  if (damage && !damage.decision) {
    const type = update.unit.delivery ? 'accept' : 'return';
    changeDamageCase(update, damage.id, { decision: { ...update.stamp, type, note: '' } });
  }
}

export const canSendBack = (unit: Unit) => unit.stages.production?.status === 'approved';

/**
 * A repair on site is overtaken by the factory's own test, so its hold ends. A case that nobody has decided keeps its
 * hold, since whoever sent the oven back may not have seen it.
 */
function endShipmentCases(update: UnitUpdate, note: string): void {
  for (const { id, holdId, decision, releasedAt, sentBack } of update.unit.damageCases) {
    if (sentBack) continue;
    changeDamageCase(update, id, { sentBack: true });
    if (decision?.type === 'repair' && !releasedAt) liftHold(update, holdId, note);
  }
}

/** Opens a new Production attempt. Later tasks are frozen and leave their queues. The payment stands. */
export function sendBack(update: UnitUpdate, note: string): void {
  if (!canSendBack(update.unit)) throw refuse('not_passed');
  update.notify('sent_back', { detail: note, roles: ['production', ...rolesAtWork(update.unit)] });
  update.log('sent_back', { detail: note });
  for (const stage of STAGES.filter((name) => STAGE_RULES[name].onSendBack === 'withdrawn')) {
    const task = update.tasks[stage];
    if (!task || task.reach === 'withdrawn') continue;
    if (task.reach === 'reached') freeze(update, stage, 'sent_back', { reason: note });
    update.revise(stage, {
      ...blankWork(task.unitId, stage),
      reach: 'withdrawn',
      attempt: task.attempt + 1
    });
  }
  // The oven may go to another customer, who must not be shown this one's address or have their certificate sent to it.
  if (update.unit.customerCopy) update.changeUnit({ customerCopy: undefined });
  endShipmentCases(update, note);
  reopenTest(update, note);
  update.annotate('production', { assigneeId: null, assigneeName: null, createdAt: update.stamp.at });
}
