import { stateFor, STATUSES, type StageCounts, type Status } from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { Icon, Mono, Row, Touch } from '@/components/common';
import { STATE_LOOK } from '@/constants/states';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';

/** Approved work only ever grows and would flatten the rest, so it has a figure and no bar. */
const OPEN: readonly Status[] = ['pending', 'in_progress', 'rejected'];
const COLUMNS: readonly Status[] = [...OPEN, 'approved'];
const COLUMN_WIDTH = { tight: 57, roomy: 88 };
const ROOMY_FROM = 1000;
const BAR_HEIGHT = 8;

const sumOf = (counts: StageCounts, statuses = OPEN) => statuses.reduce((sum, status) => sum + counts[status], 0);

function useColumnStyle() {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useWindowSize();
  const width = contentWidth >= ROOMY_FROM ? COLUMN_WIDTH.roomy : COLUMN_WIDTH.tight;
  return [styles.column, { width: width * Math.max(1, fontScale) }];
}

/** @param scale the open work that fills the whole width. */
function OpenWorkBar({ counts, scale }: { counts: StageCounts; scale: number }) {
  const { tones, colors, card } = useAppTheme();
  const percent = (tasks: number) => `${(100 * tasks) / scale}%`;
  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" height={BAR_HEIGHT} rx={2} fill={colors.background} />
      {OPEN.map((status, place) => (
        <Rect
          key={status}
          x={percent(sumOf(counts, OPEN.slice(0, place)))}
          width={percent(counts[status])}
          height={BAR_HEIGHT}
          rx={2}
          fill={tones[STATE_LOOK[status].tone].strong}
          stroke={card}
        />
      ))}
    </Svg>
  );
}

function StageRow({ counts, scale }: { counts: StageCounts; scale: number }) {
  const { term, count } = useWords();
  const { tones, colors } = useAppTheme();
  const column = useColumnStyle();
  const { stage } = counts;
  const figures = STATUSES.map((status) => `${term('state', stateFor(stage, status))} ${counts[status]}`);
  const colorOf = (status: Status) =>
    counts[status] && OPEN.includes(status) ? tones[STATE_LOOK[status].tone].strong : colors.onSurfaceVariant;
  return (
    <Touch
      aria-label={`${term('stage', stage)}: ${figures.join(', ')}`}
      onPress={() => router.push(`/queue/${stage}`)}
      style={[styles.stage, { borderColor: colors.outlineVariant }]}
    >
      <Row wrap style={styles.line}>
        <Text variant="titleSmall" style={styles.name}>
          {term('stage', stage)}
        </Text>
        <Row style={styles.columns}>
          {COLUMNS.map((status) => (
            <View key={status} style={column}>
              <Mono size={OPEN.includes(status) ? 16 : 14} color={colorOf(status)}>
                {count(counts[status])}
              </Mono>
            </View>
          ))}
        </Row>
      </Row>
      <OpenWorkBar counts={counts} scale={scale} />
    </Touch>
  );
}

/** Each stage's four counts, over a bar of its open work. The bars share one scale, so the longest is the bottleneck. */
export function StageChart({ stages }: { stages: readonly StageCounts[] }) {
  const { term } = useWords();
  const { card, tones, colors } = useAppTheme();
  const column = useColumnStyle();
  const scale = Math.max(1, ...stages.map((counts) => sumOf(counts)));
  const onlyStage = stages.length === 1 ? stages[0]?.stage : undefined;
  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <Row aria-hidden style={[styles.columns, styles.legend]}>
        {COLUMNS.map((status) => (
          <View key={status} style={column}>
            <Icon name={STATE_LOOK[status].icon} size={16} color={tones[STATE_LOOK[status].tone].strong} />
            <Text style={[styles.status, { color: colors.onSurfaceVariant }]}>
              {term('state', onlyStage ? stateFor(onlyStage, status) : status)}
            </Text>
          </View>
        ))}
      </Row>
      {stages.map((counts) => (
        <StageRow key={counts.stage} counts={counts} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  legend: { alignItems: 'flex-start', paddingVertical: 6, paddingHorizontal: SPACE.s },
  status: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  stage: { justifyContent: 'center', gap: 2, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, borderTopWidth: 1 },
  line: { gap: 0 },
  // The name reaches into the first column's margin, or “Commissioning” would be broken in two on a 360 dp phone.
  name: { flexGrow: 1, flexBasis: 104, marginRight: -SPACE.l, fontWeight: '700', lineHeight: 17 },
  columns: { gap: 0, flexShrink: 1, justifyContent: 'flex-end' },
  column: { flexShrink: 1, alignItems: 'center' }
});
