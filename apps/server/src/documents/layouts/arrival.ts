import {
  attachmentUrl,
  CLAIM_STEPS,
  hasChecklist,
  mismatchesIn,
  sameName,
  term,
  type Attachment,
  type DamageCase,
  type Finding,
  type Inspection,
  type Shipment
} from '@ovens/domain';
import type { Block, Styled } from '../content';
import { answersTable } from './checklist';
import { gallery } from './photos';
import { fact, facts, muted, note, subheading, type Part, type Printing } from './printing';

export function conditionOf({ condition, items }: Inspection): Styled {
  if (condition === 'ok' && mismatchesIn(items).length) return { text: 'Not as ordered', tone: 'bad', bold: true };
  return { text: term('condition', condition), tone: condition === 'ok' ? 'good' : 'bad', bold: true };
}

/** What a report is, as its author meant it. */
export function titleOf({ kind, condition, refused }: Inspection): string {
  if (refused) return 'Refused on arrival';
  if (kind === 'hidden') return condition === 'ok' ? 'Inspected after delivery' : 'Hidden damage reported';
  return kind === 'after_repair' ? 'Inspected after repair' : 'Inspected on arrival';
}

export const shipmentFacts = (shipment: Shipment | undefined, { time }: Printing) => [
  fact('Carrier', shipment?.carrier),
  fact('Tracking number', shipment?.trackingNo),
  fact('Dispatched', shipment?.dispatchedAt && time(shipment.dispatchedAt)),
  fact('Delivered', shipment?.deliveredOn ?? (shipment?.deliveredAt && time(shipment.deliveredAt))),
  fact('Refused', shipment?.refusedAt && time(shipment.refusedAt))
];

/** A claim's progress. A dealer reads this too, so it has no sums. */
export const claimFacts = (claim: DamageCase) =>
  claim.damaged
    ? [
        fact('Tell the carrier by', claim.tellCarrierBy),
        fact('Carrier told on', claim.carrierToldOn ?? muted('Not recorded')),
        fact('Claim reference', claim.claimReference ?? muted('Not recorded')),
        ...CLAIM_STEPS.filter((step) => step !== 'carrierToldOn').map((step) =>
          fact(term('claimStep', step), claim[step])
        )
      ]
    : [];

export const isSignatureOf = ({ signatureUrl }: Inspection, { id }: Attachment) => signatureUrl === attachmentUrl(id);

function findingsTable(findings: Finding[]): Block {
  const columns = [
    { title: 'Finding', share: 0.12 },
    { title: 'Kind', share: 0.2 },
    { title: 'Place', share: 0.46 },
    { title: 'Severity', share: 0.22 }
  ];
  const rows = findings.map(({ kind, place, severity }, index) => ({
    cells: [[String(index + 1)], [term('finding', kind)], [place], [{ text: term('severity', severity), bold: true }]]
  }));
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

function statements(inspection: Inspection, serial: string): Part[] {
  const { refused, scannedSerial, crateOpened, concealed, late, onBehalf, by, receiverName, notes } = inspection;
  return [
    refused && note('bad', 'Delivery refused', 'The receiver did not accept the oven.'),
    scannedSerial &&
      !sameName(scannedSerial, serial) &&
      note('bad', 'Wrong oven', `The label scanned says ${scannedSerial}, not ${serial}.`),
    mismatchesIn(inspection.items).length > 0 && note('bad', 'Not as ordered', 'The oven was put on hold for this.'),
    concealed && note('bad', 'Hidden damage', 'It was found after the delivery, once the crate was open.'),
    late && note('warn', 'Late report', 'It was made after the day by which the carrier had to be told.'),
    crateOpened === false && note('warn', 'Crate not opened', 'This report covers the outside of the crate only.'),
    onBehalf &&
      note('plain', 'Filed on the receiver’s behalf', `${by.name}, of the factory, filed it for ${receiverName}.`),
    notes && note('plain', 'Notes', notes)
  ];
}

/** One delivery inspection, as both the dealer's report and the evidence pack show it. */
export function arrivalParts(
  inspection: Inspection,
  serial: string,
  visible: Attachment[],
  printing: Printing
): Part[] {
  const { attachmentIds, findings, items, receiverName } = inspection;
  const photos = visible.filter((photo) => attachmentIds.includes(photo.id) && !isSignatureOf(inspection, photo));
  const withheld = attachmentIds.filter((id) => !visible.some((photo) => photo.id === id)).length;
  const signature = visible.find((photo) => isSignatureOf(inspection, photo));
  const answered = items.filter((item) => item.value !== null || item.comment);
  const remarks = ({ id }: Attachment) =>
    findings.map(
      (finding, index) =>
        finding.attachmentIds.includes(id) && [`Finding ${index + 1}`, finding.place].filter(Boolean).join(': ')
    );
  return [
    facts(
      fact('Received by', receiverName),
      fact('Reported by', inspection.by.name),
      fact('Inspected', printing.when({ doneAt: inspection.doneAt, at: inspection.submittedAt })),
      fact('Delivery day, as stated', inspection.deliveredOn),
      fact('Label scanned', inspection.scannedSerial),
      fact('Crate', inspection.crateOpened && 'Opened')
    ),
    ...statements(inspection, serial),
    findings.length > 0 && findingsTable(findings),
    !hasChecklist(inspection) && note('warn', 'No checklist', 'This report was filed without the delivery checklist.'),
    answered.length > 0 && subheading('Checklist'),
    answersTable(answered, printing),
    attachmentIds.length > 0 && subheading('Photos'),
    gallery(photos, printing, { items, remarks, large: true }),
    withheld > 0 && note('plain', `Photos held by the factory: ${withheld}`, 'Ask the factory for a copy.'),
    signature && subheading('Receiver’s signature'),
    signature && {
      kind: 'signature',
      onPaper: false,
      signature: { attachmentId: signature.id, caption: [receiverName] }
    }
  ];
}
