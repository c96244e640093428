import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { IconButton, Row } from '@/components/common';
import { BAR_FONT_SCALE, RADIUS, TARGET, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { VERBATIM } from './Input';

interface SearchProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  onScan?(): void;
}

/** Paper's own Clear and trailing buttons are 40 dp, so ours stand in their place. */
export function SearchField({ label, value, onChange, onSubmit, onScan }: SearchProps) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const buttons = () => (
    <Row style={styles.buttons}>
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
      {onScan && <IconButton icon="qrcode-scan" color={colors.primary} label={t('scan.title')} onPress={onScan} />}
    </Row>
  );
  return (
    <Searchbar
      {...VERBATIM}
      // Paper gives the field the role of a search region, which hides from a browser that it takes text.
      accessibilityRole={undefined}
      aria-label={label}
      icon="magnify"
      searchAccessibilityLabel={t('common.search')}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      value={value}
      right={buttons}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      style={[styles.bar, { borderColor: colors.outline }]}
      inputStyle={[styles.input, { color: colors.onSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  // Paper's margins would make it taller than the app bar is while the offline banner shows.
  bar: { height: TARGET.least, borderWidth: 1, borderRadius: RADIUS },
  input: { minHeight: TARGET.least },
  buttons: { gap: 0 }
});
