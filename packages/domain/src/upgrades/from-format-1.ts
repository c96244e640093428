// The server's migration and the phone's both turn the documents of 1.0.0 into those of 2.0.0 with these.
import { isFailing, withComments } from '../checklist';
import {
  STAGES,
  type Attempt,
  type ChecklistItem,
  type Finish,
  type Handover,
  type Person,
  type Task,
  type TemplateRef,
  type Unit
} from '../model';
import { sharedWithDealer } from '../damage';
import { needsReturnVisit, returnVisitFrom } from '../jobs';
import { lastEditorOf } from '../refusal';
import { withEvidence } from '../workflow/open-items';
import { stallOf } from '../workflow/stall';
import { caseFromFormat1, kindOfReport, withOrderCheck } from './deliveries-1';

export { settingsFromFormat1, withOrderCheck } from './deliveries-1';

type OldHandover = Omit<Handover, 'statementFormat'>;
type WithOldHandover<T> = Omit<T, 'handover'> & { handover?: OldHandover | null };

export type TaskOfFormat1 = WithOldHandover<Omit<Task, 'fieldsBy' | 'attempts'>> & {
  attempts: WithOldHandover<Attempt>[];
};

/** Names the author of a comment, where history has it. */
export type CommentAuthor = (
  item: ChecklistItem
) => Pick<NonNullable<ChecklistItem['comments']>[number], 'by' | 'doneAt'>;

const FUEL_VARIANTS = /^(production|installation|commissioning)-(natural|propane|electric)$/;

/** 1.0.0 began every factory with these lists, as revision 1. Any save by an admin made a later revision. */
const wasStarter = ({ id, revision }: TemplateRef) => revision === 1 && (id.endsWith('-any') || FUEL_VARIANTS.test(id));

export function taskFromFormat1(
  task: TaskOfFormat1,
  authorOf: CommentAuthor = () => ({ by: null, doneAt: null })
): Task {
  const upgradeItems = (items: ChecklistItem[], author = authorOf) =>
    items.map((item) => (item.comment ? withComments(item, [{ ...author(item), text: item.comment }]) : item));

  const upgradeRecords = <T extends TaskOfFormat1 | WithOldHandover<Attempt>>({ handover, ...records }: T) => ({
    ...records,
    template: records.template && { ...records.template, starter: wasStarter(records.template) },
    items: upgradeItems(records.items),
    ...(records.inspections && {
      attachments: sharedWithDealer(records.attachments, records.inspections),
      inspections: records.inspections.map((report, index, reports) => ({
        ...report,
        kind: kindOfReport(report, index, reports),
        items: upgradeItems(report.items, () => ({ by: report.by, doneAt: report.doneAt }))
      }))
    }),
    ...(records.inspectionItems && { inspectionItems: withOrderCheck(records.inspectionItems) }),
    ...(handover !== undefined && { handover: handover && { ...handover, statementFormat: 1 } })
  });
  return { ...upgradeRecords(task), attempts: task.attempts.map(upgradeRecords), fieldsBy: {} };
}

/** 1.0.0 did not note who finished a stage, but each task holds the record that did it. */
function finishOf(task: Task | TaskOfFormat1, markedDeliveredBy?: Person): Finish | undefined {
  const { status, sealed, handover, shipment, inspections = [] } = task;
  if (status !== 'approved') return undefined;
  if (handover) return { by: handover.by, doneAt: handover.signedAt };
  if (!shipment?.deliveredAt) return sealed ? { by: sealed.by, doneAt: sealed.doneAt } : undefined;

  const doneAt = shipment.deliveredAt;
  const [report] = inspections;
  if (report?.doneAt === doneAt) {
    return { by: report.by, doneAt, ...(!report.onBehalf && report.dealerId && { dealerId: report.dealerId }) };
  }
  // Only a report changes a task after Mark delivered. A dealer's copy does not name its last editor.
  const lastEditor = !report && task.updatedBy ? lastEditorOf(task) : null;
  return { by: markedDeliveredBy ?? lastEditor, doneAt };
}

/**
 * @param tasks those of the unit's tasks that are at hand.
 * @param markedDeliveredBy who last tapped Mark delivered, where history has it.
 * @param timeZone the factory's. A phone may leave it out, since its copy lasts only until it has reloaded its cache.
 */
export function unitFromFormat1(
  unit: Unit,
  tasks: readonly (Task | TaskOfFormat1)[],
  markedDeliveredBy?: Person,
  timeZone = 'UTC'
): Unit {
  const stages: Unit['stages'] = {};
  for (const stage of STAGES) {
    const standing = unit.stages[stage];
    if (!standing) continue;
    const task = tasks.find((candidate) => candidate.stage === stage);
    const finished = task && finishOf(task, markedDeliveredBy);
    stages[stage] = {
      ...standing,
      failing: task?.items.some(isFailing) ?? false,
      ...(task && stallOf(task)),
      ...(finished && { finished })
    };
  }
  const shipping = tasks.find((task) => task.shipment);
  const shipment = shipping?.shipment;
  const freight = shipment && { carrier: shipment.carrier, trackingNo: shipment.trackingNo };
  const delivery = unit.delivery && { ...unit.delivery, ...freight };
  const damageCases = unit.damageCases.map((damage) => caseFromFormat1(damage, unit, shipping, timeZone));
  const openItems = unit.openItems.map((open) => withEvidence(open, tasks));
  const signedOff = stages.commissioning?.finished;
  const returnVisit = needsReturnVisit(unit)
    ? returnVisitFrom(signedOff?.doneAt ?? unit.updatedAt, signedOff?.by ?? null, timeZone)
    : undefined;
  return { ...unit, stages, delivery, damageCases, openItems, ...(returnVisit && { returnVisit }) };
}
