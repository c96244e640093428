import {
  customerIdOf,
  isWorkable,
  ownChecks,
  STAGE_RULES,
  type Attachment,
  type ChecklistItem,
  type SiteCheck,
  type Stage,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import type { Oven } from '@/components/installation/signing';

export const SITE_PAGE = 'site';

/** One part of a visit's checks: the site's, or one oven's own. */
export interface Page {
  /** `SITE_PAGE`, or the unit's id. */
  id: string;
  oven?: Oven;
  items: ChecklistItem[];
  photos: Attachment[];
}

/**
 * The address names the ovens, so one that is dispatched meanwhile, or is given this address, cannot slip into a visit
 * that has begun. It names their customer, so one that is given to another cannot stay in it.
 */
export function checksPath(anchorId: string, stage: Stage, units: readonly Unit[]) {
  const customer = units[0] ? customerIdOf(units[0]) : '';
  return `/visit/${anchorId}/${stage}?ovens=${units.map(({ id }) => id).join()}&customer=${customer}` as const;
}

export const isAtStage = ({ tasks }: UnitFile, stage: Stage) => {
  const task = tasks[stage];
  return task !== undefined && isWorkable(task, true) && task.status !== 'approved';
};

export const hasWorkIn = (file: UnitFile, stage: Stage) => isAtStage(file, stage) && !file.tasks[stage]?.sealed;

/** The site's checks as rows of one checklist. Comments and photos are those of the first oven, which has them all. */
function sitePage(checks: readonly SiteCheck[], noteOn: (check: SiteCheck) => string): Page {
  const rows = checks.flatMap((check) =>
    check.ovens.slice(0, 1).map(({ task, item }) => {
      const { id, value } = check;
      const row: ChecklistItem = { ...item, id, key: id, value, help: noteOn(check) || null };
      const photos = task.attachments
        .filter(({ itemId }) => itemId === item.id)
        .map((photo) => ({ ...photo, itemId: id }));
      return { row: value === null ? { ...row, replaced: undefined } : row, photos };
    })
  );
  return { id: SITE_PAGE, items: rows.map(({ row }) => row), photos: rows.flatMap(({ photos }) => photos) };
}

/** Access is checked before anything is uncrated, and staff are trained once every oven has been fired. */
export function pagesOf(
  stage: Stage,
  ovens: readonly Oven[],
  checks: readonly SiteCheck[],
  noteOn: (check: SiteCheck) => string
): Page[] {
  const own = ovens.map((oven) => ({
    id: oven.task.unitId,
    oven,
    items: ownChecks(oven.task, checks),
    photos: oven.task.attachments
  }));
  const site = checks.length ? [sitePage(checks, noteOn)] : [];
  return STAGE_RULES[stage].signedAfterComplete ? [...site, ...own] : [...own, ...site];
}
