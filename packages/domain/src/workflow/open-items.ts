import { tasksIn } from '../access';
import type { Command } from '../api/commands';
import { isOpenPoint } from '../checklist';
import { withoutClash } from '../merge';
import { isSiteStage, type ChecklistItem, type OpenItem, type Stage, type Task, type UnitFile } from '../model';
import { notFound, refuse } from '../refusal';
import { wasShownAs } from './statement';
import type { UnitUpdate } from './unit-update';

/** At the site, an optional No is an open item for as long as it is No. */
export function trackOpenPoint(update: UnitUpdate, stage: Stage, item: ChecklistItem): void {
  if (!isSiteStage(stage)) return;
  const { openItems } = update.unit;
  const others = openItems.filter((open) => open.closed || open.itemId !== item.id);
  if (isOpenPoint(item)) {
    const id = `${stage}-${item.key}-${openItems.filter((open) => open.closed && open.itemId === item.id).length}`;
    const opened: OpenItem = {
      id,
      text: item.label,
      itemId: item.id,
      attachmentIds: [],
      closed: null,
      ...update.stamp
    };
    update.changeUnit({ openItems: [...others, opened] });
  } else if (others.length < openItems.length) {
    update.changeUnit({ openItems: others });
  }
}

/** An open item with the comment and photos of the No that opened it, if that is on one of these tasks. */
export function withEvidence(open: OpenItem, tasks: readonly Pick<Task, 'items' | 'attachments'>[]): OpenItem {
  if (open.closed || !open.itemId) return open;
  for (const { items, attachments } of tasks) {
    const item = items.find(({ id }) => id === open.itemId);
    if (!item || !isOpenPoint(item)) continue;
    const comment = item.comment ?? undefined;
    const attachmentIds = attachments.filter(({ itemId }) => itemId === item.id).map(({ id }) => id);
    const isSame = comment === open.comment && attachmentIds.join() === open.attachmentIds.join();
    return isSame ? open : { ...open, comment, attachmentIds };
  }
  return open;
}

/** A comment or a photo may come before its No, or days after it. Whoever returns to the site needs both. */
export function followOpenPoints(update: UnitUpdate): void {
  const before = update.unit.openItems;
  const openItems = before.map((open) => withEvidence(open, tasksIn(update)));
  if (openItems.some((open, index) => open !== before[index])) update.changeUnit({ openItems });
}

export function addOpenItem(update: UnitUpdate, { id, body }: Command<'addOpenItem'>): void {
  const { openItems, stages } = update.unit;
  if (!stages.installation) throw refuse('not_reached', { stage: 'installation' });
  if (openItems.some((open) => open.id === id)) throw refuse('id_taken');
  const { text, attachmentIds = [] } = body;
  update.changeUnit({
    openItems: [...openItems, { id, text, itemId: null, attachmentIds, closed: null, ...update.stamp }]
  });
  update.log('open_item_added', { detail: text });
}

export function closeOpenItem(update: UnitUpdate, { id, body: { note } }: Command<'closeOpenItem'>): void {
  const { openItems } = update.unit;
  const item = openItems.find((open) => open.id === id);
  if (!item) throw notFound();
  if (item.closed) throw refuse('already_closed');
  const closed = { ...update.stamp, note };
  update.changeUnit({ openItems: openItems.map((open) => (open === item ? { ...open, closed } : open)) });
  update.log('open_item_closed', { params: { label: item.text }, detail: note });
}

/** A typed item can be put right until a customer has signed under it. One from a checklist follows its answer. */
export function canCorrect(file: UnitFile, item: OpenItem): boolean {
  const isSigned = tasksIn(file)
    .flatMap((task) => [task, ...task.attempts])
    .flatMap(({ handover }) => (handover && handover.receivedAt >= item.at ? handover.statement.openItems : []))
    .some((shown) => wasShownAs(item, shown));
  return !item.closed && !item.itemId && !isSigned;
}

export function correctOpenItem(update: UnitUpdate, { id, body: { text, was } }: Command<'correctOpenItem'>): void {
  const { openItems } = update.unit;
  const item = openItems.find((open) => open.id === id);
  if (!item) throw notFound();
  if (item.text === text) return;
  if (item.closed) throw refuse('already_closed');
  if (!canCorrect(update, item)) throw refuse(item.itemId ? 'open_item_answered' : 'open_item_signed');
  withoutClash(item, { text }, was);
  const corrected = { ...item, text, formerTexts: [...new Set([...(item.formerTexts ?? []), item.text])] };
  update.changeUnit({ openItems: openItems.map((open) => (open === item ? corrected : open)) });
  update.log('open_item_corrected', { params: { label: item.text }, detail: text });
}
