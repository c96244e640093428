import { dayOf, monthsAfter } from './calendar';
import type { Day, FactorySettings, Instant, Unit } from './model';

/** A factory starts with no warranty, so none is printed until it has set its own. */
export const WARRANTY_SETTINGS = {
  warrantyMonths: null,
  warrantyMonthsFromDispatch: null,
  servicePhone: ''
} satisfies Partial<FactorySettings>;

/** The last day of the warranty of an oven that is signed off at this time: the earlier of the ends that are set. */
export function warrantyEnd(unit: Pick<Unit, 'delivery'>, settings: FactorySettings, signedAt: Instant): Day | null {
  const after = (start: Instant | null | undefined, months: number | null) =>
    start && months ? [monthsAfter(dayOf(start, settings.timeZone), months)] : [];
  const dispatchedAt = unit.delivery?.dispatchedAt;
  // A phone whose clock has been reset would otherwise have its customer sign for a warranty that ended years ago.
  const start = dispatchedAt && dispatchedAt > signedAt ? dispatchedAt : signedAt;
  const ends = [...after(start, settings.warrantyMonths), ...after(dispatchedAt, settings.warrantyMonthsFromDispatch)];
  return ends.sort()[0] ?? null;
}

/** An oven that was sent back keeps its old day for the superseded certificate, but has no warranty until it is signed off. */
export const warrantyInForce = ({ stages, warrantyEndsOn }: Pick<Unit, 'stages' | 'warrantyEndsOn'>): Day | null =>
  stages.commissioning?.status === 'approved' ? (warrantyEndsOn ?? null) : null;
