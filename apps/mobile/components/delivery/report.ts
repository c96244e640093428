import {
  bySection,
  hasChecklist,
  inspectSchema,
  mismatchesIn,
  parse,
  Refusal,
  reportGaps,
  type Body,
  type ChecklistItem,
  type Stamp,
  type Task
} from '@ovens/domain';
import { bodyOf, itemsOf, type Intent, type KeptPhoto, type Report, type SyncEngine } from '@ovens/sync';
import { blockersIn, type Blocker } from '@/components/checklist';
import { attachIntents } from '@/components/photos';

/** A report that the rulebook would take. */
export interface SoundReport {
  task: Task;
  report: Report;
  body: Body<'inspect'>;
  items: ChecklistItem[];
}

/** The parts of a report's form that a blocker can lead to, where its field or item does not say. */
const PLACES: Partial<Record<Blocker['code'], string>> = {
  wrong_oven: 'scannedSerial',
  not_ok_findings: 'findings',
  no_ink: 'signatureId'
};

/** A finding's fields are named by their path, and all lead to the findings. */
export const placed = (blocker: Blocker): Blocker => ({
  ...blocker,
  place: PLACES[blocker.code] ?? blocker.field?.split(/[.[]/)[0]
});

export function stampNow({ status }: SyncEngine): Stamp {
  const now = new Date().toISOString();
  return { by: status.profile, doneAt: now, at: now };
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

/** The uploads and the command that file a report. */
export function intentsFor({ task, report, body }: SoundReport, signature?: KeptPhoto): Intent[] {
  const images = signature ? [...report.photos, { ...signature, purpose: 'signature' as const }] : report.photos;
  const filed = { ...body, signatureId: signature?.id };
  return [...attachIntents(task, images), { type: 'inspect', id: report.id, unitId: task.unitId, body: filed }];
}

/**
 * Gives the report as it would be filed, or what stands in its way.
 * @param groupId shared by the reports of a load.
 */
export function checkReport(engine: SyncEngine, task: Task, report: Report, groupId?: string): SoundReport | Blocker[] {
  const items = itemsOf(task, report.answers, stampNow(engine));
  // What holds the oven is never turned away for a gap in the checklist.
  const holds = report.condition === 'damaged' || mismatchesIn(items).length > 0;
  const mustBeWhole = report.kind === 'arrival' && !holds && hasChecklist({ items });
  const gaps = mustBeWhole ? reportGaps(task, items, report.photos) : [];
  if (gaps.length) return gaps;
  try {
    // A load does not ask whether a crate was opened, so its reports must not say that it was not.
    const crateOpened = groupId && !report.crateOpened ? undefined : report.crateOpened;
    const body = parse(inspectSchema, { ...bodyOf(task, report, items), crateOpened, groupId });
    const sound = { task, report, items, body };
    if (!engine.reports.isFiled(task, report.id)) engine.rehearse(...intentsFor(sound));
    return sound;
  } catch (refusal) {
    if (refusal instanceof Refusal) return blockersIn(refusal).map(placed);
    throw refusal;
  }
}

export const willHold = ({ body, items }: SoundReport) =>
  body.condition === 'damaged' || mismatchesIn(items).length > 0;
