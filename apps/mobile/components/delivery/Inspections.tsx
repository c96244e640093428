import {
  attachmentsOf,
  hasChecklist,
  inspectionsOf,
  mayCall,
  mismatchesIn,
  type Inspection,
  type Task,
  type Unit
} from '@ovens/domain';
import { useState } from 'react';
import { RecordedItems } from '@/components/checklist';
import { Button, Card, dotted, Fact, Muted, Row, Section, Stack, Tag } from '@/components/common';
import { LoadPdfButton } from '@/components/load/LoadLinks';
import { ReportedPhotos } from '@/components/photos';
import { useProfile, useTask } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

function Report({ unit, task, inspection }: { unit: Unit; task: Task; inspection: Inspection }) {
  const { t, term, time, day } = useWords();
  const [open, setOpen] = useState(false);
  const { id, kind, condition, items } = inspection;
  const isSound = condition === 'ok' && !mismatchesIn(items).length;
  const verdict = condition === 'ok' && !isSound ? t('cases.mismatch') : term('condition', condition);
  const answered = items.filter(({ value }) => value !== null);
  return (
    <Stack gap="s">
      <Card>
        <Row wrap>
          <Tag tone={isSound ? 'good' : 'bad'} icon={isSound ? 'check-circle' : 'alert-octagon'}>
            {verdict}
          </Tag>
          {(kind !== 'hidden' || inspection.concealed) && (
            <Tag tone="neutral" icon="clipboard-text-outline">
              {inspection.refused ? t('damage.refused') : term('report', kind)}
            </Tag>
          )}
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
        <Fact label={term('field', 'deliveredOn')}>{inspection.deliveredOn && day(inspection.deliveredOn)}</Fact>
        <Fact label={term('field', 'notes')}>{inspection.notes}</Fact>
        <ReportedPhotos report={inspection} known={attachmentsOf(task)} />
        <Row wrap>
          <Button
            grow
            icon="file-pdf-box"
            label={t('documents.report')}
            onPress={() => documentService.report(unit, id)}
          />
          <LoadPdfButton task={task} inspection={inspection} />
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
  const { role } = useProfile();
  const task = useTask(unit.id, 'shipping');
  // The reports of a shipment that was sent back are frozen with it.
  const inspections = task ? inspectionsOf(task) : [];
  if (!task || !inspections.length) return null;
  return (
    <Section title={t('inspection.reports')}>
      {inspections.map((inspection) => (
        <Report key={inspection.id} unit={unit} task={task} inspection={inspection} />
      ))}
      {mayCall(role, 'GET /units/:id/evidence.pdf') && (
        <Button icon="file-pdf-box" label={t('documents.evidence')} onPress={() => documentService.evidence(unit)} />
      )}
    </Section>
  );
}
