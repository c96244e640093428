import type { TemplateStage } from '@ovens/domain';
import { DangerButton } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { ItemSheet, type EditedItem, type ItemStep } from './ItemSheet';
import { MoveSheet } from './MoveSheet';
import { insertedAt, withEdited, type Placed } from './placing';
import type { KnownDraft } from './useTemplateDraft';

/**
 * An item, in the draft as it was when its sheet opened. If the sheet followed a colleague's save instead, Done would
 * write over their value as though it had been seen. An index past the end is a new item.
 */
export interface OpenedItem {
  draft: KnownDraft;
  index: number;
  /** The sheet asks where the item is to go. */
  moving?: boolean;
}

interface DraftItemSheetProps extends OpenedItem {
  stage: TemplateStage;
  templateId: string;
  onChange(draft: KnownDraft): Promise<unknown>;
  /** An item has taken a new place in the list. */
  onLanded(index: number): void;
  onOpen(opened: OpenedItem): void;
  onClose(): void;
}

export function DraftItemSheet(props: DraftItemSheetProps) {
  const { stage, templateId, draft, index, moving, onChange, onLanded, onOpen, onClose } = props;
  const { t } = useWords();
  const { items } = draft;
  const item = items[index];

  async function keep(placed: Placed): Promise<OpenedItem> {
    const next = { ...draft, items: placed.items };
    await onChange(next);
    if (!item || placed.index !== index) onLanded(placed.index);
    return { draft: next, index: placed.index };
  }

  async function save(edited: EditedItem, step: ItemStep): Promise<void> {
    const placed = withEdited(items, index, edited);
    if (step === 'done') return keep(placed).then(onClose);
    if (step === 'move') return onOpen({ ...(await keep(placed)), moving: true });
    const copy = { ...edited, section: placed.items[placed.index]?.section, key: null };
    onOpen(await keep(insertedAt(placed.items, placed.index + 1, copy)));
  }

  if (moving)
    return (
      <MoveSheet items={items} index={index} onMove={(placed) => void keep(placed).then(onClose)} onClose={onClose} />
    );
  return (
    <ItemSheet
      stage={stage}
      item={item ?? { section: items.at(-1)?.section }}
      sections={[...new Set(items.flatMap(({ section }) => section ?? []))]}
      draftKey={item ? undefined : `template-item/${templateId}`}
      onSave={save}
      onClose={onClose}
      after={
        item && (
          <DangerButton
            label={t('templates.removeItem')}
            title={t('templates.removeItemTitle')}
            body={item.label}
            onConfirm={() => onChange({ ...draft, items: items.filter((_, place) => place !== index) }).then(onClose)}
          />
        )
      }
    />
  );
}
