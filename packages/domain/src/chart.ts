// What the chart of one check's readings shows.
import type { ChartPoint, Reading, ReadingSeries } from './api';

/** The most points of a series that are drawn, of those in range and again of those out of range. */
export const MOST_CHART_POINTS = 300;

export type Plotted = ChartPoint & Pick<Reading, 'min' | 'max' | 'unit' | 'model'>;

function thinned<T>(points: readonly T[]): readonly T[] {
  const step = points.length / MOST_CHART_POINTS;
  return points.filter((_point, index) => step <= 1 || Math.floor(index / step) !== Math.floor((index + 1) / step));
}

/** One series for each set of limits, the one most lately used first. The readings come oldest first. */
export function seriesOf(readings: readonly Plotted[]): ReadingSeries[] {
  const groups = new Map<string, Plotted[]>();
  for (const reading of readings) {
    const limits = JSON.stringify([reading.min, reading.max, reading.unit]);
    const group = groups.get(limits) ?? [];
    group.push(reading);
    groups.delete(limits);
    groups.set(limits, group);
  }
  return [...groups.values()].reverse().map((group) => {
    const { min = null, max = null, unit = null } = group[0] ?? {};
    const outside = group.filter(({ outOfRange }) => outOfRange);
    const drawn = new Set([...thinned(outside), ...thinned(group.filter(({ outOfRange }) => !outOfRange))]);
    return {
      min,
      max,
      unit,
      models: [...new Set(group.map(({ model }) => model))].sort(),
      total: group.length,
      outOfRange: outside.length,
      points: group
        .filter((reading) => drawn.has(reading))
        .map(({ at, value, outOfRange }) => ({ at, value, outOfRange }))
    };
  });
}

/** How far beyond the limits and the usual readings the scale may stretch, in multiples of their span. */
const STRETCH = 3;

/**
 * The ends of the vertical scale. It takes in the limits and every reading but the wild ones, which would flatten all
 * the others into a line. Those are drawn at its edge.
 */
export function scaleOf({ min, max, points }: ReadingSeries): { low: number; high: number } {
  const values = points.map(({ value }) => value).sort((a, b) => a - b);
  const limits = [min, max].filter((limit) => limit !== null);
  const good = points.flatMap(({ value, outOfRange }) => (outOfRange ? [] : value)).sort((a, b) => a - b);
  // A check with one limit, or none, takes a wild value as good, so only the middle half of the good ones counts.
  const quartiles = [Math.ceil((good.length - 1) / 4), Math.floor((3 * (good.length - 1)) / 4)];
  const usual = [
    ...limits,
    ...(good.length === 2 ? good.slice(0, 1) : quartiles.flatMap((index) => good[index] ?? []))
  ];
  const [from, to] = usual.length ? [Math.min(...usual), Math.max(...usual)] : [0, 0];
  const reach = STRETCH * (to - from || Math.abs(to) || 1);
  const shown = [from, to, ...values.filter((value) => value >= from - reach && value <= to + reach)];
  const [low, high] = [Math.min(...shown), Math.max(...shown)];
  return low === high ? { low: low - 1, high: high + 1 } : { low, high };
}
