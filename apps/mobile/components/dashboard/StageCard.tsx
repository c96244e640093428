import { stateFor, STATUSES, type StageCounts } from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Bar, Card, Fill, Icon, Mono, Row, Stack, Touch } from '@/components/common';
import { STAGE_ICON, STATE_LOOK } from '@/constants/states';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

function StageChart({ counts }: { counts: StageCounts }) {
  const { term, count } = useWords();
  const { colors } = useAppTheme();
  const { stage } = counts;
  // Years of approved work would flatten the open work that the chart is for, so that bar is cut short.
  const scale = Math.max(1, counts.pending, counts.in_progress, counts.rejected, Math.min(counts.approved, 10));
  const bars = STATUSES.map((status) => ({
    status,
    label: term('state', stateFor(stage, status)),
    value: counts[status]
  }));
  return (
    <Touch
      aria-label={`${term('stage', stage)}: ${bars.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
      onPress={() => router.push(`/queue/${stage}`)}
      style={styles.chart}
    >
      <Row>
        <Icon name={STAGE_ICON[stage]} color={colors.primary} />
        <Text variant="titleMedium" style={styles.title}>
          {term('stage', stage)}
        </Text>
        <Icon name="chevron-right" />
      </Row>
      <Stack gap="xs">
        {bars.map(({ status, label, value }) => (
          <Row key={status}>
            <Text variant="bodyMedium" style={styles.label}>
              {label}
            </Text>
            <Fill>
              <Bar share={value / scale} tone={STATE_LOOK[status].tone} height={14} />
            </Fill>
            <Row style={styles.figure}>
              <Mono size={16}>{count(value)}</Mono>
            </Row>
          </Row>
        ))}
      </Stack>
    </Touch>
  );
}

/** One card. Installation's also has Commissioning, as its own chart that opens its own queue. */
export function StageCard({ charts }: { charts: StageCounts[] }) {
  return (
    <Card style={styles.card}>
      {charts.map((counts, index) => (
        <Stack key={counts.stage}>
          {index > 0 && <Divider />}
          <StageChart counts={counts} />
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300, paddingVertical: SPACE.m },
  chart: { gap: SPACE.s },
  title: { flex: 1, fontWeight: '700' },
  label: { width: '32%' },
  figure: { minWidth: 36, justifyContent: 'flex-end' }
});
