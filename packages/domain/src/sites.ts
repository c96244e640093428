// A site is one customer's kitchen at one address. Its ovens are installed in one visit.
import { bySerial, isLeftBehind } from './loads';
import { SITE_STAGES, type Actor, type Unit } from './model';
import type { RefusalCode } from './messages';
import type { Obstacle } from './refusal';
import { digestOf, searchKey } from './text';
import { jobStageOf } from './workflow/standing';

type Addressed = Pick<Unit, 'customer' | 'site'>;

export interface Site extends Addressed {
  id: string;
  /** In the order of their serials. */
  units: Unit[];
}

const CUSTOMER_CODES: Partial<Record<RefusalCode, RefusalCode>> = { on_hold: 'held', wrong_oven: 'plate_unconfirmed' };

/** Two people type one address with other capitals, accents, commas and line breaks. Anything more is another address. */
const plain = (text: string) =>
  searchKey(text)
    .replace(/[\s,.]+/g, ' ')
    .trim();

const keyOf = ({ customer, site }: Addressed) => JSON.stringify([plain(customer), plain(site)]);

export const sameSite = (a: Addressed, b: Addressed) => keyOf(a) === keyOf(b);

/** The same on every device, and unlike the name it can stand in an address without telling anyone who is meant. */
export const customerIdOf = ({ customer }: Pick<Unit, 'customer'>) => digestOf(plain(customer)).slice(0, 16);

/**
 * Sorts a visit's ovens by whether they are still the customer's for whom it was begun. One that the office has given
 * to another leaves the visit. A corrected address is no reason to leave, since it is corrected one oven at a time.
 */
export function ownedAmong<File extends { unit: Unit }>(files: readonly File[], customerId: string | undefined) {
  const owned = files.filter(({ unit }) => customerIdOf(unit) === customerId);
  return { owned, givenAway: files.filter((file) => !owned.includes(file)) };
}

/** A hold's reason is the factory's own note, and a wrong label is another oven's. A customer is told neither. */
export function forCustomer<Told extends Obstacle>(obstacle: Told): Told {
  const code = CUSTOMER_CODES[obstacle.code];
  return code ? { ...obstacle, code, params: undefined, news: undefined } : obstacle;
}

/** These ovens, site by site. Every device works out the same id, so a site needs no record and no connection. */
export function sitesAmong(units: readonly Unit[]): Site[] {
  const sites = new Map<string, Site>();
  for (const unit of [...units].sort(bySerial)) {
    const key = keyOf(unit);
    const site = sites.get(key) ?? {
      id: digestOf(key).slice(0, 32),
      customer: unit.customer,
      site: unit.site,
      units: []
    };
    site.units.push(unit);
    sites.set(key, site);
  }
  return [...sites.values()];
}

/** The ovens at this address that are still to be installed or signed off, in the order of their serials. */
export function jobsAtSite(units: readonly Unit[], at: Addressed): Unit[] {
  const key = keyOf(at);
  return units.filter((unit) => jobStageOf(unit) !== null && keyOf(unit) === key).sort(bySerial);
}

export type LeftOutReason = 'held' | 'stopped' | 'colleague' | 'not_delivered';

/**
 * Why an oven is not part of a visit unless the technician puts it in. They may not be standing in front of it, and the
 * site's answers must not reach an oven that nobody has looked at.
 */
export function whyLeftOut(unit: Unit, atSite: readonly Unit[], actor: Actor): LeftOutReason | null {
  const standings = SITE_STAGES.flatMap((stage) => unit.stages[stage] ?? []).filter(
    ({ status }) => status !== 'approved'
  );
  const isOnItsWay = ({ stages }: Unit) => stages.installation?.reach === 'ahead';
  // With no signal a phone may not have heard of any delivery, so being on its way counts only beside an oven that has come.
  const isBehind = isOnItsWay(unit) && unit.stages.installation?.status === 'pending' && !atSite.every(isOnItsWay);
  if (unit.holds.some(({ quiet }) => !quiet)) return 'held';
  if (standings.some(({ status }) => status === 'rejected')) return 'stopped';
  if (isBehind || isLeftBehind(unit) || unit.delivery?.refusedAt) return 'not_delivered';
  return standings.some(({ assigneeId }) => assigneeId && assigneeId !== actor.id) ? 'colleague' : null;
}
