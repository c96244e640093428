import { STAGES, type Actor, type Role, type Stage, type TemplateStage, type Unit } from '../model';
import { identityKey, sameName } from '../text';

const STAGES_OF: Record<Role, readonly Stage[]> = {
  production: ['production'],
  crating: ['crating'],
  accounting: ['accounting'],
  shipping: ['shipping'],
  dealer: ['shipping'],
  technician: ['installation', 'commissioning'],
  admin: STAGES
};

/** The staff role that works each stage. */
export const ROLE_OF: Record<Stage, Role> = {
  production: 'production',
  crating: 'crating',
  accounting: 'accounting',
  shipping: 'shipping',
  installation: 'technician',
  commissioning: 'technician'
};

type Who = Pick<Actor, 'role' | 'dealerId'>;

/** What someone may read. Every list, count, search and pull follows from it. */
export interface Scope {
  /** Staff reach every unit, and all maintenance, recipes and colleagues. */
  staff: boolean;
  /** A dealer reaches the units whose dealer ID has this `identityKey`. Not staff and null: nothing at all. */
  dealerKey: string | null;
  /** The stages whose tasks they open. */
  stages: readonly Stage[];
  templateStages: readonly TemplateStage[];
}

export const isStaff = (who: Who) => who.role !== null && who.role !== 'dealer';
export const isAdmin = (who: Who) => who.role === 'admin';

export const stagesOf = (who: Who): readonly Stage[] =>
  who.role === null || (who.role === 'dealer' && !who.dealerId) ? [] : STAGES_OF[who.role];

export function scopeOf(who: Who): Scope {
  const stages = stagesOf(who);
  const staff = isStaff(who);
  return {
    staff,
    dealerKey: who.role === 'dealer' && who.dealerId ? identityKey(who.dealerId) : null,
    stages,
    templateStages: [...(staff ? stages : []), ...(stages.includes('shipping') ? (['inspection'] as const) : [])]
  };
}

/** Equal for two people exactly when they are shown the same things. */
export const scopeKeyOf = (who: Who) => `${who.role ?? 'none'}:${scopeOf(who).dealerKey ?? ''}`;

export const isOwnDealer = (who: Who, dealerId: string | null) =>
  who.role === 'dealer' && Boolean(who.dealerId) && sameName(who.dealerId, dealerId);

export const canSeeUnit = (who: Who, unit: Pick<Unit, 'dealerId'>) => isStaff(who) || isOwnDealer(who, unit.dealerId);

export const canOpen = (who: Who, unit: Pick<Unit, 'dealerId'>, stage: Stage) =>
  canSeeUnit(who, unit) && stagesOf(who).includes(stage);

/** Dealers open their shipments, but only staff work a task. */
export const canWork = (who: Who, stage: Stage) => isStaff(who) && stagesOf(who).includes(stage);

export const seesPaymentStatus = (who: Who) => canWork(who, 'accounting') || canWork(who, 'shipping');
