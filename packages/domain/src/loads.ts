// A load is the ovens of one dealer that travel with the same carrier and tracking number.
import type { Attempt, ChecklistItem, Inspection, LeftBehind, Shipment, Task, Unit } from './model';
import { bareTrackingNo } from './search';
import { digestOf, identityKey, inNumberOrder, sameName } from './text';
import { codesOn } from './scans';

type Freight = Pick<Shipment, 'carrier' | 'trackingNo'>;

export interface Load extends Freight {
  id: string;
  dealerId: string | null;
  /** In the order of their serials. */
  units: Unit[];
}

const keyOf = (dealerId: string | null, { carrier, trackingNo }: Freight) =>
  [dealerId ?? '', carrier, trackingNo].map(identityKey);

/** Every device works out the same id, so a load needs no record of its own and no connection. */
export const loadIdOf = (dealerId: string | null, freight: Freight) => digestOf(keyOf(dealerId, freight)).slice(0, 32);

export const bySerial = (a: Pick<Unit, 'serial'>, b: Pick<Unit, 'serial'>) => inNumberOrder(a.serial, b.serial);

/** It has left the factory, and nobody has received or refused it in a report. */
export const isAwaited = ({ delivery }: Pick<Unit, 'delivery'>) =>
  (delivery?.status === 'dispatched' || delivery?.status === 'delivered') && !delivery.refusedAt;

/** The receiver found it missing from its truck, and nobody has recorded its arrival since. */
export const isLeftBehind = (unit: Pick<Unit, 'delivery'>) =>
  isAwaited(unit) && unit.delivery?.status === 'dispatched' && unit.delivery.leftBehindAt !== undefined;

type Group = Omit<Load, 'id'>;

function groupsAmong(units: readonly Unit[]): Group[] {
  const groups = new Map<string, Group>();
  for (const unit of units) {
    const { dispatchedAt, carrier, trackingNo } = unit.delivery ?? {};
    if (!dispatchedAt || !carrier || !trackingNo) continue;
    const { dealerId } = unit;
    const key = JSON.stringify(keyOf(dealerId, { carrier, trackingNo }));
    const group = groups.get(key) ?? { dealerId, carrier, trackingNo, units: [] };
    group.units.push(unit);
    groups.set(key, group);
  }
  return [...groups.values()];
}

const loadOf = (group: Group): Load => ({
  ...group,
  id: loadIdOf(group.dealerId, group),
  units: group.units.sort(bySerial)
});

/** Every load that these ovens left the factory on, even one of a single oven. Pass units as their reader gets them. */
export const loadsAmong = (units: readonly Unit[]): Load[] => groupsAmong(units).map(loadOf);

/** The loads of two or more ovens that are still awaited, wholly or in part. */
export const awaitedLoads = (units: readonly Unit[]): Load[] =>
  groupsAmong(units)
    .filter((group) => group.units.length > 1 && group.units.some(isAwaited))
    .map(loadOf);

export const hasTrackingNo = ({ trackingNo }: Freight, text: string) =>
  codesOn(text).some((code) => sameName(trackingNo, bareTrackingNo(code)));

/** The oven that left last, whose carrier and tracking number the next one on the truck will share. */
export function lastDispatched(units: readonly Unit[]): Unit | undefined {
  const leftAt = (unit: Unit | undefined) => unit?.delivery?.dispatchedAt ?? '';
  return units.reduce<Unit | undefined>((last, unit) => (leftAt(unit) > leftAt(last) ? unit : last), undefined);
}

/** How many pieces Crating counted, if its checklist asks and someone answered. */
export function piecesIn(items: readonly ChecklistItem[]): number | undefined {
  const counted = Number(items.find(({ use }) => use === 'pieces')?.value);
  return counted > 0 ? counted : undefined;
}

/** One shipment of an oven, as a part of one load, with what that load's receivers said of it. */
export interface Passage extends Omit<Load, 'units'> {
  records: Task | Attempt;
  reports: Inspection[];
  absences: LeftBehind[];
}

/**
 * The loads that an oven has been on. It stays on any load whose receiver reported on it or missed it, so that sending
 * it back, or giving it to another dealer or another truck, takes no evidence out of that load's record.
 */
export function passagesOf(unit: Pick<Unit, 'dealerId' | 'damageCases'>, shipping: Task): Passage[] {
  return [...shipping.attempts, shipping].flatMap((records) => {
    const { shipment, inspections = [] } = records;
    if (!shipment?.dispatchedAt) return [];
    const passages = new Map<string, Passage>();
    const passageOn = (dealerId: string | null, { carrier, trackingNo }: Freight) => {
      const id = loadIdOf(dealerId, { carrier, trackingNo });
      const passage = passages.get(id) ?? { id, dealerId, carrier, trackingNo, records, reports: [], absences: [] };
      passages.set(id, passage);
      return passage;
    };
    if (records === shipping) passageOn(unit.dealerId, shipment);
    for (const report of inspections) {
      // A refused oven may have gone out again on another truck. Its case names the one that it was refused from.
      const { carrier, trackingNo } = unit.damageCases.find(({ id }) => id === report.id) ?? {};
      passageOn(report.dealerId, carrier && trackingNo ? { carrier, trackingNo } : shipment).reports.push(report);
    }
    for (const absence of shipment.leftBehind ?? []) passageOn(absence.dealerId, absence).absences.push(absence);
    return [...passages.values()];
  });
}
