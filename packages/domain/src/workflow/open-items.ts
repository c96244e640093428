import type { Command } from '../api/commands';
import { isOpenPoint } from '../checklist';
import { isSiteStage, type ChecklistItem, type OpenItem, type Stage } from '../model';
import { notFound, refuse } from '../refusal';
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
