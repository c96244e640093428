import type { Stage, Unit } from '@ovens/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { Inspections } from '@/components/delivery/Inspections';
import { JobCard, SignedJobRecords, TestBake, UnsignedJobRecords } from '@/components/installation';
import { DamageCases, PastDamageCases } from '@/components/unit';
import { useWords } from '@/hooks/useWords';
import type { en } from '@/locales/en';
import { documentService } from '@/service/resources';
import { MissingFuel } from './MissingFuel';
import { PaymentFields, ShipmentFields } from './StageFields';

export interface PartProps {
  unit: Unit;
  stage: Stage;
}
export type Part = (props: PartProps) => ReactNode;

function TestRecordButton({ unit }: PartProps) {
  const { t } = useWords();
  return (
    unit.tested && (
      <Button icon="file-pdf-box" label={t('documents.testRecord')} onPress={() => documentService.testRecord(unit)} />
    )
  );
}

/** All that sets one stage's task screen apart from the others. */
interface StageView {
  /** Its parts above the checklist, and below the record. */
  above: Part[];
  below: Part[];
  /** What its frozen attempts are called. A test also shows its number and checklist, and the last test's readings. */
  records: 'test' | 'visit' | 'other';
  /** The words for whoever closed its checklist. */
  closedBy: keyof typeof en.closedBy;
  /** Its screen's name, where that is not the stage's. */
  subtitle?: 'payment.review';
  /** It is worked on a tablet that people share. */
  switchesUser?: true;
}

export const STAGE_VIEWS: Record<Stage, StageView> = {
  production: {
    above: [MissingFuel],
    below: [TestRecordButton],
    records: 'test',
    closedBy: 'passed',
    switchesUser: true
  },
  crating: { above: [], below: [], records: 'other', closedBy: 'confirmed' },
  accounting: { above: [PaymentFields], below: [], records: 'other', closedBy: 'verified', subtitle: 'payment.review' },
  shipping: {
    above: [DamageCases, ShipmentFields, Inspections],
    below: [PastDamageCases],
    records: 'other',
    closedBy: 'dispatched'
  },
  installation: {
    above: [SignedJobRecords, JobCard, DamageCases],
    below: [UnsignedJobRecords],
    records: 'visit',
    closedBy: 'completed'
  },
  commissioning: {
    above: [SignedJobRecords, JobCard, DamageCases],
    below: [UnsignedJobRecords, TestBake],
    records: 'visit',
    closedBy: 'signedOff'
  }
};
