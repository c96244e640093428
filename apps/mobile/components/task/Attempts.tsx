import { amountText, followsSendBack, type Attempt } from '@ovens/domain';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { RecordedItems } from '@/components/checklist';
import { Button, Card, dotted, Fact, Muted, Row, Section, Stack, Tag } from '@/components/common';
import { PhotoStrip } from '@/components/photos';
import { useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import type { TaskProps } from './edits';

function AttemptCard({ attempt, title, sentBack }: { attempt: Attempt; title: string; sentBack: boolean }) {
  const { t, term, time, answer, decimal } = useWords();
  const [open, setOpen] = useState(false);
  const { outcome, template, items, attachments, shipment, payment, handover } = attempt;
  const good = outcome === 'pass' || outcome === 'verified';
  const failing = items.filter(({ id }) => attempt.failingItemIds.includes(id));
  return (
    <Stack gap="s">
      <Card>
        <Row wrap>
          <Text variant="titleMedium">{title}</Text>
          <Tag tone={good ? 'good' : 'bad'} icon={good ? 'check-circle' : 'close-octagon'}>
            {term('outcome', outcome)}
          </Tag>
        </Row>
        <Muted>
          {dotted(
            attempt.by.name,
            time(attempt.doneAt),
            items.length > 0 && template && t('templates.ref', { ...template })
          )}
        </Muted>
        <Fact label={t(sentBack ? 'task.cameBack' : 'task.rework')}>{attempt.rework}</Fact>
        <Fact label={term('field', 'reason')}>
          {dotted(...new Set([attempt.category && term('category', attempt.category), attempt.reason]))}
        </Fact>
        <Fact label={t('task.failingItems')}>{failing.map((item) => `${item.label}: ${answer(item)}`).join('\n')}</Fact>
        <Fact label={term('field', 'notes')}>{attempt.notes}</Fact>
        <Fact label={t('shipment.title')}>{dotted(shipment?.carrier, shipment?.trackingNo)}</Fact>
        <Fact label={t('payment.title')}>
          {dotted(
            payment?.invoiceNo,
            payment?.amount && decimal(amountText(payment.amount, payment.currency)),
            payment?.currency
          )}
        </Fact>
        <Fact label={t('handover.signedBy')}>{handover?.customerName}</Fact>
        <PhotoStrip photos={attachments.filter(({ itemId, purpose }) => !itemId && purpose !== 'claim')} />
        {items.length > 0 && (
          <Button label={t(open ? 'task.hideAnswers' : 'task.showAnswers')} onPress={() => setOpen(!open)} />
        )}
      </Card>
      {open && <RecordedItems items={items} photos={attachments} />}
    </Stack>
  );
}

/** The frozen record, newest first: tests, visits, reviews and earlier shipments. */
export function Attempts({ unitId, stage, kind }: TaskProps & { kind: 'test' | 'visit' | 'other' }) {
  const { t } = useWords();
  const attempts = useTaskPart(unitId, stage, (task) => task.attempts) ?? [];
  if (!attempts.length) return null;
  return (
    <Section title={t(`records.${kind}`)}>
      {attempts
        .map((attempt, index) => (
          <AttemptCard
            key={index}
            attempt={attempt}
            sentBack={followsSendBack({ attempts }, attempt.number)}
            title={t(`records.${kind}Number`, { number: index + 1 })}
          />
        ))
        .reverse()}
    </Section>
  );
}
