import type { Yield } from './api';
import type { Attempt, ChecklistItem, Task } from './model';
import { identityKey } from './text';

/** How many weeks of yield, and how many failed checks, the summary gives. */
export const QUALITY_SUMMARY = { weeks: 12, mostFailed: 10 } as const;

/** A unit counts towards yield once, by its first verdict. A retest adds nothing, and a send-back takes nothing away. */
export const isFirstAttempt = ({ number }: Pick<Attempt, 'number'>) => number === 1;

export function yieldOf(attempt: Pick<Attempt, 'number' | 'result'>): Yield {
  const first = isFirstAttempt(attempt);
  return { tested: Number(first), passedFirstTime: Number(first && attempt.result === 'pass') };
}

/** The instrument IDs in a typed list, as they are compared: whole, and ignoring case. */
export function splitInstruments(typed: string): string[] {
  const words = identityKey(typed.replace(/[‐‑–]/g, '-')).split(/[\s,;/&+()，、；]+/);
  return [...new Set(words.map((word) => word.replace(/^[#.:-]+|[.:-]+$/g, '')).filter(Boolean))];
}

export const instrumentsIn = (items: readonly ChecklistItem[]): string[] =>
  splitInstruments(items.map(({ use, value }) => (use === 'instruments' ? value : '') ?? '').join(' '));

/** Each inspected shipment of a Shipping task, earlier ones too. Several reports on one shipment count once. */
export const inspectedShipments = (task: Task): { carrier: string; damaged: boolean }[] =>
  [...task.attempts, task].flatMap(({ shipment, inspections }) =>
    shipment && inspections?.length
      ? [{ carrier: shipment.carrier, damaged: inspections.some(({ condition }) => condition === 'damaged') }]
      : []
  );
