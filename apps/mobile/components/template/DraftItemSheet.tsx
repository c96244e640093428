import type { TemplateStage } from '@ovens/domain';
import { Button, DangerButton, Row } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { ItemSheet, type EditedItem } from './ItemSheet';
import type { KnownDraft } from './useTemplateDraft';

/**
 * An item, in the draft as it was when its sheet opened. If the sheet followed a colleague's save instead, Done would
 * write over their value as though it had been seen. An index past the end is a new item.
 */
export interface OpenedItem {
  draft: KnownDraft;
  index: number;
}

interface DraftItemSheetProps extends OpenedItem {
  stage: TemplateStage;
  templateId: string;
  onChange(draft: KnownDraft): Promise<unknown>;
  onOpen(opened: OpenedItem): void;
  onClose(): void;
}

export function DraftItemSheet({ stage, templateId, draft, index, onChange, onOpen, onClose }: DraftItemSheetProps) {
  const { t } = useWords();
  const { items } = draft;
  const item = items[index];
  const replacedBy = (...others: EditedItem[]) => ({
    ...draft,
    items: [...items.slice(0, index), ...others, ...items.slice(index + 1)]
  });
  const duplicate = async (original: EditedItem) => {
    const doubled = replacedBy(original, { ...original, key: null });
    await onChange(doubled);
    onOpen({ draft: doubled, index: index + 1 });
  };
  return (
    <ItemSheet
      stage={stage}
      item={item ?? { section: items.at(-1)?.section }}
      sections={[...new Set(items.flatMap(({ section }) => section ?? []))]}
      draftKey={item ? undefined : `template-item/${templateId}`}
      onSave={(edited) => onChange(replacedBy(edited))}
      onClose={onClose}
      after={
        item && (
          <Row wrap>
            <Button grow icon="content-copy" label={t('templates.duplicate')} onPress={() => duplicate(item)} />
            <DangerButton
              label={t('templates.removeItem')}
              title={t('templates.removeItemTitle')}
              body={item.label}
              onConfirm={() => onChange(replacedBy()).then(onClose)}
            />
          </Row>
        )
      }
    />
  );
}
