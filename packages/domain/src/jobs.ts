// The week's work at customers' sites.
import { addDays, dayOf } from './calendar';
import type { Day, Instant, OpenItem, Person, ReturnVisit, Stage, Unit } from './model';
import { sitesAmong, type Site } from './sites';
import { jobStageOf } from './workflow/standing';

/** How long a return visit has until someone gives it another day. */
export const DAYS_TO_RETURN = 14;

/** One oven's installation and commissioning, or the return to it. */
export interface Job {
  unit: Unit;
  /** The stage that it is at. Null for a return visit. */
  stage: Stage | null;
  /** The visit day, or the day by which a return is due. */
  day: Day | null;
  assigneeId: string | null;
  assigneeName: string | null;
}

/** The jobs that one person does at one site on one day. Return visits are kept apart from installations. */
export interface Trip extends Omit<Site, 'units'>, Omit<Job, 'unit' | 'stage'> {
  isReturn: boolean;
  jobs: Job[];
}

export const stillOpen = ({ openItems }: Pick<Unit, 'openItems'>): OpenItem[] =>
  openItems.filter(({ closed }) => !closed);

export const needsReturnVisit = (unit: Unit) =>
  unit.stages.commissioning?.status === 'approved' && stillOpen(unit).length > 0;

export const returnVisitFrom = (since: Instant, owner: Person | null, timeZone: string): ReturnVisit => ({
  since,
  returnBy: addDays(dayOf(since, timeZone), DAYS_TO_RETURN),
  assigneeId: owner?.id ?? null,
  assigneeName: owner?.name ?? null
});

export function jobOf(unit: Unit): Job | null {
  const stage = jobStageOf(unit);
  if (stage) {
    const { assigneeId = null, assigneeName = null } = unit.stages[stage] ?? {};
    return { unit, stage, day: unit.visitOn ?? null, assigneeId, assigneeName };
  }
  if (!unit.returnVisit) return null;
  const { returnBy, assigneeId, assigneeName } = unit.returnVisit;
  return { unit, stage: null, day: returnBy, assigneeId, assigneeName };
}

const waitingSince = ({ jobs }: Trip) =>
  Math.min(
    ...jobs.map(({ unit }) => Date.parse(unit.returnVisit?.since ?? unit.stages.installation?.since ?? unit.createdAt))
  );

/** A trip with no day sorts after every real one. */
const NO_DAY = '9999-12-31';

/** All the work at these ovens' sites: earliest day first, and within a day the longest wait first. */
export function tripsAmong(units: readonly Unit[]): Trip[] {
  const trips = new Map<string, Trip>();
  for (const { id: siteId, customer, site, units: atSite } of sitesAmong(units.filter(jobOf))) {
    for (const job of atSite.flatMap((unit) => jobOf(unit) ?? [])) {
      const { stage, day, assigneeId, assigneeName } = job;
      const isReturn = stage === null;
      const id = [siteId, isReturn, day, assigneeId].join('/');
      const trip = trips.get(id) ?? { id, customer, site, isReturn, day, assigneeId, assigneeName, jobs: [] };
      trip.jobs.push(job);
      trips.set(id, trip);
    }
  }
  return [...trips.values()].sort(
    (a, b) => (a.day ?? NO_DAY).localeCompare(b.day ?? NO_DAY) || waitingSince(a) - waitingSince(b)
  );
}
