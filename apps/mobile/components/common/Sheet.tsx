import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, SPACE, WIDTH, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { ignoringSecondTap } from './secondTap';
import { Toast } from './Toast';

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** A bottom sheet, within reach of one hand. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useWords();
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A dark sheet over a dimmed dark page would have no edge.
  const ground = { backgroundColor: colors.background, borderColor: dark ? colors.outline : colors.background };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoringSecondTap(onClose)}
          style={[styles.outside, { minHeight: insets.top + SPACE.xl }]}
        />
        <View style={[styles.sheet, ground, { paddingBottom: insets.bottom }]}>
          <Row style={styles.head}>
            <Text
              role="heading"
              aria-level={2}
              variant="titleLarge"
              maxFontSizeMultiplier={BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <Toast overSheet />
    </Overlay>
  );
}

/** Which one of a component's sheets is open, if any. */
export function useSheet<T = true>() {
  const [shown, show] = useState<T | null>(null);
  return { shown, show, close: () => show(null) };
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)', justifyContent: 'flex-end' },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.form,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl
  },
  head: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.s },
  title: { flex: 1, minWidth: 0, fontWeight: '600' },
  content: { padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.m }
});
