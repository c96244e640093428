import { canWork, editableAmount, isClosed, parseAmount, paymentStatusOf, type Unit } from '@ovens/domain';
import { Card, dotted, Fact, Section } from '@/components/common';
import { VERBATIM } from '@/components/form';
import { CorrectFreight } from '@/components/load/CorrectFreight';
import { LastFreight } from '@/components/load/LastFreight';
import { PaymentTag } from '@/components/queue/PaymentTag';
import { useProfile, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { TaskInput, type TaskInputProps } from './TaskInput';

function StageField({ locked, ...input }: TaskInputProps & { locked: boolean }) {
  const { term } = useWords();
  return locked ? <Fact label={term('field', input.field)}>{input.saved}</Fact> : <TaskInput {...input} />;
}

const CODE = { ...VERBATIM, autoCapitalize: 'characters' } as const;

export function ShipmentFields({ unit }: { unit: Unit }) {
  const { t, time } = useWords();
  const staff = canWork(useProfile(), 'shipping');
  const task = useTaskPart(unit.id, 'shipping', (all) => ({
    id: all.id,
    attempt: all.attempt,
    shipment: all.shipment,
    locked: !staff || isClosed(all)
  }));
  if (!task?.shipment || !unit.delivery) return null;
  const { carrier, trackingNo, dispatchedAt, deliveredAt, pieces, leftBehind = [] } = task.shipment;
  const about = { unitId: unit.id, stage: 'shipping', locked: task.locked } as const;
  return (
    <Section title={t('shipment.title')}>
      <Card>
        {staff && <PaymentTag status={paymentStatusOf(unit)} />}
        <Fact label={t('shipment.to')}>{unit.site}</Fact>
        <StageField {...about} field="carrier" saved={carrier} />
        <StageField {...about} {...CODE} field="trackingNo" saved={trackingNo} />
        {!task.locked && !dispatchedAt && !trackingNo && <LastFreight id={task.id} attempt={task.attempt} />}
        <Fact label={t('load.piecesSent')}>{pieces?.toString()}</Fact>
        <Fact label={t('shipment.dispatched')}>{dispatchedAt && time(dispatchedAt)}</Fact>
        <Fact label={t('load.wasMissing')}>
          {leftBehind.map(({ receiverName, doneAt }) => dotted(time(doneAt), receiverName)).join('\n')}
        </Fact>
        <Fact label={t('shipment.delivered')}>{deliveredAt && time(deliveredAt)}</Fact>
        {task.locked && (
          <CorrectFreight unitId={unit.id} attempt={task.attempt} carrier={carrier} trackingNo={trackingNo} />
        )}
      </Card>
    </Section>
  );
}

export function PaymentFields({ unit }: { unit: Unit }) {
  const { t, term, decimal, time } = useWords();
  const task = useTaskPart(unit.id, 'accounting', (all) => ({ payment: all.payment, locked: isClosed(all) }));
  if (!task?.payment) return null;
  const { invoiceNo, amount, currency, reviewedAt } = task.payment;
  const about = { unitId: unit.id, stage: 'accounting', locked: task.locked } as const;
  return (
    <Section title={t('payment.title')}>
      <Card>
        <PaymentTag status={paymentStatusOf(unit)} />
        <Fact label={term('field', 'dealerId')}>{unit.dealerId}</Fact>
        <StageField {...about} {...VERBATIM} field="invoiceNo" saved={invoiceNo} />
        <StageField
          {...about}
          parse={parseAmount}
          field="amount"
          saved={amount && decimal(editableAmount(amount, currency))}
        />
        <StageField {...about} {...CODE} field="currency" saved={currency} placeholder="USD" />
        <Fact label={t('payment.reviewed')}>{reviewedAt && time(reviewedAt)}</Fact>
      </Card>
    </Section>
  );
}
