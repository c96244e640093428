import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, dotted, Fill, Heading, IconButton, Muted, Stack, Touch } from '@/components/common';
import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { EditedItem } from './ItemSheet';

/** Moving an item past the edge of its section puts it in the next section. Only a further move reorders it. */
function moved(items: EditedItem[], index: number, by: 1 | -1): EditedItem[] {
  const [item, neighbour] = [items[index], items[index + by]];
  if (!item || !neighbour) return items;
  const crossing = (item.section ?? null) !== (neighbour.section ?? null);
  const changes = crossing
    ? { [index]: { ...item, section: neighbour.section } }
    : { [index]: neighbour, [index + by]: item };
  return Object.assign([...items], changes);
}

function ItemCard({ item, onEdit, onMove }: { item: EditedItem; onEdit(): void; onMove(by: 1 | -1): unknown }) {
  const { t, range } = useWords();
  const { label, kind, required, photo } = item;
  return (
    <Card style={styles.item}>
      <Fill>
        <Touch onPress={onEdit} style={styles.words}>
          <Text variant="titleMedium">{label}</Text>
          <Muted>
            {dotted(
              t(`kinds.${kind}`),
              kind === 'number' && range(item),
              t(required ? 'templates.required' : 'checklist.optional'),
              photo === 'required' && t('checklist.photoRequired')
            )}
          </Muted>
        </Touch>
      </Fill>
      <IconButton icon="arrow-up" label={t('templates.up', { label })} onPress={() => onMove(-1)} />
      <IconButton icon="arrow-down" label={t('templates.down', { label })} onPress={() => onMove(1)} />
    </Card>
  );
}

interface ItemListProps {
  items: EditedItem[];
  onEdit(index: number): void;
  onChange(next: (all: EditedItem[]) => EditedItem[]): unknown;
}

export function ItemList({ items, onEdit, onChange }: ItemListProps) {
  return items.map((item, index) => (
    <Stack key={index} gap="s">
      {item.section && item.section !== items[index - 1]?.section && <Heading>{item.section}</Heading>}
      <ItemCard item={item} onEdit={() => onEdit(index)} onMove={(by) => onChange((all) => moved(all, index, by))} />
    </Stack>
  ));
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  words: { padding: SPACE.m }
});
