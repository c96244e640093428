import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { StyleProp, ViewStyle } from 'react-native';
import { BottomNavigation } from 'react-native-paper';
import { Touch } from '@/components/common';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useTabs } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { routes, index } = useTabs(state.routes[state.index]?.name);
  const { hasRail } = useWindowSize();
  if (hasRail) return null;
  return (
    <BottomNavigation.Bar
      navigationState={{ index, routes }}
      safeAreaInsets={insets}
      labelMaxFontSizeMultiplier={1.2}
      onTabPress={({ route }) => navigation.navigate(route.key)}
      renderTouchable={({ key, route, style, children }) => (
        <Touch
          key={key}
          role="tab"
          aria-label={route.title}
          aria-selected={route === routes[index]}
          onPress={() => navigation.navigate(route.key)}
          style={style as StyleProp<ViewStyle>}
        >
          {children}
        </Touch>
      )}
    />
  );
}
