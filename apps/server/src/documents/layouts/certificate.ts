import {
  SITE_STAGES,
  refuse,
  sayOpenItem,
  statedOpenItems,
  type Attachment,
  type Handover,
  type OpenItem,
  type Stage,
  type UnitFile
} from '@ovens/domain';
import type { Block, Report } from '../content';
import { CERTIFICATE } from '../words/certificate';
import { calibrationParts } from './calibration';
import { answersTable, starterNote } from './checklist';
import { journeysOf, type Journey } from './journeys';
import { gallery } from './photos';
import { fact, facts, heading, muted, note, ovenFacts, subheading, type Part, type Printing } from './printing';

/** One signature may close both stages, and is then on both. */
function handoversOf({ work }: Journey): Handover[] {
  const signed = SITE_STAGES.flatMap((stage) => work(stage)?.handover ?? []);
  return [...new Map(signed.map((handover) => [handover.id, handover])).values()];
}

function openItemsTable({ statement, receivedAt }: Handover, known: OpenItem[], printing: Printing): Block {
  const words = printing.words(CERTIFICATE);
  const rows = statedOpenItems(statement, known, printing.language).map(({ text, records }) => {
    const closed = records.find((item) => !item.closed || item.closed.at >= receivedAt)?.closed;
    return {
      cells: [
        [text],
        [closed ? words.closed(printing.time(closed.doneAt)) : { text: words.open, bold: true, tone: 'warn' as const }]
      ]
    };
  });
  const columns = [
    { title: words.openAtSigning, share: 0.72 },
    { title: words.now, share: 0.28 }
  ];
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

function signedParts(handover: Handover, openItems: OpenItem[], printing: Printing): Part[] {
  const { statement, customerName, customerRole, signatureId, onPaper } = handover;
  const words = printing.words(CERTIFICATE);
  const stages = statement.checklists.map(({ stage }) => printing.term('stage', stage));
  const caption = [{ text: customerName, bold: true }, customerRole, onPaper && muted(words.paperForm)];
  return [
    ...statement.checklists.flatMap(({ stage, items }) => [
      heading(words.checklistOf(printing.term('stage', stage))),
      answersTable(items, printing)
    ]),
    heading(words.acceptanceOf(stages)),
    facts(
      fact(words.trained, statement.trained),
      fact(words.openItems, statement.openItems.length === 0 && words.none)
    ),
    statement.openItems.length > 0 && openItemsTable(handover, openItems, printing),
    subheading(words.declaration),
    {
      kind: 'signature',
      declaration: statement.declaration,
      onPaper,
      signature: { attachmentId: signatureId, caption }
    },
    facts(
      fact(words.signed, printing.when({ doneAt: handover.signedAt, at: handover.receivedAt })),
      fact(words.technician, handover.by.name)
    ),
    note('plain', words.digest, handover.digest)
  ];
}

/** Only the photos that the customer was shown. The others stay on the task. */
function photoParts({ work }: Journey, stage: Stage, openItems: OpenItem[], printing: Printing): Part[] {
  const done = work(stage);
  if (!done?.handover) return [];
  const words = printing.words(CERTIFICATE);
  const { photoIds = [] } = done.handover.statement;
  const photos = done.attachments.filter(({ id }) => photoIds.includes(id));
  const remarks = ({ id }: Attachment) =>
    openItems
      .filter((item) => item.attachmentIds.includes(id))
      .map((item) => words.openItem(sayOpenItem(item, printing.language)));
  return [
    photos.length > 0 && heading(words.photosOf(printing.term('stage', stage))),
    gallery(photos, printing, { items: done.items, remarks })
  ];
}

/** The last handover, from the statements that were signed: later edits of the unit do not change it. */
export function certificate(file: UnitFile, printing: Printing): Report {
  const journey = journeysOf(file).findLast((candidate) => handoversOf(candidate).length > 0);
  const handovers = journey ? handoversOf(journey) : [];
  const statement = handovers.at(-1)?.statement;
  if (!journey || !statement) throw refuse('not_ready', { stage: 'installation' });

  const words = printing.words(CERTIFICATE);
  const { work, sentBack } = journey;
  const dayOf = (instant: string | null | undefined) => instant && printing.day(instant);
  const commissioned = work('commissioning')?.handover?.signedAt;
  // An oven that was sent back has its old warranty until it is signed off again.
  const warrantyEndsOn = commissioned && file.unit.warrantyEndsOn;
  const corrections = (commissioned && file.unit.warrantyCorrections) || [];
  const signedLists = SITE_STAGES.map((stage) => (work(stage)?.handover ? work(stage)?.template : null));
  const badge = sentBack ? ({ text: words.superseded, tone: 'bad' } as const) : undefined;
  return printing.report(words.title, statement.serial, badge, [
    sentBack && note('bad', words.superseded, words.sentBack(printing.day(sentBack.doneAt))),
    facts(
      ...ovenFacts({ ...statement, fuel: file.unit.fuel }, printing),
      fact(words.shipped, dayOf(work('shipping')?.shipment?.dispatchedAt)),
      fact(words.installed, dayOf(work('installation')?.sealed?.doneAt)),
      fact(words.commissioned, dayOf(commissioned) ?? { text: words.notSignedOff, tone: 'warn' }),
      fact(words.warrantyUntil, printing.dateIfAny(warrantyEndsOn)),
      fact(words.service, printing.settings.servicePhone)
    ),
    ...corrections.map(({ from, to, reason, by, at }) =>
      note(
        'warn',
        words.warrantyCorrected(printing.day(at), by.name),
        `${words.warrantyChange(from && printing.date(from), printing.date(to))} ${reason}`
      )
    ),
    starterNote(
      signedLists.find((template) => template?.starter),
      printing
    ),
    ...handovers.flatMap((handover) => signedParts(handover, file.unit.openItems, printing)),
    ...SITE_STAGES.flatMap((stage) =>
      calibrationParts(work(stage)?.calibration, printing, words.instrumentsOf(printing.term('stage', stage)))
    ),
    ...SITE_STAGES.flatMap((stage) => photoParts(journey, stage, file.unit.openItems, printing))
  ]);
}
