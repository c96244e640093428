import { bySection, tally, type ChecklistItem } from '@ovens/domain';
import { memo, useMemo } from 'react';
import { Heading, Muted, Stack } from '@/components/common';
import { ItemRow } from './ItemRow';
import type { AnswerSink, ItemPhoto } from './types';

const NONE: readonly ItemPhoto[] = [];

interface ChecklistProps {
  items: readonly ChecklistItem[];
  photos?: readonly ItemPhoto[];
  /** The last attempt's items, to show alongside. */
  lastItems?: readonly ChecklistItem[];
  sink: AnswerSink;
}

const SectionHeading = memo(function SectionHeading({
  title,
  answered,
  required
}: { title: string } & ReturnType<typeof tally>) {
  return <Heading aside={required > 0 && <Muted>{`${answered} / ${required}`}</Muted>}>{title}</Heading>;
});

/** The one checklist: at the bench, on the dock and in the kitchen. An answer redraws its own row alone. */
export function Checklist({ items, photos = NONE, lastItems, sink }: ChecklistProps) {
  const last = useMemo(() => new Map(lastItems?.map((item) => [item.key, item])), [lastItems]);
  const photosOf = useMemo(() => {
    const byItem = new Map<string | null | undefined, ItemPhoto[]>();
    for (const photo of photos) byItem.set(photo.itemId, [...(byItem.get(photo.itemId) ?? []), photo]);
    return byItem;
  }, [photos]);

  return bySection(items).map((section) => (
    <Stack key={section.items[0]?.id} gap="s">
      {section.title && <SectionHeading title={section.title} {...tally(section.items)} />}
      {section.items.map((item) => (
        <ItemRow key={item.id} {...{ item, sink }} last={last.get(item.key)} photos={photosOf.get(item.id) ?? NONE} />
      ))}
    </Stack>
  ));
}
