import { inTheWay, isFailing, tally, wrongPlate } from '@ovens/domain';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, Row, Stack, Touch } from '@/components/common';
import { BAR_FONT_SCALE, MONO, RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import type { Page } from './pages';

interface PageTabsProps {
  pages: readonly Page[];
  current: Page;
  /** They stand one under another, beside the checks. */
  upright?: boolean;
  onChoose(page: Page): void;
}

function isStuck({ items, oven }: Page): boolean {
  if (items.some(isFailing)) return true;
  if (!oven) return false;
  return (
    oven.file.unit.holds.some(({ quiet }) => !quiet) ||
    oven.task.status === 'rejected' ||
    wrongPlate(oven.task).length > 0
  );
}

/** The site and each oven, with how far each has got. The chosen one is filled, so that no answer goes to the wrong oven. */
export function PageTabs({ pages, current, upright, onChoose }: PageTabsProps) {
  const { t } = useWords();
  const { tones, colors, card } = useAppTheme();
  const scroll = useRef<ScrollView>(null);
  const tabs = pages.map((page) => {
    const chosen = page === current;
    const { answered, required } = tally(page.items);
    const state = isStuck(page) ? 'bad' : inTheWay(page.items, page.photos).length ? null : 'good';
    const color = chosen ? colors.onPrimary : colors.onSurface;
    return (
      <Touch
        key={page.id}
        role="tab"
        aria-selected={chosen}
        onPress={() => onChoose(page)}
        onLayout={({ nativeEvent }) =>
          chosen && scroll.current?.scrollTo({ x: nativeEvent.layout.x - TARGET.main, animated: false })
        }
        style={[styles.tab, !upright && styles.across, { backgroundColor: chosen ? colors.primary : card }]}
      >
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={[page.oven ? styles.serial : styles.site, { color }]}
        >
          {page.oven?.task.serial ?? t('visit.site')}
        </Text>
        <Row gap="xs">
          {state && (
            <Icon
              name={state === 'bad' ? 'alert-octagon' : 'check-circle'}
              size={16}
              color={chosen ? color : tones[state].strong}
            />
          )}
          <Text variant="labelLarge" maxFontSizeMultiplier={BAR_FONT_SCALE} style={{ color }}>
            {state === 'bad' ? t('visit.stuck') : `${answered} / ${required}`}
          </Text>
        </Row>
      </Touch>
    );
  });
  const list = { role: 'tablist', 'aria-label': t('visit.title') } as const;
  if (upright)
    return (
      <Stack gap="s" {...list}>
        {tabs}
      </Stack>
    );
  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.whole}
    >
      <Row gap="xs" {...list} style={styles.whole}>
        {tabs}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: {
    minHeight: TARGET.main,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS
  },
  across: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACE.s },
  whole: { flexGrow: 1 },
  serial: { fontFamily: MONO },
  site: { fontWeight: '700' }
});
