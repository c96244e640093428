import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, SPACE, WIDTH, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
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

/** In a lower window, such as a phone on its side, a footer and the keyboard would leave no room for a field. */
const FIXED_FOOTER_FROM = 500;

interface SheetBodyProps {
  /** The main button, which stays in view. It is told whether some of the rest is scrolled out of view. */
  footer?(scrolls: boolean): ReactNode;
  children?: ReactNode;
}

export function SheetBody({ footer, children }: SheetBodyProps) {
  const { colors } = useAppTheme();
  const isFixed = useWindowSize().height >= FIXED_FOOTER_FROM;
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const scrolls = needed > room + 1;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setNeeded(height)}
        contentContainerStyle={[styles.content, footer && isFixed && styles.aboveFooter]}
      >
        {children}
        {!isFixed && footer?.(scrolls)}
      </ScrollView>
      {footer && isFixed && (
        <View style={[styles.footer, { borderColor: scrolls ? colors.outlineVariant : colors.background }]}>
          {footer(scrolls)}
        </View>
      )}
    </>
  );
}

/** A bottom sheet, within reach of one hand. It is open for as long as it is mounted. */
export const Sheet = ({ title, onClose, ...body }: SheetProps & SheetBodyProps) => (
  <SheetFrame title={title} onClose={onClose}>
    <SheetBody {...body} />
  </SheetFrame>
);

/** For a sheet whose `SheetBody` needs a form around it. On a phone, no context reaches in from outside the sheet. */
export function SheetFrame({ title, onClose, children }: SheetProps) {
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
          {children}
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
  content: { padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.m },
  aboveFooter: { paddingBottom: SPACE.xs },
  footer: { padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.s, borderTopWidth: 1 }
});
