import { dayOf, scaleOf, type ChartPoint, type ReadingSeries } from '@ovens/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Circle, G, Line, Path, Rect, Text as Label } from 'react-native-svg';
import { Card, dotted, Muted, Stack } from '@/components/common';
import { MONO, useAppTheme } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

const [HEIGHT, TOP, BOTTOM, INSET] = [220, 22, 46, 10];
const [FONT_SIZE, CHARACTER_WIDTH, DATE_WIDTH] = [12, 7.6, 150];
const MOST_NAMED = 5;

function Mark({ outOfRange, beyond }: { outOfRange: boolean; beyond: number }) {
  const { tones, colors } = useAppTheme();
  const color = outOfRange ? tones.bad.strong : colors.primary;
  if (beyond) return <Path d={beyond > 0 ? 'M0-6 6 5H-6z' : 'M0 6 6-5H-6z'} fill={color} />;
  return outOfRange ? <Path d="M-4-4 4 4M-4 4 4-4" stroke={color} strokeWidth={2.5} /> : <Circle r={3} fill={color} />;
}

function Plot({ series, width }: { series: ReadingSeries; width: number }) {
  const { decimal, day } = useWords();
  const { tones, colors } = useAppTheme();
  const timeZone = useRecords((view) => view.list('settings')[0]?.timeZone ?? 'UTC');
  const { min, max, points } = series;
  const { low, high } = scaleOf(series);
  const floor = HEIGHT - BOTTOM;
  const y = (value: number) => floor - ((value - low) / (high - low)) * (floor - TOP);
  const ticks = [...new Set([min, max, low, high])]
    .filter((tick) => tick !== null)
    .filter((tick, index, all) => all.slice(0, index).every((other) => Math.abs(y(other) - y(tick)) > FONT_SIZE));
  const left = INSET + CHARACTER_WIDTH * Math.max(...ticks.map((tick) => decimal(tick).length));

  const [first = 0, last = 0] = [points[0], points.at(-1)].map((point) => point && Date.parse(point.at));
  const x = (time: number) =>
    left + INSET + (last > first ? (time - first) / (last - first) : 0.5) * (width - left - 2 * INSET);
  const steps = Math.max(1, Math.floor((width - left) / DATE_WIDTH) - 1);
  const dates = Array.from({ length: steps + 1 }, (_, step) => first + ((last - first) * step) / steps)
    .map((time) => ({ time, label: day(dayOf(new Date(time).toISOString(), timeZone)) }))
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);
  const anchorAt = (across: number) =>
    across < left + DATE_WIDTH / 2 ? 'start' : across > width - DATE_WIDTH / 2 ? 'end' : 'middle';

  const [top, bottom] = [max === null ? 0 : y(max), min === null ? floor + TOP : y(min)];
  const text = { fontSize: FONT_SIZE, fontFamily: MONO, fill: colors.onSurfaceVariant };
  const placed = ({ at, value, outOfRange }: ChartPoint, index: number) => {
    const beyond = Number(value > high) - Number(value < low);
    const height = beyond ? y(beyond > 0 ? high : low) - beyond * (TOP - 8) : y(value);
    return (
      <G key={index} transform={`translate(${x(Date.parse(at))} ${height})`}>
        <Mark outOfRange={outOfRange} beyond={beyond} />
      </G>
    );
  };
  return (
    <Svg width={width} height={HEIGHT}>
      {(min ?? max) !== null && (
        <Rect x={left} y={top} width={width - left} height={Math.max(1, bottom - top)} fill={tones.neutral.soft} />
      )}
      <Line x1={left} x2={width} y1={floor + TOP} y2={floor + TOP} stroke={colors.outline} />
      {ticks.map((tick) => (
        <Label key={tick} x={left - 6} y={y(tick) + 4} textAnchor="end" {...text}>
          {decimal(tick)}
        </Label>
      ))}
      {dates.map(({ time, label }) => (
        <G key={label}>
          <Line x1={x(time)} x2={x(time)} y1={floor + TOP} y2={floor + TOP + 5} stroke={colors.outline} />
          <Label x={x(time)} y={HEIGHT - 5} textAnchor={anchorAt(x(time))} {...text}>
            {label}
          </Label>
        </G>
      ))}
      {/* Those out of range are drawn last, so that no good reading covers one. */}
      {[...points].sort((a, b) => Number(a.outOfRange) - Number(b.outOfRange)).map(placed)}
    </Svg>
  );
}

/** The readings that share one set of limits, over time. It says so of any that it cannot draw in their place. */
export function ReadingChart({ series }: { series: ReadingSeries }) {
  const { t, count, decimal, range } = useWords();
  const [width, setWidth] = useState(0);
  const { points, total, outOfRange, models } = series;
  const { low, high } = scaleOf(series);
  const wild = points.filter(({ value }) => value < low || value > high).map(({ value }) => decimal(value));
  const named = wild.slice(0, MOST_NAMED).join('; ');
  const values = wild.length > MOST_NAMED ? t('audit.more', { values: named, more: wild.length - MOST_NAMED }) : named;
  const limits = range(series);
  const out = count(outOfRange);
  const drawnOut = points.filter((point) => point.outOfRange).length;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="titleMedium">{limits ? t('checklist.limits', { limits }) : t('audit.noLimits')}</Text>
        <Muted>{dotted(t('audit.readings', { count: total }), t('audit.out', { out }), models.join(', '))}</Muted>
      </Stack>
      <View
        role="img"
        aria-label={t('quality.chart', { count: total, out })}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Plot series={series} width={width} />}
      </View>
      {wild.length > 0 && <Muted>{t('audit.offScale', { values })}</Muted>}
      {points.length < total && (
        <Muted>{t('audit.thinned', { drawn: count(points.length), total: count(total), drawnOut, out })}</Muted>
      )}
    </Card>
  );
}
