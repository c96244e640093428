import type { Period } from '@ovens/domain';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { DayInput } from './DayInput';

/** A first and a last day, either of which may be left empty. */
export function DayRange({ period: { from, to }, onChange }: { period: Period; onChange(period: Period): void }) {
  const { t, term } = useWords();
  const period = { from, to };
  return (
    <Row wrap style={styles.row}>
      {(['from', 'to'] as const).map((end) => (
        <View key={end} style={styles.day}>
          <DayInput
            label={term('field', end)}
            value={period[end] ?? ''}
            onChange={(day) => onChange({ ...period, [end]: day || undefined })}
          />
        </View>
      ))}
      {Boolean(from ?? to) && <IconButton icon="close" label={t('audit.clearDates')} onPress={() => onChange({})} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  day: { flexGrow: 1, flexBasis: 170 }
});
