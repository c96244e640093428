// A site is one customer's kitchen at one address. Its ovens are installed in one visit.
import { bySerial } from './loads';
import type { Unit } from './model';
import { digestOf, searchKey } from './text';
import { jobStageOf } from './workflow/standing';

type Addressed = Pick<Unit, 'customer' | 'site'>;

export interface Site extends Addressed {
  id: string;
  /** In the order of their serials. */
  units: Unit[];
}

/** Two people type one address with other capitals, accents, commas and line breaks. Anything more is another address. */
const plain = (text: string) =>
  searchKey(text)
    .replace(/[\s,.]+/g, ' ')
    .trim();

const keyOf = ({ customer, site }: Addressed) => JSON.stringify([plain(customer), plain(site)]);

export const sameSite = (a: Addressed, b: Addressed) => keyOf(a) === keyOf(b);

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
