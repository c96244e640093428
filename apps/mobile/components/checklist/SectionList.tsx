import { bySection, isFailing, tally, type ChecklistItem } from '@ovens/domain';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Bar, dotted, Fill, Icon, Muted, Row, Stack, Touch } from '@/components/common';
import { useAnchors } from '@/components/navigation';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

/** The place of the section that begins with this item. */
export const sectionPlaceOf = (items: readonly ChecklistItem[]) => `${items[0]?.id}/section`;

/** A checklist's sections, each with its progress. A tap goes to the section. */
export function SectionList({ items: all }: { items: readonly ChecklistItem[] }) {
  const { t } = useWords();
  const { tones, card } = useAppTheme();
  const anchors = useAnchors();
  return (
    <Stack role="navigation" aria-label={t('checklist.sections')} gap="s">
      {bySection(all).map(({ title, items }) => {
        const { answered, required } = tally(items);
        const given = items.filter(({ value }) => value !== null).length;
        const [done, total] = required ? [answered, required] : [given, items.length];
        const failing = items.filter(isFailing).length;
        const tone = failing ? 'bad' : done === total ? 'good' : 'info';
        return (
          <Touch
            key={sectionPlaceOf(items)}
            style={[styles.section, { backgroundColor: card }]}
            onPress={() => anchors.reveal(sectionPlaceOf(items))}
          >
            <Text variant="titleSmall">{title ?? t('checklist.untitled')}</Text>
            <Row gap="xs">
              <Fill>
                <Muted>{dotted(`${done} / ${total}`, failing > 0 && t('checklist.failing', { count: failing }))}</Muted>
              </Fill>
              {tone !== 'info' && (
                <Icon name={failing ? 'alert-octagon' : 'check-circle'} size={20} color={tones[tone].strong} />
              )}
            </Row>
            <Bar share={done / total} tone={tone} height={4} />
          </Touch>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, borderRadius: RADIUS }
});
