import { Entry, Heading, Sheet, Stack } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { insertedAt, type Placed } from './placing';

interface MoveSheetProps extends Placed {
  onMove(placed: Placed): void;
  onClose(): void;
}

/** Every place in the list, so that one tap takes an item to any of them. */
export function MoveSheet({ items, index, onMove, onClose }: MoveSheetProps) {
  const { t } = useWords();
  const item = items[index];
  if (!item) return null;
  const others = items.filter((_, place) => place !== index);
  return (
    <Sheet title={t('templates.moveTitle', { label: item.label })} onClose={onClose}>
      {others.map(({ label, section }, place) => {
        const moveTo = (to: number) => () => onMove(insertedAt(others, to, { ...item, section }));
        const opensSection = place === 0 || (section ?? null) !== (others[place - 1]?.section ?? null);
        return (
          <Stack key={place} gap="s">
            {opensSection && section && <Heading>{section}</Heading>}
            {opensSection && (
              <Entry inMenu icon="arrow-collapse-up" title={t('templates.before', { label })} onPress={moveTo(place)} />
            )}
            <Entry inMenu icon="arrow-down-right" title={t('templates.after', { label })} onPress={moveTo(place + 1)} />
          </Stack>
        );
      })}
    </Sheet>
  );
}
