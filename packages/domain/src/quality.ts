import type { Yield } from './api';
import type { Attempt, Task } from './model';

/** How many weeks of yield, and how many failed checks, the summary gives. */
export const QUALITY_SUMMARY = { weeks: 12, mostFailed: 10 } as const;

/** A unit counts towards yield once, by its first verdict. A retest adds nothing, and a send-back takes nothing away. */
export const isFirstAttempt = ({ number }: Pick<Attempt, 'number'>) => number === 1;

export function yieldOf(attempt: Pick<Attempt, 'number' | 'result'>): Yield {
  const first = isFirstAttempt(attempt);
  return { tested: Number(first), passedFirstTime: Number(first && attempt.result === 'pass') };
}

export const totalYield = (parts: readonly Yield[]): Yield => ({
  tested: parts.reduce((sum, { tested }) => sum + tested, 0),
  passedFirstTime: parts.reduce((sum, { passedFirstTime }) => sum + passedFirstTime, 0)
});

/** To one decimal, rounded down, so that a period with a failure never reads 100. */
export const yieldPercent = ({ tested, passedFirstTime }: Yield) =>
  tested ? Math.floor((1000 * passedFirstTime) / tested) / 10 : 0;

/** Each inspected shipment of a Shipping task, earlier ones too. Several reports on one shipment count once. */
export const inspectedShipments = (task: Task): { carrier: string; damaged: boolean }[] =>
  [...task.attempts, task].flatMap(({ shipment, inspections }) =>
    shipment && inspections?.length
      ? [{ carrier: shipment.carrier, damaged: inspections.some(({ condition }) => condition === 'damaged') }]
      : []
  );
