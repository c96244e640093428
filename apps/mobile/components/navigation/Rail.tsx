import { router, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill, Icon, Touch } from '@/components/common';
import { SPACE, WIDTH, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useTabs, type Tab } from './tabs';

function Rail() {
  const { card, colors } = useAppTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const [, group, routeName = 'index'] = segments;
  const onTab = group === '(tabs)';
  // On an inner screen, the tab that it was reached from stays selected. After a direct link, none is.
  const [lastTab, setLastTab] = useState<string>();
  if (onTab && routeName !== lastTab) setLastTab(routeName);
  const { routes, index } = useTabs(lastTab);

  const ground = {
    width: WIDTH.rail + left,
    paddingLeft: left,
    backgroundColor: card,
    borderColor: colors.outlineVariant
  };
  const open = (tab: Tab) => {
    const path = tab === 'index' ? '/' : `/${tab}`;
    if (onTab) router.navigate(path);
    else router.dismissTo(path);
  };
  return (
    <View role="navigation" style={[styles.rail, ground]}>
      <ScrollView contentContainerStyle={{ paddingTop: top + SPACE.m, paddingBottom: bottom }}>
        <View role="tablist" style={styles.tabs}>
          {routes.map((route) => {
            const selected = lastTab !== undefined && route === routes[index];
            const color = selected ? colors.onSecondaryContainer : colors.onSurfaceVariant;
            return (
              <Touch
                key={route.key}
                role="tab"
                aria-selected={selected}
                onPress={() => open(route.key)}
                style={styles.tab}
              >
                <View style={[styles.pill, selected && { backgroundColor: colors.secondaryContainer }]}>
                  <Icon name={selected ? route.focusedIcon : route.unfocusedIcon} color={color} />
                </View>
                <Text variant="labelMedium" maxFontSizeMultiplier={1.2} style={[styles.label, { color }]}>
                  {route.title}
                </Text>
              </Touch>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

/** From tablet width, puts Material's navigation rail beside every screen but the one that a customer holds. */
export function WithRail({ children }: { children: ReactNode }) {
  const segments: string[] = useSegments();
  // Its tabs lead to other customers' names.
  const hasRail = useWindowSize().hasRail && !segments.includes('handover');
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.window}>
      {hasRail && <Rail />}
      {/* The rail already keeps clear of a notch on the left, so the screens beside it must not do so again. */}
      <SafeAreaInsetsContext value={hasRail ? { ...insets, left: 0 } : insets}>
        <Fill>{children}</Fill>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  rail: { borderRightWidth: 1 },
  tabs: { gap: SPACE.xs },
  tab: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.s },
  pill: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  label: { textAlign: 'center' }
});
