import type { Actor, Instant, Stage, Unit } from '../model';
import { jobStageOf, myStages } from '../workflow/standing';

export interface QueuedOven {
  unit: Unit;
  stage: Stage;
  since: Instant;
}

/** Each oven once, longest waiting first, under the stage that its job is at or else the first that is open. */
export function myQueue(units: readonly Unit[], actor: Actor): QueuedOven[] {
  return units
    .flatMap((unit) => {
      const stages = myStages(actor, unit);
      const stage = stages.find((open) => open === jobStageOf(unit)) ?? stages[0];
      const since = stage && unit.stages[stage]?.since;
      return stage && since ? { unit, stage, since } : [];
    })
    .sort((a, b) => (a.since < b.since ? -1 : Number(a.since > b.since)));
}
