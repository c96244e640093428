import {
  applyAnswers,
  bySection,
  type ChecklistItem,
  type Answer,
  type Finding,
  type Inspection,
  type Stamp,
  type Task
} from '@ovens/domain';
import type { Filing, Strokes } from '@/components/photos';
import { newId } from '@/platform/ids';
import type { KeptPhoto } from '@/service/photos';

export type ReportPhoto = KeptPhoto & Filing & { findingId?: string };
export type ReportFinding = Omit<Finding, 'attachmentIds'> & { id: string };

/** A delivery report while it is being written. Nothing of it leaves the phone until it is submitted. */
export interface Report {
  id: string;
  answers: Answer[];
  condition: Inspection['condition'] | null;
  crateOpened: boolean;
  refused: boolean;
  scannedSerial: string | null;
  findings: ReportFinding[];
  photos: ReportPhoto[];
  notes: string;
  receiverName: string;
  strokes: Strokes;
}

export const blankReport = (): Report => ({
  id: newId(),
  answers: [],
  findings: [],
  photos: [],
  strokes: [],
  condition: null,
  crateOpened: false,
  refused: false,
  scannedSerial: null,
  notes: '',
  receiverName: ''
});

/** The checklist with the report's answers. An answer to an item that has gone since is left out. */
export function itemsOf({ inspectionItems = [] }: Pick<Task, 'inspectionItems'>, answers: Answer[], stamp: Stamp) {
  const asked = answers.filter(({ itemId }) => inspectionItems.some(({ id }) => id === itemId));
  return applyAnswers(inspectionItems, asked, stamp);
}

/**
 * Splits the checklist into what must be asked while the driver waits, and the sections that can stay folded.
 * In a report made after the delivery, every section can stay folded.
 */
export function splitAtDock(items: ChecklistItem[], atDelivery: boolean): [ChecklistItem[], ChecklistItem[]] {
  const demands = (section: { items: ChecklistItem[] }) =>
    section.items.some(({ required, photo }) => required || photo === 'required');
  const first = atDelivery
    ? bySection(items)
        .filter(demands)
        .flatMap((section) => section.items)
    : [];
  return [first, items.filter((item) => !first.includes(item))];
}

/** The report as the inspection's schema reads it. The schema refuses one that has no condition yet. */
export function bodyOf(task: Task, report: Report, stamp: Stamp) {
  const { condition, crateOpened, refused, scannedSerial, notes, receiverName, photos } = report;
  const idsOf = (some: ReportPhoto[]) => some.map(({ id }) => id);
  return {
    taskId: task.id,
    attempt: task.attempt,
    crateOpened,
    refused,
    scannedSerial,
    notes,
    receiverName,
    condition,
    attachmentIds: idsOf(photos),
    findings: report.findings.map(({ id, ...finding }) => ({
      ...finding,
      attachmentIds: idsOf(photos.filter(({ findingId }) => findingId === id))
    })),
    answers: itemsOf(task, report.answers, stamp)
      .filter(({ value, comment }) => value !== null || comment)
      .map(({ id, value, comment }) => ({ itemId: id, value, comment }))
  };
}
