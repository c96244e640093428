// What 1.0.0 did not record about a delivery, worked out from what it did.
import { CLAIM_SETTINGS, BLANK_CLAIM } from '../claims';
import { dayOf } from '../calendar';
import { checksAgainst, wrongSerialOf } from '../damage';
import type { Attempt, ChecklistItem, DamageCase, FactorySettings, Inspection, ReportKind, Task, Unit } from '../model';
import { leftAt } from '../workflow/believed-time';
import { WARRANTY_SETTINGS } from '../warranty';

type Shipped = Pick<Task | Attempt, 'inspections' | 'shipment' | 'sealed'>;
type ShippingTask = Shipped & { attempt: number; attempts: (Shipped & Pick<Attempt, 'number'>)[] };

const ORDER_CHECK = 'Fuel and voltage on the data plate match the order';

/** An oven that is on its way when the factory upgrades keeps 1.0.0's checklist, and its No must hold it too. */
export const withOrderCheck = <Item extends Pick<ChecklistItem, 'label' | 'use'>>(items: Item[]): Item[] =>
  items.map((item) => (item.label === ORDER_CHECK && !item.use ? { ...item, use: 'order' } : item));

/** 1.0.0 took an OK after damage as the check after a repair, and any other later report as a second look. */
export function kindOfReport(report: Inspection, index: number, reports: readonly Inspection[]): ReportKind {
  if (Object.hasOwn(report, 'kind')) return report.kind;
  if (report.condition === 'damaged') return report.concealed ? 'hidden' : 'arrival';
  if (reports.slice(0, index).some(({ condition }) => condition === 'damaged')) return 'after_repair';
  return index ? 'hidden' : 'arrival';
}

export const settingsFromFormat1 = (
  settings: Partial<FactorySettings> & Pick<FactorySettings, 'companyName' | 'timeZone'>
) => ({
  ...CLAIM_SETTINGS,
  ...WARRANTY_SETTINGS,
  paper: 'a4' as const,
  ...settings
});

/** @param shipping the unit's Shipping task, which a phone may not have. */
export function caseFromFormat1(
  damage: DamageCase,
  unit: Unit,
  shipping: ShippingTask | undefined,
  timeZone: string
): DamageCase {
  // An app of 1.0.0 that has pulled from an updated server holds today's cases.
  if (Object.hasOwn(damage, 'dispatchedOn')) return damage;
  const holds = ({ inspections }: Shipped) => inspections?.some(({ id }) => id === damage.id) === true;
  const frozen = shipping?.attempts.find(holds);
  const records = frozen ?? (shipping && holds(shipping) ? shipping : undefined);
  const report = records?.inspections?.find(({ id }) => id === damage.id);
  const left = records ? leftAt(unit, records) : unit.createdAt;
  const deliveredAt = records?.shipment?.deliveredAt;
  const isCredible = deliveredAt && deliveredAt >= left && deliveredAt <= damage.at;
  // A dealer's phone has no holds, so there the decision alone says whether the hold has ended.
  const release = unit.releasedHolds.find(({ id }) => id === damage.holdId)?.released;
  const ended = damage.decision?.type === 'repair' ? null : damage.decision;
  return {
    ...BLANK_CLAIM,
    ...damage,
    kind: damage.concealed ? 'hidden' : 'arrival',
    damaged: true,
    attempt: frozen?.number ?? shipping?.attempt ?? 1,
    carrier: records?.shipment?.carrier,
    trackingNo: records?.shipment?.trackingNo,
    dispatchedOn: dayOf(left, timeZone),
    deliveredOn: dayOf(isCredible ? deliveredAt : damage.at, timeZone),
    wrongSerial: wrongSerialOf(unit.serial, report?.scannedSerial),
    checks: checksAgainst(report?.items ?? []),
    releasedAt: (release ?? ended)?.at ?? null,
    sentBack: shipping ? records !== shipping : damage.decision?.type === 'return'
  };
}
