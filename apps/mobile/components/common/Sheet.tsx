import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Toast } from './Toast';

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** A bottom sheet, within reach of one hand. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + SPACE.xl }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
          <Row style={styles.head}>
            <Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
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

interface ConfirmProps extends SheetProps {
  body: string;
  action: string;
  onConfirm(): unknown;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ body, action, onConfirm, ...sheet }: ConfirmProps) {
  const { t } = useWords();
  const confirm = async () => {
    await onConfirm();
    sheet.onClose();
  };
  return (
    <Sheet {...sheet}>
      <Text variant="bodyLarge">{body}</Text>
      <Button mode="filled" tone="bad" label={action} onPress={confirm} />
      <Button label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}

/** A button that asks first. */
export function DangerButton({
  label,
  title,
  body,
  onConfirm
}: { label: string } & Pick<ConfirmProps, 'title' | 'body' | 'onConfirm'>) {
  const sheet = useSheet();
  return (
    <>
      <Button tone="bad" label={label} onPress={() => sheet.show(true)} />
      {sheet.shown && (
        <ConfirmSheet title={title} body={body} onConfirm={onConfirm} action={label} onClose={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)', justifyContent: 'flex-end' },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl
  },
  head: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.s },
  title: { flex: 1 },
  content: { padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.m }
});
