import { canSeeAttachment, type Actor, type DamageCase, type Inspection, type Task, type Unit } from '@ovens/domain';
import type { Report } from '../content';
import { INSPECTION_REPORT } from '../words/inspection-report';
import { COMMON } from '../words/common';
import { arrivalParts, claimFacts, conditionOf, shipmentFacts, titleOf } from './arrival';
import { fact, facts, heading, muted, note, ovenFacts, type Part, type Printing } from './printing';

function claimParts(damage: DamageCase, printing: Printing): Part[] {
  const words = printing.words(INSPECTION_REPORT);
  const { decision, reinspectedAt } = damage;
  return [
    heading(words.claim),
    facts(...claimFacts(damage, printing), fact(words.reinspected, reinspectedAt && printing.time(reinspectedAt))),
    decision
      ? note(
          'plain',
          words.decision(printing.term('decision', decision.type)),
          decision.note,
          muted(printing.byAndWhen(decision))
        )
      : note('warn', words.awaiting, words.heldUntil)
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
  const words = printing.words(INSPECTION_REPORT);
  const common = printing.words(COMMON);
  const shipped = [...task.attempts, task].find(({ inspections }) =>
    inspections?.some(({ id }) => id === inspection.id)
  );
  const photos = (shipped?.attachments ?? []).filter((photo) => canSeeAttachment(actor, unit, task, photo));
  const damage = unit.damageCases.find(({ id }) => id === inspection.id);
  return printing.report(words.title, unit.serial, conditionOf(inspection, printing), [
    facts(
      ...ovenFacts(unit, printing),
      ...shipmentFacts(shipped?.shipment, printing),
      fact(common.dealer, inspection.dealerId)
    ),
    ...(damage ? claimParts(damage, printing) : []),
    heading(inspection.kind === 'arrival' ? words.onArrival : titleOf(inspection, printing)),
    ...arrivalParts(inspection, unit.serial, photos, printing)
  ]);
}
