// Where a freight claim stands, and what is due next.
import { addDays, monthsAfter } from './calendar';
import type { Claim, DamageCase, Day, FactorySettings } from './model';

/** What a factory starts with. The periods are those common in the United States; a carrier's own terms may differ. */
export const CLAIM_SETTINGS = {
  companyAddress: '',
  claimBusinessDays: 5,
  claimFilingMonths: 9,
  claimAcknowledgeDays: 30,
  claimAnswerDays: 120
} satisfies Partial<FactorySettings>;

/** A claim's steps, each of which is the day when it happened. A denied claim may still be paid after an appeal. */
export const CLAIM_STEPS = ['carrierToldOn', 'filedOn', 'acknowledgedOn', 'deniedOn', 'droppedOn', 'paidOn'] as const;
export type ClaimStep = (typeof CLAIM_STEPS)[number];

/** A dealer often makes the first call to the carrier, and so may record these. */
export const DEALER_CLAIM_FIELDS = ['carrierToldOn', 'claimReference'] as const;

export const CLAIM_FIELDS = [
  ...CLAIM_STEPS,
  'claimReference',
  'amount',
  'currency',
  'amountBasis',
  'recovered'
] as const;
export type ClaimField = (typeof CLAIM_FIELDS)[number];

export const BLANK_CLAIM: Record<ClaimField, null> = {
  carrierToldOn: null,
  claimReference: null,
  filedOn: null,
  acknowledgedOn: null,
  deniedOn: null,
  droppedOn: null,
  paidOn: null,
  amount: null,
  currency: null,
  amountBasis: null,
  recovered: null
};

/** The furthest step that a claim has reached. */
export const lastStepOf = (claim: Claim): ClaimStep | undefined => CLAIM_STEPS.findLast((step) => claim[step]);

export const isClaimClosed = ({ paidOn, deniedOn, droppedOn }: Claim) => Boolean(paidOn ?? deniedOn ?? droppedOn);

export const filingDeadline = ({ deliveredOn }: DamageCase, settings: FactorySettings): Day =>
  monthsAfter(deliveredOn, settings.claimFilingMonths);

export interface ClaimDeadline {
  /** The factory must tell the carrier and file. The carrier must acknowledge and answer. */
  duty: 'tell' | 'file' | 'acknowledge' | 'answer';
  dueOn: Day;
}

/** The deadlines that have yet to be met, in the order of the claim. A written claim also tells the carrier. */
export function claimDeadlines(damage: DamageCase, settings: FactorySettings): ClaimDeadline[] {
  const { damaged, carrierToldOn, filedOn, acknowledgedOn, tellCarrierBy } = damage;
  if (!damaged || isClaimClosed(damage)) return [];
  if (!filedOn) {
    const file: ClaimDeadline = { duty: 'file', dueOn: filingDeadline(damage, settings) };
    return carrierToldOn ? [file] : [{ duty: 'tell', dueOn: tellCarrierBy }, file];
  }
  const answer: ClaimDeadline = { duty: 'answer', dueOn: addDays(filedOn, settings.claimAnswerDays) };
  if (acknowledgedOn) return [answer];
  return [{ duty: 'acknowledge', dueOn: addDays(filedOn, settings.claimAcknowledgeDays) }, answer];
}

/** It is with the carrier, or can still be filed. */
export const isClaimOpen = (damage: DamageCase, settings: FactorySettings, today: Day) =>
  damage.damaged && !isClaimClosed(damage) && (damage.filedOn !== null || today <= filingDeadline(damage, settings));

/** A letter that names no definite sum is not a claim. */
export const claimLetterGaps = (claim: Claim) => (['amount', 'currency'] as const).filter((field) => !claim[field]);
