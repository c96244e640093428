import {
  refuse,
  type Attachment,
  type DamageCase,
  type Inspection,
  type Instant,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import type { Block, Cell, Report, Styled } from '../content';
import { EVIDENCE_PACK } from '../words/evidence-pack';
import { COMMON } from '../words/common';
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

/** One carrier's part of a shipment. */
interface Leg {
  shipment: Work['shipment'];
  endedBy?: string;
}

const inTimeOrder = (reports: Inspection[]) => reports.toSorted((a, b) => a.doneAt.localeCompare(b.doneAt));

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

/** A refused oven may go out again on another truck, whose carrier and delivery would contradict the claim. */
function asClaimed(shipment: Work['shipment'], damage: DamageCase | undefined): Work['shipment'] {
  const { carrier, trackingNo } = damage ?? {};
  if (!shipment || !carrier || !trackingNo) return shipment;
  if (carrier === shipment.carrier && trackingNo === shipment.trackingNo) return shipment;
  return { ...shipment, carrier, trackingNo, deliveredAt: null, deliveredOn: undefined, refusedAt: undefined };
}

/** The carriers that had the oven, in order. Each but the last ends with the report that refused it. */
function legsOf({ shipment, inspections = [] }: Work, cases: DamageCase[]): Leg[] {
  const refusals = inTimeOrder(inspections).flatMap(({ id }) =>
    cases.filter((damage) => damage.id === id && damage.refused)
  );
  const legs = [
    ...refusals.map((damage) => ({ shipment: asClaimed(shipment, damage), endedBy: damage.id })),
    { shipment }
  ];
  const freightOf = (leg: Leg | undefined) => JSON.stringify([leg?.shipment?.carrier, leg?.shipment?.trackingNo]);
  return legs.filter((leg, index) => index === legs.length - 1 || freightOf(leg) !== freightOf(legs[index + 1]));
}

function stepsOf(
  { release, work }: Journey,
  shipping: Work,
  unit: Pick<Unit, 'serial' | 'damageCases'>,
  printing: Printing
): Step[] {
  const words = printing.words(EVIDENCE_PACK);
  const common = printing.words(COMMON);
  const crating = work('crating');
  const [atDispatch, afterwards] = loosePhotos(shipping);
  const legs = legsOf(shipping, unit.damageCases);
  const freight = (leg: Leg | undefined) =>
    facts(...shipmentFacts(leg?.shipment && { ...leg.shipment, dispatchedAt: null }, printing));
  const sentAgainAfter = ({ id }: Inspection): Step[] =>
    legs.flatMap(({ endedBy }, index) =>
      endedBy === id ? { title: words.sentAgain, by: undefined, at: undefined, parts: [freight(legs[index + 1])] } : []
    );
  const stamped = (title: string, byLabel: string, stamp: Work['sealed'], parts: Part[]): Step => ({
    title,
    by: stamp?.by.name,
    at: stamp?.doneAt,
    parts: [facts(fact(byLabel, stamp?.by.name), fact(common.time, stamp && printing.when(stamp))), ...parts]
  });
  const steps: Step[] = [
    {
      ...stamped(words.released, words.passedBy, release, []),
      badge: { text: printing.term('outcome', 'pass'), tone: 'good' }
    },
    stamped(words.crated, words.confirmedBy, crating?.sealed, [
      checksOf(crating, printing),
      gallery(crating?.attachments ?? [], printing, { items: crating?.items, large: true })
    ]),
    stamped(words.handedOver, words.dispatchedBy, shipping.sealed, [
      freight(legs[0]),
      checksOf(shipping, printing),
      gallery(atDispatch, printing, { items: shipping.items, large: true })
    ]),
    ...inTimeOrder(shipping.inspections ?? []).flatMap((inspection) => {
      const claim = unit.damageCases.find(({ id }) => id === inspection.id);
      const report = {
        title: titleOf(inspection, printing),
        badge: conditionOf(inspection, printing),
        by: inspection.by.name,
        at: inspection.doneAt,
        parts: [
          claim && facts(...claimFacts(claim, printing)),
          ...arrivalParts(inspection, unit.serial, shipping.attachments, printing)
        ]
      };
      return [report, ...sentAgainAfter(inspection)];
    })
  ];
  const others = gallery(afterwards, printing, { large: true });
  return others ? [...steps, { title: words.otherPhotos, by: undefined, at: undefined, parts: [others] }] : steps;
}

function timeline(shipments: { title: string | null; steps: Step[] }[], printing: Printing): Block {
  const words = printing.words(EVIDENCE_PACK);
  const common = printing.words(COMMON);
  const columns = [
    { title: common.time, share: 0.24 },
    { title: words.step, share: 0.34 },
    { title: words.by, share: 0.27 },
    { title: common.result, share: 0.15 }
  ];
  const cells = ({ at, title, by, badge }: Step): Cell[] => [
    [at && printing.time(at)],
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
  const words = printing.words(EVIDENCE_PACK);
  const shipped = journeysOf(file).flatMap((journey) => {
    const shipping = journey.work('shipping');
    return shipping?.shipment?.dispatchedAt ? [stepsOf(journey, shipping, file.unit, printing)] : [];
  });
  if (!shipped.length) throw refuse('not_dispatched');
  const shipments = shipped.map((steps, index) => ({
    title: shipped.length > 1 ? words.shipment(index + 1) : null,
    steps
  }));
  return printing.report(words.title, file.unit.serial, undefined, [
    facts(...ovenFacts(file.unit, printing)),
    timeline(shipments, printing),
    ...shipments.flatMap(({ title, steps }) =>
      steps.flatMap((step) => [heading(title ? `${title}: ${step.title}` : step.title, step.badge), ...step.parts])
    )
  ]);
}
