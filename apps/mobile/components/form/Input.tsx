import { StyleSheet, View } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { Fill, Icon, IconButton, Row } from '@/components/common';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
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
  label: string;
  /** The label is already on screen, so only screen readers get it. */
  bare?: boolean;
  error?: string | null;
  hint?: string | null;
}

/** For serials, codes and addresses, which the keyboard must leave alone. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function Input({ label, bare, error, hint, style, ...props }: InputProps) {
  const { card } = useAppTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        label={bare ? undefined : label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        numberOfLines={props.multiline ? 3 : undefined}
        {...props}
        style={[{ backgroundColor: card }, style]}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  onScan?(): void;
}

export function SearchField({ label, value, onChange, onSubmit, onScan }: SearchProps) {
  const { t } = useWords();
  const { card, colors } = useAppTheme();
  return (
    <Row gap="xs" style={[styles.search, { backgroundColor: card, borderColor: colors.outline }]}>
      <Icon name="magnify" />
      <Fill>
        <Input
          bare
          {...VERBATIM}
          label={label}
          value={value}
          placeholder={label}
          enterKeyHint="search"
          outlineStyle={styles.none}
          contentStyle={styles.query}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={styles.field}
        />
      </Fill>
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
      {onScan && <IconButton icon="qrcode-scan" color={colors.primary} label={t('scan.title')} onPress={onScan} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: SPACE.s },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  search: { borderWidth: 1, borderRadius: RADIUS, paddingLeft: SPACE.m, paddingRight: SPACE.xs },
  none: { borderWidth: 0 },
  field: { height: 50 },
  query: { paddingLeft: SPACE.xs, paddingRight: 0 }
});
