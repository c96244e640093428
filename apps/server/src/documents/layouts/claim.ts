import {
  amountText,
  assertClear,
  claimLetterGaps,
  notFound,
  recordsOfAttempt,
  refuse,
  term,
  type Attachment,
  type DamageCase,
  type Inspection,
  type UnitFile
} from '@ovens/domain';
import type { Block, Cell, Report } from '../content';
import { shipmentEvidence } from './evidence-pack';
import { gallery } from './photos';
import { fact, facts, heading, muted, note, subheading, type Printing } from './printing';

const paragraph = (...text: Cell): Block => ({ kind: 'paragraph', text });
const sentences = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' ');

function whatHappened(damage: DamageCase, report: Inspection, { day }: Printing): string {
  const { deliveredOn } = damage;
  const reportedOn = day(report.doneAt);
  if (damage.refused)
    return `On ${reportedOn} the receiver, ${report.receiverName}, refused the delivery, for the reasons below.`;
  if (damage.kind === 'arrival') {
    return `You delivered it on ${deliveredOn}. The receiver, ${report.receiverName}, found what follows on arrival, and it was reported on ${reportedOn}.`;
  }
  const when = damage.kind === 'hidden' ? 'once the crate was open' : 'after a repair';
  return `You delivered it on ${deliveredOn}. What follows was found ${when}, and reported on ${reportedOn}.`;
}

const lossesOf = ({ findings, checks, wrongSerial, notes }: DamageCase): Cell => [
  // A report needs only a photo, and a letter that names no loss is easily refused.
  !findings.length && !wrongSerial && 'The oven was damaged, as the enclosed report and its photos show.',
  ...findings.map(
    ({ kind, place, severity }) =>
      `${[term('finding', kind), place].filter(Boolean).join(': ')} (${term('severity', severity).toLowerCase()})`
  ),
  wrongSerial && `The crate that was delivered is labelled ${wrongSerial}.`,
  ...checks.map((label) => `Not met on inspection: ${label}`),
  notes && `The receiver’s notes: ${notes}`
];

/** A carrier may ask to inspect the goods, and expects the claimant to limit the loss. */
function whereItIs({ decision, refused }: DamageCase): string {
  if (decision?.type === 'return') return 'We decided to have the oven returned to our factory.';
  if (decision?.type === 'repair') return 'We decided to have the oven repaired on site rather than replace it.';
  if (decision?.type === 'accept')
    return 'We decided to keep the oven in use rather than replace it. That does not waive this claim.';
  return refused ? 'The oven was left in your care.' : 'We have put the oven on hold, to limit the loss.';
}

function enclosures(report: Inspection, photos: Attachment[], supporting: Attachment[]): string {
  const cited = photos.filter(({ id }) => report.attachmentIds.includes(id));
  const listed = [
    supporting.length > 0 && `documents in support of the amount (${supporting.length})`,
    'the record of the oven’s test, crating and dispatch',
    `the delivery report with its photos (${cited.length})`,
    cited.some(({ purpose }) => purpose === 'receipt') && 'a photo of your delivery receipt'
  ];
  return `Enclosed: ${listed.filter(Boolean).join('; ')}.`;
}

/** A written claim: it identifies the shipment, holds the carrier liable and demands a definite sum. The evidence follows. */
export function claimLetter(file: UnitFile, caseId: string, printing: Printing): Report {
  const { unit, tasks } = file;
  const { settings } = printing;
  const damage = unit.damageCases.find(({ id }) => id === caseId);
  const shipped = damage && tasks.shipping && recordsOfAttempt(tasks.shipping, damage.attempt);
  const report = shipped?.inspections?.find(({ id }) => id === caseId);
  if (!damage || !shipped || !report) throw notFound();
  if (!damage.damaged) throw refuse('nothing_to_claim');
  assertClear(claimLetterGaps(damage).map((field) => ({ code: 'claim_lacks', params: { field } })));

  const { carrier, trackingNo, dispatchedOn, carrierToldOn, amountBasis } = damage;
  const sum = `${amountText(damage.amount ?? '', damage.currency ?? null)} ${damage.currency}`;
  const supporting = shipped.attachments.filter(({ inspectionId }) => inspectionId === caseId);
  const toFillIn = muted('Not set: see Factory settings');
  return printing.report('Freight claim', unit.serial, undefined, [
    facts(
      fact(
        'Claimant and shipper',
        [settings.companyName, settings.companyAddress].filter(Boolean).join('\n') || toFillIn
      ),
      fact('To the carrier', `${carrier}\nFreight claims`),
      fact('Date', damage.filedOn ?? printing.day(printing.now))
    ),
    subheading('The shipment'),
    facts(
      fact('Tracking number', trackingNo),
      fact('Handed to you', dispatchedOn),
      fact(damage.refused ? 'Refused' : 'Delivered', damage.refused ? printing.day(report.doneAt) : damage.deliveredOn),
      fact('Goods', `Commercial oven, crated\n${unit.model}, serial ${unit.serial}`),
      fact('Shipped for', `${unit.customer}\n${unit.site}`),
      fact('Dealer', damage.dealerId),
      fact('Claim reference', damage.claimReference)
    ),
    subheading('The loss or damage'),
    paragraph(
      sentences(
        `This oven passed its final test and was crated before we handed it to you on ${dispatchedOn}.`,
        whatHappened(damage, report, printing),
        carrierToldOn && `You were told on ${carrierToldOn}.`
      )
    ),
    paragraph(...lossesOf(damage)),
    subheading('Our claim'),
    note(
      'plain',
      `We hold ${carrier} liable for this loss or damage, and demand payment of ${sum}.`,
      amountBasis ? `The amount is made up as follows: ${amountBasis}` : null
    ),
    paragraph(
      sentences(
        whereItIs(damage),
        'If you wish to inspect the oven or its packing, tell us at once.',
        `Please acknowledge this claim in writing within ${settings.claimAcknowledgeDays} days,`,
        `and pay it or give your reasons in writing within ${settings.claimAnswerDays} days.`
      )
    ),
    paragraph(enclosures(report, shipped.attachments, supporting)),
    facts(
      ...['Signed for the claimant', 'Name and position', 'Phone or email'].map((label) =>
        fact(label, `\u00a0\n${'_'.repeat(26)}`)
      )
    ),
    { kind: 'newPage' },
    supporting.length > 0 && heading('In support of the amount'),
    supporting.length > 0 && gallery(supporting, printing, { paperwork: true }),
    heading('Evidence'),
    ...shipmentEvidence(file, caseId, printing)
  ]);
}
