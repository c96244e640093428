import {
  isDispatched,
  isHeld,
  paymentAwaited,
  STAGE_RULES,
  stateFor,
  stateOf,
  taskIdOf,
  type Stage,
  type TaskRow,
  type Unit
} from '@ovens/domain';
import { dotted, StateTag, Tag } from '@/components/common';
import { RecordRow } from '@/components/navigation';
import { WaitingTag } from '@/components/sync';
import { HeldTag } from '@/components/unit';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { TimerTag } from './TimerTag';

type FactName = 'model' | 'fuel' | 'customer' | 'site' | 'dealerId' | 'shipment';

/** What the people of each stage choose their next oven by. The task's age follows them. */
const FACTS: Record<Stage, [FactName, FactName]> = {
  production: ['model', 'fuel'],
  crating: ['customer', 'model'],
  accounting: ['customer', 'dealerId'],
  shipping: ['customer', 'shipment'],
  installation: ['site', 'model'],
  commissioning: ['site', 'model']
};

export function QueueRow({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t, term, age } = useWords();
  const profile = useProfile();
  const standing = unit.stages[stage];
  if (!standing) return null;

  const payment = paymentAwaited(profile, unit, stage);
  const factOf = (name: FactName) => {
    if (name === 'shipment') return payment ? t(`payment.${payment}`) : unit.delivery?.trackingNo;
    return name === 'fuel' ? unit.fuel && term('fuel', unit.fuel) : unit[name];
  };
  const [first, second] = FACTS[stage];
  const inHand = standing.status === 'pending' || standing.status === 'in_progress';
  const beingWorked = inHand && !(STAGE_RULES[stage].delivers && isDispatched(unit));
  const colleague = beingWorked && standing.assigneeId !== profile.id && standing.assigneeName;
  const id = taskIdOf(unit.id, stage);
  return (
    <RecordRow
      mono
      id={id}
      href={`/task/${id}`}
      title={unit.serial}
      facts={[factOf(first), dotted(factOf(second), colleague), age(standing.finished?.doneAt ?? standing.since)]}
      status={<StateTag state={stateOf(unit, stage)} />}
    >
      {isHeld(unit) && <HeldTag />}
      {inHand && standing.failing && (
        <Tag tone="bad" icon="alert-outline">
          {t('rows.failing')}
        </Tag>
      )}
      {inHand && standing.timer && <TimerTag {...standing} />}
      {payment === 'rejected' && (
        <Tag tone="bad" icon="cash-remove">
          {t('rows.unpaid')}
        </Tag>
      )}
      <WaitingTag lane={unit.id} />
    </RecordRow>
  );
}

/** A task that is too old for the phone to carry. Its row does not say whether a delivery was inspected. */
export function OlderRow({ row }: { row: TaskRow }) {
  const { t, age } = useWords();
  const delivered = (
    <Tag tone="neutral" icon="truck-check-outline">
      {t('shipment.delivered')}
    </Tag>
  );
  return (
    <RecordRow
      mono
      id={row.id}
      href={`/task/${row.id}`}
      title={row.serial}
      facts={[null, null, age(row.updatedAt)]}
      status={STAGE_RULES[row.stage].delivers ? delivered : <StateTag state={stateFor(row.stage, row.status)} />}
    >
      {row.held && <HeldTag />}
    </RecordRow>
  );
}
