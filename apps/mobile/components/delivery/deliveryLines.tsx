import { awaitsReinspection, type Unit } from '@ovens/domain';
import { byTime, section, type Line } from '@/components/navigation';
import { DecisionTag, UnitRow } from '@/components/unit';
import type { Words } from '@/hooks/useWords';

const arrivedOrLeft = ({ delivery }: Unit) => delivery?.deliveredAt ?? delivery?.dispatchedAt;

/** Deliveries by what they need. One that needs a report opens straight into it. */
export function deliveryLines(units: readonly Unit[], { t }: Words, forDealer: boolean): Line[] {
  const sorted = units.filter((unit) => unit.stages.shipping).sort(byTime(arrivedOrLeft));
  const undamaged = sorted.filter(({ damageCases }) => !damageCases.length);
  const at = (status: string, among = sorted) => among.filter(({ delivery }) => delivery?.status === status);
  const row = (unit: Unit) => <UnitRow unit={unit} stage="shipping" since={arrivedOrLeft(unit)} />;
  const toReport = (unit: Unit) => (
    <UnitRow unit={unit} stage="shipping" since={arrivedOrLeft(unit)} to={`/inspection/${unit.id}`} />
  );
  const damaged = (unit: Unit) => (
    <UnitRow unit={unit} stage="shipping" since={unit.damageCases.at(-1)?.at} plain>
      {unit.damageCases.map((damage) => (
        <DecisionTag key={damage.id} damage={damage} />
      ))}
    </UnitRow>
  );
  const open = ({ damageCases }: Unit) => damageCases.some((damage) => !damage.decision || awaitsReinspection(damage));
  const cases = sorted.filter(({ damageCases }) => damageCases.length).reverse();
  return [
    ...section(t('deliveries.awaiting'), at('delivered'), forDealer ? toReport : row),
    ...section(t('deliveries.onTheWay'), at('dispatched'), forDealer ? toReport : row),
    ...section(t('deliveries.damage'), [...cases.filter(open), ...cases.filter((unit) => !open(unit))], damaged),
    ...section(t('deliveries.inspected'), at('verified', undamaged).reverse(), row)
  ];
}
