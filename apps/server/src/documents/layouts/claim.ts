import {
  amountText,
  assertClear,
  claimLetterGaps,
  notFound,
  recordsOfAttempt,
  refuse,
  type Attachment,
  type DamageCase,
  type Inspection,
  type UnitFile
} from '@ovens/domain';
import type { Block, Cell, Report } from '../content';
import { CLAIM } from '../words/claim';
import { COMMON } from '../words/common';
import { shipmentEvidence } from './evidence-pack';
import { gallery } from './photos';
import { fact, facts, heading, muted, note, subheading, own, type Printing } from './printing';

const paragraph = (...text: Cell): Block => ({ kind: 'paragraph', text });
const sentences = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' ');

function whatHappened(damage: DamageCase, report: Inspection, printing: Printing): string {
  const words = printing.words(CLAIM);
  const deliveredOn = printing.date(damage.deliveredOn);
  const receiver = own(report.receiverName);
  const reportedOn = printing.day(report.doneAt);
  if (damage.refused) return words.refusedOn(reportedOn, receiver);
  if (damage.kind === 'arrival') return words.foundOnArrival(deliveredOn, receiver, reportedOn);
  const when = damage.kind === 'hidden' ? words.onceOpen : words.afterRepair;
  return words.foundLater(deliveredOn, when, reportedOn);
}

function lossesOf({ findings, checks, wrongSerial, notes }: DamageCase, printing: Printing): Cell {
  const words = printing.words(CLAIM);
  return [
    // A report needs only a photo, and a letter that names no loss is easily refused.
    !findings.length && !wrongSerial && words.damaged,
    ...findings.map(
      ({ kind, place, severity }) =>
        `${[printing.term('finding', kind), place].filter(Boolean).join(': ')} (${printing.term('severity', severity).toLowerCase()})`
    ),
    wrongSerial && words.labelled(wrongSerial),
    ...checks.map((label) => words.notMet(label)),
    notes && words.receiversNotes(notes)
  ];
}

/** A carrier may ask to inspect the goods, and expects the claimant to limit the loss. */
function whereItIs({ decision, refused }: DamageCase, printing: Printing): string {
  const words = printing.words(CLAIM);
  if (decision?.type === 'return') return words.returned;
  if (decision?.type === 'repair') return words.repaired;
  if (decision?.type === 'accept') return words.kept;
  return refused ? words.leftWithYou : words.held;
}

function enclosures(report: Inspection, photos: Attachment[], supporting: Attachment[], printing: Printing): string {
  const words = printing.words(CLAIM);
  const cited = photos.filter(({ id }) => report.attachmentIds.includes(id));
  const listed = [
    supporting.length > 0 && words.enclosedSupport(supporting.length),
    words.enclosedRecord,
    words.enclosedReport(cited.length),
    cited.some(({ purpose }) => purpose === 'receipt') && words.enclosedReceipt
  ];
  return words.enclosed(listed.filter(Boolean).join('; '));
}

/** A written claim: it identifies the shipment, holds the carrier liable and demands a definite sum. The evidence follows. */
export function claimLetter(file: UnitFile, caseId: string, printing: Printing): Report {
  const words = printing.words(CLAIM);
  const common = printing.words(COMMON);
  const { unit, tasks } = file;
  const { settings } = printing;
  const damage = unit.damageCases.find(({ id }) => id === caseId);
  const shipped = damage && tasks.shipping && recordsOfAttempt(tasks.shipping, damage.attempt);
  const report = shipped?.inspections?.find(({ id }) => id === caseId);
  if (!damage || !shipped || !report) throw notFound();
  if (!damage.damaged) throw refuse('nothing_to_claim');
  assertClear(claimLetterGaps(damage).map((field) => ({ code: 'claim_lacks', params: { field } })));

  const { carrier, trackingNo, carrierToldOn, amountBasis } = damage;
  const dispatchedOn = printing.date(damage.dispatchedOn);
  const sum = `${printing.amount(amountText(damage.amount ?? '', damage.currency ?? null))} ${damage.currency}`;
  const supporting = shipped.attachments.filter(({ inspectionId }) => inspectionId === caseId);
  const toFillIn = muted(words.notSet);
  return printing.report(words.title, unit.serial, undefined, [
    facts(
      fact(words.claimant, [settings.companyName, settings.companyAddress].filter(Boolean).join('\n') || toFillIn),
      fact(words.toCarrier, `${carrier}\n${words.department}`),
      fact(words.date, printing.dateIfAny(damage.filedOn) ?? printing.day(printing.now))
    ),
    subheading(words.shipment),
    facts(
      fact(common.trackingNo, trackingNo),
      fact(words.handedOver, dispatchedOn),
      fact(
        damage.refused ? words.refused : words.delivered,
        damage.refused ? printing.day(report.doneAt) : printing.date(damage.deliveredOn)
      ),
      fact(words.goods, words.goodsAre(own(unit.model), unit.serial)),
      fact(words.shippedFor, `${unit.customer}\n${unit.site}`),
      fact(common.dealer, damage.dealerId),
      fact(words.reference, damage.claimReference)
    ),
    subheading(words.loss),
    paragraph(
      sentences(
        words.leftSound(dispatchedOn),
        whatHappened(damage, report, printing),
        carrierToldOn && words.toldOn(printing.date(carrierToldOn))
      )
    ),
    paragraph(...lossesOf(damage, printing)),
    subheading(words.ourClaim),
    note('plain', words.demand(own(carrier ?? ''), sum), amountBasis ? words.basis(amountBasis) : null),
    paragraph(
      sentences(
        whereItIs(damage, printing),
        words.mayInspect,
        words.answerWithin(settings.claimAcknowledgeDays, settings.claimAnswerDays)
      )
    ),
    paragraph(enclosures(report, shipped.attachments, supporting, printing)),
    facts(...[words.signature, words.signer, words.contact].map((label) => fact(label, `\u00a0\n${'_'.repeat(26)}`))),
    { kind: 'newPage' },
    supporting.length > 0 && heading(words.support),
    supporting.length > 0 && gallery(supporting, printing, { paperwork: true }),
    heading(words.evidence),
    ...shipmentEvidence(file, caseId, printing)
  ]);
}
