import type { Command } from '../api/commands';
import { isOpenPoint } from '../checklist';
import { isSiteStage, type ChecklistItem, type OpenItem, type Stage } from '../model';
import { notFound, refuse } from '../refusal';
import type { Draft } from './draft';

/** At the site, an optional No is an open item for as long as it is No. */
export function trackOpenPoint(draft: Draft, stage: Stage, item: ChecklistItem): void {
  if (!isSiteStage(stage)) return;
  const { openItems } = draft.unit;
  const others = openItems.filter((open) => open.closed || open.itemId !== item.id);
  if (isOpenPoint(item)) {
    const id = `${stage}-${item.key}-${openItems.filter((open) => open.closed && open.itemId === item.id).length}`;
    const opened: OpenItem = { id, text: item.label, itemId: item.id, attachmentIds: [], closed: null, ...draft.stamp };
    draft.changeUnit({ openItems: [...others, opened] });
  } else if (others.length < openItems.length) {
    draft.changeUnit({ openItems: others });
  }
}

export function addOpenItem(draft: Draft, { id, body }: Command<'addOpenItem'>): void {
  const { openItems, stages } = draft.unit;
  if (!stages.installation) throw refuse('not_reached', { stage: 'installation' });
  if (openItems.some((open) => open.id === id)) throw refuse('id_taken');
  const { text, attachmentIds = [] } = body;
  draft.changeUnit({
    openItems: [...openItems, { id, text, itemId: null, attachmentIds, closed: null, ...draft.stamp }]
  });
  draft.log('open_item_added', { detail: text });
}

export function closeOpenItem(draft: Draft, { id, body: { note } }: Command<'closeOpenItem'>): void {
  const { openItems } = draft.unit;
  const item = openItems.find((open) => open.id === id);
  if (!item) throw notFound();
  if (item.closed) throw refuse('already_closed');
  const closed = { ...draft.stamp, note };
  draft.changeUnit({ openItems: openItems.map((open) => (open === item ? { ...open, closed } : open)) });
  draft.log('open_item_closed', { params: { label: item.text }, detail: note });
}
