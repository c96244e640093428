import {
  bySerial,
  canOpen,
  canSeeAttachment,
  hasChecklist,
  isOwnDealer,
  isStaff,
  passagesOf,
  sameName,
  term,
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
import { arrivalParts, isSignatureOf } from './arrival';
import { fact, facts, heading, muted, note, subheading, type Part, type Printing } from './printing';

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

function outcomeOf({ id, condition, refused, findings, concealed }: Inspection, { damageCases }: Unit): Styled {
  const bad = (text: string): Styled => ({ text, tone: 'bad', bold: true });
  if (refused) return bad('Refused');
  if (condition === 'ok') {
    const isHeld = damageCases.some((damage) => damage.id === id);
    return isHeld ? bad('Not as ordered') : { text: term('condition', 'ok'), tone: 'good', bold: true };
  }
  if (concealed) return bad(term('report', 'hidden'));
  const kinds = new Set(findings.map(({ kind }) => term('finding', kind)));
  return bad([...kinds].join(', ') || term('condition', 'damaged'));
}

const isException = (report: Inspection, unit: Unit) => outcomeOf(report, unit).tone === 'bad';
const hasException = ({ reports, unit }: Crate) => reports.some((report) => isException(report, unit));
const isMissing = ({ reports, absences }: Crate) => !reports.length && absences.length > 0;

/** Each thing that was recorded of one oven, oldest first: what, and by whom and when. */
function entriesOf({ unit, reports, absences }: Crate, { time }: Printing): [Cell, Cell][] {
  const receiver = ({ receiverName, doneAt }: Inspection | LeftBehind): Cell => [receiverName, muted(time(doneAt))];
  const remarks = (report: Inspection) => [
    report.kind !== 'arrival' && !report.concealed && muted(report.kind === 'hidden' ? 'Second look' : 'After repair'),
    report.scannedSerial && sameName(report.scannedSerial, unit.serial) && muted('Label scanned'),
    report.crateOpened === false && muted('Crate not opened'),
    !hasChecklist(report) && muted('No checklist')
  ];
  const notOnTruck: Styled = { text: 'Not on the truck', tone: 'warn', bold: true };
  const entries = [
    ...absences.map((absence) => ({ record: absence, what: [notOnTruck] })),
    ...reports.map((report) => ({ record: report, what: [outcomeOf(report, unit), ...remarks(report)] }))
  ].sort((a, b) => a.record.doneAt.localeCompare(b.record.doneAt));
  return entries.length ? entries.map(({ record, what }) => [what, receiver(record)]) : [[[muted('No report')], []]];
}

function manifest(crates: Crate[], printing: Printing): Block {
  const columns = [
    { title: 'Oven', share: 0.32 },
    { title: 'Pieces sent', share: 0.14 },
    { title: 'Outcome', share: 0.25 },
    { title: 'Receiver', share: 0.29 }
  ];
  const rows = crates.flatMap((crate) => {
    const { unit } = crate;
    const oven: Cell = [{ text: unit.serial, bold: true }, muted(`${unit.model} · ${unit.customer}`)];
    const pieces: Cell = [crate.pieces ? String(crate.pieces) : muted('Not counted')];
    return entriesOf(crate, printing).map((entry, index) => ({
      cells: index ? [[muted(unit.serial)], [], ...entry] : [oven, pieces, ...entry]
    }));
  });
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

/** Each oven keeps its own copy of a signature that was given once, so this prints one for each time that someone signed. */
function signatures(crates: Crate[], { time }: Printing): Part[] {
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
    const caption = [`${report.receiverName}, ${time(report.doneAt)}`, muted(`For ${serials.join(', ')}`)];
    return { kind: 'signature', onPaper: false, signature: { attachmentId, caption } };
  });
  return blocks.length ? [subheading('Signed for by'), ...blocks] : [];
}

function exceptions({ unit, reports, photos }: Crate, printing: Printing): Part[] {
  return reports
    .filter((report) => isException(report, unit))
    .flatMap((report) => [
      heading(`${unit.serial}: ${term('report', report.kind).toLowerCase()}`, outcomeOf(report, unit)),
      ...arrivalParts({ ...report, signatureUrl: null }, unit.serial, photos, printing)
    ]);
}

function badgeOf(crates: Crate[]): Styled {
  if (crates.some(hasException)) return { text: 'With exceptions', tone: 'bad', bold: true };
  if (crates.every(({ reports }) => reports.length)) return { text: 'Received', tone: 'good', bold: true };
  const isBegun = crates.some(({ reports }) => reports.length);
  return { text: isBegun ? 'Partly received' : 'Not received', tone: 'warn', bold: true };
}

/** One load: every oven on a line, who signed, and then each exception in full. */
export function loadReport([first, ...others]: [Crate, ...Crate[]], printing: Printing): Report {
  const crates = [first, ...others].sort((a, b) => bySerial(a.unit, b.unit));
  const { carrier, trackingNo } = first;
  const [left] = crates.flatMap(({ dispatchedAt }) => dispatchedAt ?? []).sort();
  const counted = crates.flatMap((crate) => crate.pieces ?? []);
  const pieces = counted.reduce((sum, count) => sum + count, 0);
  const serialsOf = (some: Crate[]) => some.map(({ unit }) => unit.serial).join(', ');
  const [faulty, missing] = [crates.filter(hasException), crates.filter(isMissing)];
  const received = crates.filter(({ reports }) => reports.some(({ refused }) => !refused));
  return printing.report('Load report', trackingNo, badgeOf(crates), [
    facts(
      fact('Carrier', carrier),
      fact('Tracking number', trackingNo),
      fact('Dealer', first.dealerId),
      fact('Dispatched', left && printing.time(left)),
      fact('Ovens received', `${received.length} of ${crates.length}`),
      fact('Pieces sent', counted.length === crates.length && String(pieces))
    ),
    faulty.length > 0 && note('bad', `Exceptions: ${serialsOf(faulty)}`, 'Each is set out in full below.'),
    missing.length > 0 &&
      note(
        'warn',
        `Not on the truck: ${serialsOf(missing)}`,
        'Its receiver has reported no arrival under this tracking number.'
      ),
    manifest(crates, printing),
    ...signatures(crates, printing),
    ...crates.flatMap((crate) => exceptions(crate, printing))
  ]);
}
