import type { Attention } from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Row } from '@/components/common';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { AttentionRow } from './AttentionRow';

/** The most urgent rows, and a way to the rest. */
export function AttentionCard({ all, most }: { all: readonly Attention[]; most: number }) {
  const { t, count } = useWords();
  const { card, colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <Row wrap style={[styles.head, { borderColor: colors.outlineVariant }]}>
        <Text role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
          {t('attention.title')}
        </Text>
        {all.length > most && (
          <Button
            mode="text"
            label={t('attention.seeAll', { total: count(all.length) })}
            onPress={() => router.push('/attention')}
          />
        )}
      </Row>
      <View style={styles.rows}>
        {all.slice(0, most).map((attention) => (
          <AttentionRow key={attention.id} attention={attention} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS, overflow: 'hidden' },
  head: {
    alignContent: 'center',
    minHeight: TARGET.least,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1
  },
  title: { flexGrow: 1, flexBasis: '45%', fontWeight: '700' },
  // The card's edge cuts off the last row's rule.
  rows: { flexGrow: 1, marginBottom: -1 }
});
