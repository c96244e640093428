import { bySection, isSettled, openAfter, tally, type ChecklistItem } from '@ovens/domain';
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';
import { Heading, Muted, Stack } from '@/components/common';
import { Place, useAnchors } from '@/components/navigation';
import { ItemRow } from './ItemRow';
import { sectionPlaceOf } from './SectionList';
import type { AnswerProps, AnswerSink, ItemPhoto } from './types';

const NONE: readonly ItemPhoto[] = [];

interface ChecklistProps {
  items: readonly ChecklistItem[];
  photos?: readonly ItemPhoto[];
  /** The last attempt's items, to show alongside. */
  lastItems?: readonly ChecklistItem[];
  sink: AnswerSink;
  dense?: boolean;
}

interface SectionProps extends Omit<AnswerProps, 'item'> {
  title: string | null;
  items: readonly ChecklistItem[];
  last: Map<string, ChecklistItem>;
  photosOf: Map<string | null | undefined, ItemPhoto[]>;
}

const unchanged = ({ items: before, ...old }: SectionProps, { items, ...next }: SectionProps) =>
  shallow(old, next) && shallow(before, items);

const ChecklistSection = memo(function ChecklistSection({ title, items, last, photosOf, ...row }: SectionProps) {
  const { answered, required } = tally(items);
  return (
    <Place id={sectionPlaceOf(items)}>
      <Stack gap={row.dense ? 'xs' : 's'}>
        {title && <Heading aside={required > 0 && <Muted>{`${answered} / ${required}`}</Muted>}>{title}</Heading>}
        {items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            {...row}
            last={last.get(item.key)}
            photos={photosOf.get(item.id) ?? NONE}
          />
        ))}
      </Stack>
    </Place>
  );
}, unchanged);

/** It stays the same function, so that it redraws no row. */
function useMoveOn(items: readonly ChecklistItem[], photos: readonly ItemPhoto[]): AnswerProps['moveOn'] {
  const anchors = useAnchors();
  const latest = useRef({ items, photos });
  // A row's own effect may call it, and would otherwise come before this one.
  useLayoutEffect(() => {
    latest.current = { items, photos };
  });
  return useCallback(
    (itemId, value) => {
      const { items: all, photos: taken } = latest.current;
      const item = all.find(({ id }) => id === itemId);
      if (!item || !isSettled({ ...item, value }, taken)) return anchors.mark(itemId);
      const next = openAfter(all, itemId, taken);
      if (next) anchors.moveTo(next.id);
      else anchors.mark(null);
    },
    [anchors]
  );
}

/** The checklist of every stage. An answer redraws only its own row, so that a long checklist stays fast. */
export function Checklist({ items, photos = NONE, lastItems, sink, dense }: ChecklistProps) {
  const moveOn = useMoveOn(items, photos);
  const last = useMemo(() => new Map(lastItems?.map((item) => [item.key, item])), [lastItems]);
  const photosOf = useMemo(() => {
    const byItem = new Map<string | null | undefined, ItemPhoto[]>();
    for (const photo of photos) byItem.set(photo.itemId, [...(byItem.get(photo.itemId) ?? []), photo]);
    return byItem;
  }, [photos]);

  return bySection(items).map((section) => (
    <ChecklistSection
      key={section.items[0]?.id}
      {...section}
      last={last}
      photosOf={photosOf}
      sink={sink}
      dense={dense}
      moveOn={moveOn}
    />
  ));
}
