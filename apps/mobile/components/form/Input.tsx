import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { forgetLastTap, Muted } from '@/components/common';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';

export function FieldNote({ error, hint }: { error?: string | null; hint?: string | null }) {
  const { colors } = useAppTheme();
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="bodyMedium"
      style={[styles.note, { color: error ? colors.error : colors.onSurfaceVariant }]}
    >
      {error || hint}
    </Text>
  );
}

export interface InputProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  ref?: Ref<NativeInput>;
  label: string;
  /** The label is already on screen, so only screen readers get it. */
  bare?: boolean;
  /** Lies over the field's right end. Paper's own is too small for a glove. */
  button?: ReactNode;
  error?: string | null;
  hint?: string | null;
}

/** For serials, codes and addresses, which the keyboard must leave alone. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** An iPhone's number pads have no Return key. React Native adds a button above them only if it is given a word. */
const lacksReturnKey = ({ inputMode, enterKeyHint }: Pick<InputProps, 'inputMode' | 'enterKeyHint'>) =>
  Platform.OS === 'ios' && !enterKeyHint && ['numeric', 'decimal', 'tel'].includes(inputMode ?? '');

export function Input({ label, bare, button, error, hint, style, ...props }: InputProps) {
  const { card } = useAppTheme();
  // Paper's floating label keeps to one line, which large text outgrows.
  const labelAbove = useWindowSize().largeText && !bare;
  const { t } = useWords();
  return (
    <View>
      {labelAbove && <Muted>{label}</Muted>}
      <View>
        <TextInput
          mode="outlined"
          label={bare || labelAbove ? undefined : label}
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          numberOfLines={props.multiline ? 3 : undefined}
          onChange={forgetLastTap}
          {...(lacksReturnKey(props) && { inputAccessoryViewButtonLabel: t('common.done') })}
          {...props}
          style={[{ backgroundColor: card }, style]}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: 0, right: SPACE.xs },
  outline: { borderRadius: SPACE.s },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs }
});
