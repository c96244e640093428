import type { Attempt, Stage, Task, UnitFile } from '@ovens/domain';

/** What was recorded at a stage, whether it stands in the task or was frozen when the unit was sent back. */
export type Work = Task | Attempt;

/** An oven's way from one Pass onward. It ends if the oven is sent back to test, and the next Pass starts another. */
export interface Journey {
  release: Attempt;
  sentBack: Attempt | undefined;
  work(stage: Stage): Work | undefined;
}

export function journeysOf({ tasks }: UnitFile): Journey[] {
  const frozen = (stage: Stage) => tasks[stage]?.attempts.filter(({ outcome }) => outcome === 'sent_back') ?? [];
  const passes = tasks.production?.attempts.filter(({ result }) => result === 'pass') ?? [];
  return passes.map((release, index) => {
    // Every Pass opens Crating, so every send-back freezes it, with the same stamp as each later stage.
    const sentBack = frozen('crating')[index];
    const work = (stage: Stage) => (sentBack ? frozen(stage).find(({ at }) => at === sentBack.at) : tasks[stage]);
    return { release, sentBack, work };
  });
}
