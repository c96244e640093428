import { bySection, tally, type ChecklistItem } from '@ovens/domain';
import { memo, useMemo } from 'react';
import { shallow } from 'zustand/shallow';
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

interface SectionProps {
  title: string | null;
  items: readonly ChecklistItem[];
  last: Map<string, ChecklistItem>;
  photosOf: Map<string | null | undefined, ItemPhoto[]>;
  sink: AnswerSink;
}

const unchanged = ({ items: before, ...old }: SectionProps, { items, ...next }: SectionProps) =>
  shallow(old, next) && shallow(before, items);

const ChecklistSection = memo(function ChecklistSection({ title, items, last, photosOf, sink }: SectionProps) {
  const { answered, required } = tally(items);
  return (
    <Stack gap="s">
      {title && <Heading aside={required > 0 && <Muted>{`${answered} / ${required}`}</Muted>}>{title}</Heading>}
      {items.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          sink={sink}
          last={last.get(item.key)}
          photos={photosOf.get(item.id) ?? NONE}
        />
      ))}
    </Stack>
  );
}, unchanged);

/** The checklist of every stage. An answer redraws only its own row, so that a long checklist stays fast. */
export function Checklist({ items, photos = NONE, lastItems, sink }: ChecklistProps) {
  const last = useMemo(() => new Map(lastItems?.map((item) => [item.key, item])), [lastItems]);
  const photosOf = useMemo(() => {
    const byItem = new Map<string | null | undefined, ItemPhoto[]>();
    for (const photo of photos) byItem.set(photo.itemId, [...(byItem.get(photo.itemId) ?? []), photo]);
    return byItem;
  }, [photos]);

  return bySection(items).map((section) => (
    <ChecklistSection key={section.items[0]?.id} {...section} last={last} photosOf={photosOf} sink={sink} />
  ));
}
