import { isSiteStage, stateOf, taskIdOf, type QueuedOven } from '@ovens/domain';
import { dotted, Muted, StateTag } from '@/components/common';
import { RecordRow } from '@/components/navigation';
import { WaitingTag } from '@/components/sync';
import { HeldTag } from '@/components/unit';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';

/**
 * Most of a queue is pending, so only the other states are marked.
 * @param namesStage for someone who works several stages.
 */
export function QueueRow({ unit, stage, since, namesStage }: QueuedOven & { namesStage: boolean }) {
  const { term, age } = useWords();
  const { wide } = useWindowSize();
  const state = stateOf(unit, stage);
  const oven = dotted(unit.model, unit.fuel && term('fuel', unit.fuel));
  // A test is chosen by the kind of oven, a job by its address, and the rest by whose oven it is.
  const subject = stage === 'production' ? oven : isSiteStage(stage) ? unit.site : unit.customer;
  const other = subject === unit.customer ? oven : unit.customer;
  const second = namesStage ? term('stage', stage) : other;
  return (
    <RecordRow
      mono
      href={`/task/${taskIdOf(unit.id, stage)}`}
      title={unit.serial}
      facts={wide ? [subject, second, age(since)] : [subject, second]}
      status={!wide && <Muted>{age(since)}</Muted>}
    >
      {unit.holds.length > 0 && <HeldTag />}
      {state !== 'pending' && <StateTag state={state} />}
      <WaitingTag lane={unit.id} />
    </RecordRow>
  );
}
