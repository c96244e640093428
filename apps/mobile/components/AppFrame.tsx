import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { buildTheme } from '@/constants/theme';
import { KeyboardProvider } from '@/platform/keyboard';
import { GestureRoot } from '@/platform/pen';
import { shell } from '@/platform/shell';
import { usePreferences } from '@/store/preferences';
import { remoteData } from '@/store/session';
import { Icon, Toast } from './common';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  )
};

/** Theme, gestures, keyboard and toasts, for every screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { appearance, accent } = usePreferences();
  useEffect(() => shell.setAppearance(appearance), [appearance]);
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const theme = useMemo(() => buildTheme(accent, dark), [accent, dark]);
  const navigation = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.colors.background } };
  }, [dark, theme]);
  return (
    <GestureRoot>
      <KeyboardProvider>
        <QueryClientProvider client={remoteData}>
          <PaperProvider theme={theme} settings={paperSettings}>
            <ThemeProvider value={navigation}>{children}</ThemeProvider>
            <Toast />
            <StatusBar style={dark ? 'light' : 'dark'} />
          </PaperProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
