import {
  canSeeAttachment,
  term,
  type Actor,
  type DamageCase,
  type Inspection,
  type Task,
  type Unit
} from '@ovens/domain';
import type { Report } from '../content';
import { arrivalParts, claimFacts, conditionOf, shipmentFacts, titleOf } from './arrival';
import { fact, facts, heading, muted, note, ovenFacts, type Part, type Printing } from './printing';

function claimParts(damage: DamageCase, { time }: Printing): Part[] {
  const { decision, reinspectedAt } = damage;
  return [
    heading('Claim and decision'),
    facts(...claimFacts(damage), fact('Inspected again after repair', reinspectedAt && time(reinspectedAt))),
    decision
      ? note(
          'plain',
          `The factory’s decision: ${term('decision', decision.type)}`,
          decision.note,
          muted(`${decision.by.name}, ${time(decision.doneAt)}`)
        )
      : note('warn', 'Awaiting the factory’s decision', 'The oven is on hold until then.')
  ];
}

/** The dealer's report. The caller has checked `canSeeInspection`. */
export function inspectionReport(
  actor: Actor,
  unit: Unit,
  task: Task,
  inspection: Inspection,
  printing: Printing
): Report {
  const shipped = [...task.attempts, task].find(({ inspections }) =>
    inspections?.some(({ id }) => id === inspection.id)
  );
  const photos = (shipped?.attachments ?? []).filter((photo) => canSeeAttachment(actor, unit, task, photo));
  const damage = unit.damageCases.find(({ id }) => id === inspection.id);
  return printing.report('Delivery inspection report', unit.serial, conditionOf(inspection), [
    facts(
      ...ovenFacts(unit, printing),
      ...shipmentFacts(shipped?.shipment, printing),
      fact('Dealer', inspection.dealerId)
    ),
    ...(damage ? claimParts(damage, printing) : []),
    heading(inspection.kind === 'arrival' ? 'On arrival' : titleOf(inspection)),
    ...arrivalParts(inspection, unit.serial, photos, printing)
  ]);
}
