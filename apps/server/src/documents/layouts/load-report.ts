import {
  bySerial,
  canOpen,
  canSeeAttachment,
  hasChecklist,
  isOwnDealer,
  isStaff,
  passagesOf,
  sameName,
  type Actor,
  type Attachment,
  type Inspection,
  type Instant,
  type LeftBehind,
  type Passage,
  type Unit,
  type UnitFile
} from '@ovens/domain';
import type { Block, Cell, Report, Styled } from '../content';
import { LOAD_REPORT } from '../words/load-report';
import { COMMON } from '../words/common';
import { arrivalParts, isSignatureOf } from './arrival';
import { fact, facts, heading, muted, note, subheading, type Part, own, type Printing } from './printing';

/** One oven of a load, with only what its reader may see. */
export interface Crate extends Omit<Passage, 'records'> {
  unit: Unit;
  pieces: number | undefined;
  dispatchedAt: Instant | null | undefined;
  photos: Attachment[];
}

export function cratesOn(loadId: string, actor: Actor, { unit, tasks: { shipping } }: UnitFile): Crate[] {
  if (!shipping || !canOpen(actor, unit, 'shipping')) return [];
  return passagesOf(unit, shipping)
    .filter(({ id, dealerId }) => id === loadId && (isStaff(actor) || isOwnDealer(actor, dealerId)))
    .map(({ records: { shipment, attachments }, ...passage }) => ({
      ...passage,
      unit,
      pieces: shipment?.pieces,
      dispatchedAt: shipment?.dispatchedAt,
      photos: attachments.filter((photo) => canSeeAttachment(actor, unit, shipping, photo))
    }));
}

/** An undamaged oven has a case only if it is not as ordered. */
const isException = ({ id, condition, refused }: Inspection, { damageCases }: Unit) =>
  refused || condition !== 'ok' || damageCases.some((damage) => damage.id === id);

function outcomeOf(report: Inspection, unit: Unit, printing: Printing): Styled {
  const words = printing.words(LOAD_REPORT);
  const { condition, refused, findings, concealed } = report;
  const bad = (text: string): Styled => ({ text, tone: 'bad', bold: true });
  if (refused) return bad(words.refused);
  if (!isException(report, unit)) return { text: printing.term('condition', 'ok'), tone: 'good', bold: true };
  if (condition === 'ok') return bad(words.notAsOrdered);
  if (concealed) return bad(printing.term('report', 'hidden'));
  const kinds = new Set(findings.map(({ kind }) => printing.term('finding', kind)));
  return bad([...kinds].join(', ') || printing.term('condition', 'damaged'));
}

const hasException = ({ reports, unit }: Crate) => reports.some((report) => isException(report, unit));
const isMissing = ({ reports, absences }: Crate) => !reports.length && absences.length > 0;

/** Each thing that was recorded of one oven, oldest first: what, and by whom and when. */
function entriesOf({ unit, reports, absences }: Crate, printing: Printing): [Cell, Cell][] {
  const words = printing.words(LOAD_REPORT);
  const receiver = ({ receiverName, doneAt }: Inspection | LeftBehind): Cell => [
    receiverName,
    muted(printing.time(doneAt))
  ];
  const remarks = (report: Inspection) => [
    report.kind !== 'arrival' &&
      !report.concealed &&
      muted(report.kind === 'hidden' ? words.secondLook : words.afterRepair),
    report.scannedSerial && sameName(report.scannedSerial, unit.serial) && muted(words.labelScanned),
    report.crateOpened === false && muted(words.notOpened),
    !hasChecklist(report) && muted(words.noChecklist)
  ];
  const notOnTruck: Styled = { text: words.notOnTruck, tone: 'warn', bold: true };
  const entries = [
    ...absences.map((absence) => ({ record: absence, what: [notOnTruck] })),
    ...reports.map((report) => ({ record: report, what: [outcomeOf(report, unit, printing), ...remarks(report)] }))
  ].sort((a, b) => a.record.doneAt.localeCompare(b.record.doneAt));
  return entries.length ? entries.map(({ record, what }) => [what, receiver(record)]) : [[[muted(words.noReport)], []]];
}

function manifest(crates: Crate[], printing: Printing): Block {
  const words = printing.words(LOAD_REPORT);
  const common = printing.words(COMMON);
  const columns = [
    { title: common.oven, share: 0.32 },
    { title: words.pieces, share: 0.14 },
    { title: words.outcome, share: 0.25 },
    { title: words.receiver, share: 0.29 }
  ];
  const rows = crates.flatMap((crate) => {
    const { unit } = crate;
    const oven: Cell = [{ text: unit.serial, bold: true }, muted(`${own(unit.model)} · ${own(unit.customer)}`)];
    const pieces: Cell = [crate.pieces ? String(crate.pieces) : muted(words.notCounted)];
    return entriesOf(crate, printing).map((entry, index) => ({
      cells: index ? [[muted(unit.serial)], [], ...entry] : [oven, pieces, ...entry]
    }));
  });
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

/** Each oven keeps its own copy of a signature that was given once, so this prints one for each time that someone signed. */
function signatures(crates: Crate[], printing: Printing): Part[] {
  const words = printing.words(LOAD_REPORT);
  const signings = new Map<string, { report: Inspection; attachmentId: string; serials: string[] }>();
  for (const { unit, reports, photos } of crates) {
    for (const report of reports) {
      const image = photos.find((photo) => isSignatureOf(report, photo));
      if (!image) continue;
      const key = `${report.by.id}/${report.groupId ?? report.id}/${report.receiverName}`;
      const signing = signings.get(key) ?? { report, attachmentId: image.id, serials: [] };
      signing.serials.push(unit.serial);
      signings.set(key, signing);
    }
  }
  const blocks = [...signings.values()].map(({ report, attachmentId, serials }): Block => {
    const caption = [
      `${own(report.receiverName)}, ${printing.time(report.doneAt)}`,
      muted(words.signedFor(serials.join(', ')))
    ];
    return { kind: 'signature', onPaper: false, signature: { attachmentId, caption } };
  });
  return blocks.length ? [subheading(words.signedBy), ...blocks] : [];
}

function exceptions({ unit, reports, photos }: Crate, printing: Printing): Part[] {
  return reports
    .filter((report) => isException(report, unit))
    .flatMap((report) => [
      heading(
        `${unit.serial}: ${printing.term('report', report.kind).toLowerCase()}`,
        outcomeOf(report, unit, printing)
      ),
      ...arrivalParts({ ...report, signatureUrl: null }, unit.serial, photos, printing)
    ]);
}

function badgeOf(crates: Crate[], printing: Printing): Styled {
  const words = printing.words(LOAD_REPORT);
  if (crates.some(hasException)) return { text: words.withExceptions, tone: 'bad', bold: true };
  if (crates.every(({ reports }) => reports.length)) return { text: words.received, tone: 'good', bold: true };
  const isBegun = crates.some(({ reports }) => reports.length);
  return { text: isBegun ? words.partlyReceived : words.notReceived, tone: 'warn', bold: true };
}

/** One load: every oven on a line, who signed, and then each exception in full. */
export function loadReport([first, ...others]: [Crate, ...Crate[]], printing: Printing): Report {
  const words = printing.words(LOAD_REPORT);
  const common = printing.words(COMMON);
  const crates = [first, ...others].sort((a, b) => bySerial(a.unit, b.unit));
  const { carrier, trackingNo } = first;
  const [left] = crates.flatMap(({ dispatchedAt }) => dispatchedAt ?? []).sort();
  const counted = crates.flatMap((crate) => crate.pieces ?? []);
  const pieces = counted.reduce((sum, count) => sum + count, 0);
  const serialsOf = (some: Crate[]) => some.map(({ unit }) => unit.serial).join(', ');
  const [faulty, missing] = [crates.filter(hasException), crates.filter(isMissing)];
  const received = crates.filter(({ reports }) => reports.some(({ refused }) => !refused));
  return printing.report(words.title, trackingNo, badgeOf(crates, printing), [
    facts(
      fact(common.carrier, carrier),
      fact(common.trackingNo, trackingNo),
      fact(common.dealer, first.dealerId),
      fact(words.dispatched, left && printing.time(left)),
      fact(words.ovensReceived, words.outOf(received.length, crates.length)),
      fact(words.pieces, counted.length === crates.length && String(pieces))
    ),
    faulty.length > 0 && note('bad', words.exceptions(serialsOf(faulty)), words.setOutBelow),
    missing.length > 0 && note('warn', `${words.notOnTruck}: ${serialsOf(missing)}`, words.noArrival),
    manifest(crates, printing),
    ...signatures(crates, printing),
    ...crates.flatMap((crate) => exceptions(crate, printing))
  ]);
}
