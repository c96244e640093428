import { changedItemFields, keyed, type TemplateItem } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Callout, Card, Fill, Heading, IconButton, Muted, Stack, Tag, Touch } from '@/components/common';
import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { EditedItem } from './ItemSheet';
import { useItemWords } from './useItemWords';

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
  onEdit(index: number): void;
  onChange(items: EditedItem[]): unknown;
}

export function ItemList({ items, inForce, onEdit, onChange }: ItemListProps) {
  const { t } = useWords();
  const shown = keyed(items);
  const removed = inForce.filter(({ key }) => !shown.some((item) => item.key === key));
  return (
    <>
      {shown.map((item, index) => (
        <Stack key={item.key} gap="s">
          {item.section && item.section !== shown[index - 1]?.section && <Heading>{item.section}</Heading>}
          <ItemCard
            item={item}
            inForce={inForce.find(({ key }) => key === item.key)}
            onEdit={() => onEdit(index)}
            onMove={(by) => onChange(moved(items, index, by))}
          />
        </Stack>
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
  item: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  words: { padding: SPACE.m, gap: 2 }
});
