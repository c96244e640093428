import type { Reading } from '@ovens/domain';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { MONO, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

const [WIDTH, HEIGHT, LEFT, MARGIN] = [340, 190, 48, 14];
const MOST_POINTS = 50;

/** The newest readings, oldest at the left, each on the band of its own limits. A cross is out of range. */
export function ReadingChart({ readings }: { readings: readonly Reading[] }) {
  const { t, decimal } = useWords();
  const { tones, colors } = useAppTheme();
  const points = readings.slice(0, MOST_POINTS).reverse();
  const limits = points.flatMap(({ min, max }) => [min, max]).filter((limit) => limit !== null);
  const all = [...points.map(({ value }) => Number(value)), ...limits];
  const [low, high] = [Math.min(...all), Math.max(...all)];
  const y = (value: number) => HEIGHT - MARGIN - ((value - low) / (high - low || 1)) * (HEIGHT - 2 * MARGIN);
  const step = (WIDTH - LEFT) / points.length;
  const ticks = [...new Set([...limits, low, high])].filter((tick, index, kept) =>
    kept.slice(0, index).every((other) => Math.abs(y(other) - y(tick)) > MARGIN)
  );

  return (
    <View
      role="img"
      aria-label={t('quality.chart', {
        count: points.length,
        out: points.filter(({ outOfRange }) => outOfRange).length
      })}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {points.map(({ min, max }, index) => {
          const [top, bottom] = [max === null ? 0 : y(max), min === null ? HEIGHT : y(min)];
          return (
            <Rect
              key={index}
              x={LEFT + index * step}
              y={top}
              width={step + 0.5}
              height={Math.max(1, bottom - top)}
              fill={tones.neutral.soft}
            />
          );
        })}
        {ticks.map((tick) => (
          <Text
            key={tick}
            x={LEFT - 6}
            y={y(tick) + 4}
            textAnchor="end"
            fontSize={11}
            fontFamily={MONO}
            fill={colors.onSurfaceVariant}
          >
            {decimal(tick)}
          </Text>
        ))}
        {points.map(({ value, outOfRange }, index) => (
          <G key={index} transform={`translate(${LEFT + (index + 0.5) * step} ${y(Number(value))})`}>
            {outOfRange ? (
              <Path d="M-4-4 4 4M-4 4 4-4" stroke={tones.bad.strong} strokeWidth={2.5} />
            ) : (
              <Circle r={3} fill={colors.primary} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
