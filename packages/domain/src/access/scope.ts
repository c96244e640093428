import { STAGE_RULES, STAGES, type Access, type Role, type Stage, type TemplateStage, type Unit } from '../model';
import { identityKey, sameName } from '../text';

function opens(role: Role, stage: Stage): boolean {
  const rule = STAGE_RULES[stage];
  return role === 'admin' || role === rule.role || (role === 'dealer' && rule.openToDealer === true);
}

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

export const isStaff = (who: Access) => who.role !== null && who.role !== 'dealer';
export const isAdmin = (who: Access) => who.role === 'admin';

export const stagesOf = ({ role, dealerId }: Access): readonly Stage[] =>
  role === null || (role === 'dealer' && !dealerId) ? [] : STAGES.filter((stage) => opens(role, stage));

export function scopeOf(who: Access): Scope {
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
export const scopeKeyOf = (who: Access) => `${who.role ?? 'none'}:${scopeOf(who).dealerKey ?? ''}`;

export const isOwnDealer = (who: Access, dealerId: string | null) =>
  who.role === 'dealer' && Boolean(who.dealerId) && sameName(who.dealerId, dealerId);

export const canSeeUnit = (who: Access, unit: Pick<Unit, 'dealerId'>) =>
  isStaff(who) || isOwnDealer(who, unit.dealerId);

export const canOpen = (who: Access, unit: Pick<Unit, 'dealerId'>, stage: Stage) =>
  canSeeUnit(who, unit) && stagesOf(who).includes(stage);

/** Dealers open their shipments, but only staff work a task. */
export const canWork = (who: Access, stage: Stage) => isStaff(who) && stagesOf(who).includes(stage);

export const seesPaymentStatus = (who: Access) => seesStanding(who, 'accounting');

/** Whether a member of staff may know where a stage stands, although they may not open its task. */
export function seesStanding(who: Access, stage: Stage): boolean {
  const { standingShownTo } = STAGE_RULES[stage];
  return isStaff(who) && (standingShownTo?.some((other) => canWork(who, other)) ?? true);
}
