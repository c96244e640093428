import { ROLE_OF } from '../access';
import type { Command } from '../api/commands';
import { STAGES, type DamageCase, type Hold, type Role, type Unit } from '../model';
import { notFound, refuse } from '../refusal';
import type { Draft } from './draft';
import { blankWork, freeze, reopenTest } from './lifecycle';

/** Those with open work on the unit. */
const rolesAtWork = ({ stages }: Unit): Role[] =>
  STAGES.filter((stage) => stages[stage]?.reach === 'reached' && stages[stage].status !== 'approved').map(
    (stage) => ROLE_OF[stage]
  );

const everHeld = (unit: Unit, id: string) => [...unit.holds, ...unit.releasedHolds].some((hold) => hold.id === id);

export function placeHold(draft: Draft, hold: Pick<Hold, 'id' | 'reason' | 'source' | 'attachmentIds'>): void {
  const { unit } = draft;
  if (everHeld(unit, hold.id)) throw refuse('id_taken');
  draft.changeUnit({ holds: [...unit.holds, { ...hold, unitId: unit.id, released: null, ...draft.stamp }] });
  draft.log('held', { detail: hold.reason });
  const roles: Role[] = ['admin', ...rolesAtWork(unit)];
  if (hold.source === 'damage') draft.notify('damaged', { detail: hold.reason, roles: [...roles, 'shipping'] });
  else draft.notify('held', { detail: hold.reason, roles });
}

/** A hold does not wait for its photos, so they need not have arrived. */
export const hold = (draft: Draft, { id, body: { reason, attachmentIds = [] } }: Command<'hold'>) =>
  placeHold(draft, { id, reason, attachmentIds, source: 'staff' });

export function liftHold(draft: Draft, id: string, note: string): void {
  const { holds, releasedHolds } = draft.unit;
  const open = holds.find((candidate) => candidate.id === id);
  if (!open) throw everHeld(draft.unit, id) ? refuse('already_closed') : notFound();
  draft.changeUnit({
    holds: holds.filter((other) => other !== open),
    releasedHolds: [...releasedHolds, { ...open, released: { ...draft.stamp, note } }]
  });
  draft.log('released', { detail: note });
  draft.notify('released', { detail: note, roles: rolesAtWork(draft.unit) });
}

export function changeDamageCase(draft: Draft, id: string, changes: Partial<DamageCase>): void {
  const damageCases = draft.unit.damageCases.map((damage) => (damage.id === id ? { ...damage, ...changes } : damage));
  draft.changeUnit({ damageCases });
}

export const awaitsReinspection = (damage: DamageCase) => damage.decision?.type === 'repair' && !damage.reinspectedAt;

/** Releasing a damage hold with no decision accepts the damage. The note stays inside the factory. */
export function releaseHold(draft: Draft, { id, body: { note } }: Command<'releaseHold'>): void {
  const damage = draft.unit.damageCases.find(({ holdId }) => holdId === id);
  liftHold(draft, id, note);
  if (damage && awaitsReinspection(damage) && draft.unit.delivery) throw refuse('needs_reinspection');
  if (damage && !damage.decision) {
    const type = draft.unit.delivery ? 'accept' : 'return';
    changeDamageCase(draft, damage.id, { decision: { ...draft.stamp, type, note: '' } });
  }
}

export const canSendBack = (unit: Unit) => unit.stages.production?.status === 'approved';

/** Opens a new Production attempt. Later tasks are frozen and leave their queues. The payment stands. */
export function sendBack(draft: Draft, note: string): void {
  if (!canSendBack(draft.unit)) throw refuse('not_passed');
  draft.notify('sent_back', { detail: note, roles: ['production', ...rolesAtWork(draft.unit)] });
  draft.log('sent_back', { detail: note });
  for (const stage of ['crating', 'shipping', 'installation', 'commissioning'] as const) {
    const task = draft.tasks[stage];
    if (!task || task.reach === 'withdrawn') continue;
    if (task.reach === 'reached') freeze(draft, stage, 'sent_back', { reason: note });
    draft.revise(stage, {
      ...blankWork(task.unitId, stage),
      reach: 'withdrawn',
      attempt: task.attempt + 1
    });
  }
  reopenTest(draft, note);
  draft.annotate('production', { assigneeId: null, assigneeName: null, createdAt: draft.stamp.at });
}
