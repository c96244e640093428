// Finding an oven by what one knows of it. The server's index, the fake and the phone all read these.
import type { Unit } from './model';
import { identityKey, searchKey } from './text';

/** In the order in which the server lists their matches. */
export const SEARCH_FIELDS = ['serial', 'customer', 'site', 'model', 'trackingNo'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

export type Searched = Pick<Unit, Exclude<SearchField, 'trackingNo'>> & Partial<Pick<Unit, 'delivery'>>;

export const searchedText = (unit: Searched, field: SearchField): string =>
  searchKey(field === 'trackingNo' ? (unit.delivery?.trackingNo ?? '') : unit[field]);

/** Tracking numbers are stored without the spaces and dashes that carriers print them with. */
export const bareTrackingNo = (text: string) => identityKey(text).replace(/[ -]/g, '');

export const soughtText = (query: string, field: SearchField): string =>
  searchKey(field === 'trackingNo' ? bareTrackingNo(query) : query);

/** Gives a function that names a unit's first field with this text in it. Pass it units as their reader gets them. */
export function fieldMatching(query: string): (unit: Unit) => SearchField | undefined {
  const sought = SEARCH_FIELDS.map((field) => ({ field, text: soughtText(query, field) })).filter(({ text }) => text);
  return (unit) => sought.find(({ field, text }) => searchedText(unit, field).includes(text))?.field;
}

/** With no query, all of them. */
export const unitsMatching = (units: readonly Unit[], query: string): Unit[] =>
  query.trim() ? units.filter(fieldMatching(query)) : [...units];
