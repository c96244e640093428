import { isSiteStage, paymentAwaited, stateOf, type QueuedOven } from '@ovens/domain';
import { dotted, StateTag } from '@/components/common';
import { PaymentTag } from '@/components/queue/PaymentTag';
import { UnitRow } from '@/components/unit';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/**
 * Most of a queue is pending, so only the other states are marked.
 * @param namesStage for someone who works several stages.
 */
export function QueueRow({ unit, stage, since, namesStage }: QueuedOven & { namesStage: boolean }) {
  const { term } = useWords();
  const state = stateOf(unit, stage);
  const payment = paymentAwaited(useProfile(), unit, stage);
  const oven = dotted(unit.model, unit.fuel && term('fuel', unit.fuel));
  // A test is chosen by the kind of oven, a job by its address, and the rest by whose oven it is.
  const subject = stage === 'production' ? oven : isSiteStage(stage) ? unit.site : unit.customer;
  const other = subject === unit.customer ? oven : unit.customer;
  const second = namesStage ? term('stage', stage) : other;
  // With its work done, an oven is listed only for its hold, which is dealt with on the unit's page.
  const isOnlyHeld = unit.stages[stage]?.status === 'approved';
  return (
    <UnitRow
      unit={unit}
      stage={stage}
      facts={[subject, second]}
      since={since}
      to={isOnlyHeld ? `/unit/${unit.id}` : undefined}
    >
      {state !== 'pending' && <StateTag state={state} />}
      {payment && payment !== 'verified' && <PaymentTag status={payment} />}
    </UnitRow>
  );
}
