// What a delivery report says is wrong, and where its case stands.
import { isFailing, isNo } from './checklist';
import { attachmentUrl } from './ids';
import type { Attachment, ChecklistItem, DamageCase, Inspection, ReportKind, Task, Unit } from './model';
import { codeOn, labelNames } from './scans';

/** The checks whose answers rule out "ok". */
export const damageIn = (items: readonly ChecklistItem[]) =>
  items.filter((item) => isFailing(item) || (item.use === 'damage' && isNo(item)));

/** The checks which say that the oven is not what was ordered. It may be sound, but it must not be installed. */
export const mismatchesIn = (items: readonly ChecklistItem[]) =>
  items.filter((item) => item.use === 'order' && isNo(item));

export const checksAgainst = (items: readonly ChecklistItem[]) =>
  [...new Set([...damageIn(items), ...mismatchesIn(items)])].map(({ label }) => label);

/** The label that was scanned, if it is another oven's. */
export const wrongSerialOf = (serial: string, scanned: string | null | undefined) =>
  scanned && !labelNames(scanned, serial) ? codeOn(scanned) : null;

type Citing = Pick<Inspection, 'dealerId' | 'attachmentIds' | 'signatureUrl'>;

/** A report that the factory filed is the dealer's to read, and so are its photos. */
export const sharedWithDealer = (photos: Attachment[], reports: readonly Citing[]): Attachment[] =>
  photos.map((photo) => {
    const cites = (report: Citing) =>
      report.attachmentIds.includes(photo.id) || report.signatureUrl === attachmentUrl(photo.id);
    const dealerId = photo.dealerId ?? reports.find(cites)?.dealerId ?? null;
    return dealerId === photo.dealerId ? photo : { ...photo, dealerId };
  });

/** A dealer is sent no holds, only the fact that there is one. */
export const isHeld = ({ held, holds }: Pick<Unit, 'held' | 'holds'>) => held === true || holds.length > 0;

export const awaitsReinspection = ({ decision, reinspectedAt, sentBack }: DamageCase) =>
  decision?.type === 'repair' && !reinspectedAt && !sentBack;

/** The oven went back to the factory and has left it again, so the case says nothing about the oven as it is now. */
export const isPastCase = ({ delivery }: Pick<Unit, 'delivery'>, { sentBack, releasedAt }: DamageCase) =>
  sentBack && releasedAt !== null && Boolean(delivery?.dispatchedAt);

export const currentCases = (unit: Pick<Unit, 'delivery' | 'damageCases'>) =>
  unit.damageCases.filter((damage) => !isPastCase(unit, damage));

type Reported = Pick<Unit, 'damageCases'>;

/** The kinds of report that a person can mean, given the cases that they are shown. */
export const reportKindsFor = ({ damageCases }: Reported): ReportKind[] =>
  damageCases.some(awaitsReinspection) ? ['arrival', 'hidden', 'after_repair'] : ['arrival', 'hidden'];

/** The kind that a new report starts as. Its author has the last word. */
export function likelyReportKind(
  { damageCases }: Reported,
  { inspections = [] }: Pick<Task, 'inspections'>
): ReportKind {
  if (damageCases.some(awaitsReinspection)) return 'after_repair';
  return inspections.some(({ refused }) => !refused) ? 'hidden' : 'arrival';
}
