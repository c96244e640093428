import {
  applyAnswers,
  type Answer,
  type ChecklistItem,
  type Day,
  type Finding,
  type Inspection,
  type Point,
  type ReportKind,
  type Stamp,
  type Task
} from '@ovens/domain';
import type { Filing, KeptPhoto } from './photos';

export type ReportPhoto = KeptPhoto & Filing & { findingId?: string };
export type ReportFinding = Omit<Finding, 'attachmentIds'> & { id: string };

/** A delivery report while it is being written. A draft that 1.0.0 kept has none of the optional fields. */
export interface Report {
  id: string;
  kind?: ReportKind;
  deliveredOn?: Day | null;
  answers: Answer[];
  condition: Inspection['condition'] | null;
  /** What is wrong with a damaged delivery is, first of all, that pieces are missing. */
  short?: boolean;
  crateOpened: boolean;
  refused: boolean;
  scannedSerial: string | null;
  findings: ReportFinding[];
  photos: ReportPhoto[];
  notes: string;
  receiverName: string;
  strokes: Point[][];
  /** For an oven of a load: the key of the draft that has the receiver's name and signature for them all. */
  signedIn?: string;
  /** The oven and its blank checklist, so that the draft can be read after both have left the phone. */
  about?: { serial: string; items: ChecklistItem[] };
}

export type Shipped = Pick<Task, 'id' | 'attempt'>;

export const REPORT_PREFIX = 'report/';
export const reportKeyOf = ({ id, attempt }: Shipped) => `${REPORT_PREFIX}${id}/${attempt}`;
/** The prefix of the keys under which text is kept while it is being typed into the report's checklist. */
export const reportTypingKeyOf = (shipped: Shipped) => `${reportKeyOf(shipped)}/typed`;

export const blankReport = (id: string, task: Task, kind: ReportKind): Report => ({
  id,
  kind,
  answers: [],
  findings: [],
  photos: [],
  strokes: [],
  condition: null,
  crateOpened: false,
  refused: false,
  scannedSerial: null,
  notes: '',
  receiverName: '',
  about: { serial: task.serial, items: task.inspectionItems ?? [] }
});

/** Whether it holds anything that a tap or a scan would not give again. */
export const hasDetail = ({ answers, photos, strokes, findings, notes }: Report) =>
  [answers, photos, strokes].some(({ length }) => length > 0) ||
  notes.trim() !== '' ||
  findings.some(({ place }) => place.trim());

/** The checklist with the report's answers. An answer to an item that has gone since is left out. */
export function itemsOf({ inspectionItems = [] }: Pick<Task, 'inspectionItems'>, answers: Answer[], stamp: Stamp) {
  const asked = answers.filter(({ itemId }) => inspectionItems.some(({ id }) => id === itemId));
  return applyAnswers(inspectionItems, asked, stamp);
}

/**
 * The report as the inspection's schema reads it. The schema refuses one that has no condition yet.
 * @param items its checklist, from `itemsOf`.
 */
export function bodyOf(task: Shipped, report: Report, items: readonly ChecklistItem[]) {
  const { kind, deliveredOn, condition, crateOpened, refused, scannedSerial, notes, receiverName, photos } = report;
  const idsOf = (some: ReportPhoto[]) => some.map(({ id }) => id);
  return {
    taskId: task.id,
    attempt: task.attempt,
    kind,
    deliveredOn,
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
    answers: items
      .filter(({ value, comment }) => value !== null || comment)
      .map(({ id, value, comment }) => ({ itemId: id, value, comment }))
  };
}
