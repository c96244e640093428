import { refuse, term, type Attachment, type DamageCase, type Instant, type Unit, type UnitFile } from '@ovens/domain';
import type { Block, Cell, Report, Styled } from '../content';
import { arrivalParts, claimFacts, conditionOf, isSignatureOf, shipmentFacts, titleOf } from './arrival';
import { answersTable } from './checklist';
import { journeysOf, type Journey, type Work } from './journeys';
import { gallery } from './photos';
import { fact, facts, heading, ovenFacts, type Part, type Printing } from './printing';

interface Step {
  title: string;
  badge?: Styled;
  by: string | undefined;
  at: Instant | undefined;
  parts: Part[];
}

/** This document goes to a carrier, so it takes only these fields. Comments on the factory's checklists are internal. */
function checksOf(work: Work | undefined, printing: Printing) {
  const answered = (work?.items ?? []).filter(({ value }) => value !== null);
  return answersTable(
    answered.map(({ label, kind, value, section, unit, min, max }) => ({
      label,
      kind,
      value,
      section,
      unit,
      min,
      max
    })),
    printing
  );
}

/** The photos of a shipment that belong to no report: those taken before the oven left, and the rest. */
function loosePhotos({ attachments, inspections = [], shipment }: Work): [Attachment[], Attachment[]] {
  const loose = attachments.filter(
    (photo) =>
      photo.purpose !== 'signature' &&
      photo.purpose !== 'claim' &&
      !inspections.some((report) => report.attachmentIds.includes(photo.id) || isSignatureOf(report, photo))
  );
  const atFactory = (photo: Attachment) => photo.dealerId === null && photo.doneAt <= (shipment?.dispatchedAt ?? '');
  return [loose.filter(atFactory), loose.filter((photo) => !atFactory(photo))];
}

function stepsOf(
  { release, work }: Journey,
  shipping: Work,
  unit: Pick<Unit, 'serial' | 'damageCases'>,
  printing: Printing
): Step[] {
  const crating = work('crating');
  const [atDispatch, afterwards] = loosePhotos(shipping);
  const stamped = (title: string, verb: string, stamp: Work['sealed'], parts: Part[]): Step => ({
    title,
    by: stamp?.by.name,
    at: stamp?.doneAt,
    parts: [facts(fact(`${verb} by`, stamp?.by.name), fact('Time', stamp && printing.when(stamp))), ...parts]
  });
  const steps: Step[] = [
    {
      ...stamped('Released from final test', 'Passed', release, []),
      badge: { text: term('outcome', 'pass'), tone: 'good' }
    },
    stamped('Crated', 'Confirmed', crating?.sealed, [
      checksOf(crating, printing),
      gallery(crating?.attachments ?? [], printing, { items: crating?.items, large: true })
    ]),
    stamped('Handed to the carrier', 'Dispatched', shipping.sealed, [
      facts(...shipmentFacts(shipping.shipment, printing).filter(({ label }) => label !== 'Dispatched')),
      checksOf(shipping, printing),
      gallery(atDispatch, printing, { items: shipping.items, large: true })
    ]),
    ...(shipping.inspections ?? [])
      .toSorted((a, b) => a.doneAt.localeCompare(b.doneAt))
      .map((inspection) => {
        const claim = unit.damageCases.find(({ id }) => id === inspection.id);
        return {
          title: titleOf(inspection),
          badge: conditionOf(inspection),
          by: inspection.by.name,
          at: inspection.doneAt,
          parts: [
            claim && facts(...claimFacts(claim)),
            ...arrivalParts(inspection, unit.serial, shipping.attachments, printing)
          ]
        };
      })
  ];
  const others = gallery(afterwards, printing, { large: true });
  return others
    ? [...steps, { title: 'Other photos after dispatch', by: undefined, at: undefined, parts: [others] }]
    : steps;
}

function timeline(shipments: { title: string | null; steps: Step[] }[], { time }: Printing): Block {
  const columns = [
    { title: 'Time', share: 0.22 },
    { title: 'Step', share: 0.36 },
    { title: 'By', share: 0.27 },
    { title: 'Result', share: 0.15 }
  ];
  const cells = ({ at, title, by, badge }: Step): Cell[] => [
    [at && time(at)],
    [title],
    [by],
    [badge && { ...badge, bold: true }]
  ];
  const sections = shipments.map(({ title, steps }) => ({
    title,
    rows: steps.map((step) => ({ cells: cells(step) }))
  }));
  return { kind: 'table', columns, sections };
}

/** A refused oven may go out again on another truck, whose carrier and delivery would contradict the claim. */
function asClaimed(shipment: Work['shipment'], damage: DamageCase | undefined): Work['shipment'] {
  const { carrier, trackingNo } = damage ?? {};
  if (!shipment || !carrier || !trackingNo) return shipment;
  if (carrier === shipment.carrier && trackingNo === shipment.trackingNo) return shipment;
  return { ...shipment, carrier, trackingNo, deliveredAt: null, deliveredOn: undefined };
}

/**
 * The evidence of the one shipment that a report was made on. It gives the dates and leaves out the factory's own
 * deadline, since the carrier judges by its own terms.
 */
export function shipmentEvidence(file: UnitFile, reportId: string, printing: Printing): Part[] {
  for (const journey of journeysOf(file)) {
    const shipping = journey.work('shipping');
    if (!shipping?.inspections?.some(({ id }) => id === reportId)) continue;
    const inspections = shipping.inspections.map((report) => ({ ...report, late: false }));
    const shipment = asClaimed(
      shipping.shipment,
      file.unit.damageCases.find(({ id }) => id === reportId)
    );
    const steps = stepsOf(
      journey,
      { ...shipping, shipment, inspections },
      { serial: file.unit.serial, damageCases: [] },
      printing
    );
    return [
      timeline([{ title: null, steps }], printing),
      ...steps.flatMap((step) => [heading(step.title, step.badge), ...step.parts])
    ];
  }
  return [];
}

/** For the carrier: how the oven left and how it arrived, on every shipment. */
export function evidencePack(file: UnitFile, printing: Printing): Report {
  const shipped = journeysOf(file).flatMap((journey) => {
    const shipping = journey.work('shipping');
    return shipping?.shipment?.dispatchedAt ? [stepsOf(journey, shipping, file.unit, printing)] : [];
  });
  if (!shipped.length) throw refuse('not_dispatched');
  const shipments = shipped.map((steps, index) => ({
    title: shipped.length > 1 ? `Shipment ${index + 1}` : null,
    steps
  }));
  return printing.report('Freight evidence pack', file.unit.serial, undefined, [
    facts(...ovenFacts(file.unit, printing)),
    timeline(shipments, printing),
    ...shipments.flatMap(({ title, steps }) =>
      steps.flatMap((step) => [heading(title ? `${title}: ${step.title}` : step.title, step.badge), ...step.parts])
    )
  ]);
}
