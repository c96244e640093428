import { canWork } from '../access';
import type { Command } from '../api/commands';
import { assertNotFuture, latestDayAt } from '../calendar';
import { CLAIM_FIELDS, CLAIM_STEPS, DEALER_CLAIM_FIELDS, type ClaimField, type ClaimStep } from '../claims';
import { LIMITS } from '../limits';
import { asText, mergeFields } from '../merge';
import type { DamageCase, Day } from '../model';
import { assertMoney, isSameAmount } from '../money';
import { conflict, forbidden, invalidField, refuse } from '../refusal';
import { visibleCase } from './damage-cases';
import { changeDamageCase } from './holds';
import type { UnitUpdate } from './unit-update';

type ClaimChanges = Partial<Pick<DamageCase, ClaimField>>;

/** A carrier can answer only a claim that it has been sent. */
const ANSWERS = ['acknowledgedOn', 'deniedOn', 'paidOn'] as const satisfies ClaimStep[];

/** Each field, with one that it means nothing without. */
const NEEDS: [ClaimField, ClaimField][] = [
  ['amount', 'currency'],
  ['recovered', 'currency'],
  ['recovered', 'paidOn'],
  ['paidOn', 'recovered'],
  ['filedOn', 'amount'],
  ...ANSWERS.map((step): [ClaimField, ClaimField] => [step, 'filedOn'])
];

/** Only what changes is judged, so a day that 1.0.0 let through does not stop the rest of its claim. */
function assertClaim(stored: DamageCase, changes: ClaimChanges, today: Day): void {
  const claim = { ...stored, ...changes };
  const changed = (field: ClaimField) => claim[field] !== stored[field];
  assertMoney(stored, changes, '');
  if (Number(changes.recovered) > LIMITS.amount) throw invalidField('recovered', 'too_big', { max: LIMITS.amount });
  for (const step of CLAIM_STEPS.filter(changed)) {
    const day = claim[step];
    assertNotFuture(step, day, today);
    if (day && day < stored.dispatchedOn) throw invalidField(step, 'before_dispatch', { day: stored.dispatchedOn });
  }
  for (const [field, needed] of NEEDS) {
    if ((changed(field) || changed(needed)) && claim[field] && !claim[needed]) throw invalidField(needed, 'required');
  }
  for (const step of ANSWERS) {
    const [day, filedOn] = [claim[step], claim.filedOn];
    if (day && filedOn && day < filedOn) throw invalidField(step, 'before_filing', { day: filedOn });
  }
}

/** History is read by dealers and by all staff, so it names the steps and never a sum. */
function logClaim(update: UnitUpdate, before: DamageCase, changes: ClaimChanges): void {
  const changed = CLAIM_FIELDS.filter((field) => changes[field] !== undefined && changes[field] !== before[field]);
  const line = { audience: 'dealer', dealerId: before.dealerId } as const;
  const steps = CLAIM_STEPS.filter((step) => step !== 'carrierToldOn' && changed.includes(step) && changes[step]);
  for (const claimStep of steps) {
    update.log('claim_step', { ...line, params: { claimStep, day: changes[claimStep] ?? '' } });
  }
  if (!steps.length) update.log('claim_recorded', { ...line, detail: changes.claimReference ?? null });
}

/** A form shows 8450 as 8450.00. Taken as text, that would be another sum than the one that stands, and would clash. */
function withSumsAsStored(was: Record<string, unknown>, damage: DamageCase): Record<string, unknown> {
  const asStored = (field: 'amount' | 'recovered') =>
    isSameAmount(asText(was[field]), damage[field] ?? null) ? damage[field] : was[field];
  return { ...was, amount: asStored('amount'), recovered: asStored('recovered') };
}

export function recordClaim(update: UnitUpdate, { id, body }: Command<'recordClaim'>): void {
  const { doneAt, reckonedAt, was, ...claim } = body;
  const { actor, now, provisional } = update.context;
  const damage = visibleCase(update, id);
  const isFactorys = (field: ClaimField) => !DEALER_CLAIM_FIELDS.some((open) => open === field);
  // This comes before the merge, whose answer would tell a dealer whether they had guessed an amount.
  const writesFactorys = CLAIM_FIELDS.some((field) => claim[field] !== undefined && isFactorys(field));
  if (writesFactorys && !canWork(actor, 'shipping')) throw forbidden();
  if (!damage.damaged) throw refuse('nothing_to_claim');

  const { merged, clashed } = mergeFields(damage, claim, was && withSumsAsStored(was, damage));
  const clash = clashed.length ? conflict(damage.claimBy ?? damage.by, { fields: clashed }) : null;
  // A sum, its currency and its day are one statement. Half of it beside a colleague's half would be nobody's.
  const isTied = (field: string) => NEEDS.some((pair) => pair.some((name) => name === field));
  if (clash && (clashed.some(isTied) || !Object.keys(merged).length)) {
    throw conflict(damage.claimBy ?? damage.by, { fields: CLAIM_FIELDS.filter((field) => claim[field] !== undefined) });
  }
  update.declined = clash;
  assertClaim(damage, merged, latestDayAt(provisional ? update.stamp.doneAt : now));
  changeDamageCase(update, id, { ...merged, claimBy: update.stamp.by });
  logClaim(update, damage, merged);
}
