import { paymentStatusOf, seesPaymentStatus } from '../access';
import { isHeld } from '../damage';
import { STAGE_RULES, type Actor, type Instant, type PaymentStatus, type Stage, type Unit } from '../model';
import { isDispatched } from '../workflow/actions';
import { jobStageOf, myStages, stateOf } from '../workflow/standing';

export interface QueuedOven {
  unit: Unit;
  stage: Stage;
  since: Instant;
}

/** The status of the payment on which this task waits, for someone who may see it. */
export const paymentAwaited = (actor: Actor, unit: Unit, stage: Stage): PaymentStatus | null =>
  STAGE_RULES[stage].waitsForPayment && seesPaymentStatus(actor) && !isDispatched(unit) ? paymentStatusOf(unit) : null;

/** An oven on the road has always waited longest, and would bury those that are ready to leave. */
const isOnTheRoad = ({ unit, stage }: QueuedOven) => stateOf(unit, stage) === 'dispatched' && !isHeld(unit);

/**
 * Each oven once, under the stage that its job is at or else the first that is open. The longest waiting comes first,
 * and ovens that are with a carrier come last.
 */
export function myQueue(units: readonly Unit[], actor: Actor): QueuedOven[] {
  return units
    .flatMap((unit) => {
      const stages = myStages(actor, unit);
      const stage = stages.find((open) => open === jobStageOf(unit)) ?? stages[0];
      const since = stage && unit.stages[stage]?.since;
      return stage && since ? { unit, stage, since } : [];
    })
    .sort(
      (a, b) => Number(isOnTheRoad(a)) - Number(isOnTheRoad(b)) || (a.since < b.since ? -1 : Number(a.since > b.since))
    );
}
