import { stateFor, STATUSES, type StageCounts, type Status } from '@ovens/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { Icon, Mono, Row, Touch } from '@/components/common';
import { STATE_LOOK } from '@/constants/states';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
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

interface StageProps {
  counts: StageCounts;
  scale: number;
}

/** The figures mean nothing without their icons, so the button lies over them and says each with its word. */
function StageTouch({ counts, style, children }: { counts: StageCounts; style: ViewStyle; children: ReactNode }) {
  const { term } = useWords();
  const { colors } = useAppTheme();
  const { stage } = counts;
  const figures = STATUSES.map((status) => `${term('state', stateFor(stage, status))} ${counts[status]}`);
  return (
    <View style={[styles.stage, style, { borderColor: colors.outlineVariant }]}>
      <View aria-hidden style={{ gap: style.gap ?? styles.stage.gap }}>
        {children}
      </View>
      <Touch
        aria-label={`${term('stage', stage)}: ${figures.join(', ')}`}
        onPress={() => router.push(`/queue/${stage}`)}
        style={StyleSheet.absoluteFill}
      >
        <View />
      </Touch>
    </View>
  );
}

function Figure({ counts, status, large }: { counts: StageCounts; status: Status; large?: boolean }) {
  const { count } = useWords();
  const { tones, colors } = useAppTheme();
  const open = OPEN.includes(status);
  const color = open && counts[status] ? tones[STATE_LOOK[status].tone].strong : colors.onSurfaceVariant;
  return (
    <Mono size={open ? (large ? 28 : 16) : 14} color={color}>
      {count(counts[status])}
    </Mono>
  );
}

function StatusIcon({ status }: { status: Status }) {
  const { icon, tone } = STATE_LOOK[status];
  return <Icon name={icon} size={14} color={useAppTheme().tones[tone].strong} />;
}

function StageTile({ counts, scale }: StageProps) {
  const { term } = useWords();
  const { largeText } = useWindowSize();
  return (
    <StageTouch counts={counts} style={largeText ? styles.whole : styles.half}>
      <Text variant="titleSmall" style={styles.tileName}>
        {term('stage', counts.stage)}
      </Text>
      <Row wrap="close" gap="xs" style={styles.figures}>
        {COLUMNS.map((status) => (
          <Row key={status} style={styles.marked}>
            <StatusIcon status={status} />
            <Figure counts={counts} status={status} />
          </Row>
        ))}
      </Row>
      <OpenWorkBar counts={counts} scale={scale} />
    </StageTouch>
  );
}

/**
 * Two stages to a line, since six rows would push My queue off a phone's first screen. Large text outgrows the table's
 * columns, so it has tiles too, one to a line.
 */
function StageTiles({ stages, scale }: { stages: readonly StageCounts[]; scale: number }) {
  const { term } = useWords();
  const { colors } = useAppTheme();
  return (
    <>
      <Row aria-hidden wrap="close" gap="xs" style={[styles.legend, styles.figures]}>
        {COLUMNS.map((status) => (
          <Row key={status} style={styles.marked}>
            <StatusIcon status={status} />
            <Text style={[styles.status, { color: colors.onSurfaceVariant }]}>{term('state', status)}</Text>
          </Row>
        ))}
      </Row>
      <Row wrap style={styles.tiles}>
        {stages.map((counts) => (
          <StageTile key={counts.stage} counts={counts} scale={scale} />
        ))}
      </Row>
    </>
  );
}

function StageRow({ counts, scale, large }: StageProps & { large: boolean }) {
  const { term } = useWords();
  const column = useColumnStyle();
  const { stage } = counts;
  return (
    <StageTouch counts={counts} style={styles.whole}>
      <Row wrap style={styles.line}>
        <Text variant="titleSmall" style={styles.name}>
          {term('stage', stage)}
        </Text>
        <Row style={styles.columns}>
          {COLUMNS.map((status) => (
            <View key={status} style={column}>
              <Figure counts={counts} status={status} large={large} />
            </View>
          ))}
        </Row>
      </Row>
      <OpenWorkBar counts={counts} scale={scale} />
    </StageTouch>
  );
}

function StageTable({ stages, scale }: { stages: readonly StageCounts[]; scale: number }) {
  const { term } = useWords();
  const { colors } = useAppTheme();
  const column = useColumnStyle();
  const { contentWidth } = useWindowSize();
  const large = contentWidth >= ROOMY_FROM && stages.length <= 2;
  const onlyStage = stages.length === 1 ? stages[0]?.stage : undefined;
  return (
    <>
      <Row aria-hidden style={[styles.columns, styles.legend]}>
        {COLUMNS.map((status) => (
          <View key={status} style={column}>
            <StatusIcon status={status} />
            <Text style={[styles.status, { color: colors.onSurfaceVariant }]}>
              {term('state', onlyStage ? stateFor(onlyStage, status) : status)}
            </Text>
          </View>
        ))}
      </Row>
      {stages.map((counts) => (
        <StageRow key={counts.stage} counts={counts} scale={scale} large={large} />
      ))}
    </>
  );
}

/** Each stage's four counts, over a bar of its open work. The bars share one scale, so the longest is the bottleneck. */
export function StageChart({ stages }: { stages: readonly StageCounts[] }) {
  const { card } = useAppTheme();
  const { wide, largeText } = useWindowSize();
  const scale = Math.max(1, ...stages.map((counts) => sumOf(counts)));
  const Stages = largeText || (!wide && stages.length > 2) ? StageTiles : StageTable;
  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <Stages stages={stages} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS, overflow: 'hidden' },
  legend: { alignItems: 'flex-start', paddingVertical: 6, paddingHorizontal: SPACE.s },
  status: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
  stage: {
    minHeight: TARGET.least + 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1
  },
  line: { gap: 0 },
  whole: { width: '100%' },
  half: { width: '50%', gap: 0 },
  tiles: { gap: 0, alignItems: 'stretch' },
  tileName: { fontWeight: '700', lineHeight: 17 },
  figures: { justifyContent: 'space-between' },
  marked: { gap: 2 },
  // The name reaches into the first column's margin, or “Commissioning” would be broken in two on a 360 dp phone.
  name: { flexGrow: 1, flexBasis: 104, marginRight: -SPACE.l, fontWeight: '700', lineHeight: 17 },
  columns: { gap: 0, flexShrink: 1, justifyContent: 'flex-end' },
  column: { flexShrink: 1, alignItems: 'center' }
});
