import {
  SITE_STAGES,
  refuse,
  term,
  type Attachment,
  type Handover,
  type OpenItem,
  type Stage,
  type UnitFile
} from '@ovens/domain';
import type { Block, Report } from '../content';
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

function openItemsTable({ statement, receivedAt }: Handover, known: OpenItem[], { time }: Printing): Block {
  const rows = statement.openItems.map((text) => {
    const closed = known.find((item) => item.text === text && (!item.closed || item.closed.at >= receivedAt))?.closed;
    return {
      cells: [[text], [closed ? `Closed ${time(closed.doneAt)}` : { text: 'Open', bold: true, tone: 'warn' as const }]]
    };
  });
  const columns = [
    { title: 'Open items at signing', share: 0.72 },
    { title: 'Now', share: 0.28 }
  ];
  return { kind: 'table', columns, sections: [{ title: null, rows }] };
}

function signedParts(handover: Handover, openItems: OpenItem[], printing: Printing): Part[] {
  const { statement, customerName, customerRole, signatureId, onPaper } = handover;
  const stages = statement.checklists.map(({ stage }) => term('stage', stage).toLowerCase()).join(' and ');
  const caption = [
    { text: customerName, bold: true },
    customerRole,
    onPaper && muted('Photo of the signed paper form')
  ];
  return [
    ...statement.checklists.flatMap(({ stage, items }) => [
      heading(`${term('stage', stage)} checklist`),
      answersTable(items)
    ]),
    heading(`Acceptance of ${stages}`),
    facts(fact('People trained', statement.trained), fact('Open items', statement.openItems.length === 0 && 'None')),
    statement.openItems.length > 0 && openItemsTable(handover, openItems, printing),
    subheading('Declaration and signature'),
    {
      kind: 'signature',
      declaration: statement.declaration,
      onPaper,
      signature: { attachmentId: signatureId, caption }
    },
    facts(
      fact('Signed', printing.when({ doneAt: handover.signedAt, at: handover.receivedAt })),
      fact('Technician', handover.by.name)
    ),
    note('plain', 'SHA-256 digest of the record as it was shown for signing', handover.digest)
  ];
}

function photoParts(
  { work }: Journey,
  stage: Stage,
  handovers: Handover[],
  openItems: OpenItem[],
  printing: Printing
): Part[] {
  const done = work(stage);
  if (!done?.handover) return [];
  const photos = done.attachments.filter(
    ({ id, purpose }) => purpose !== 'signature' && !handovers.some(({ signatureId }) => signatureId === id)
  );
  const remarks = ({ id, later }: Attachment) => [
    ...openItems.filter((item) => item.attachmentIds.includes(id)).map(({ text }) => `Open item: ${text}`),
    later && 'Added after signing'
  ];
  return [
    photos.length > 0 && heading(`${term('stage', stage)} photos`),
    gallery(photos, printing, { items: done.items, remarks })
  ];
}

/** The last handover, from the statements that were signed: later edits of the unit do not change it. */
export function certificate(file: UnitFile, printing: Printing): Report {
  const journey = journeysOf(file).findLast((candidate) => handoversOf(candidate).length > 0);
  const handovers = journey ? handoversOf(journey) : [];
  const statement = handovers.at(-1)?.statement;
  if (!journey || !statement) throw refuse('not_ready', { stage: 'installation' });

  const { work, sentBack } = journey;
  const dayOf = (instant: string | null | undefined) => instant && printing.day(instant);
  const commissioned = work('commissioning')?.handover?.signedAt;
  const signedLists = SITE_STAGES.map((stage) => (work(stage)?.handover ? work(stage)?.template : null));
  const badge = sentBack ? ({ text: 'Superseded', tone: 'bad' } as const) : undefined;
  return printing.report('Handover certificate', statement.serial, badge, [
    sentBack && note('bad', 'Superseded', `The oven was sent back to test on ${printing.day(sentBack.doneAt)}.`),
    facts(
      ...ovenFacts({ ...statement, fuel: file.unit.fuel }),
      fact('Shipped', dayOf(work('shipping')?.shipment?.dispatchedAt)),
      fact('Installed', dayOf(work('installation')?.sealed?.doneAt)),
      fact('Commissioned', dayOf(commissioned) ?? { text: 'Not yet signed off', tone: 'warn' })
    ),
    starterNote(signedLists.find((template) => template?.starter)),
    ...handovers.flatMap((handover) => signedParts(handover, file.unit.openItems, printing)),
    ...SITE_STAGES.flatMap((stage) =>
      calibrationParts(work(stage)?.calibration, `${term('stage', stage)} instruments`)
    ),
    ...SITE_STAGES.flatMap((stage) => photoParts(journey, stage, handovers, file.unit.openItems, printing))
  ]);
}
