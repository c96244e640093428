import {
  attachmentUrl,
  CLAIM_STEPS,
  hasChecklist,
  mismatchesIn,
  sameName,
  type Attachment,
  type DamageCase,
  type Finding,
  type Inspection,
  type Shipment
} from '@ovens/domain';
import type { Block, Fact, Styled } from '../content';
import { ARRIVAL } from '../words/arrival';
import { COMMON } from '../words/common';
import { answersTable } from './checklist';
import { gallery } from './photos';
import { fact, facts, muted, note, subheading, type Part, own, type Printing } from './printing';

export function conditionOf({ condition, items }: Inspection, printing: Printing): Styled {
  const words = printing.words(ARRIVAL);
  if (condition === 'ok' && mismatchesIn(items).length) return { text: words.notAsOrdered, tone: 'bad', bold: true };
  return { text: printing.term('condition', condition), tone: condition === 'ok' ? 'good' : 'bad', bold: true };
}

/** What a report is, as its author meant it. */
export function titleOf({ kind, condition, refused }: Inspection, printing: Printing): string {
  const words = printing.words(ARRIVAL);
  if (refused) return words.refusedOnArrival;
  if (kind === 'hidden') return condition === 'ok' ? words.afterDelivery : words.hiddenReported;
  return kind === 'after_repair' ? words.afterRepair : words.onArrival;
}

export function shipmentFacts(shipment: Shipment | undefined, printing: Printing): Fact[] {
  const words = printing.words(ARRIVAL);
  const common = printing.words(COMMON);
  return [
    fact(common.carrier, shipment?.carrier),
    fact(common.trackingNo, shipment?.trackingNo),
    fact(words.dispatched, shipment?.dispatchedAt && printing.time(shipment.dispatchedAt)),
    fact(
      words.delivered,
      printing.dateIfAny(shipment?.deliveredOn) ?? (shipment?.deliveredAt && printing.time(shipment.deliveredAt))
    ),
    fact(words.refused, shipment?.refusedAt && printing.time(shipment.refusedAt))
  ];
}

/** A claim's progress. A dealer reads this too, so it has no sums. */
export function claimFacts(claim: DamageCase, printing: Printing): Fact[] {
  const words = printing.words(ARRIVAL);
  if (!claim.damaged) return [];
  return [
    fact(words.tellCarrierBy, printing.dateIfAny(claim.tellCarrierBy)),
    fact(words.carrierToldOn, printing.dateIfAny(claim.carrierToldOn) ?? muted(words.notRecorded)),
    fact(words.claimReference, claim.claimReference ?? muted(words.notRecorded)),
    ...CLAIM_STEPS.filter((step) => step !== 'carrierToldOn').map((step) =>
      fact(printing.term('claimStep', step), printing.dateIfAny(claim[step]))
    )
  ];
}

export const isSignatureOf = ({ signatureUrl }: Inspection, { id }: Attachment) => signatureUrl === attachmentUrl(id);

function findingsTable(findings: Finding[], printing: Printing): Block {
  const words = printing.words(ARRIVAL);
  const columns = [
    { title: words.finding, share: 0.12 },
    { title: words.kind, share: 0.2 },
    { title: words.place, share: 0.46 },
    { title: words.severity, share: 0.22 }
  ];
  const rows = findings.map(({ kind, place, severity }, index) => ({
    cells: [
      [String(index + 1)],
      [printing.term('finding', kind)],
      [place],
      [{ text: printing.term('severity', severity), bold: true }]
    ]
  }));
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

function statements(inspection: Inspection, serial: string, printing: Printing): Part[] {
  const words = printing.words(ARRIVAL);
  const common = printing.words(COMMON);
  const { refused, scannedSerial, crateOpened, concealed, late, onBehalf, by, receiverName, notes } = inspection;
  return [
    refused && note('bad', words.deliveryRefused, words.notAccepted),
    scannedSerial &&
      !sameName(scannedSerial, serial) &&
      note('bad', words.wrongOven, words.labelSays(scannedSerial, serial)),
    mismatchesIn(inspection.items).length > 0 && note('bad', words.notAsOrdered, words.heldForThis),
    concealed && note('bad', words.hidden, words.hiddenWhy),
    late && note('warn', words.late, words.lateWhy),
    crateOpened === false && note('warn', words.notOpened, words.notOpenedWhy),
    onBehalf && note('plain', words.onBehalf, words.filedFor(own(by.name), own(receiverName))),
    notes && note('plain', common.notes, notes)
  ];
}

/** One delivery inspection, as both the dealer's report and the evidence pack show it. */
export function arrivalParts(
  inspection: Inspection,
  serial: string,
  visible: Attachment[],
  printing: Printing
): Part[] {
  const words = printing.words(ARRIVAL);
  const common = printing.words(COMMON);
  const { attachmentIds, findings, items, receiverName } = inspection;
  const photos = visible.filter((photo) => attachmentIds.includes(photo.id) && !isSignatureOf(inspection, photo));
  const withheld = attachmentIds.filter((id) => !visible.some((photo) => photo.id === id)).length;
  const signature = visible.find((photo) => isSignatureOf(inspection, photo));
  const answered = items.filter((item) => item.value !== null || item.comment);
  const remarks = ({ id }: Attachment) =>
    findings.map(
      (finding, index) =>
        finding.attachmentIds.includes(id) &&
        [`${words.finding} ${index + 1}`, finding.place].filter(Boolean).join(': ')
    );
  return [
    facts(
      fact(words.receivedBy, receiverName),
      fact(words.reportedBy, inspection.by.name),
      fact(words.inspected, printing.when({ doneAt: inspection.doneAt, at: inspection.submittedAt })),
      fact(words.statedDay, printing.dateIfAny(inspection.deliveredOn)),
      fact(words.labelScanned, inspection.scannedSerial),
      fact(words.crate, inspection.crateOpened && words.opened)
    ),
    ...statements(inspection, serial, printing),
    findings.length > 0 && findingsTable(findings, printing),
    !hasChecklist(inspection) && note('warn', words.noChecklist, words.noChecklistWhy),
    answered.length > 0 && subheading(words.checklist),
    answersTable(answered, printing),
    attachmentIds.length > 0 && subheading(common.photos),
    gallery(photos, printing, { items, remarks, large: true }),
    withheld > 0 && note('plain', words.withheld(withheld), words.askFactory),
    signature && subheading(words.signature),
    signature && {
      kind: 'signature',
      onPaper: false,
      signature: { attachmentId: signature.id, caption: [receiverName] }
    }
  ];
}
