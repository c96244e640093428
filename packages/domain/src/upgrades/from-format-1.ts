// The server's migration and the phone's both turn the documents of 1.0.0 into those of 2.0.0 with these.
import { isFailing, withComments } from '../checklist';
import {
  STAGES,
  type Attempt,
  type ChecklistItem,
  type Handover,
  type Task,
  type TemplateRef,
  type Unit
} from '../model';
import { stallOf } from '../workflow/stall';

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
      inspections: records.inspections.map(({ items, ...report }) => ({
        ...report,
        items: upgradeItems(items, () => ({ by: report.by, doneAt: report.doneAt }))
      }))
    }),
    ...(handover !== undefined && { handover: handover && { ...handover, statementFormat: 1 } })
  });
  return { ...upgradeRecords(task), attempts: task.attempts.map(upgradeRecords), fieldsBy: {} };
}

/** @param tasks those of the unit's tasks that are at hand. */
export function unitFromFormat1(unit: Unit, tasks: readonly (Task | TaskOfFormat1)[]): Unit {
  const stages: Unit['stages'] = {};
  for (const stage of STAGES) {
    const standing = unit.stages[stage];
    if (!standing) continue;
    const task = tasks.find((candidate) => candidate.stage === stage);
    stages[stage] = { ...standing, failing: task?.items.some(isFailing) ?? false, ...(task && stallOf(task)) };
  }
  return { ...unit, stages };
}
