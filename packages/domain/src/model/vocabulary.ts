export const ROLES = ['production', 'crating', 'shipping', 'dealer', 'technician', 'accounting', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** In the order an oven meets them. Accounting opens together with Shipping. */
export const STAGES = ['production', 'crating', 'accounting', 'shipping', 'installation', 'commissioning'] as const;
export type Stage = (typeof STAGES)[number];

/** `inspection` is the dealer's report on the Shipping task: it has a checklist but no task. */
export const TEMPLATE_STAGES = [...STAGES, 'inspection'] as const;
export type TemplateStage = (typeof TEMPLATE_STAGES)[number];

export const STATUSES = ['pending', 'in_progress', 'approved', 'rejected'] as const;
export type Status = (typeof STATUSES)[number];

export const FUELS = ['natural', 'propane', 'electric'] as const;
export type Fuel = (typeof FUELS)[number];

export const ITEM_KINDS = ['bool', 'number', 'text', 'choice', 'readings', 'timer'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** `required` blocks the gate; `onFail` only asks. */
export const PHOTO_RULES = ['required', 'onFail'] as const;
export type PhotoRule = (typeof PHOTO_RULES)[number];

/**
 * What an answer feeds: the search for ovens by instrument or by a part's serial or lot, the names of those trained on a
 * handover, the number of pieces that a receiver should get, or, in a delivery inspection, a No that means damage, or
 * that the oven is not what was ordered.
 */
export const ITEM_USES = ['instruments', 'part', 'trained', 'pieces', 'damage', 'order'] as const;
export type ItemUse = (typeof ITEM_USES)[number];

export const ACTIONS = [
  'pass',
  'fail',
  'retest',
  'start',
  'confirm',
  'verify',
  'reject',
  'reopen',
  'dispatch',
  'deliver',
  'complete',
  'unlock',
  'stop',
  'resume',
  'unsigned'
] as const;
export type ActionType = (typeof ACTIONS)[number];

/** What a task offers: an action, or a step that leads to another screen. */
export type Step = ActionType | 'handover' | 'signOff' | 'commission' | 'inspect';

/** What is typed on a task beside its checklist. */
export const TASK_FIELDS = [
  'notes',
  'carrier',
  'trackingNo',
  'invoiceNo',
  'amount',
  'currency',
  'scannedSerial'
] as const;
export type TaskField = (typeof TASK_FIELDS)[number];

/** A failing answer, a Fail, a Cannot proceed and a damage report. */
export const NEWS_KINDS = ['answer', 'fail', 'stop', 'damage'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];

/** The optional `category` that goes with an action's reason. */
export const ACTION_CATEGORIES = {
  fail: ['gas', 'electrical', 'temperature', 'controls', 'mechanical', 'cosmetic', 'other'],
  stop: ['site_not_ready', 'wrong_fuel', 'unsafe_isolated', 'oven_fault'],
  unsigned: ['nobody_to_sign', 'declined_to_sign']
} as const;
export type Category = (typeof ACTION_CATEGORIES)[keyof typeof ACTION_CATEGORIES][number];

export const CONDITIONS = ['ok', 'damaged'] as const;
/** What a report's author meant it as: the check at the dock, what was found since, or the check after a repair. */
export const REPORT_KINDS = ['arrival', 'hidden', 'after_repair'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];
export const FINDING_KINDS = ['damaged', 'short', 'wrong_oven'] as const;
export const SEVERITIES = ['minor', 'major', 'unusable'] as const;
export const DAMAGE_DECISIONS = ['accept', 'repair', 'return'] as const;
export type DamageDecision = (typeof DAMAGE_DECISIONS)[number];

/** The guided shots of a damage report. Any one photo is enough to file it. */
export const SHOTS = ['crate', 'closeup', 'label', 'receipt'] as const;
export const ATTACHMENT_PURPOSES = ['photo', 'signature', ...SHOTS, 'claim'] as const;
export type AttachmentPurpose = (typeof ATTACHMENT_PURPOSES)[number];

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** An instant, as ISO 8601 in UTC. */
export type Instant = string;
/** A calendar day, YYYY-MM-DD: the same day in every time zone. */
export type Day = string;

export interface Person {
  id: string;
  name: string;
}

/** Who did a thing, when their device says that they did, and when it reached the server. */
export interface Stamp {
  by: Person;
  doneAt: Instant;
  at: Instant;
}
