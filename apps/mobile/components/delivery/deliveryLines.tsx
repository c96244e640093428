import { awaitedLoads, currentCases, isClaimClosed, type Unit } from '@ovens/domain';
import type { ComponentProps } from 'react';
import { ClaimTag } from '@/components/claim';
import { LoadRow } from '@/components/load/LoadLinks';
import { byTime, section, type Line } from '@/components/navigation';
import { DecisionTag, UnitRow } from '@/components/unit';
import type { Words } from '@/hooks/useWords';

const arrivedOrLeft = ({ delivery }: Unit) => delivery?.deliveredAt ?? delivery?.dispatchedAt;

/** Deliveries by what they need. One that needs a report opens straight into it. */
export function deliveryLines(units: readonly Unit[], { t }: Words, forDealer: boolean): Line[] {
  const sorted = units.filter((unit) => unit.stages.shipping).sort(byTime(arrivedOrLeft));
  const undamaged = sorted.filter((unit) => !currentCases(unit).length);
  const at = (status: string, among = sorted) =>
    among.filter(({ delivery }) => delivery?.status === status && !delivery.refusedAt);
  // A dealer knows a delivery by where it goes, and the factory by the number that it would quote to the carrier.
  const about = (unit: Unit): ComponentProps<typeof UnitRow> => ({
    unit,
    stage: 'shipping',
    facts: [unit.customer, forDealer ? unit.site : unit.delivery?.trackingNo],
    since: arrivedOrLeft(unit)
  });
  const row = (unit: Unit) => <UnitRow {...about(unit)} />;
  const toReport = (unit: Unit) => <UnitRow {...about(unit)} to={`/inspection/${unit.id}`} />;
  const damaged = (unit: Unit) => (
    <UnitRow {...about(unit)} since={unit.damageCases.at(-1)?.at}>
      {currentCases(unit).map((damage) => (
        <DecisionTag key={damage.id} damage={damage} />
      ))}
    </UnitRow>
  );
  const withCarrier = ({ damageCases }: Unit) =>
    damageCases.filter((damage) => damage.filedOn && !isClaimClosed(damage));
  const claimed = (unit: Unit) => (
    <UnitRow {...about(unit)} facts={[unit.customer, withCarrier(unit)[0]?.carrier]} to={`/unit/${unit.id}`}>
      {withCarrier(unit).map((damage) => (
        <ClaimTag key={damage.id} damage={damage} />
      ))}
    </UnitRow>
  );
  const open = ({ damageCases }: Unit) => damageCases.some(({ releasedAt }) => !releasedAt);
  const cases = sorted.filter((unit) => currentCases(unit).length).reverse();
  return [
    ...section(t('load.section'), awaitedLoads(units), (load) => <LoadRow load={load} namesDealer={!forDealer} />),
    ...section(t('deliveries.awaiting'), at('delivered'), forDealer ? toReport : row),
    ...section(t('deliveries.onTheWay'), at('dispatched'), forDealer ? toReport : row),
    ...section(t('deliveries.damage'), [...cases.filter(open), ...cases.filter((unit) => !open(unit))], damaged),
    ...section(t('claim.open'), forDealer ? [] : sorted.filter((unit) => withCarrier(unit).length), claimed),
    ...section(t('deliveries.inspected'), at('verified', undamaged).reverse(), row)
  ];
}
