import {
  attachmentUrl,
  hasChecklist,
  sameName,
  term,
  type Attachment,
  type Claim,
  type Finding,
  type Inspection,
  type Shipment
} from '@ovens/domain';
import type { Block, Styled } from '../content';
import { answersTable } from './checklist';
import { gallery } from './photos';
import { fact, facts, muted, note, subheading, type Part, type Printing } from './printing';

export const conditionOf = ({ condition }: Inspection): Styled => ({
  text: term('condition', condition),
  tone: condition === 'ok' ? 'good' : 'bad',
  bold: true
});

export const shipmentFacts = (shipment: Shipment | undefined, { time }: Printing) => [
  fact('Carrier', shipment?.carrier),
  fact('Tracking number', shipment?.trackingNo),
  fact('Dispatched', shipment?.dispatchedAt && time(shipment.dispatchedAt)),
  fact('Delivered', shipment?.deliveredAt && time(shipment.deliveredAt))
];

export const claimFacts = (claim: Claim) => [
  fact('Tell the carrier by', claim.tellCarrierBy),
  fact('Carrier told on', claim.carrierToldOn ?? muted('Not recorded')),
  fact('Claim reference', claim.claimReference ?? muted('Not recorded'))
];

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
    concealed && note('bad', 'Hidden damage', 'Found on uncrating, or after an earlier report.'),
    late && note('warn', 'Late report', 'It arrived after the day by which the carrier had to be told.'),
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
    findings.map((finding, index) => finding.attachmentIds.includes(id) && `Finding ${index + 1}`);
  return [
    facts(
      fact('Received by', receiverName),
      fact('Reported by', inspection.by.name),
      fact('Inspected', printing.when({ doneAt: inspection.doneAt, at: inspection.submittedAt })),
      fact('Label scanned', inspection.scannedSerial),
      fact('Crate', inspection.crateOpened && 'Opened')
    ),
    ...statements(inspection, serial),
    findings.length > 0 && findingsTable(findings),
    !hasChecklist(inspection) && note('warn', 'No checklist', 'This report was filed without the delivery checklist.'),
    answered.length > 0 && subheading('Checklist'),
    answersTable(answered),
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
