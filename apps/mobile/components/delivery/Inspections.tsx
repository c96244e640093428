import type { Inspection, Unit } from '@ovens/domain';
import { isAdmin } from '@ovens/domain';
import { useState } from 'react';
import { RecordedItems } from '@/components/checklist';
import { Button, Card, dotted, Fact, Muted, Row, Section, Stack, Tag } from '@/components/common';
import { PhotoStrip } from '@/components/photos';
import { useProfile, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

function Report({ unit, inspection }: { unit: Unit; inspection: Inspection }) {
  const { t, term, time } = useWords();
  const [open, setOpen] = useState(false);
  const attachments = useTaskPart(unit.id, 'shipping', (task) => task.attachments) ?? [];
  const { id, condition, attachmentIds, items } = inspection;
  const answered = items.filter(({ value }) => value !== null);
  return (
    <Stack gap="s">
      <Card>
        <Row wrap>
          <Tag tone={condition === 'ok' ? 'good' : 'bad'} icon={condition === 'ok' ? 'check-circle' : 'alert-octagon'}>
            {term('condition', condition)}
          </Tag>
          {inspection.crateOpened === false && (
            <Tag tone="neutral" icon="package-variant-closed">
              {t('inspection.notOpened')}
            </Tag>
          )}
        </Row>
        <Muted>
          {dotted(
            inspection.onBehalf ? t('inspection.onBehalf', { name: inspection.by.name }) : inspection.by.name,
            time(inspection.doneAt)
          )}
        </Muted>
        <Fact label={term('field', 'receiverName')}>{inspection.receiverName}</Fact>
        <Fact label={term('field', 'notes')}>{inspection.notes}</Fact>
        <PhotoStrip photos={attachments.filter((photo) => attachmentIds.includes(photo.id))} />
        <Row wrap>
          <Button
            grow
            icon="file-pdf-box"
            label={t('documents.report')}
            onPress={() => documentService.report(unit, id)}
          />
          {answered.length > 0 && (
            <Button grow label={t(open ? 'task.hideAnswers' : 'task.showAnswers')} onPress={() => setOpen(!open)} />
          )}
        </Row>
      </Card>
      {open && <RecordedItems items={answered} />}
    </Stack>
  );
}

export function Inspections({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const admin = isAdmin(useProfile());
  const inspections = useTaskPart(unit.id, 'shipping', (task) => task.inspections) ?? [];
  // The reports of a shipment that was sent back are frozen with it, but their damage cases still lead to them.
  const earlier = unit.damageCases.filter(({ id }) => !inspections.some((inspection) => inspection.id === id));
  if (!inspections.length && !earlier.length) return null;
  return (
    <Section title={t('inspection.reports')}>
      {inspections.map((inspection) => (
        <Report key={inspection.id} unit={unit} inspection={inspection} />
      ))}
      {earlier.map(({ id }) => (
        <Button
          key={id}
          icon="file-pdf-box"
          label={t('documents.report')}
          onPress={() => documentService.report(unit, id)}
        />
      ))}
      {admin && (
        <Button icon="file-pdf-box" label={t('documents.evidence')} onPress={() => documentService.evidence(unit)} />
      )}
    </Section>
  );
}
