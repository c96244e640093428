import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '@/assets/icon.png';
import { Muted, Stack } from '@/components/common';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { KeyboardAwareScrollView } from '@/platform/keyboard';

/** The frame of every screen that has no signed-in user behind it. */
export function AuthLayout({ title, intro, children }: { title: string; intro?: string; children?: ReactNode }) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAwareScrollView
        bottomOffset={SPACE.xl * 4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Stack gap="l" style={styles.column}>
          <Image source={icon} accessibilityLabel={t('auth.product')} style={styles.icon} />
          <Stack gap="xs">
            <Text role="heading" aria-level={1} variant="headlineMedium" style={styles.title}>
              {title}
            </Text>
            {intro && <Muted>{intro}</Muted>}
          </Stack>
          {children}
        </Stack>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  column: { alignSelf: 'center', width: '100%', maxWidth: 420 },
  icon: { width: 72, height: 72, borderRadius: SPACE.l },
  title: { fontWeight: '700' }
});
