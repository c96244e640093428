import { inspectionsOf, mayCall, tasksIn, type Task, type Unit } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Card, Section, Tool, Tools } from '@/components/common';
import { SPACE } from '@/constants/theme';
import { useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

/** A send-back moves a task's records into its attempts, and the documents made from them can still be had. */
const recordsOf = (task: Task) => [task, ...task.attempts];

interface Document {
  /** Tells apart those that share a label. */
  id?: string;
  label: string;
  caption?: string;
  open(): Promise<unknown>;
}

export function Documents({ unit }: { unit: Unit }) {
  const { t, time } = useWords();
  const { role } = useProfile();
  const tasks = useRecords((view) => tasksIn(view.file(unit.id) ?? { tasks: {} }));
  const records = tasks.flatMap(recordsOf);
  const wasDispatched = records.some(({ shipment }) => shipment?.dispatchedAt);
  const wasSigned = records.some(({ handover }) => handover);
  const superseded = wasSigned && !tasks.some(({ handover }) => handover);
  const reports = mayCall(role, 'GET /inspections/:id/report.pdf') ? tasks.flatMap(inspectionsOf) : [];

  const documents: Document[] = [
    unit.tested &&
      mayCall(role, 'GET /units/:id/test-record.pdf') && {
        label: t('documents.testRecord'),
        open: () => documentService.testRecord(unit)
      },
    ...reports.map(({ id, doneAt }) => ({
      id,
      label: t('documents.report'),
      caption: time(doneAt),
      open: () => documentService.report(unit, id)
    })),
    wasDispatched &&
      mayCall(role, 'GET /units/:id/evidence.pdf') && {
        label: t('documents.evidence'),
        open: () => documentService.evidence(unit)
      },
    wasSigned &&
      mayCall(role, 'GET /units/:id/certificate.pdf') && {
        label: t('documents.certificate'),
        caption: superseded ? t('units.superseded') : undefined,
        open: () => documentService.certificate(unit)
      },
    mayCall(role, 'GET /units/labels.pdf') && {
      label: t('documents.label'),
      open: () => documentService.labels([unit.id])
    }
  ].filter((document) => document !== false);
  if (!documents.length) return null;
  return (
    <Section title={t('units.documents')}>
      <Card style={styles.card}>
        <Tools>
          {documents.map(({ id, label, caption, open }) => (
            <Tool key={id ?? label} icon="file-pdf-box" word={label} caption={caption} onPress={open} />
          ))}
        </Tools>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.xs } });
