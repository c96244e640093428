import {
  attachmentsOf,
  hasChecklist,
  inspectionsOf,
  isAdmin,
  type Inspection,
  type Task,
  type Unit
} from '@ovens/domain';
import { useState } from 'react';
import { RecordedItems } from '@/components/checklist';
import { Button, Card, dotted, Fact, Muted, Row, Section, Stack, Tag } from '@/components/common';
import { PhotoStrip } from '@/components/photos';
import { useProfile, useTask } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

function Report({ unit, task, inspection }: { unit: Unit; task: Task; inspection: Inspection }) {
  const { t, term, time } = useWords();
  const [open, setOpen] = useState(false);
  const attachments = [...new Map(attachmentsOf(task).map((photo) => [photo.id, photo])).values()];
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
          {!hasChecklist(inspection) && (
            <Tag tone="neutral" icon="playlist-remove">
              {t('inspection.noChecklist')}
            </Tag>
          )}
          {!task.inspections?.some((current) => current.id === id) && (
            <Tag tone="warn" icon="keyboard-return">
              {t('inspection.earlierShipment')}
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
  const task = useTask(unit.id, 'shipping');
  // The reports of a shipment that was sent back are frozen with it.
  const inspections = task ? inspectionsOf(task) : [];
  if (!task || !inspections.length) return null;
  return (
    <Section title={t('inspection.reports')}>
      {inspections.map((inspection) => (
        <Report key={inspection.id} unit={unit} task={task} inspection={inspection} />
      ))}
      {admin && (
        <Button icon="file-pdf-box" label={t('documents.evidence')} onPress={() => documentService.evidence(unit)} />
      )}
    </Section>
  );
}
