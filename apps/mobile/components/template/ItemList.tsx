import { changedItemFields, keyed, type TemplateItem } from '@ovens/domain';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Callout, Card, Fill, Heading, IconButton, Muted, Tag, Touch } from '@/components/common';
import { Place, useAnchors } from '@/components/navigation';
import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { EditedItem } from './ItemSheet';
import { stepped } from './placing';
import { useItemWords } from './useItemWords';

/** Marks an item that is not as it is in force, with the values that are. */
function UnsavedTag({ item, inForce }: { item: TemplateItem; inForce: TemplateItem | undefined }) {
  const { t } = useWords();
  const { fields } = useItemWords();
  const values =
    inForce && changedItemFields(inForce, item).map((field) => `${fields[field].label}: ${fields[field].say(inForce)}`);
  if (values?.length === 0) return null;
  return (
    <Tag tone="warn" icon="pencil-outline">
      {values ? t('templates.unsavedItem', { values: values.join(', ') }) : t('templates.unsavedNew')}
    </Tag>
  );
}

interface ItemCardProps {
  item: TemplateItem;
  inForce: TemplateItem | undefined;
  onEdit(): void;
  onMove(by: 1 | -1): unknown;
}

function ItemCard({ item, inForce, onEdit, onMove }: ItemCardProps) {
  const { t } = useWords();
  const { summary } = useItemWords();
  const { label } = item;
  return (
    <Card style={styles.item}>
      <Fill>
        <Touch onPress={onEdit} style={styles.words}>
          <Text variant="titleMedium">{label}</Text>
          <Muted>{summary(item)}</Muted>
          <UnsavedTag item={item} inForce={inForce} />
        </Touch>
      </Fill>
      <IconButton icon="arrow-up" label={t('templates.up', { label })} onPress={() => onMove(-1)} />
      <IconButton icon="arrow-down" label={t('templates.down', { label })} onPress={() => onMove(1)} />
    </Card>
  );
}

interface ItemListProps {
  items: EditedItem[];
  /** The items that a task made now would get. */
  inForce: readonly TemplateItem[];
  /** The item that was last added or moved. Each new object scrolls to it. */
  landed: { index: number } | null;
  onEdit(index: number): void;
  onChange(items: EditedItem[]): unknown;
}

export function ItemList({ items, inForce, landed, onEdit, onChange }: ItemListProps) {
  const { t } = useWords();
  const anchors = useAnchors();
  useEffect(() => {
    if (!landed) return;
    // On a phone the row has no place until the frame after it was drawn.
    const frame = requestAnimationFrame(() => anchors.reveal(`item-${landed.index}`));
    return () => cancelAnimationFrame(frame);
  }, [anchors, landed]);

  const shown = keyed(items);
  const removed = inForce.filter(({ key }) => !shown.some((item) => item.key === key));
  return (
    <>
      {shown.map((item, index) => (
        <Place key={item.key} id={`item-${index}`} style={styles.place}>
          {item.section && item.section !== shown[index - 1]?.section && <Heading>{item.section}</Heading>}
          <ItemCard
            item={item}
            inForce={inForce.find(({ key }) => key === item.key)}
            onEdit={() => onEdit(index)}
            onMove={(by) => onChange(stepped(items, index, by))}
          />
        </Place>
      ))}
      {removed.length > 0 && (
        <Callout
          tone="warn"
          icon="pencil-outline"
          title={t('templates.unsavedRemoved')}
          body={removed.map(({ label }) => label).join('\n')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { gap: SPACE.s },
  item: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  words: { padding: SPACE.m, gap: 2 }
});
